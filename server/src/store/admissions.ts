import { type Admission, settleTicket } from "@event-organizer/core";
import { lookupInEvent, updateMany } from "../db/bulk";
import type { TicketRecord } from "../db/tables";
import type { EventWrite } from "../events/write";
import { countChanges } from "./counters";
import { admissionsOf, ticketsInFeed } from "./ticket-view";

const COLUMNS = ["id", "code", "ticketTypeId", "status", "closedAt"] as const;

/** As much of a ticket as settling it takes. */
export interface DoorTicket extends Pick<TicketRecord, (typeof COLUMNS)[number] | "version"> {
  admissions: Admission[];
}

const selectByCode = lookupInEvent("tickets.code", (db, isWanted) =>
  ticketsInFeed(db)
    .select([...COLUMNS, "tickets.version", "admissions"])
    .where(isWanted)
);

export async function readDoorTickets(
  { db, event }: EventWrite,
  codes: readonly string[]
): Promise<DoorTicket[]> {
  const rows = await selectByCode(db, event.id, codes);
  return rows.map((row) => ({ ...row, admissions: admissionsOf(row) }));
}

/**
 * Takes tickets as they were read in this write, each with all the admissions that it has now.
 * No row grows where it lies: the feed's moves to the end. That keeps a large batch to few pages.
 */
export async function saveAdmissions(
  write: EventWrite,
  tickets: readonly DoorTicket[]
): Promise<void> {
  const { db, event } = write;
  const { version } = event;
  const settled = tickets.map((ticket) => ({
    code: ticket.code,
    ticketTypeId: ticket.ticketTypeId,
    from: ticket.status,
    to: settleTicket(ticket).status,
  }));
  await updateMany(
    db,
    "tickets",
    settled.map(({ code, to }) => ({
      where: { eventId: event.id, code },
      set: { status: to, version },
    }))
  );
  await updateMany(
    db,
    "feed",
    tickets.map((ticket) => ({
      where: { eventId: event.id, version: ticket.version, ticketId: ticket.id },
      set: { version, admissions: JSON.stringify(ticket.admissions) },
    }))
  );
  await countChanges(write, settled);
}
