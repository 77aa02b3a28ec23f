import type { Engine } from "../engine";
import type { Sql } from "../ports";
import { PRIORITY } from "../store/database";
import { readTeam } from "../store/events";
import { listsOf } from "../store/lists";
import { readQueues } from "../store/queue";
import type { DoorState, OpenEvent } from "../types";
import { countConflicts } from "./conflicts";

/** What the sync loop adds to the stored state. */
export interface SyncStatus extends Pick<DoorState, "link" | "linkProblem"> {
  followed: string | null;
}

async function readOpenEvent(sql: Sql, eventId: string): Promise<OpenEvent> {
  const lists = await listsOf(sql, eventId);
  const [answering] = lists;
  const loading = lists.find(({ state }) => state === "loading");
  return {
    eventId,
    ready: answering?.state === "live",
    download: loading ? { loaded: loading.total, total: loading.expected } : null,
    listTime: answering?.caughtUpAt ?? null,
    sold: answering?.sold ?? 0,
    arrived: answering?.arrived ?? 0,
    ...(await countConflicts(sql, eventId)),
    ...(await readTeam(sql, eventId)),
  };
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
    const { followed, link, linkProblem } = this.syncStatus();
    const queues = (await readQueues(sql, phone.record.userId))
      .filter(({ pending }) => pending > 0)
      .map(({ eventId, title, pending, parked }) => ({ eventId, title, pending, parked }));
    const open = followed && events.get(followed) ? await readOpenEvent(sql, followed) : null;
    if (open) {
      open.members = keepIfEqual(this.state?.open?.members, open.members);
      open.doors = keepIfEqual(this.state?.open?.doors, open.doors);
    }
    this.state = {
      deviceId: phone.record.deviceId,
      deviceName: phone.record.deviceName,
      events: phone.record.eventsLoaded ? events.all() : null,
      link,
      linkProblem,
      clockOffsetMs: phone.record.clockOffset,
      queues: keepIfEqual(this.state?.queues, queues),
      open: keepIfEqual(this.state?.open, open),
      revision: this.revision,
    };
    for (const listener of this.listeners) listener();
  }
}
