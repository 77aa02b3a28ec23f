import { isOver, MINUTE, SECOND, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import type { DeliveryRow } from "../db/delivery-tables";
import { countIfFinished, lockMessage } from "../messages/progress";
import type { SendFailure } from "../outside/send-failure";
import { backOff, pauseChannel, resumeChannel, setNextProbe } from "./channel-pause";
import { type Claim, updateClaimed } from "./claims";
import { STOPPED } from "./compose";
import { returnMails } from "./mail-limit";
import { PRIORITY } from "./outbox";

const MESSAGE_RETRY_MS = [1 * SECOND, 5 * SECOND, 20 * SECOND];
/** A mail that is refused this often, while others get through in between, is refused for itself. */
const MOST_REFUSALS = 3;
/** A missing ticket is worse than a second copy, but not than a stream of them. */
const MOST_UNCONFIRMED = 2;

export interface Outcome extends Claim {
  failure: SendFailure | null;
}

export function troublesChannel({ failure }: Outcome): boolean {
  return failure !== null && failure.blame !== "recipient" && failure.blame !== "recipientForNow";
}

function isSetAside({ priority }: DeliveryRow): boolean {
  return priority === PRIORITY.setAside;
}

/** Whether this outcome is the one that paused the channel. */
async function updateChannel(context: Context, outcome: Outcome): Promise<boolean> {
  const { delivery, failure, isProbe } = outcome;
  // The same refusal of the same mail says nothing new, and must not keep other mail waiting.
  const isOldNews = isProbe && failure?.blame === "either" && isSetAside(delivery);
  if (failure && troublesChannel(outcome) && !isOldNews) {
    return pauseChannel(context, delivery.channel, failure, isProbe);
  }
  if (isProbe && failure) await setNextProbe(context.db, delivery.channel, context.clock.now());
  if (isProbe && !failure) await resumeChannel(context, delivery.channel);
  return false;
}

/** For a mailbox that may take it later. Null when it is not to be tried again. */
async function retryDelay({ db, clock }: Context, delivery: DeliveryRow): Promise<number | null> {
  if (delivery.messageId !== null) return MESSAGE_RETRY_MS[delivery.attempts] ?? null;
  const event = await db
    .selectFrom("events")
    .select("endsAt")
    .where("id", "=", delivery.eventId)
    .executeTakeFirst();
  return event && !isOver(event, clock.now()) ? backOff(delivery.attempts) : null;
}

/** How the delivery goes back into the queue, or null when it has failed. */
async function nextTry(
  context: Context,
  delivery: DeliveryRow,
  { blame }: SendFailure,
  pausedChannel: boolean
): Promise<Partial<DeliveryRow> | null> {
  const attempts = delivery.attempts + 1;
  switch (blame) {
    case "recipient":
      return null;
    case "recipientForNow": {
      const delay = await retryDelay(context, delivery);
      return delay === null ? null : { attempts, dueAt: toInstant(context.clock.now() + delay) };
    }
    case "channel":
      return {};
    case "either":
      if (isSetAside(delivery)) return { dueAt: toInstant(context.clock.now() + MINUTE) };
      // Set aside, so that the next probe is another mail, which tells the two cases apart.
      if (!pausedChannel) return { priority: PRIORITY.setAside };
      return attempts < MOST_REFUSALS ? { attempts, priority: PRIORITY.setAside } : null;
    case "unconfirmed":
      return attempts < MOST_UNCONFIRMED ? { attempts } : null;
  }
}

async function changesAfter(
  context: Context,
  outcome: Outcome,
  isStopped: boolean
): Promise<Partial<DeliveryRow>> {
  const { delivery, failure } = outcome;
  const pausedChannel = await updateChannel(context, outcome);
  if (!failure) return { status: "sent", error: null };
  const next = await nextTry(context, delivery, failure, pausedChannel);
  const error = failure.message;
  if (!next) return { status: "failed", error };
  if (isStopped)
    return { status: "failed", error: failure.blame === "unconfirmed" ? error : STOPPED };
  return { error, dueAt: toInstant(context.clock.now()), ...next };
}

/** Run it in a transaction. A repeat changes no delivery. */
export async function recordOutcomes(
  context: Context,
  outcomes: readonly Outcome[]
): Promise<void> {
  const { db } = context;
  // Messages are locked first and in order, so that two processes cannot wait for each other.
  const stopped = new Set<string | null>();
  const messageIds = new Set(outcomes.flatMap(({ delivery }) => delivery.messageId ?? []));
  for (const id of [...messageIds].sort()) {
    if ((await lockMessage(db, id))?.stoppedAt) stopped.add(id);
  }
  for (const outcome of outcomes) {
    const { id, eventId, messageId, notice, person, metered } = outcome.delivery;
    const changes = await changesAfter(context, outcome, stopped.has(messageId));
    const recorded = await updateClaimed(db, outcome.delivery)
      .set({ ...changes, claim: null })
      .returning("status")
      .executeTakeFirst();
    if (!recorded || recorded.status === "queued") continue;
    if (messageId && person) await countIfFinished(db, messageId, person);
    if (recorded.status === "failed") await returnMails(context, eventId, metered);
    // No screen shows it, and the invitee's address must not outlast their account.
    if (notice === "invitation") await db.deleteFrom("deliveries").where("id", "=", id).execute();
  }
}
