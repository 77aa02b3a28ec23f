import { type Channel, isOver, MINUTE, SECOND, toInstant } from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { isAmong } from "../db/bulk";
import type { DeliveryRow } from "../db/sales-tables";
import type { Db } from "../db/tables";
import { newId } from "../ids";
import { countFinished } from "../messages/progress";
import type { SendFailure } from "../outside/send-failure";
import { PRIORITY } from "./outbox";

export const CLAIM_MS = 10 * SECOND;
const MESSAGE_RETRY_MS = [1 * SECOND, 5 * SECOND, 20 * SECOND];
const LONGEST_TICKET_RETRY_MS = 5 * MINUTE;

export interface Outcome {
  delivery: DeliveryRow;
  failure: SendFailure | null;
}

/** Updates those of one claim's deliveries that it still holds. */
function updateClaimed(db: Db, deliveries: readonly DeliveryRow[]) {
  const ids = deliveries.map(({ id }) => id);
  return db
    .updateTable("deliveries")
    .where(isAmong("id", ids))
    .where("claim", "=", deliveries[0]?.claim ?? "");
}

export function claimDue(
  { db, clock, settings }: Context,
  channel: Channel,
  most: number
): Promise<DeliveryRow[]> {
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
    .limit(most)
    .$if(settings.database.kind === "postgres", (query) => query.forUpdate().skipLocked());
  return db
    .with(
      (cte) => cte("due").materialized(),
      () => due
    )
    .updateTable("deliveries")
    .set({ claim: newId(), dueAt: toInstant(now + CLAIM_MS) })
    .where("id", "in", (eb) => eb.selectFrom("due").select("id"))
    .returningAll()
    .execute();
}

export async function renewClaim({ db, clock }: Context, batch: DeliveryRow[]): Promise<void> {
  await updateClaimed(db, batch)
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

/** Takes the outcomes of one claim. Run it in a transaction; a repeat does nothing. */
export async function recordOutcomes(
  context: Context,
  outcomes: readonly Outcome[]
): Promise<void> {
  if (outcomes.length === 0) return;
  const { db, clock } = context;
  const sent = outcomes.flatMap(({ delivery, failure }) => (failure ? [] : delivery));
  const finished = await updateClaimed(db, sent)
    .set({ status: "sent", error: null, claim: null })
    .returning(["messageId", "person"])
    .execute();
  for (const { delivery, failure } of outcomes) {
    if (!failure) continue;
    const delay = await retryDelay(context, delivery, failure);
    const updated = await updateClaimed(db, [delivery])
      .set({
        status: delay === null ? "failed" : "queued",
        error: failure.message,
        // Being told to slow down is no fault of this delivery.
        attempts: delivery.attempts + Number(failure.retryAfterMs === null),
        dueAt: toInstant(clock.now() + (delay ?? 0)),
        claim: null,
      })
      .returning(["messageId", "person"])
      .execute();
    if (delay === null) finished.push(...updated);
  }
  await countFinished(db, finished);
}
