import {
  type Admission,
  isClosed,
  may,
  type Role,
  settleTicket,
  type Ticket,
  type TicketStatus,
  withoutAmounts,
} from "@event-organizer/core";
import { sql } from "kysely";
import type { CheckInRow, Db, ScanRow, TicketRecord } from "../db/tables";

export interface GuestTicket extends TicketRecord, Pick<CheckInRow, "status" | "admissions"> {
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

/** These two read from `withCheckIns`. */
export const STATUS = sql<TicketStatus>`coalesce("closedAs", "checkIns".status, 'valid')`;
export const ADMISSIONS = sql<string>`coalesce(admissions, '[]')`;

export function withCheckIns(db: Db) {
  return db.selectFrom("tickets").leftJoin("checkIns", "checkIns.ticketId", "tickets.id");
}

/** Tickets with their guests, as `toTicket` takes them. Add a `where`. */
export function selectTickets(db: Db) {
  return withCheckIns(db)
    .innerJoin("guests", "guests.id", "tickets.guestId")
    .selectAll("tickets")
    .select([...GUEST_COLUMNS, STATUS.as("status"), ADMISSIONS.as("admissions")]);
}

export function admissionsOf(ticket: Pick<CheckInRow, "admissions">): Admission[] {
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
