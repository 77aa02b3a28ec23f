import type { Entry } from "./entry";
import { MINUTE } from "./limits";
import type { Passage, Ticket, TicketStatus } from "./schemas/tickets";

// Instants here are all UTC with milliseconds, so they compare as text.

export const UNDO_WINDOW_MS = 10 * MINUTE;

export type ClosedStatus = "refunded" | "void";
export type TicketState = Pick<
  Ticket,
  "status" | "checkedInAt" | "checkedInBy" | "admissions" | "exits"
>;

export function isClosed(status: TicketStatus): status is ClosedStatus {
  return status === "refunded" || status === "void";
}

export function isStanding(passage: Passage): boolean {
  return passage.undoneAt === null;
}

/** The log's order, which is the same wherever and whenever the entries arrive. */
export function comparePassages(a: Passage, b: Passage): number {
  if (a.scannedAt !== b.scannedAt) return a.scannedAt < b.scannedAt ? -1 : 1;
  if (a.madeAt !== b.madeAt) return a.madeAt < b.madeAt ? -1 : 1;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}

/** The ticket's check-in: the first of its admissions that stands. */
export function winnerOf(admissions: readonly Passage[]): Passage | null {
  return admissions.find(isStanding) ?? null;
}

/** Admissions and exits together, oldest first. */
export function passagesOf({ admissions, exits }: Pick<Ticket, "admissions" | "exits">): Passage[] {
  return exits.length === 0 ? admissions : [...admissions, ...exits].sort(comparePassages);
}

/** Of two undos of one passage the earlier stands. */
function undoTimes(entries: readonly Entry[]): Map<string | null, string> {
  const times = new Map<string | null, string>();
  for (const { kind, undoes, countsAt } of entries) {
    const earlier = times.get(undoes);
    if (kind === "undo" && !(earlier && earlier < countsAt)) times.set(undoes, countsAt);
  }
  return times;
}

/**
 * A ticket's state, from how the office closed it, if it did, and the log's entries for its code in
 * any order. Phone and server both call this, so that equal entries give equal tickets.
 */
export function settleTicket(
  closedAs: ClosedStatus | null,
  entries: readonly Entry[]
): TicketState {
  const state: TicketState = {
    status: closedAs ?? "valid",
    checkedInAt: null,
    checkedInBy: null,
    admissions: [],
    exits: [],
  };
  if (entries.length === 0) return state;

  const undoneAt = undoTimes(entries);
  for (const entry of entries) {
    const { id, kind: direction } = entry;
    if (entry.refusal !== null || (direction !== "in" && direction !== "out")) continue;
    (direction === "in" ? state.admissions : state.exits).push({
      id,
      direction,
      scannedAt: entry.countsAt,
      madeAt: entry.madeAt,
      deviceId: entry.deviceId,
      doorName: entry.doorName,
      userId: entry.userId,
      manual: entry.manual,
      undoneAt: undoneAt.get(id) ?? null,
      afterRemoval: entry.afterRemoval,
      unverified: entry.unverified,
    });
  }
  state.exits.sort(comparePassages);
  const winner = winnerOf(state.admissions.sort(comparePassages));
  if (!winner) return state;
  const status = closedAs ?? "used";
  return { ...state, status, checkedInAt: winner.scannedAt, checkedInBy: winner.userId };
}

export type Counts = Record<"total" | "sold" | "arrived", number>;

/** What a ticket of this status adds to its type's counters. Null is no ticket. */
export function countsOf(status: TicketStatus | null): Counts {
  return {
    total: Number(status !== null),
    sold: Number(status !== null && !isClosed(status)),
    arrived: Number(status === "used"),
  };
}

/** Ten minutes, or any time for what a former member sent. */
export function isInUndoWindow(
  passage: Pick<Passage, "scannedAt" | "afterRemoval">,
  undoneAt: string
): boolean {
  return (
    passage.afterRemoval || Date.parse(undoneAt) - Date.parse(passage.scannedAt) <= UNDO_WINDOW_MS
  );
}
