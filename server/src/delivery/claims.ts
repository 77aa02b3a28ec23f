import { type Channel, isOver, MINUTE, SECOND, toInstant } from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import type { DeliveryRow } from "../db/sales-tables";
import type { Db } from "../db/tables";
import { newId } from "../ids";
import { countIfFinished } from "../messages/progress";
import type { SendFailure } from "../outside/send-failure";
import { PRIORITY } from "./outbox";

export const CLAIM_MS = 10 * SECOND;
const MESSAGE_RETRY_MS = [1 * SECOND, 5 * SECOND, 20 * SECOND];
const LONGEST_TICKET_RETRY_MS = 5 * MINUTE;

export interface Outcome {
  delivery: DeliveryRow;
  failure: SendFailure | null;
}

/** Changes nothing once the claim has run out and another process has taken the delivery. */
function updateClaimed(db: Db, { id, claim }: DeliveryRow) {
  return db.updateTable("deliveries").where("id", "=", id).where("claim", "=", claim);
}

export function claimNext(
  { db, clock, settings }: Context,
  channel: Channel
): Promise<DeliveryRow | undefined> {
  const now = clock.now();
  const due = db
    .selectFrom("deliveries")
    .select("id")
    .where("status", "=", sql.lit("queued"))
    .where("channel", "=", channel)
    .where("priority", "in", Object.values(PRIORITY))
    .where("dueAt", "<=", toInstant(now))
    .orderBy("priority")
    .orderBy("dueAt")
    .limit(1)
    .$if(settings.database.kind === "postgres", (query) => query.forUpdate().skipLocked());
  return db
    .updateTable("deliveries")
    .set({ claim: newId(), dueAt: toInstant(now + CLAIM_MS) })
    .where("id", "=", due)
    .returningAll()
    .executeTakeFirst();
}

export async function renewClaim({ db, clock }: Context, delivery: DeliveryRow): Promise<void> {
  await updateClaimed(db, delivery)
    .set("dueAt", toInstant(clock.now() + CLAIM_MS))
    .execute();
}

/** Null when it is not to be tried again. */
async function retryDelay(
  { db, clock }: Context,
  { eventId, messageId, attempts }: DeliveryRow,
  failure: SendFailure
): Promise<number | null> {
  if (failure.permanent) return null;
  if (failure.retryAfterMs !== null) return failure.retryAfterMs;
  if (messageId !== null) return MESSAGE_RETRY_MS[attempts] ?? null;
  const event = await db
    .selectFrom("events")
    .select("endsAt")
    .where("id", "=", eventId)
    .executeTakeFirst();
  if (!event || isOver(event, clock.now())) return null;
  return Math.min(2 ** attempts * SECOND, LONGEST_TICKET_RETRY_MS);
}

async function changesAfter(
  context: Context,
  { delivery, failure }: Outcome
): Promise<Partial<DeliveryRow>> {
  if (!failure) return { status: "sent", error: null };
  const delay = await retryDelay(context, delivery, failure);
  return {
    status: delay === null ? "failed" : "queued",
    error: failure.message,
    // Being told to slow down is no fault of this delivery.
    attempts: delivery.attempts + Number(failure.retryAfterMs === null),
    dueAt: toInstant(context.clock.now() + (delay ?? 0)),
  };
}

/** Run it in a transaction. A repeat does nothing. */
export async function recordOutcome(context: Context, outcome: Outcome): Promise<void> {
  const recorded = await updateClaimed(context.db, outcome.delivery)
    .set({ ...(await changesAfter(context, outcome)), claim: null })
    .returning(["messageId", "person"])
    .executeTakeFirst();
  if (recorded?.messageId) await countIfFinished(context.db, recorded.messageId, recorded.person);
}
