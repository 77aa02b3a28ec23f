import type { GuestDetail, Ticket } from "@event-organizer/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { readGuestDetail } from "@/api/tickets";
import { useServerQuery } from "@/hooks/use-server-query";

const isChanging = ({ tickets }: GuestDetail): boolean =>
  tickets.some(
    ({ refundPending, deliveries }) =>
      refundPending || deliveries.some(({ status }) => status === "queued")
  );

export function recordOf(
  guest: GuestDetail | undefined,
  ticket: Ticket
): GuestDetail["tickets"][number] | undefined {
  return guest?.tickets.find(({ id }) => id === ticket.id);
}

/** The server's record of a ticket's guest. All of that guest's tickets share one call. */
export function useGuestRecord({ eventId, guestId }: Ticket): UseQueryResult<GuestDetail> {
  return useServerQuery(
    ["guest-record", eventId, guestId],
    () => readGuestDetail(eventId, guestId),
    { isChanging }
  );
}
