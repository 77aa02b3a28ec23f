import type { Context } from "../context";
import type { RefundRow } from "../db/sales-tables";
import type { Db } from "../db/tables";
import { queueClosingNotice } from "../delivery/notices";
import type { EventWrite } from "../events/write";
import type { GuestTicket } from "../store/ticket-view";
import { closeTickets } from "../store/tickets";

type OpenTicket = Pick<GuestTicket, "id" | "ticketTypeId" | "status">;

export function findRefund(db: Db, ticketId: string): Promise<RefundRow | undefined> {
  return db.selectFrom("refunds").selectAll().where("ticketId", "=", ticketId).executeTakeFirst();
}

export async function saveRefund(db: Db, refund: RefundRow): Promise<void> {
  await db
    .insertInto("refunds")
    .values(refund)
    .onConflict((conflict) => conflict.column("ticketId").doUpdateSet(refund))
    .execute();
}

/** The ticket's pending refund, which stays its first asker's, or else a new one. */
export async function refundOf(
  { db, event }: EventWrite,
  ticket: OpenTicket,
  askedBy: string | null
): Promise<RefundRow> {
  const earlier = await findRefund(db, ticket.id);
  if (earlier?.retryAt) return earlier;
  return {
    ticketId: ticket.id,
    eventId: event.id,
    askedBy,
    usedWhenAsked: ticket.status === "used" ? 1 : 0,
    calls: 0,
    callEndsAt: null,
    retryAt: null,
  };
}

/** The money has gone back. The ticket must have been read in this write. */
export async function closeAsRefunded(
  context: Context,
  write: EventWrite,
  ticket: OpenTicket,
  askedBy: string | null
): Promise<void> {
  const refund = await refundOf(write, ticket, askedBy);
  await saveRefund(write.db, { ...refund, retryAt: null });
  await closeTickets(write, [{ ...ticket, afterUse: refund.usedWhenAsked === 1 }], "refunded");
  await queueClosingNotice(context, write, ticket.id, "refunded");
  write.quiet = false;
}
