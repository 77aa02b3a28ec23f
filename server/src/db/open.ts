import type { FastifyBaseLogger } from "fastify";
import { type Dialect, Kysely } from "kysely";
import { type DatabaseSettings, IN_MEMORY } from "../settings";
import { migrate } from "./migrations";
import { COLUMN_TYPES } from "./migrations/columns";
import { postgresDialect } from "./postgres";
import { readThreadsDialect } from "./read-threads";
import { SharedWakeups } from "./shared-wakeups";
import { sqliteDialect } from "./sqlite";
import type { Db, Tables } from "./tables";
import { Wakeups } from "./wakeups";

export interface Store {
  db: Db;
  /**
   * For reads that grow with an event. They run beside the doors' work: on SQLite on other threads,
   * on PostgreSQL on connections of their own. A database in memory has only `db`.
   */
  reader: Db;
  wakeups: Wakeups;
}

const CONNECTIONS = 10;
const READERS = 3;

function connect(settings: DatabaseSettings, log: FastifyBaseLogger): Omit<Store, "wakeups"> {
  const open = (dialect: Dialect): Db => new Kysely<Tables>({ dialect });
  if (settings.kind === "postgres") {
    return {
      db: open(postgresDialect(settings.url, CONNECTIONS, log)),
      reader: open(postgresDialect(settings.url, READERS, log)),
    };
  }
  const db = open(sqliteDialect(settings.file));
  if (settings.file === IN_MEMORY) return { db, reader: db };
  return { db, reader: open(readThreadsDialect(settings.file, READERS)) };
}

export async function openDatabase(
  settings: DatabaseSettings,
  log: FastifyBaseLogger
): Promise<Store> {
  const { db, reader } = connect(settings, log);
  try {
    await migrate(db, COLUMN_TYPES[settings.kind]);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  if (settings.kind === "sqlite") return { db, reader, wakeups: new Wakeups() };
  const wakeups = new SharedWakeups(db, settings.url, log);
  await wakeups.connect();
  return { db, reader, wakeups };
}

/** The writer goes last: only it can fold SQLite's log back into the file. */
export async function closeDatabase({ db, reader }: Store): Promise<void> {
  if (reader !== db) await reader.destroy();
  await db.destroy();
}

/** Reads that must agree with each other. SQLite's driver ignores the level: it has no other. */
export function readSnapshot<T>(db: Db, read: (snapshot: Db) => Promise<T>): Promise<T> {
  return db.transaction().setIsolationLevel("repeatable read").execute(read);
}
