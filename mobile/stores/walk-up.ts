import type { ScanOutcome } from "@event-organizer/door";
import { create } from "zustand";

export interface WalkUp {
  outcomes: ScanOutcome[];
  /** What was paid, and the change. */
  detail: string;
}

/** The guests whom the till has just checked in, until the Scanner has shown their banner. */
export const useWalkUpStore = create<{ walkUp: WalkUp | null }>(() => ({ walkUp: null }));
