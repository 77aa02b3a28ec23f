import { setImmediate as nextTurn } from "node:timers/promises";
import { HOUR, SECOND } from "@event-organizer/core";
import type { InjectOptions } from "fastify";
import type { TestServer } from "../../server/tests/support/server";
import type { Time } from "./time";

export interface Reply {
  status: number;
  data: string;
}

/** The real server, which holds its polls for the night's time and not the machine's. */
export class Backend {
  private unanswered = 0;
  private held = 0;

  constructor(
    private readonly server: TestServer,
    private readonly time: Time
  ) {
    this.attach();
  }

  /** Call it again after each restart. */
  attach(): void {
    const { wakeups } = this.server.context;
    const hold = wakeups.hold.bind(wakeups);
    wakeups.hold = <T>(
      { topic, seconds }: { topic: string; seconds: number },
      read: () => Promise<T>,
      hasNews: (reading: T) => boolean
    ): Promise<T> => {
      let [isHeld, isOver] = [false, false];
      const setHeld = (value: boolean): void => {
        this.held += Number(value) - Number(isHeld);
        isHeld = value;
      };
      const look = async (): Promise<T> => {
        setHeld(false);
        const reading = await read();
        setHeld(!isOver && !hasNews(reading));
        return reading;
      };
      const timeUp = new Promise<void>((resolve) => this.time.after(seconds * SECOND, resolve));
      const woken = hold({ topic, seconds: HOUR / SECOND }, look, (r) => isOver || hasNews(r));
      const timedOut = timeUp.then(() => (isOver ? woken : ((isOver = true), look())));
      return Promise.race([woken, timedOut]).finally(() => {
        isOver = true;
        setHeld(false);
      });
    };
  }

  async serve(request: InjectOptions): Promise<Reply> {
    this.unanswered++;
    const response = await this.server.app.inject(request).finally(() => this.unanswered--);
    return { status: response.statusCode, data: response.body };
  }

  /** Until every request is answered or held, so that a night depends on its seed alone. */
  async idle(): Promise<void> {
    do await nextTurn();
    while (this.unanswered > this.held);
  }
}
