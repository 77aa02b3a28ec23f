import Database from "better-sqlite3";
import { DatabaseError } from "pg";

export const DISK_FULL = "The database's disk is full, or cannot be written to";
export const TOO_SLOW = "The database did not answer in time";

function codeOf(error: unknown): string {
  const isOfDatabase = error instanceof Database.SqliteError || error instanceof DatabaseError;
  return (isOfDatabase && error.code) || "";
}

/** The cause in words, where it is the database's state rather than a fault in a query. */
export function causeOfFailure(error: unknown): typeof DISK_FULL | typeof TOO_SLOW | null {
  const code = codeOf(error);
  // PostgreSQL's codes are disk_full, io_error, read_only_sql_transaction and query_canceled.
  if (/^(?:SQLITE_(?:FULL|IOERR|READONLY)|53100|58030|25006)/.test(code)) return DISK_FULL;
  return /^(?:SQLITE_BUSY|57014)/.test(code) ? TOO_SLOW : null;
}
