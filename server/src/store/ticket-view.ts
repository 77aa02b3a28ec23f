import { asSeenBy, isClosed, type Role, settleTicket, type Ticket } from "@event-organizer/core";
import type { Db, TicketRecord } from "../db/tables";
import { ENTRIES, parseEntries } from "./entries";

export interface GuestTicket extends TicketRecord {
  guestName: string;
  guestEmail: string | null;
  guestPhone: string | null;
  guestNote: string | null;
  telegramChatId: string | null;
  /** JSON of `EntryRow[]`. */
  entries: string;
}

export const GUEST_COLUMNS = [
  "guests.name as guestName",
  "guests.email as guestEmail",
  "guests.phone as guestPhone",
  "guests.note as guestNote",
  "guests.telegramChatId",
] as const;

/** Tickets with their guests and entries, as `toTicket` takes them. Add a `where`. */
export function selectTickets(db: Db) {
  return db
    .selectFrom("tickets")
    .innerJoin("guests", "guests.id", "tickets.guestId")
    .selectAll("tickets")
    .select([...GUEST_COLUMNS, ENTRIES.as("entries")]);
}

/** The ticket as someone in that role may see it. */
export function toTicket(row: GuestTicket, role: Role): Ticket {
  const { status, checkedInAt, checkedInBy, admissions, exits } = settleTicket(
    row.closedAs,
    parseEntries(row.entries)
  );
  const ticket: Ticket = {
    id: row.id,
    eventId: row.eventId,
    ticketTypeId: row.ticketTypeId,
    guestId: row.guestId,
    code: row.code,
    source: row.source,
    amountPaidMinor: row.amountPaidMinor,
    currency: row.currency,
    paymentRef: row.paymentRef,
    status,
    replacesTicketId: row.replacesTicketId,
    checkedInAt,
    checkedInBy,
    issuedAt: row.issuedAt,
    guestName: row.guestName,
    guestEmail: row.guestEmail,
    guestPhone: row.guestPhone,
    guestNote: row.guestNote,
    telegramLinked: row.telegramChatId !== null,
    paid: row.amountPaidMinor > 0,
    refundable: row.soldTicketId !== null && !isClosed(status),
    closedAt: row.closedAt,
    closedAfterUse: !!row.closedAfterUse,
    cancelled: !!row.cancelled,
    saleConflict: row.saleConflict && !isClosed(status) ? JSON.parse(row.saleConflict) : null,
    admissions,
    exits,
  };
  return asSeenBy(role, ticket);
}
