import { type RawBuilder, sql, SqliteAdapter } from "kysely";
import type { Db } from "./tables";

/** Text as UTF-8, for what is sent on unread. As a string it would be copied at twice the size. */
export function bytesOf(db: Db, text: RawBuilder<unknown>): RawBuilder<Buffer | null> {
  return db.getExecutor().adapter instanceof SqliteAdapter
    ? sql`cast(${text} as blob)`
    : sql`convert_to(${text}, 'UTF8')`;
}
