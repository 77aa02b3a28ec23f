import type { Clock } from "../ports";

const FIRST_RETRY_MS = 250;

export interface LoopJob {
  /** One round. Returns how long to rest, or null to rest until woken. */
  run(signal: AbortSignal, afterFailure: boolean): Promise<number | null>;
  longestRetryMs(): number;
}

/** Repeats a job, with jittered back-off after a failure. */
export class Loop {
  private running: Promise<void> | null = null;
  private isStopping = false;
  private isWoken = false;
  private round = new AbortController();
  private endRest: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly job: LoopJob
  ) {}

  start(): void {
    this.isStopping = false;
    this.running ??= this.repeat().finally(() => (this.running = null));
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    this.interrupt();
    await this.running;
  }

  /** Another round starts as soon as this one is over. */
  wake(): void {
    this.isWoken = true;
    this.endRest?.();
  }

  /** Gives up this round, whose request may hang on a dead link, and starts another. */
  interrupt(): void {
    this.round.abort();
    this.wake();
  }

  private async repeat(): Promise<void> {
    let failures = 0;
    while (!this.isStopping) {
      this.isWoken = false;
      if (this.round.signal.aborted) this.round = new AbortController();
      let restMs: number | null;
      try {
        restMs = await this.job.run(this.round.signal, failures > 0);
        failures = 0;
      } catch {
        const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures++, this.job.longestRetryMs());
        restMs = ceiling * (0.5 + this.clock.jitter() / 2);
      }
      if (!this.isWoken && restMs !== 0) await this.rest(restMs);
    }
  }

  private rest(ms: number | null): Promise<void> {
    return new Promise((resolve) => {
      const cancel = ms === null ? null : this.clock.after(ms, () => this.endRest?.());
      this.endRest = () => {
        cancel?.();
        this.endRest = null;
        resolve();
      };
    });
  }
}
