import { packTicket } from "@event-organizer/core";
import { insertMany, isAmong, updateMany } from "../db/bulk";
import type { FeedRow } from "../db/tables";
import type { EventWrite } from "../events/write";
import { type GuestTicket, selectTickets, toTicket } from "./ticket-view";

/**
 * A ticket is written a few times and read by every phone, so it is stored ready to send: a page
 * is then several times faster to build.
 */
function toFeedRow({ event }: EventWrite, ticket: GuestTicket): FeedRow {
  const row = packTicket(toTicket(ticket, "owner"));
  const items = (values: unknown[]): string => JSON.stringify(values).slice(1, -1);
  return {
    eventId: event.id,
    version: event.version,
    ticketId: ticket.id,
    facts: items(row.slice(0, -3)),
    amounts: items(row.slice(-3, -1)),
  };
}

export async function publishTickets(
  write: EventWrite,
  tickets: readonly GuestTicket[]
): Promise<void> {
  await insertMany(
    write.db,
    "feed",
    tickets.map((ticket) => toFeedRow(write, ticket))
  );
}

/** Moves tickets, as they now are, to the end of the feed. */
export async function republish(
  write: EventWrite,
  column: "id" | "guestId",
  value: string
): Promise<void> {
  const { db, event } = write;
  const tickets = await selectTickets(db).where(`tickets.${column}`, "=", value).execute();
  await updateMany(
    db,
    "feed",
    tickets.map((ticket) => ({
      where: { eventId: event.id, version: ticket.version, ticketId: ticket.id },
      set: toFeedRow(write, ticket),
    }))
  );
  await db.updateTable("tickets").set("version", event.version).where(column, "=", value).execute();
  const ticketIds = tickets.map(({ id }) => id);
  await db
    .updateTable("checkIns")
    .set("ticketVersion", event.version)
    .where(isAmong("ticketId", ticketIds))
    .execute();
}
