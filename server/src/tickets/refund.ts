import { SECOND, type Ticket, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db } from "../db/tables";
import { ApiError } from "../errors";
import { type EventWrite, writeEvent } from "../events/write";
import { PAYMENT_TIMEOUT_MS, type RefundOutcome, type RefundRequest } from "../outside/payments";
import { toTicket } from "../store/ticket-view";
import { closeTicket } from "../store/tickets";
import { requireAccess } from "../team/access";
import { readTicket } from "./read";

const CALL_LASTS_MS = PAYMENT_TIMEOUT_MS + SECOND;

const callTopic = (ticketId: string): string => `refund:${ticketId}`;

/** When the call that is under way will be over at the latest. A crash leaves an expired one. */
async function callExpiry(db: Db, ticketId: string): Promise<number> {
  const call = await db
    .selectFrom("refundCalls")
    .select("expiresAt")
    .where("ticketId", "=", ticketId)
    .executeTakeFirst();
  return call ? Date.parse(call.expiresAt) : 0;
}

/** Settles what needs no payment, and otherwise records the refund as pending. */
async function begin(
  { outside: { payments } }: Context,
  write: EventWrite,
  id: string,
  confirmUsed: boolean
): Promise<{ pay?: () => Promise<RefundOutcome>; otherCallEnds?: number }> {
  const { db } = write;
  const ticket = await readTicket(db, id);
  const { status, soldTicketId, paymentRef, amountPaidMinor: amountMinor, currency } = ticket;
  write.quiet = true;
  if (status === "refunded") return {};
  if (status === "void") throw new ApiError("not_refundable", "A newer ticket replaced this one");
  if (soldTicketId === null) {
    throw new ApiError("not_refundable", "Only tickets sold online or for cash can be refunded");
  }
  if (status === "used" && !confirmUsed) {
    throw new ApiError("confirm_used", "This ticket has been used. Confirm to refund it anyway");
  }
  if (paymentRef === null || amountMinor === 0) {
    write.quiet = false;
    await closeTicket(write, ticket, "refunded");
    return {};
  }
  if (!payments)
    throw new ApiError("not_configured", "No payment service is set up on this server");

  const otherCallEnds = await callExpiry(db, id);
  if (otherCallEnds > Date.now()) return { otherCallEnds };
  const expiresAt = toInstant(Date.now() + CALL_LASTS_MS);
  await db
    .insertInto("refundCalls")
    .values({ ticketId: id, eventId: ticket.eventId, expiresAt })
    .onConflict((conflict) => conflict.column("ticketId").doUpdateSet({ expiresAt }))
    .execute();
  await db.updateTable("tickets").set("refundPending", 1).where("id", "=", id).execute();
  const request: RefundRequest = { ticketId: soldTicketId, paymentRef, amountMinor, currency };
  return { pay: () => payments.refund(request) };
}

async function finish(write: EventWrite, id: string, outcome: RefundOutcome): Promise<void> {
  const { db } = write;
  await db.deleteFrom("refundCalls").where("ticketId", "=", id).execute();
  write.wakes.add(callTopic(id));
  const ticket = await readTicket(db, id);
  write.quiet = outcome !== "confirmed" || ticket.closedAt !== null;
  if (!write.quiet) await closeTicket(write, ticket, "refunded");
  if (outcome === "declined") {
    await db.updateTable("tickets").set("refundPending", 0).where("id", "=", id).execute();
  }
}

/** Whoever asks while a call is under way shares its outcome, so the service is asked once. */
async function settle(
  context: Context,
  { id, eventId }: { id: string; eventId: string },
  confirmUsed: boolean
): Promise<void> {
  const { pay, otherCallEnds } = await writeEvent(context, eventId, (write) =>
    begin(context, write, id, confirmUsed)
  );
  if (pay) {
    const outcome = await pay();
    await writeEvent(context, eventId, (write) => finish(write, id, outcome));
  }
  if (otherCallEnds) {
    const expiry = await context.wakeups.hold(
      { topic: callTopic(id), seconds: (otherCallEnds - Date.now()) / SECOND + 0.1 },
      () => callExpiry(context.db, id),
      (latest) => latest !== otherCallEnds
    );
    const callerDied = expiry === otherCallEnds && expiry <= Date.now();
    if (callerDied) await settle(context, { id, eventId }, confirmUsed);
  }
}

export async function refundTicket(
  context: Context,
  userId: string,
  id: string,
  confirmUsed: boolean
): Promise<Ticket> {
  const { eventId } = await readTicket(context.db, id);
  const role = await requireAccess(context.db, eventId, userId, "refund");
  await settle(context, { id, eventId }, confirmUsed);
  const ticket = await readTicket(context.db, id);
  if (ticket.status === "refunded") return toTicket(ticket, role);
  throw new ApiError(
    "payment_failed",
    ticket.refundPending
      ? "The payment service has not confirmed the refund. Try again: it will not pay twice"
      : "The payment service declined the refund. The ticket is unchanged"
  );
}
