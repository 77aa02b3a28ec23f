import type { FastifyBaseLogger } from "fastify";
import type { Store } from "./db/open";
import type { Turns } from "./db/turns";
import type { Outside } from "./outside";
import type { Settings } from "./settings";

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** What every service works with. */
export interface Context extends Store {
  settings: Settings;
  clock: Clock;
  turns: Turns;
  outside: Outside;
  log: FastifyBaseLogger;
}
