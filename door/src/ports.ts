import type {
  Event,
  FeedPage,
  FeedQuery,
  Issue,
  Issued,
  Receipt,
  Upload,
} from "@event-organizer/core";

export type SqlValue = string | number | null;

/** One SQLite connection. The engine never overlaps calls on it. */
export interface Sql {
  /** Each parameter is copied to another thread and into WebAssembly, so many go faster as JSON. */
  bindsSlowly?: boolean;
  /** Statements without parameters. */
  exec(statements: string): Promise<void>;
  /**
   * One statement, reading or writing. Its text is a constant, so it can stay prepared; only with
   * a bare `LIMIT ?` does SQLite compile it again on every run.
   */
  query<Row = never>(statement: string, params?: SqlValue[]): Promise<Row[]>;
}

export type PageRequest = Omit<FeedQuery, "format">;

/** The server, as one signed-in user. Every failure is an `ApiFailure`. */
export interface DoorApi {
  listEvents(signal: AbortSignal): Promise<Event[]>;
  readFeed(eventId: string, request: PageRequest, signal: AbortSignal): Promise<FeedPage>;
  sendScans(eventId: string, upload: Upload, signal: AbortSignal): Promise<Receipt>;
  issueTicket(issue: Issue, signal: AbortSignal): Promise<Issued>;
}

export interface Clock {
  now(): number;
  /** Milliseconds that no one can set. They may stand still while the phone sleeps. */
  uptime(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, call: () => void): () => void;
  /** From 0 to 1. Spreads retries, so that a venue's phones do not all call at once. */
  jitter(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  jitter: () => Math.random(),
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};

export interface DoorPorts {
  sql: Sql;
  clock: Clock;
  /** Unguessable, since ticket codes are made from it, and at most 64 characters. */
  newId(): string;
  /** Something of this phone that no backup carries to another. */
  installId?: string | null;
}
