import { SECOND } from "@event-organizer/core";
import {
  addFrame,
  type FrameOutcome,
  type FrameProblem,
  type Progress,
} from "@event-organizer/door";
import { createStore, type StoreApi } from "zustand";
import { shallow } from "zustand/shallow";

const OUT_OF_VIEW_MS = 2 * SECOND;
/** A scanner that types can go on with the line while the camera takes a hand-over. */
const VERDICT_KEPT_MS = 2 * SECOND;

export type FrameReport = { progress: Progress } | { problem: FrameProblem };

/** What the Scanner does with the frames of another phone's hand-over. */
export interface FrameReader {
  /** What to show in the banner's place. */
  report: StoreApi<FrameReport | null>;
  /** For each time that the camera sees a frame. */
  sight(text: string): void;
  /** It comes back with a frame that is new, or after the code has been out of view. */
  dismiss(): void;
  /** Dismisses it, and keeps it away until a verdict has been read. Frames are still taken. */
  makeWay(): void;
}

export function createFrameReader(take: (text: string) => Promise<FrameOutcome>): FrameReader {
  const report = createStore<FrameReport | null>(() => null);
  /** Taken or being taken. A camera reports each frame several times, in every round. */
  const known = new Set<string>();
  let progress: Progress | null = null;
  let unshown: FrameReport | null = null;
  let lastSeenAt = -Infinity;
  let hiddenUntil = -Infinity;

  function show(): void {
    if (!unshown || performance.now() < hiddenUntil) return;
    if (!shallow(unshown, report.getState())) report.setState(unshown, true);
    unshown = null;
  }

  async function read(text: string): Promise<void> {
    known.add(text);
    const outcome = await take(text);
    if (outcome.kind === "refused") {
      // The key may come, or storage be freed.
      known.delete(text);
      unshown = { problem: outcome.problem };
    } else {
      if (progress && outcome.handOverId !== progress.handOverId) known.clear();
      known.add(text);
      progress = addFrame(progress, outcome);
      unshown = { progress };
    }
    show();
  }

  const dismiss = (): void => report.setState(null, true);

  return {
    report,
    sight(text) {
      const wasAway = performance.now() - lastSeenAt >= OUT_OF_VIEW_MS;
      lastSeenAt = performance.now();
      if (!known.has(text)) return void read(text);
      if (wasAway && progress) unshown = { progress };
      show();
    },
    dismiss,
    makeWay() {
      hiddenUntil = performance.now() + VERDICT_KEPT_MS;
      dismiss();
    },
  };
}
