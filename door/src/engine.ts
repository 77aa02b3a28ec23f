import type { Clock, DoorApi } from "./ports";
import type { Database } from "./store/database";
import type { Entrances } from "./store/entrances";
import type { Events } from "./store/events";
import type { Phone } from "./store/phone";

/** What every part of the door works on. */
export interface Engine {
  database: Database;
  phone: Phone;
  events: Events;
  entrances: Entrances;
  clock: Clock;
  newId(): string;
  /** Tells the screens. `records` means that tickets or history changed, not only a status. */
  announce(change: "records" | "status"): void;
}

/** One user's access to the server. Once `signal` is aborted, nothing it fetched is stored. */
export interface Connection {
  userId: string;
  api: DoorApi;
  signal: AbortSignal;
}
