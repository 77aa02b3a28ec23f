import type { Entry } from "./entry";
import { may, type Role } from "./roles";
import {
  saleConflictSchema,
  type Ticket,
  type TicketRow,
  type TicketSource,
} from "./schemas/tickets";
import { type ClosedStatus, isClosed, settleTicket } from "./settle";

const FLAGS = {
  telegramLinked: 1,
  paid: 2,
  refundable: 4,
  closedAfterUse: 8,
  cancelled: 16,
} as const;

/** What the office decides of a ticket, as the ticket list carries it and a phone stores it. */
export function packTicket(ticket: Ticket): TicketRow {
  const row: TicketRow = [
    ticket.id,
    ticket.code,
    ticket.guestId,
    ticket.guestName,
    ticket.guestEmail,
    ticket.guestPhone,
    ticket.ticketTypeId,
    ticket.source,
    ticket.currency,
    ticket.issuedAt,
    (ticket.telegramLinked ? FLAGS.telegramLinked : 0) |
      (ticket.paid ? FLAGS.paid : 0) |
      (ticket.refundable ? FLAGS.refundable : 0) |
      (ticket.closedAfterUse ? FLAGS.closedAfterUse : 0) |
      (ticket.cancelled ? FLAGS.cancelled : 0),
    isClosed(ticket.status) ? ticket.status : null,
    ticket.closedAt,
    ticket.replacesTicketId,
    ticket.amountPaidMinor,
    ticket.paymentRef,
  ];
  if (ticket.saleConflict) row.push(ticket.guestNote, ticket.saleConflict);
  else if (ticket.guestNote !== null) row.push(ticket.guestNote);
  return row;
}

/** A way of closing that a later version adds must not open the door. */
function readClosing(status: string | null): ClosedStatus | null {
  return status === null || status === "refunded" ? status : "void";
}

/** The whole ticket, from its row in the list and its entries in the door log. */
export function unpackTicket(row: TicketRow, eventId: string, entries: readonly Entry[]): Ticket {
  const flags = row[10];
  const state = settleTicket(readClosing(row[11]), entries);
  return {
    id: row[0],
    eventId,
    code: row[1],
    guestId: row[2],
    guestName: row[3],
    guestEmail: row[4],
    guestPhone: row[5],
    guestNote: row[16] ?? null,
    ticketTypeId: row[6],
    source: row[7] as TicketSource,
    amountPaidMinor: row[14],
    currency: row[8],
    paymentRef: row[15],
    issuedAt: row[9],
    telegramLinked: (flags & FLAGS.telegramLinked) !== 0,
    paid: (flags & FLAGS.paid) !== 0,
    refundable: (flags & FLAGS.refundable) !== 0,
    closedAfterUse: (flags & FLAGS.closedAfterUse) !== 0,
    cancelled: (flags & FLAGS.cancelled) !== 0,
    saleConflict: row[17] ? (saleConflictSchema.safeParse(row[17]).data ?? null) : null,
    closedAt: row[12],
    replacesTicketId: row[13],
    status: state.status,
    checkedInAt: state.checkedInAt,
    checkedInBy: state.checkedInBy,
    admissions: state.admissions,
    exits: state.exits,
  };
}

/** Door staff get no amounts, because the tickets would add up to the revenue. */
export function asSeenBy<T extends Ticket>(role: Role, ticket: T): T {
  return may(role, "seeFigures") ? ticket : { ...ticket, amountPaidMinor: null, paymentRef: null };
}
