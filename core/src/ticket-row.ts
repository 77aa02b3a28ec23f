import type { Ticket, TicketRow } from "./schemas/tickets";
import { isClosed, settleTicket } from "./settle";

export const ROW_FLAGS = { telegramLinked: 1, paid: 2, refundable: 4, closedAfterUse: 8 } as const;

/**
 * The feed's compact form, which is also how a phone stores a ticket. Nothing is lost in it.
 * The two amounts and the admissions come last, so that they can be stored apart from the rest.
 */
export function packTicket(ticket: Ticket): TicketRow {
  return [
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
    (ticket.telegramLinked ? ROW_FLAGS.telegramLinked : 0) |
      (ticket.paid ? ROW_FLAGS.paid : 0) |
      (ticket.refundable ? ROW_FLAGS.refundable : 0) |
      (ticket.closedAfterUse ? ROW_FLAGS.closedAfterUse : 0),
    isClosed(ticket.status) ? ticket.status : null,
    ticket.closedAt,
    ticket.replacesTicketId,
    ticket.amountPaidMinor,
    ticket.paymentRef,
    ticket.admissions,
  ];
}

export function unpackTicket(row: TicketRow, eventId: string): Ticket {
  const flags = row[10];
  const admissions = row[16];
  const { status, checkedInAt, checkedInBy } = settleTicket({
    status: row[11] ?? "valid",
    admissions,
  });
  return {
    id: row[0],
    eventId,
    code: row[1],
    guestId: row[2],
    guestName: row[3],
    guestEmail: row[4],
    guestPhone: row[5],
    ticketTypeId: row[6],
    source: row[7],
    amountPaidMinor: row[14],
    currency: row[8],
    paymentRef: row[15],
    issuedAt: row[9],
    telegramLinked: (flags & ROW_FLAGS.telegramLinked) !== 0,
    paid: (flags & ROW_FLAGS.paid) !== 0,
    refundable: (flags & ROW_FLAGS.refundable) !== 0,
    closedAfterUse: (flags & ROW_FLAGS.closedAfterUse) !== 0,
    closedAt: row[12],
    replacesTicketId: row[13],
    admissions,
    status,
    checkedInAt,
    checkedInBy,
  };
}

/** Door staff get no amounts, because the rows would add up to the revenue. */
export function withoutAmounts<T extends Ticket>(ticket: T): T {
  return { ...ticket, amountPaidMinor: null, paymentRef: null };
}
