export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A phone's clock that is further than this from the server's is wrong. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE;

export const LIMITS = {
  /** Scans, undos or platform orders in one call. */
  batchItems: 1000,
  feedPage: 10_000,
  /** Short of the call time-out, so that a held reply still arrives. */
  waitSeconds: 12,
  callTimeoutMs: 15 * SECOND,
  jsonBytes: 5 * 1024 * 1024,
  posterBytes: 15 * 1024 * 1024,
  posterMegapixels: 65,
  eventDays: 366,
  ticketTypes: 100,
  waves: 20,
  /** In one cash sale at the door. */
  walkUpTickets: 20,
  /** Fits a 32-bit column. */
  quantity: 10_000_000,
  /** Leaves room for sums, which are exact up to 9 × 10¹⁵. */
  amountMinor: 1_000_000_000_000,
  /** Fits a 32-bit column. */
  pageVisits: 2_000_000_000,
  searchLength: 200,
} as const;
