import { type RawBuilder, sql, SqliteAdapter } from "kysely";
import type { Db } from "./tables";

// What the two databases spell differently in a query.

export function isSqlite(db: Pick<Db, "getExecutor">): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/** Text as UTF-8, for what is sent on unread. As a string it would be copied at twice the size. */
export function bytesOf(db: Db, text: RawBuilder<unknown>): RawBuilder<Buffer | null> {
  return isSqlite(db) ? sql`cast(${text} as blob)` : sql`convert_to(${text}, 'UTF8')`;
}

/** Text as a JSON string. */
export function jsonOf(db: Pick<Db, "getExecutor">, text: RawBuilder<unknown>): RawBuilder<string> {
  return isSqlite(db) ? sql`json_quote(${text})` : sql`cast(to_json(${text}) as text)`;
}
