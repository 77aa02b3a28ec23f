import { LIMITS } from "@event-organizer/core";
import { ApiError } from "../errors";
import { TOO_SLOW } from "./failures";

/**
 * Runs one job at a time for each key. Writers wait for an event here, not in PostgreSQL, where each
 * would hold a connection: one locked event would use up the pool, and a frozen process would pass
 * the lock from one of its connections to the next. A job whose caller has given up by then is dropped.
 */
export class Turns {
  readonly #last = new Map<string, Promise<unknown>>();

  async take<T>(key: string, job: () => Promise<T>): Promise<T> {
    const deadline = performance.now() + LIMITS.callTimeoutMs;
    const unlessLate = (): Promise<T> => {
      if (performance.now() > deadline) throw new ApiError("internal", `${TOO_SLOW}. Try again`);
      return job();
    };
    const turn = this.#last.get(key)?.then(unlessLate, unlessLate) ?? job();
    this.#last.set(key, turn);
    try {
      return await turn;
    } finally {
      if (this.#last.get(key) === turn) this.#last.delete(key);
    }
  }
}
