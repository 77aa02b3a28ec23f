import type { FastifyBaseLogger } from "fastify";
import { type Dialect, Kysely } from "kysely";
import { type DatabaseSettings, IN_MEMORY } from "../settings";
import { migrate } from "./migrations";
import { COLUMN_TYPES } from "./migrations/columns";
import { POOLS, postgresDialect } from "./postgres";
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

const READ_THREADS = 3;

const open = (dialect: Dialect): Db => new Kysely<Tables>({ dialect });

async function openSqlite(file: string): Promise<Store> {
  const db = open(sqliteDialect(file));
  try {
    await migrate(db, COLUMN_TYPES.sqlite);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const reader = file === IN_MEMORY ? db : open(readThreadsDialect(file, READ_THREADS));
  return { db, reader, wakeups: new Wakeups() };
}

async function openPostgres(url: string, log: FastifyBaseLogger): Promise<Store> {
  const migrator = open(postgresDialect(url, POOLS.migrations, log));
  await migrate(migrator, COLUMN_TYPES.postgres).finally(() => migrator.destroy());
  const db = open(postgresDialect(url, POOLS.main, log));
  const wakeups = new SharedWakeups(db, url, log);
  await wakeups.connect();
  return { db, reader: open(postgresDialect(url, POOLS.reader, log)), wakeups };
}

export function openDatabase(settings: DatabaseSettings, log: FastifyBaseLogger): Promise<Store> {
  return settings.kind === "sqlite" ? openSqlite(settings.file) : openPostgres(settings.url, log);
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
