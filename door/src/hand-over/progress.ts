import type { Load, TakenFrame } from "./types";

/** The sum of the frames that a phone has taken of one hand-over. */
export interface Progress extends Omit<TakenFrame, "kind" | "index"> {
  /** The indexes of the frames. */
  taken: ReadonlySet<number>;
  /** From `rest` on, the other phone holds nothing that would be lost with it. */
  stage: "unsent" | "rest" | "complete";
  /** How far that stage has come, from 0 to 1. */
  share: number;
}

function addLoads(a: Load, b: Load): Load {
  return {
    scans: a.scans + b.scans,
    sales: a.sales + b.sales,
    confirmed: a.confirmed + b.confirmed,
  };
}

/** A frame of another hand-over starts afresh. */
export function addFrame(progress: Progress | null, frame: TakenFrame): Progress {
  const before = progress?.handOverId === frame.handOverId ? progress : null;
  if (before?.taken.has(frame.index)) return before;
  const taken = new Set(before?.taken).add(frame.index);
  const unsentTaken = [...taken].filter((index) => index < frame.unsentFrames).length;
  const unfinished = unsentTaken < frame.unsentFrames ? "unsent" : "rest";
  return {
    ...frame,
    taken,
    stage: taken.size === frame.frames ? "complete" : unfinished,
    share: unfinished === "unsent" ? unsentTaken / frame.unsentFrames : taken.size / frame.frames,
    took: before ? addLoads(before.took, frame.took) : frame.took,
    ignored: (before?.ignored ?? 0) + frame.ignored,
    newConflicts: (before?.newConflicts ?? 0) + frame.newConflicts,
  };
}
