import { setImmediate } from "node:timers/promises";

/** Writing this many tickets with their guests takes some tens of milliseconds. */
export const SLICE_ROWS = 500;

let lastTurn: Promise<void> = Promise.resolve();

/**
 * Lets the requests that have arrived go first. SQLite answers within the calling thread, so a loop
 * of awaited queries never returns to the event loop by itself. Callers resume one at a time, so
 * ten long jobs delay a door no more than one does; each gets two turns of the loop, since a request
 * may arrive in two pieces. Never call it in a transaction: the doors would wait for that instead.
 */
export function giveWay(): Promise<void> {
  lastTurn = lastTurn.then(() => setImmediate()).then(() => setImmediate());
  return lastTurn;
}

/** Each slice commits by itself, so the work must bear being cut short and being run again. */
export async function inSlices<Item>(
  items: readonly Item[],
  work: (slice: Item[]) => unknown,
  size = SLICE_ROWS
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    await giveWay();
    await work(items.slice(start, start + size));
  }
}
