import type { FastifyBaseLogger } from "fastify";
import { Kysely } from "kysely";
import type { DatabaseSettings } from "../settings";
import { migrate } from "./migrations";
import { COLUMN_TYPES } from "./migrations/columns";
import { postgresDialect } from "./postgres";
import { SharedWakeups } from "./shared-wakeups";
import { sqliteDialect } from "./sqlite";
import type { Db, Tables } from "./tables";
import { Wakeups } from "./wakeups";

export async function openDatabase(
  settings: DatabaseSettings,
  log: FastifyBaseLogger
): Promise<{ db: Db; wakeups: Wakeups }> {
  const db = new Kysely<Tables>({
    dialect:
      settings.kind === "sqlite"
        ? sqliteDialect(settings.file)
        : postgresDialect(settings.url, log),
  });
  try {
    await migrate(db, COLUMN_TYPES[settings.kind]);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  if (settings.kind === "sqlite") return { db, wakeups: new Wakeups() };
  const wakeups = new SharedWakeups(db, settings.url, log);
  await wakeups.connect();
  return { db, wakeups };
}

/** Reads that must agree with each other. SQLite's driver ignores the level: it has no other. */
export function readSnapshot<T>(db: Db, read: (snapshot: Db) => Promise<T>): Promise<T> {
  return db.transaction().setIsolationLevel("repeatable read").execute(read);
}
