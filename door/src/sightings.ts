import { readCode, SECOND } from "@event-organizer/core";

const OUT_OF_VIEW_MS = 2 * SECOND;

/**
 * A camera reports a code for as long as it is in view. The returned function says whether a
 * report is a new showing: a different code at once, the same one after about 2 s out of view.
 */
export function createSightingFilter(): (text: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (text, now) => {
    for (const [code, seenAt] of lastSeen) {
      if (Math.abs(now - seenAt) >= OUT_OF_VIEW_MS) lastSeen.delete(code);
    }
    const code = readCode(text);
    const isNew = !lastSeen.has(code);
    lastSeen.set(code, now);
    return isNew;
  };
}
