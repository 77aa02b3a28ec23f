import { asSeenBy, packTicket } from "@event-organizer/core";
import { insertMany, isAmong, updateMany } from "../db/bulk";
import type { ListedTicketRow } from "../db/door-tables";
import type { EventWrite } from "../events/write";
import { type GuestTicket, selectTickets, toTicket } from "./ticket-view";

/**
 * A ticket is written a few times and read by every phone, so it is stored ready to send: a page
 * is then several times faster to build.
 */
function toListed({ event }: EventWrite, row: GuestTicket): ListedTicketRow {
  const ticket = toTicket(row, "owner");
  return {
    eventId: event.id,
    version: event.version,
    id: ticket.id,
    forOrganizers: JSON.stringify(packTicket(ticket)),
    forDoorStaff: JSON.stringify(packTicket(asSeenBy("door", ticket))),
  };
}

export async function publishTickets(
  write: EventWrite,
  tickets: readonly GuestTicket[]
): Promise<void> {
  await insertMany(
    write.db,
    "ticketList",
    tickets.map((ticket) => toListed(write, ticket))
  );
}

/** Moves tickets, as they now are, to the end of the list. */
export async function republish(
  write: EventWrite,
  column: "id" | "guestId",
  values: readonly string[]
): Promise<void> {
  const { db, event } = write;
  const isChanged = isAmong(`tickets.${column}`, values);
  const tickets = await selectTickets(db).where(isChanged).execute();
  await updateMany(
    db,
    "ticketList",
    tickets.map((ticket) => ({
      where: { eventId: event.id, version: ticket.version, id: ticket.id },
      set: toListed(write, ticket),
    }))
  );
  await db.updateTable("tickets").set("version", event.version).where(isChanged).execute();
}
