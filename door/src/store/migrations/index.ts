import type { Sql } from "../../ports";
import { ticketsAndQueue } from "./001-tickets-and-queue";
import { doorLog } from "./003-door-log";
import { refoldGuests } from "./004-refold-guests";
import { sales } from "./005-sales";
import { handOver } from "./006-hand-over";
import { partedGuests } from "./007-parted-guests";

export type Migration = string | ((sql: Sql) => Promise<void>);

/** Applied in order; `PRAGMA user_version` counts those done. A released one never changes. */
export const MIGRATIONS: readonly Migration[] = [
  ticketsAndQueue,
  // data no longer begins with the id, the code and the guest's id, which have their own columns.
  "UPDATE tickets SET data = json_remove(data, '$[0]', '$[0]', '$[0]');",
  doorLog,
  refoldGuests,
  sales,
  handOver,
  partedGuests,
];
