import { SECOND } from "@event-organizer/core";
import type { Context } from "../context";
import { giveWay } from "../db/slices";
import { attempt } from "./attempt";
import { setNextProbe } from "./channel-pause";
import { type Claim, claimNext } from "./claims";
import type { Courier } from "./couriers";
import { OUTBOX_TOPIC } from "./outbox";
import { type Outcome, recordOutcomes, troublesChannel } from "./outcomes";
import { pause } from "./pause";

/** Retries fall due, and a dead process's claims run out, without a wake-up. */
const IDLE_MS = SECOND;
const SENT_PER_LANE = 10;
/** How long a stop waits for the answers to what is under way. */
const GRACE_MS = 5 * SECOND;

/**
 * Works through one channel's part of the outbox until it is stopped. It begins with one delivery at
 * a time and opens another lane after every ten that went well, so a wrong password costs one login
 * and a relay that allows few connections is not held at its limit. A lane is free only once its
 * outcome is stored, so a crash can repeat one delivery for each lane and no more.
 */
export async function runRounds(
  context: Context,
  courier: Courier,
  stop: AbortSignal
): Promise<void> {
  const { channel } = courier;
  let idling = new AbortController();
  const rouse = (): void => idling.abort();
  const stopListening = context.wakeups.listen(OUTBOX_TOPIC, rouse);
  stop.addEventListener("abort", rouse);

  const cutOff = new AbortController();
  const underWay = new Map<string, Promise<void>>();
  // Kept until they are stored, so a database fault does not cause a second sending.
  const outcomes: Outcome[] = [];
  let sentInARow = 0;
  let eventId = "";
  let isFirstRound = true;

  async function send(claim: Claim): Promise<void> {
    const outcome = await attempt(context, courier, claim, cutOff.signal);
    sentInARow = troublesChannel(outcome) ? 0 : sentInARow + 1;
    outcomes.push(outcome);
    underWay.delete(claim.delivery.id);
    rouse();
  }

  /** Stores the outcomes so far and claims the next deliveries, in one commit. */
  async function turnRound(lanes: number): Promise<void> {
    const finished = [...outcomes];
    const turn = { channel, eventId, underWay: [...underWay.keys()] };
    try {
      const claims = await context.db.transaction().execute(async (db) => {
        // A restart may have brought the right password.
        if (isFirstRound) await setNextProbe(db, channel, context.clock.now());
        await recordOutcomes({ ...context, db }, finished);
        return claimNext({ ...context, db }, turn, lanes - turn.underWay.length);
      });
      isFirstRound = false;
      outcomes.splice(0, finished.length);
      for (const claim of claims) {
        eventId = claim.delivery.eventId;
        underWay.set(claim.delivery.id, send(claim));
      }
    } catch (err) {
      context.log.error({ err }, "The outbox could not be updated");
    }
  }

  while (!stop.aborted) {
    idling = new AbortController();
    await turnRound(Math.min(1 + Math.floor(sentInARow / SENT_PER_LANE), courier.lanes));
    if (underWay.size === 0 && outcomes.length === 0) sentInARow = 0;
    await pause(IDLE_MS, idling.signal);
    await giveWay();
  }
  stopListening();
  const grace = setTimeout(() => cutOff.abort(), GRACE_MS);
  await Promise.all(underWay.values());
  clearTimeout(grace);
  await turnRound(0);
}
