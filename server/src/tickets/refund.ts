import { MINUTE, SECOND, type Ticket, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import type { RefundRow } from "../db/sales-tables";
import { ApiError } from "../errors";
import { type EventWrite, writeEvent } from "../events/write";
import { PAYMENT_TIMEOUT_MS, type RefundOutcome, type RefundRequest } from "../outside/payments";
import { type GuestTicket, toTicket } from "../store/ticket-view";
import { requireAccess } from "../team/access";
import { closeAsRefunded, findRefund, refundOf, saveRefund } from "./close-refunded";
import { readTicket } from "./read";
import { STATUS_PHRASES } from "./status-words";

const CALL_LASTS_MS = PAYMENT_TIMEOUT_MS + SECOND;
const FIRST_RETRY_MS = 2 * SECOND;
export const LONGEST_RETRY_MS = 5 * MINUTE;

/** Who asks for a refund. Null is the server, following up a pending one. */
type Asker = { userId: string; confirmUsed: boolean } | null;

type Refunded = Pick<RefundRow, "ticketId" | "eventId">;

const callTopic = (ticketId: string): string => `refund:${ticketId}`;

/** When the call that is under way will be over at the latest. A crash leaves an expired one. */
export function callExpiry(refund: RefundRow | undefined): number {
  const expiry = refund?.callEndsAt ? Date.parse(refund.callEndsAt) : 0;
  // Any later, and it was written before the clock was set back.
  return expiry <= Date.now() + 2 * CALL_LASTS_MS ? expiry : 0;
}

function requireRefundable(ticket: GuestTicket, confirmUsed: boolean): string {
  if (ticket.status === "void") {
    throw new ApiError("not_refundable", `That ticket ${STATUS_PHRASES.void}`);
  }
  if (ticket.soldTicketId === null) {
    throw new ApiError("not_refundable", "Only tickets sold online or for cash can be refunded");
  }
  // A pending refund may have been paid already, so there is nothing left to decide.
  if (ticket.status === "used" && !confirmUsed && !ticket.refundPending) {
    throw new ApiError("confirm_used", "This ticket has been used. Confirm to refund it anyway");
  }
  return ticket.soldTicketId;
}

/** Settles what needs no payment, and otherwise records the refund as pending. */
async function begin(
  context: Context,
  write: EventWrite,
  id: string,
  asker: Asker
): Promise<{ pay?: () => Promise<RefundOutcome>; otherCallEnds?: number }> {
  const { db } = write;
  const { payments } = context.outside;
  const ticket = await readTicket(db, id);
  const { paymentRef, amountPaidMinor: amountMinor, currency } = ticket;
  write.quiet = true;
  if (ticket.status === "refunded" || (!asker && !ticket.refundPending)) return {};
  const soldTicketId = requireRefundable(ticket, asker?.confirmUsed ?? false);
  const askedBy = asker?.userId ?? null;
  if (paymentRef === null || amountMinor === 0) {
    await closeAsRefunded(context, write, ticket, askedBy);
    return {};
  }
  if (!payments) {
    throw new ApiError("not_configured", "No payment service is set up on this server");
  }

  const refund = await refundOf(write, ticket, askedBy);
  const otherCallEnds = callExpiry(refund);
  if (otherCallEnds > Date.now()) return { otherCallEnds };
  // The next try is booked before this one, whose answer may never be stored.
  const wait = Math.min(FIRST_RETRY_MS * 2 ** refund.calls, LONGEST_RETRY_MS);
  await saveRefund(db, {
    ...refund,
    calls: refund.calls + 1,
    callEndsAt: toInstant(Date.now() + CALL_LASTS_MS),
    retryAt: toInstant(Date.parse(write.now) + wait),
  });
  await db.updateTable("tickets").set("refundPending", 1).where("id", "=", id).execute();
  const request: RefundRequest = { ticketId: soldTicketId, paymentRef, amountMinor, currency };
  return { pay: () => payments.refund(request) };
}

async function finish(
  context: Context,
  write: EventWrite,
  id: string,
  outcome: RefundOutcome
): Promise<void> {
  const { db } = write;
  const isDeclined = outcome === "declined";
  await db
    .updateTable("refunds")
    .set({ callEndsAt: null, ...(isDeclined && { retryAt: null }) })
    .where("ticketId", "=", id)
    .execute();
  if (isDeclined) {
    await db.updateTable("tickets").set("refundPending", 0).where("id", "=", id).execute();
  }
  write.wakes.add(callTopic(id));
  write.quiet = true;
  const ticket = await readTicket(db, id);
  if (outcome === "confirmed" && !ticket.closedAt)
    await closeAsRefunded(context, write, ticket, null);
}

/** Whoever asks while a call is under way shares its outcome, so the service is asked once. */
export async function pursueRefund(
  context: Context,
  { ticketId, eventId }: Refunded,
  asker: Asker
): Promise<void> {
  const { pay, otherCallEnds } = await writeEvent(context, eventId, (write) =>
    begin(context, write, ticketId, asker)
  );
  if (pay) {
    const outcome = await pay();
    await writeEvent(context, eventId, (write) => finish(context, write, ticketId, outcome));
  }
  if (otherCallEnds && asker) {
    const expiry = await context.wakeups.hold(
      { topic: callTopic(ticketId), seconds: (otherCallEnds - Date.now()) / SECOND + 0.1 },
      async () => callExpiry(await findRefund(context.db, ticketId)),
      (latest) => latest !== otherCallEnds
    );
    const callerDied = expiry === otherCallEnds && expiry <= Date.now();
    if (callerDied) await pursueRefund(context, { ticketId, eventId }, asker);
  }
}

export async function refundTicket(
  context: Context,
  userId: string,
  ticketId: string,
  confirmUsed: boolean
): Promise<Ticket> {
  const { eventId } = await readTicket(context.db, ticketId);
  const role = await requireAccess(context.db, eventId, userId, "refund");
  await pursueRefund(context, { ticketId, eventId }, { userId, confirmUsed });
  const ticket = await readTicket(context.db, ticketId);
  if (ticket.status === "refunded") return toTicket(ticket, role);
  throw new ApiError(
    "payment_failed",
    ticket.refundPending
      ? "The payment service has not confirmed the refund. The server keeps asking, and never pays twice"
      : "The payment service declined the refund. The ticket is unchanged"
  );
}
