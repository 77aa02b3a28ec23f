import type { FrameProblem, Load, Progress } from "@event-organizer/door";
import { countOf, joinParts } from "./words";

export interface HandOverWords {
  title: string;
  detail: string;
}

export const PROBLEM_WORDS: Record<FrameProblem, HandOverWords> = {
  damaged: {
    title: "Hand-over code damaged",
    detail: "Nothing was taken from it. Read it again with this phone's camera.",
  },
  oversized: {
    title: "Hand-over code too large",
    detail: "This app makes none of that size. Nothing was taken from it.",
  },
  otherEvent: {
    title: "Another event's hand-over",
    detail: "Nothing was taken. Open the same event on both phones.",
  },
  newerApp: {
    title: "Hand-over from a newer app",
    detail: "Nothing was taken. Update the app on this phone.",
  },
  noKey: {
    title: "Cannot take a hand-over yet",
    detail: "This phone has to open the event once while it is online.",
  },
  notSaved: {
    title: "Hand-over not saved",
    detail: "This phone could not store it. Free some storage, and try again.",
  },
};

/** "3 unsent scans · 1 cash sale · 40 synced scans", or nothing. */
export function loadWords({ scans, sales, confirmed }: Load): string {
  return joinParts(
    scans > 0 && countOf(scans, "unsent scan"),
    sales > 0 && countOf(sales, "cash sale"),
    confirmed > 0 && countOf(confirmed, "synced scan")
  );
}

export function progressWords(progress: Progress, door: string): HandOverWords {
  const { stage, took, ignored, unsentFrames } = progress;
  const sum = joinParts(loadWords(took), ignored > 0 && `${ignored} not allowed, left out`);
  if (stage === "complete") {
    return { title: "Hand-over complete", detail: `From ${door}: ${sum || "nothing new"}` };
  }
  const isSafe = stage === "rest" && unsentFrames > 0;
  return {
    title: isSafe ? "All unsent scans taken" : "Taking a hand-over",
    detail: `From ${door}${sum && `: ${sum}`}`,
  };
}
