/** No scanner waits this long between two keys of one code. */
export const PAUSE_MS = 250;

const SHORTEST_SCAN = 4;
/** Fingers can roll over a few keys quickly, but cannot keep up even a slow scanner's pace. */
const SCANNER_PACE = { shortMs: 30, longMs: 90, longFrom: 12 };

/** A stretch of typing, read in two ways. */
export interface Typed {
  text: string;
  /** What the same keys give on a US keyboard. Empty where their positions are not known. */
  asUs: string;
}

export interface Typing {
  whole: Typed;
  /** What came since the last pause, without the text that was in the field before it. */
  burst: Typed;
  /** The burst came key by key, faster than fingers. A paste or a suggested word did not. */
  isScanner: boolean;
}

interface Burst {
  startedAt: number;
  lastAt: number;
  changes: number;
  asUs: string;
  /** How many characters of older text stand before and after it. */
  head: number;
  tail: number;
}

/** Where `after` was typed into `before`. If it replaced that text, all of it is new. */
function placeOfInsertion(before: string, after: string): Pick<Burst, "head" | "tail"> {
  let head = 0;
  while (head < before.length && before[head] === after[head]) head++;
  const isInsertion = after.length > before.length && after.endsWith(before.slice(head));
  return isInsertion ? { head, tail: before.length - head } : { head: 0, tail: 0 };
}

/** Tells a scanner's keys from whatever a person has typed into the same field. */
export class Keystrokes {
  private text = "";
  private asUs = "";
  /** Outlasts `clear`, which a phone's field ignores when the next key is already there. */
  private reported = "";
  private burst: Burst | null = null;

  pressed(usCharacter: string, at: number): void {
    this.burstAt(at).asUs += usCharacter;
    this.asUs += usCharacter;
  }

  changed(text: string, at: number): void {
    const burst = this.burstAt(at);
    if (burst.changes++ === 0) Object.assign(burst, placeOfInsertion(this.reported, text));
    this.text = this.reported = text;
    if (text === "") this.clear();
  }

  read(): Typing {
    const whole = { text: this.text, asUs: this.asUs };
    if (!this.burst) return { whole, burst: { text: "", asUs: "" }, isScanner: false };
    const { startedAt, lastAt, changes, asUs, head, tail } = this.burst;
    const text = this.text.slice(head, this.text.length - tail);
    const pace = changes < SCANNER_PACE.longFrom ? SCANNER_PACE.shortMs : SCANNER_PACE.longMs;
    const isFast = lastAt - startedAt <= (changes - 1) * pace;
    const isScanner = isFast && Math.min(changes, text.length) >= SHORTEST_SCAN;
    return { whole, burst: { text, asUs }, isScanner };
  }

  /** The next key begins a new burst, however soon it comes. */
  endBurst(): void {
    this.burst = null;
  }

  clear(): void {
    this.text = this.asUs = "";
    this.endBurst();
  }

  private burstAt(at: number): Burst {
    if (!this.burst || at - this.burst.lastAt > PAUSE_MS) {
      this.burst = { startedAt: at, lastAt: at, changes: 0, asUs: "", head: 0, tail: 0 };
    }
    this.burst.lastAt = at;
    return this.burst;
  }
}
