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
    const wasClosedUnaware =
      closedAt !== null && (closedAt <= passage.scannedAt || !closedAfterUse);
    if (isRepeat) conflicts.push({ kind: "admittedTwice", passage, day });
    if (wasClosedUnaware && passage.direction === "in")
      conflicts.push({ kind: "admittedButRefunded", passage, day });
    if (passage.afterRemoval) conflicts.push({ kind: "sentAfterRemoval", passage, day });
  }
  return conflicts;
}
