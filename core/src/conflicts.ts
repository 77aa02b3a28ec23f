import type { Admission, Ticket } from "./schemas/tickets";
import { isStanding, winnerOf } from "./settle";

export type ConflictKind = "admittedTwice" | "admittedButRefunded" | "sentAfterRemoval";

export interface Conflict {
  kind: ConflictKind;
  admission: Admission;
}

export function conflictsOf({
  admissions,
  closedAt,
  closedAfterUse,
}: Pick<Ticket, "admissions" | "closedAt" | "closedAfterUse">): Conflict[] {
  const winner = winnerOf(admissions);
  const conflicts: Conflict[] = [];
  for (const admission of admissions) {
    if (!isStanding(admission)) continue;
    if (admission !== winner) conflicts.push({ kind: "admittedTwice", admission });
    if (closedAt !== null && (closedAt <= admission.scannedAt || !closedAfterUse)) {
      conflicts.push({ kind: "admittedButRefunded", admission });
    }
    if (admission.afterRemoval) conflicts.push({ kind: "sentAfterRemoval", admission });
  }
  return conflicts;
}
