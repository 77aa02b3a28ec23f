import { LIMITS, SECOND } from "@event-organizer/core";

const FIRST = 1000;
const SMALLEST = 250;
/** Below this a write's fixed cost outweighs its rows, and smaller pages only take longer. */
const SMALLEST_WRITE = 500;
const GROWTH = 4;
/** Far inside the call's time-out, so that a slow link that drops often still gets pages through. */
const FETCH_BUDGET_MS = 3 * SECOND;
/** A verdict can wait behind one page's write. */
const WRITE_BUDGET_MS = 180;

/** Asks for the largest pages that the link and the phone handle within their budgets. */
export class PageSize {
  limit = FIRST;

  measured(rows: number, fetchMs: number, writeMs: number): void {
    // The phone's clock can stand still or jump back.
    const fitting = (budgetMs: number, tookMs: number): number =>
      (rows * budgetMs) / Math.max(1, tookMs);
    const forLink = Math.max(SMALLEST, fitting(FETCH_BUDGET_MS, fetchMs));
    const forPhone = Math.max(SMALLEST_WRITE, fitting(WRITE_BUDGET_MS, writeMs));
    this.limit = Math.floor(Math.min(LIMITS.feedPage, this.limit * GROWTH, forLink, forPhone));
  }

  failed(): void {
    this.limit = SMALLEST;
  }
}
