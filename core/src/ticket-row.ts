import type { Ticket, TicketRow } from "./schemas/tickets";
import { isClosed, settleTicket } from "./settle";

export const ROW_FLAGS = { telegramLinked: 1, paid: 2, refundable: 4, closedAfterUse: 8 } as const;

/** The feed's compact form, which is also how a phone stores a ticket. Nothing is lost in it. */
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
    ticket.amountPaidMinor,
    ticket.currency,
    ticket.paymentRef,
    ticket.issuedAt,
    (ticket.telegramLinked ? ROW_FLAGS.telegramLinked : 0) |
      (ticket.paid ? ROW_FLAGS.paid : 0) |
      (ticket.refundable ? ROW_FLAGS.refundable : 0) |
      (ticket.closedAfterUse ? ROW_FLAGS.closedAfterUse : 0),
    isClosed(ticket.status) ? ticket.status : null,
    ticket.closedAt,
    ticket.replacesTicketId,
    ticket.admissions,
  ];
}

export function unpackTicket(row: TicketRow, eventId: string): Ticket {
  const flags = row[12];
  const admissions = row[16];
  const { status, checkedInAt, checkedInBy } = settleTicket({
    status: row[13] ?? "valid",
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
    amountPaidMinor: row[8],
    currency: row[9],
    paymentRef: row[10],
    issuedAt: row[11],
    telegramLinked: (flags & ROW_FLAGS.telegramLinked) !== 0,
    paid: (flags & ROW_FLAGS.paid) !== 0,
    refundable: (flags & ROW_FLAGS.refundable) !== 0,
    closedAfterUse: (flags & ROW_FLAGS.closedAfterUse) !== 0,
    closedAt: row[14],
    replacesTicketId: row[15],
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
