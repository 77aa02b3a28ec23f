import type { Clock, DoorApi } from "./ports";
import type { Database } from "./store/database";
import type { Events } from "./store/events";
import type { Phone } from "./store/phone";
import type { Copy } from "./store/tickets";

/** What every part of the door works on. */
export interface Engine {
  database: Database;
  phone: Phone;
  events: Events;
  clock: Clock;
  newId(): string;
  /** By event: ids of tickets that were put into the copy, and that the feed has yet to bring. */
  ticketsAhead: Map<string, Set<string>>;
  /** Tells the screens. `records` means that tickets or history changed, not only a status. */
  announce(change: "records" | "status"): void;
}

/** One user's access to the server. Once `signal` is aborted, nothing it fetched is stored. */
export interface Connection {
  userId: string;
  api: DoorApi;
  signal: AbortSignal;
}

export function copyOf({ phone }: Engine, eventId: string): Copy {
  return { eventId, deviceId: phone.record.deviceId };
}
