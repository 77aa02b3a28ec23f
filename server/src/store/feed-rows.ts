import { packTicket } from "@event-organizer/core";
import { sql } from "kysely";
import { insertMany } from "../db/bulk";
import type { EventWrite } from "../events/write";
import { type GuestTicket, selectTickets, toTicket } from "./ticket-view";

const REPLACE = sql`on conflict ("ticketId") do update set
  version = excluded.version,
  "withAmounts" = excluded."withAmounts",
  "withoutAmounts" = excluded."withoutAmounts"`;

/**
 * Moves tickets, as they now are, to the end of the feed. A ticket is written a few times and read
 * by every phone, so it is stored ready to send: a page is then several times faster to build.
 */
export async function publishTickets(
  { db, event }: EventWrite,
  tickets: readonly GuestTicket[]
): Promise<void> {
  const rows = tickets.map((ticket) => ({
    ticketId: ticket.id,
    eventId: event.id,
    version: event.version,
    withAmounts: JSON.stringify(packTicket(toTicket(ticket, "owner"))),
    withoutAmounts: JSON.stringify(packTicket(toTicket(ticket, "door"))),
  }));
  await insertMany(db, "feed", rows, REPLACE);
}

export async function republish(
  write: EventWrite,
  column: "id" | "guestId",
  value: string
): Promise<void> {
  await publishTickets(
    write,
    await selectTickets(write.db).where(`tickets.${column}`, "=", value).execute()
  );
}
