import { readFileSync, rmSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { Kysely, Migrator, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { MIGRATIONS } from "../../src/db/migrations";
import { COLUMN_TYPES } from "../../src/db/migrations/columns";
import { startServer } from "./server";

export function loadDump(dump: URL, file: string) {
  rmSync(file, { force: true });
  new Sqlite(file).exec(readFileSync(dump, "utf8")).close();
}

/** Runs the migrations that the dump had had, and copies its rows. */
async function loadIntoPostgres(dump: URL, connectionString: string) {
  const source = new Sqlite().exec(readFileSync(dump, "utf8"));
  const column = (query: string) => source.prepare(query).pluck().all() as string[];
  const db = new Kysely({
    dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString }) }),
  });
  await sql`drop schema public cascade; create schema public`.execute(db);
  const steps = column("select name from kysely_migration").map((name) => [
    name,
    { up: (transaction) => MIGRATIONS[name](transaction, COLUMN_TYPES.postgres) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  for (const table of column(`select name from sqlite_schema
    where type = 'table' and name not like 'kysely%' order by name <> 'users', name <> 'events'`)) {
    await db.deleteFrom(table).execute();
    const rows = source.prepare(`select * from "${table}"`).all();
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
  await db.destroy();
}

/** Today's server, started on a fixture's database during that fixture's club night. */
export async function startFromFixture(name: string) {
  const server = await startServer({ file: true, now: "2027-06-11T22:35:00+02:00" });
  const dump = new URL(`../fixtures/${name}.sql`, import.meta.url);
  const { DATABASE_URL, DATA_DIR } = server.env;
  await server.restart(() =>
    DATABASE_URL
      ? loadIntoPostgres(dump, DATABASE_URL)
      : loadDump(dump, `${DATA_DIR}/event-organizer.sqlite`)
  );
  return server;
}
