import {
  type Admission,
  isClosed,
  may,
  type Role,
  settleTicket,
  type Ticket,
  withoutAmounts,
} from "@event-organizer/core";
import type { Db, FeedRow, ScanRow, TicketRecord } from "../db/tables";

export interface GuestTicket extends TicketRecord, Pick<FeedRow, "admissions"> {
  guestName: string;
  guestEmail: string | null;
  guestPhone: string | null;
  telegramChatId: string | null;
}

export const GUEST_COLUMNS = [
  "guests.name as guestName",
  "guests.email as guestEmail",
  "guests.phone as guestPhone",
  "guests.telegramChatId",
] as const;

export function ticketsInFeed(db: Db) {
  return db
    .selectFrom("tickets")
    .innerJoin("feed", (join) =>
      join
        .onRef("feed.eventId", "=", "tickets.eventId")
        .onRef("feed.version", "=", "tickets.version")
        .onRef("feed.ticketId", "=", "tickets.id")
    );
}

/** Tickets with their guests, as `toTicket` takes them. Add a `where`. */
export function selectTickets(db: Db) {
  return ticketsInFeed(db)
    .innerJoin("guests", "guests.id", "tickets.guestId")
    .selectAll("tickets")
    .select([...GUEST_COLUMNS, "admissions"]);
}

export function admissionsOf(ticket: Pick<FeedRow, "admissions">): Admission[] {
  return JSON.parse(ticket.admissions) as Admission[];
}

export function toAdmission(scan: ScanRow): Admission {
  const { id, scannedAt, deviceId, userId, manual, undoneAt, afterRemoval } = scan;
  return {
    id,
    scannedAt,
    deviceId,
    userId,
    manual: !!manual,
    undoneAt,
    afterRemoval: !!afterRemoval,
  };
}

/** The ticket as someone in that role may see it. */
export function toTicket(row: GuestTicket, role: Role): Ticket {
  const admissions = admissionsOf(row);
  const { status, checkedInAt, checkedInBy } = settleTicket({ status: row.status, admissions });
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
    telegramLinked: row.telegramChatId !== null,
    paid: row.amountPaidMinor > 0,
    refundable: row.soldTicketId !== null && !isClosed(status),
    closedAt: row.closedAt,
    closedAfterUse: !!row.closedAfterUse,
    admissions,
  };
  return may(role, "seeFigures") ? ticket : withoutAmounts(ticket);
}
