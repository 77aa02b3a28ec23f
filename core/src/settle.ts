import { MINUTE } from "./limits";
import type { Admission, ScanResult, Ticket, TicketStatus } from "./schemas/tickets";

// Instants here are all UTC with milliseconds, so they compare as text.

export const UNDO_WINDOW_MS = 10 * MINUTE;

type Settleable = Pick<Ticket, "status" | "admissions">;
export type Settlement = Pick<Ticket, "status" | "checkedInAt" | "checkedInBy">;

export interface Undo {
  scanId: string;
  undoneAt: string;
}

export function isClosed(status: TicketStatus): status is "refunded" | "void" {
  return status === "refunded" || status === "void";
}

export function isStanding(admission: Admission): boolean {
  return admission.undoneAt === null;
}

export function compareAdmissions(a: Admission, b: Admission): number {
  if (a.scannedAt !== b.scannedAt) return a.scannedAt < b.scannedAt ? -1 : 1;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}

export function winnerOf(admissions: readonly Admission[]): Admission | null {
  let winner: Admission | null = null;
  for (const admission of admissions) {
    if (isStanding(admission) && (!winner || compareAdmissions(admission, winner) < 0)) {
      winner = admission;
    }
  }
  return winner;
}

export function settleTicket({ status, admissions }: Settleable): Settlement {
  const winner = winnerOf(admissions);
  const openStatus = winner ? "used" : "valid";
  return {
    status: isClosed(status) ? status : openStatus,
    checkedInAt: winner?.scannedAt ?? null,
    checkedInBy: winner?.userId ?? null,
  };
}

/** The day is not judged again: that guest is already inside. */
export function settleAdmission(
  ticket: Pick<Ticket, "closedAt" | "admissions"> | null,
  admission: Admission
): ScanResult {
  if (!ticket) return "unknown";
  if (ticket.closedAt !== null && ticket.closedAt <= admission.scannedAt) return "refunded";
  const winner = winnerOf(ticket.admissions);
  return winner && compareAdmissions(winner, admission) < 0 ? "used" : "ok";
}

/** The union, oldest first. For an id in both, `known` wins; of two undos the earlier stands. */
export function mergeAdmissions(
  known: readonly Admission[],
  added: readonly Admission[],
  undos: readonly Undo[]
): Admission[] {
  const byId = new Map([...added, ...known].map((admission) => [admission.id, admission]));
  for (const { scanId, undoneAt } of undos) {
    const admission = byId.get(scanId);
    if (admission && (admission.undoneAt === null || undoneAt < admission.undoneAt)) {
      byId.set(scanId, { ...admission, undoneAt });
    }
  }
  return [...byId.values()].sort(compareAdmissions);
}

export function isInUndoWindow(admission: Admission, undoneAt: string): boolean {
  return (
    admission.afterRemoval ||
    Date.parse(undoneAt) - Date.parse(admission.scannedAt) <= UNDO_WINDOW_MS
  );
}

/** What a phone offers to undo: the winner for ten minutes, a former member's at any time. */
export function undoableAdmissions(admissions: readonly Admission[], now: string): Admission[] {
  const winner = winnerOf(admissions);
  return admissions.filter(
    (admission) =>
      isStanding(admission) &&
      (admission === winner || admission.afterRemoval) &&
      isInUndoWindow(admission, now)
  );
}
