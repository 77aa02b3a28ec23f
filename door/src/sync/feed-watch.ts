import { SECOND } from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Freshness } from "../types";

/** A link that leaves a direct question unanswered for this long may be hung. */
const PATIENCE_MS = 2 * SECOND;

/** What the phone knows about how current its copy of the followed event is. Uploads have no say. */
export class FeedWatch {
  freshness: Freshness = "unknown";
  /** The request under way is one that the server may hold. */
  isHolding = false;
  private questions: ((wasAnswered: boolean) => void)[] = [];
  private cancelDoubt: (() => void) | null = null;

  constructor(private readonly engine: Engine) {}

  learn(freshness: Freshness): void {
    this.cancelDoubt?.();
    this.cancelDoubt = null;
    this.freshness = freshness;
  }

  doubt(): void {
    this.learn("unknown");
    this.engine.announce("status");
  }

  /** A held poll looks just like a hung link, so the next request must be answered at once. */
  ask(): Promise<boolean> {
    if (this.freshness === "current") {
      this.cancelDoubt ??= this.engine.clock.after(PATIENCE_MS, () => this.doubt());
    }
    return new Promise((resolve) => this.questions.push(resolve));
  }

  /** Runs one reading of the feed, which answers the questions that were asked before it began. */
  async watch(signal: AbortSignal, read: (mayWait: boolean) => Promise<void>): Promise<void> {
    const questions = this.questions.splice(0);
    this.isHolding = this.freshness === "current" && questions.length === 0;
    let wasAnswered = false;
    try {
      await read(this.isHolding);
      wasAnswered = !signal.aborted && this.freshness === "current";
    } finally {
      this.isHolding = false;
      for (const answer of questions) answer(wasAnswered);
    }
  }
}
