import { setImmediate as nextTurn } from "node:timers/promises";

/** The engine works in promises alone here, so one turn of the event loop lets it finish. */
export const letPhonesRun = nextTurn;

/** True time. It moves only when the night says so. */
export class Time {
  private readonly timers = new Set<{ due: number; call: () => void }>();

  constructor(
    public now: number,
    private readonly onChange: (now: number) => void
  ) {}

  after(ms: number, call: () => void): () => void {
    const timer = { due: this.now + ms, call };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  async pass(ms: number): Promise<void> {
    this.now += ms;
    this.onChange(this.now);
    for (const timer of this.timers) {
      if (timer.due > this.now) continue;
      this.timers.delete(timer);
      timer.call();
    }
    await letPhonesRun();
  }
}
