import type { HandOver } from "./types";

/** Each is on the screen for three or four of a camera's pictures, so that some show it whole. */
export const FRAMES_PER_SECOND = 8;

/** A round has a confirmed frame for every four unsent ones, and at least four. */
const CONFIRMED_SHARE = 1 / 4;
const LEAST_CONFIRMED = 4;

function shuffled(frames: string[], random: () => number): string[] {
  return frames
    .map((frame) => ({ frame, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ frame }) => frame);
}

/**
 * The order in which to show a hand-over. Nothing tells the sender what was read, so frames repeat.
 * Each round shows all that is unsent and only the next few confirmed frames, which can wait. Later
 * rounds are shuffled, or a camera that misses every third frame could miss the same ones for ever.
 */
export function* playFrames(
  { frames, unsentFrames }: Pick<HandOver, "frames" | "unsentFrames">,
  random: () => number
): Generator<string, void> {
  const unsent = frames.slice(0, unsentFrames);
  const confirmed = frames.slice(unsentFrames);
  const eachRound = Math.max(LEAST_CONFIRMED, Math.ceil(unsentFrames * CONFIRMED_SHARE));
  for (let isFirst = true; frames.length > 0; isFirst = false) {
    const due = confirmed.splice(0, eachRound);
    confirmed.push(...due);
    const round = [...unsent, ...due];
    yield* isFirst ? round : shuffled(round, random);
  }
}
