import { type Kysely, Migrator } from "kysely";
import type { Db } from "../tables";
import { eventsAndDoor } from "./001-events-and-door";
import { sales } from "./002-sales";
import { checkIns } from "./003-check-ins";
import { doorLog } from "./004-door-log";
import { eventEditing } from "./005-event-editing";
import { delivery } from "./006-delivery";
import { refunds } from "./007-refunds";
import { deletion } from "./008-deletion";
import { refoldGuests } from "./009-refold-guests";
import { imports } from "./010-imports";
import { appleTokens } from "./011-apple-tokens";
import { doorSales } from "./012-door-sales";
import type { ColumnTypes, Migrate } from "./columns";

export const MIGRATIONS: Record<string, Migrate> = {
  "001-events-and-door": eventsAndDoor,
  "002-sales": sales,
  "003-check-ins": checkIns,
  "004-door-log": doorLog,
  "005-event-editing": eventEditing,
  "006-delivery": delivery,
  "007-refunds": refunds,
  "008-deletion": deletion,
  "009-refold-guests": refoldGuests,
  "010-imports": imports,
  "011-apple-tokens": appleTokens,
  "012-door-sales": doorSales,
};

/** Kysely holds an advisory lock on PostgreSQL, so processes that start together migrate once. */
export async function migrate(db: Db, types: ColumnTypes): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, run]) => [
      name,
      { up: (transaction: Kysely<unknown>) => run(transaction, types) },
    ])
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
