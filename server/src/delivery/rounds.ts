import { SECOND } from "@event-organizer/core";
import type { Context } from "../context";
import type { DeliveryRow } from "../db/sales-tables";
import { SendFailure } from "../outside/send-failure";
import { CLAIM_MS, claimNext, type Outcome, recordOutcome, renewClaim } from "./claims";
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
  const { log } = context;
  const renewal = setInterval(
    () => renewClaim(context, delivery).catch((err) => log.warn({ err }, "A claim may run out")),
    CLAIM_MS / 4
  );
  try {
    await courier.carry(delivery, await compose(context, delivery));
    return { delivery, failure: null };
  } catch (err) {
    if (err instanceof SendFailure) return { delivery, failure: err };
    log.error({ err }, "A delivery could not be prepared");
    return { delivery, failure: new SendFailure("The server failed", false) };
  } finally {
    clearInterval(renewal);
  }
}

/**
 * Works through one channel's part of the outbox until it is stopped. Each delivery is recorded
 * before the next begins, so a crash can repeat only one.
 */
export async function runRounds(
  context: Context,
  courier: Courier,
  stop: AbortSignal
): Promise<void> {
  let idling = new AbortController();
  const rouse = (): void => idling.abort();
  const stopListening = context.wakeups.listen(OUTBOX_TOPIC, rouse);
  stop.addEventListener("abort", rouse);
  // Kept until it is stored, so a database fault does not cause a second sending.
  let outcome: Outcome | null = null;

  /** Stores the last outcome and claims the next delivery in one commit. */
  async function turnRound({ claim }: { claim: boolean }): Promise<DeliveryRow | undefined> {
    try {
      const next = await context.db.transaction().execute(async (db) => {
        if (outcome) await recordOutcome({ ...context, db }, outcome);
        return claim ? claimNext({ ...context, db }, courier.channel) : undefined;
      });
      outcome = null;
      return next;
    } catch (err) {
      context.log.error({ err }, "The outbox could not be updated");
      return undefined;
    }
  }

  while (!stop.aborted) {
    idling = new AbortController();
    const delivery = await turnRound({ claim: true });
    if (!delivery) {
      await pause(IDLE_MS, idling.signal);
      continue;
    }
    outcome = await attempt(context, courier, delivery);
    const askedFor = outcome.failure?.retryAfterMs;
    if (askedFor) {
      await turnRound({ claim: false });
      await pause(askedFor, stop);
    }
  }
  stopListening();
  await turnRound({ claim: false });
}
