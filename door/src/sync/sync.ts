import { LIMITS, MINUTE, SECOND } from "@event-organizer/core";
import { ApiFailure } from "../api/failure";
import type { Connection, Engine } from "../engine";
import type { DoorApi } from "../ports";
import type { SyncStatus } from "../views/state";
import { Downloader } from "./download";
import { refreshEvents } from "./event-list";
import { FeedWatch } from "./feed-watch";
import { Link, type Traffic } from "./link";
import { Loop } from "./loop";
import { Uploader } from "./upload";

const LONGEST_RETRY_MS = { eventOpen: 5 * SECOND, otherwise: 30 * SECOND };
const HEARTBEAT_EVERY_MS = MINUTE;
/** Or repeated hints would keep cutting off the requests of a slow link. */
const INTERRUPT_EVERY_MS = 5 * SECOND;

/** One per phone: uploads every queue, and follows the feed of the open event. */
export class Sync {
  private session: { userId: string; api: DoorApi; end: AbortController } | null = null;
  private followed: string | null = null;
  private link = new Link();
  private lastHeartbeatAt = -Infinity;
  private lastInterruptAt = -Infinity;
  private readonly feed: FeedWatch;
  private readonly uploader: Uploader;
  private readonly downloader: Downloader;
  private readonly uploads: Loop;
  private readonly downloads: Loop;

  constructor(private readonly engine: Engine) {
    this.feed = new FeedWatch(engine);
    this.uploader = new Uploader(engine, () => this.heard("upload"));
    this.downloader = new Downloader(engine, {
      onPage: () => this.heard("download"),
      onStored: (eventId, freshness) => eventId === this.followed && this.feed.learn(freshness),
      onResendDue: () => this.reportSoon(),
    });
    const longestRetryMs = (): number =>
      LONGEST_RETRY_MS[this.followed ? "eventOpen" : "otherwise"];
    this.uploads = new Loop(engine.clock, {
      run: (signal, afterFailure) => this.uploadRound(signal, afterFailure),
      longestRetryMs,
    });
    this.downloads = new Loop(engine.clock, {
      run: (signal) => this.downloadRound(signal),
      longestRetryMs,
    });
  }

  status(): SyncStatus {
    return { followed: this.followed, freshness: this.feed.freshness, ...this.link.status() };
  }

  /** Null where a call would only keep someone waiting. */
  apiInReach(): DoorApi | null {
    return this.link.status().link === "offline" ? null : (this.session?.api ?? null);
  }

  connect(userId: string, api: DoorApi): void {
    this.disconnect();
    this.session = { userId, api, end: new AbortController() };
    this.reportSoon();
    this.downloads.wake();
  }

  disconnect(): void {
    this.session?.end.abort();
    this.session = null;
    this.link = new Link();
    this.feed.doubt();
    this.uploads.interrupt();
    this.downloads.interrupt();
  }

  start(): void {
    this.uploads.start();
    this.downloads.start();
  }

  async stop(): Promise<void> {
    this.feed.doubt();
    await Promise.all([this.uploads.stop(), this.downloads.stop()]);
  }

  follow(eventId: string | null): void {
    if (eventId === this.followed) return;
    this.followed = eventId;
    this.feed.doubt();
    this.link.succeeded("download");
    this.downloads.interrupt();
    this.engine.announce("status");
  }

  tryNow(): void {
    this.reportSoon();
    this.downloads.wake();
    const now = this.engine.clock.uptime();
    if (now - this.lastInterruptAt < INTERRUPT_EVERY_MS) return;
    this.lastInterruptAt = now;
    this.feed.doubt();
    this.uploads.interrupt();
    this.downloads.interrupt();
  }

  /** Resolves with whether a reading of the feed, begun from now on, got to its end. */
  askFeed(): Promise<boolean> {
    const answer = this.feed.ask();
    if (this.feed.isHolding) this.downloads.interrupt();
    else this.downloads.wake();
    return answer;
  }

  queued(): void {
    this.uploads.wake();
  }

  /** The followed event may have come only now. */
  eventsChanged(): void {
    this.downloads.wake();
  }

  /** Sends this phone's name and mark, even with nothing queued. */
  reportSoon(): void {
    this.lastHeartbeatAt = -Infinity;
    this.uploads.wake();
  }

  upload(isHeartbeat = true, signal?: AbortSignal): Promise<void> {
    return this.call("upload", signal, (connection) =>
      this.uploader.sendAll(connection, { followed: this.followed, isHeartbeat })
    );
  }

  download(eventId: string, wait = 0, signal?: AbortSignal): Promise<void> {
    return this.call("download", signal, (connection) =>
      this.downloader.catchUp(connection, eventId, wait)
    );
  }

  refreshEvents(): Promise<void> {
    return this.call("events", undefined, async (connection) => {
      const { events } = this.engine;
      const known = new Set(events.all().map(({ id }) => id));
      await refreshEvents(this.engine, connection);
      // Scans that another user left on the phone wait until the event is this user's too.
      if (events.all().some(({ id }) => !known.has(id))) this.reportSoon();
      this.heard("events");
      this.eventsChanged();
    });
  }

  private async uploadRound(signal: AbortSignal, afterFailure: boolean): Promise<number | null> {
    if (!this.session) return null;
    const now = this.engine.clock.now();
    const isHeartbeat = afterFailure || Math.abs(now - this.lastHeartbeatAt) >= HEARTBEAT_EVERY_MS;
    if (isHeartbeat) this.lastHeartbeatAt = now;
    await this.upload(isHeartbeat, signal);
    return HEARTBEAT_EVERY_MS;
  }

  private async downloadRound(signal: AbortSignal): Promise<number | null> {
    const { followed } = this;
    if (!this.session || !followed || !this.engine.events.get(followed)) return null;
    const wasCurrent = this.feed.freshness === "current";
    await this.feed.watch(signal, (mayWait) =>
      this.download(followed, mayWait ? LIMITS.waitSeconds : 0, signal)
    );
    if (!wasCurrent) this.reportSoon();
    return 0;
  }

  /** When one kind of traffic gets through again, the others need not sit out their back-off. */
  private heard(traffic: Traffic): void {
    if (!this.link.heard()) return;
    if (traffic !== "upload") this.reportSoon();
    if (traffic !== "download") this.downloads.wake();
  }

  /** A loop's `signal` is aborted too when the session ends. */
  private async call(
    traffic: Traffic,
    signal: AbortSignal | undefined,
    work: (connection: Connection) => Promise<void>
  ): Promise<void> {
    if (!this.session) throw new ApiFailure("unauthorized", "Sign in first");
    const { userId, api, end } = this.session;
    const connection = { userId, api, signal: signal ?? end.signal };
    try {
      await work(connection);
      this.link.succeeded(traffic);
    } catch (error) {
      if (!connection.signal.aborted) {
        this.link.failed(traffic, error);
        if (traffic === "download") this.feed.doubt();
      }
      throw error;
    } finally {
      this.engine.announce("status");
    }
  }
}
