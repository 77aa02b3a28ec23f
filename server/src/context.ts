import type { FastifyBaseLogger } from "fastify";
import type { Db } from "./db/tables";
import type { Wakeups } from "./db/wakeups";
import type { Outside } from "./outside";
import type { Settings } from "./settings";

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** What every service works with. */
export interface Context {
  settings: Settings;
  db: Db;
  clock: Clock;
  wakeups: Wakeups;
  outside: Outside;
  log: FastifyBaseLogger;
}
