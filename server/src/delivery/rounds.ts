import { SECOND } from "@event-organizer/core";
import type { Context } from "../context";
import type { DeliveryRow } from "../db/sales-tables";
import { SendFailure } from "../outside/send-failure";
import { CLAIM_MS, claimDue, type Outcome, recordOutcomes, renewClaim } from "./claims";
import { compose } from "./compose";
import type { Courier } from "./couriers";
import { OUTBOX_TOPIC } from "./outbox";
import { pause } from "./pause";

/** Retries fall due, and a dead process's claims run out, without a wake-up. */
const IDLE_MS = SECOND;

async function attempt(
  context: Context,
  courier: Courier,
  delivery: DeliveryRow
): Promise<Outcome> {
  try {
    await courier.carry(delivery, await compose(context, delivery));
    return { delivery, failure: null };
  } catch (err) {
    if (err instanceof SendFailure) return { delivery, failure: err };
    context.log.error({ err }, "A delivery could not be prepared");
    return { delivery, failure: new SendFailure("The server failed", false) };
  }
}

/** Records outcomes and takes the next step in one commit. Null when the database fails. */
function recordThen<T>(
  context: Context,
  outcomes: readonly Outcome[],
  next: (context: Context) => Promise<T>
): Promise<T | null> {
  return context.db
    .transaction()
    .execute(async (db) => {
      await recordOutcomes({ ...context, db }, outcomes);
      return next({ ...context, db });
    })
    .catch((err: unknown) => {
      context.log.error({ err }, "The outbox could not be updated");
      return null;
    });
}

async function carryAll(
  context: Context,
  courier: Courier,
  batch: DeliveryRow[]
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  // While one delivery is slow, its claim must last and the others must not stay unrecorded.
  const renewal = setInterval(
    () => recordThen(context, [...outcomes], (inside) => renewClaim(inside, batch)),
    CLAIM_MS / 4
  );
  await Promise.all(
    batch.map(async (delivery) => outcomes.push(await attempt(context, courier, delivery)))
  );
  clearInterval(renewal);
  return outcomes;
}

/** Works through one channel's part of the outbox until it is stopped. */
export async function runRounds(
  context: Context,
  courier: Courier,
  stop: AbortSignal
): Promise<void> {
  let idling = new AbortController();
  const rouse = (): void => idling.abort();
  const stopListening = context.wakeups.listen(OUTBOX_TOPIC, rouse);
  stop.addEventListener("abort", rouse);
  // Kept until they are stored, so a database fault does not cause a second sending.
  let outcomes: Outcome[] = [];
  let rested = Promise.resolve();

  async function turnRound(most: number): Promise<DeliveryRow[]> {
    const batch = await recordThen(context, outcomes, (inside) =>
      claimDue(inside, courier.channel, most)
    );
    if (batch) outcomes = [];
    return batch ?? [];
  }

  while (!stop.aborted) {
    idling = new AbortController();
    const batch = await turnRound(courier.atOnce);
    if (batch.length === 0) {
      await pause(IDLE_MS, idling.signal);
      continue;
    }
    // The rest comes after the last round is recorded, so a crash during it repeats nothing.
    await rested;
    outcomes = await carryAll(context, courier, batch);
    rested = pause(courier.restMs, stop);
    const askedFor = Math.max(...outcomes.map(({ failure }) => failure?.retryAfterMs ?? 0));
    if (askedFor > 0) {
      await turnRound(0);
      await pause(askedFor, stop);
    }
  }
  stopListening();
  await turnRound(0);
}
