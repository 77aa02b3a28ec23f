import type { Passage, Ticket } from "./schemas/tickets";
import { isStanding } from "./settle";
import type { JudgedPassage } from "./visits";

export type ConflictKind = "admittedTwice" | "admittedButRefunded" | "sentAfterRemoval";

export interface Conflict {
  kind: ConflictKind;
  passage: Passage;
  day: string;
}

export function conflictsOf(
  { closedAt, closedAfterUse }: Pick<Ticket, "closedAt" | "closedAfterUse">,
  passages: readonly JudgedPassage[]
): Conflict[] {
  const conflicts: Conflict[] = [];
  for (const { passage, day, isRepeat } of passages) {
    if (!isStanding(passage)) continue;
    const add = (kind: ConflictKind): number => conflicts.push({ kind, passage, day });
    const wasClosedUnaware =
      closedAt !== null && (closedAt <= passage.scannedAt || !closedAfterUse);
    if (isRepeat) add("admittedTwice");
    if (wasClosedUnaware && passage.direction === "in") add("admittedButRefunded");
    if (passage.afterRemoval) add("sentAfterRemoval");
  }
  return conflicts;
}
