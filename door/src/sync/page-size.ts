import { LIMITS, SECOND } from "@event-organizer/core";

const FIRST = 1000;
const SMALLEST = 250;
const GROWTH = 4;
/** Far inside the call's time-out, so that a slow link that drops often still gets pages through. */
const FETCH_BUDGET_MS = 3 * SECOND;
/** A verdict can wait behind one page's write. */
const WRITE_BUDGET_MS = 120;

/** Asks for the largest pages that the link and the phone handle within their budgets. */
export class PageSize {
  limit = FIRST;

  measured(rows: number, fetchMs: number, writeMs: number): void {
    const headroom = Math.min(GROWTH, FETCH_BUDGET_MS / fetchMs, WRITE_BUDGET_MS / writeMs);
    this.limit = Math.max(SMALLEST, Math.min(LIMITS.feedPage, Math.floor(rows * headroom)));
  }

  failed(): void {
    this.limit = SMALLEST;
  }
}
