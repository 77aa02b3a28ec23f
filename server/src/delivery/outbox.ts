import type { Channel } from "@event-organizer/core";
import type { Context } from "../context";
import { insertMany } from "../db/bulk";
import type { DeliveryRow } from "../db/sales-tables";
import type { GuestRow, TicketRecord } from "../db/tables";
import { ApiError } from "../errors";
import type { EventWrite } from "../events/write";
import { newId } from "../ids";
import { NOT_SET_UP } from "../outside";

export const OUTBOX_TOPIC = "outbox";
export const PRIORITY = { ticket: 0, message: 1 } as const;

export interface TicketPost {
  ticket: Pick<TicketRecord, "id">;
  guest: Pick<GuestRow, "name" | "email" | "telegramChatId">;
  channel: Channel;
  /** Why it will not be tried. It is then recorded as failed, for Guest detail to show. */
  refusal?: string;
}

export function addressOf(guest: TicketPost["guest"], channel: Channel): string | null {
  return channel === "email" ? guest.email : guest.telegramChatId;
}

export function requireChannel({ outside }: Context, channel: Channel): void {
  if (!outside[channel]) throw new ApiError("not_configured", NOT_SET_UP[channel]);
}

/** Queued in the ticket's own transaction, so no crash can leave a ticket without its mail. */
export async function queueTickets(
  { outside }: Context,
  { db, event, now, wakes }: EventWrite,
  posts: readonly TicketPost[]
): Promise<void> {
  const rows = posts.flatMap(({ ticket, guest, channel, refusal }): DeliveryRow[] => {
    const address = addressOf(guest, channel);
    if (address === null) return [];
    const error = outside[channel] ? (refusal ?? null) : NOT_SET_UP[channel];
    return [
      {
        id: newId(),
        eventId: event.id,
        ticketId: ticket.id,
        messageId: null,
        person: null,
        channel,
        address,
        name: guest.name,
        metered: 0,
        priority: PRIORITY.ticket,
        status: error === null ? "queued" : "failed",
        error,
        attempts: 0,
        dueAt: now,
        claim: null,
      },
    ];
  });
  await insertMany(db, "deliveries", rows);
  if (rows.length > 0) wakes.add(OUTBOX_TOPIC);
}
