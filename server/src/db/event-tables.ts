import { sql } from "kysely";
import { isSqlite } from "./spellings";
import type { Db } from "./tables";

/** The tables whose rows belong to an event, read from the schema so that none is ever missed. */
export async function listEventTables(db: Db): Promise<string[]> {
  const query = isSqlite(db)
    ? sql<{ name: string }>`
        select name from sqlite_schema, pragma_foreign_key_list(name) as link
        where type = 'table' and link."table" = 'events'`
    : sql<{ name: string }>`
        select relname as name from pg_constraint join pg_class on pg_class.oid = conrelid
        where confrelid = 'events'::regclass`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** Deletes up to `limit` of the event's rows, and says whether there were any. */
export async function deleteSomeRows(
  db: Db,
  name: string,
  eventId: string,
  limit: number
): Promise<boolean> {
  const table = sql.table(name);
  const some = sql`from ${table} where "eventId" = ${eventId} limit ${sql.lit(limit)}`;
  const statement = isSqlite(db)
    ? sql`delete ${some}`
    : sql`delete from ${table} where ctid = any(array(select ctid ${some}))`;
  const { numAffectedRows } = await statement.execute(db);
  // Deleted rows lie all over their indexes. Left to pile up, their pages are one long write later.
  if (isSqlite(db)) await sql`pragma wal_checkpoint(passive)`.execute(db);
  return Boolean(numAffectedRows);
}
