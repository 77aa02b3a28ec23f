import { SECOND } from "@event-organizer/core";
import { failedWith, isOutOfReach } from "@event-organizer/door";
import { openOutcome } from "@/stores/outcomes";

const OVERDUE_MS = 2 * SECOND;
const FIRST_PAUSE_MS = SECOND / 2;
const LONGEST_PAUSE_MS = 5 * SECOND;

export class OutcomeUnknown extends Error {
  constructor(what: string) {
    super(`No answer about ${what}. It may have gone through: check before you do it again`);
    this.name = "OutcomeUnknown";
  }
}

/** The call failed, but the server may have carried it out all the same. */
export function mayHaveSucceeded(error: unknown): boolean {
  return error instanceof OutcomeUnknown || isOutOfReach(error) || failedWith(error, "internal");
}

/**
 * Makes a call that is safe to repeat, and finds out what became of it. A call with no answer may
 * still be on its way, so looking for its result proves nothing: it is repeated until the server
 * answers, whatever screen is open by then. Meanwhile the app shows that it is waiting for `what`,
 * such as "the refund to Ada". It resolves with the reply and rejects with the server's refusal,
 * or with `OutcomeUnknown` once the user stops it, signs out or loses the right to ask.
 */
export async function findOut<Reply>(
  what: string,
  call: (isRepeat: boolean) => Promise<Reply>
): Promise<Reply> {
  let stop = (): void => {};
  const stopped = new Promise<never>((_, reject) => {
    stop = () => reject(new OutcomeUnknown(what));
  });
  const close = openOutcome(what, stop, OVERDUE_MS);
  try {
    for (let repeats = 0; ; repeats++) {
      try {
        return await Promise.race([stopped, call(repeats > 0)]);
      } catch (error) {
        if (error instanceof OutcomeUnknown) throw error;
        // These turn a repeat away, and say nothing of the first call.
        if (repeats > 0 && failedWith(error, "unauthorized", "not_member", "forbidden")) {
          throw new OutcomeUnknown(what);
        }
        if (!mayHaveSucceeded(error)) throw error;
      }
      const pause = Math.min(FIRST_PAUSE_MS * 2 ** repeats, LONGEST_PAUSE_MS);
      await Promise.race([stopped, new Promise((resolve) => setTimeout(resolve, pause))]);
    }
  } finally {
    close();
  }
}
