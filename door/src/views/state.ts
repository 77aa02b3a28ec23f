import type { Engine } from "../engine";
import type { Sql } from "../ports";
import { PRIORITY } from "../store/database";
import { readQueues } from "../store/queue";
import type { DoorState, Freshness } from "../types";
import { readOpenEvent } from "./open-event";

/** What the sync loop adds to the stored state. */
export interface SyncStatus extends Pick<DoorState, "link" | "linkProblem"> {
  followed: string | null;
  freshness: Freshness;
}

/** An unchanged part keeps its identity, so that screens that select it do not render again. */
function keepIfEqual<T>(previous: T | undefined, next: T): T {
  return previous !== undefined && JSON.stringify(previous) === JSON.stringify(next)
    ? previous
    : next;
}

/** The snapshot that screens show. Changes that come in a burst share one reading. */
export class StateView {
  private state: DoorState | undefined;
  private readonly listeners = new Set<() => void>();
  private revision = 0;
  private isQueued = false;
  private cancelPostponed: (() => void) | null = null;
  private reading: Promise<void> = Promise.resolve();

  constructor(
    private readonly engine: Engine,
    private readonly syncStatus: () => SyncStatus
  ) {}

  get(): DoorState {
    if (!this.state) throw new Error("The door's state has not been read yet");
    return this.state;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  announce(change: "records" | "status"): void {
    if (change === "records" || this.cancelPostponed) this.revision++;
    this.cancelPostponed?.();
    this.cancelPostponed = null;
    if (this.isQueued) return;
    this.isQueued = true;
    this.reading = this.engine.database.alone(PRIORITY.sync, (sql) => this.read(sql));
    // The last snapshot stays on screen, and `settled` reports the failure.
    this.reading.catch(() => {});
  }

  /** A scan's banner and its upload go ahead of the counters. */
  announceScan(): void {
    this.cancelPostponed ??= this.engine.clock.after(0, () => this.announce("records"));
  }

  async settled(): Promise<DoorState> {
    if (this.cancelPostponed) this.announce("records");
    await this.reading;
    return this.get();
  }

  private async read(sql: Sql): Promise<void> {
    this.isQueued = false;
    const { phone, events } = this.engine;
    const { followed, freshness, link, linkProblem } = this.syncStatus();
    const queues = (await readQueues(sql, phone.record.userId))
      .filter(({ pending }) => pending > 0)
      .map(({ eventId, title, pending, pendingSales, awaitingAuthor, parked }) => ({
        eventId,
        title: events.get(eventId)?.title ?? title,
        pending,
        pendingSales,
        awaitingAuthor,
        parked,
      }));
    const event = followed ? events.get(followed) : null;
    const open = event && (await readOpenEvent(this.engine, sql, event, freshness));
    if (open) {
      // The filters follow the day.
      if (this.state?.open && open.today?.date !== this.state.open.today?.date) this.revision++;
      open.members = keepIfEqual(this.state?.open?.members, open.members);
      open.doors = keepIfEqual(this.state?.open?.doors, open.doors);
    }
    this.state = {
      deviceId: phone.record.deviceId,
      deviceName: phone.record.deviceName,
      events: phone.record.eventsLoaded ? events.all() : null,
      link,
      linkProblem,
      clockOffsetMs: phone.clockOffset,
      queues: keepIfEqual(this.state?.queues, queues),
      open: keepIfEqual(this.state?.open, open),
      revision: this.revision,
    };
    for (const listener of this.listeners) listener();
  }
}
