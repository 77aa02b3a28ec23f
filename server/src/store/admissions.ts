import { type Admission, settleTicket } from "@event-organizer/core";
import { insertMany, lookupInEvent } from "../db/bulk";
import type { EventWrite } from "../events/write";
import { countChanges } from "./counters";
import { ADMISSIONS, admissionsOf, type GuestTicket, STATUS, withCheckIns } from "./ticket-view";

/** As much of a ticket as settling it takes. */
export interface DoorTicket extends Pick<
  GuestTicket,
  "id" | "code" | "ticketTypeId" | "status" | "closedAt" | "version"
> {
  admissions: Admission[];
}

export interface Settled {
  tickets: readonly DoorTicket[];
  /** How far the event's count of arrivals moved. */
  arrived: number;
}

const REPLACE_EARLIER = `on conflict ("ticketId") do update set
  version = excluded.version, status = excluded.status, admissions = excluded.admissions`;

const selectByCode = lookupInEvent("tickets.code", (db, isWanted) =>
  withCheckIns(db)
    .select(["id", "code", "ticketTypeId", "closedAt", "tickets.version"])
    .select([STATUS.as("status"), ADMISSIONS.as("admissions")])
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
 * Their own rows lie all over the file and stay untouched, which keeps a large batch to few pages.
 */
export async function saveAdmissions(
  write: EventWrite,
  tickets: readonly DoorTicket[]
): Promise<Settled> {
  const { db, event } = write;
  const settled = tickets.map((ticket) => ({ ticket, status: settleTicket(ticket).status }));
  const rows = settled.map(({ ticket, status }) => ({
    eventId: event.id,
    version: event.version,
    ticketId: ticket.id,
    ticketVersion: ticket.version,
    status,
    admissions: JSON.stringify(ticket.admissions),
  }));
  // In the key's order, so that each row is appended.
  rows.sort((a, b) => (a.ticketId < b.ticketId ? -1 : 1));
  await insertMany(db, "checkIns", rows, REPLACE_EARLIER);
  const { arrived } = await countChanges(
    write,
    settled.map(({ ticket, status }) => ({
      ticketTypeId: ticket.ticketTypeId,
      from: ticket.status,
      to: status,
    }))
  );
  return { tickets, arrived };
}
