import type { Context } from "../context";
import { isStopped } from "../messages/progress";
import { SendFailure } from "../outside/send-failure";
import { pauseChannel } from "./channel-pause";
import { type Claim, CLAIM_MS, renewClaim } from "./claims";
import { compose } from "./compose";
import type { Courier } from "./couriers";
import type { Outcome } from "./outcomes";

/** Sends one delivery and keeps its claim meanwhile. `cutOff` ends the wait for an answer. */
export async function attempt(
  context: Context,
  courier: Courier,
  { delivery, isProbe }: Claim,
  cutOff: AbortSignal
): Promise<Outcome> {
  const { db, log } = context;
  const warn = (err: unknown): void => log.warn({ err }, "A slow delivery could not be followed");
  const stopping = new AbortController();
  const stop = (): void => stopping.abort();
  cutOff.addEventListener("abort", stop);

  async function follow(): Promise<void> {
    await renewClaim(context, delivery);
    if (delivery.messageId && (await isStopped(db, delivery.messageId))) stop();
  }
  const following = setInterval(() => follow().catch(warn), CLAIM_MS / 4);

  let overdue: Promise<unknown> | undefined;
  function onOverdue(message: string): void {
    const trouble = { message, retryAfterMs: null };
    overdue = pauseChannel(context, courier.channel, trouble, isProbe).catch(warn);
  }

  let failure: SendFailure | null = null;
  try {
    const letter = await compose(context, delivery);
    await courier.carry(delivery, letter, { signal: stopping.signal, onOverdue });
  } catch (err) {
    if (!(err instanceof SendFailure)) log.error({ err }, "A delivery could not be prepared");
    failure = err instanceof SendFailure ? err : new SendFailure("The server failed", "either");
  }
  clearInterval(following);
  cutOff.removeEventListener("abort", stop);
  await overdue;
  // A late answer ends the pause that its lateness began.
  return { delivery, failure, isProbe: isProbe || overdue !== undefined };
}
