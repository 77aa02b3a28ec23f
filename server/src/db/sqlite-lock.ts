import Database from "better-sqlite3";

/**
 * Claims a database for this server, and returns the function that gives it up. Wake-ups do not
 * leave a process, so a second server's doors would hear of the first's scans only by time-out.
 * The lock is SQLite's own on an empty file, which the system lifts however the process ends.
 */
export function lockDatabase(file: string): () => void {
  const lock = new Database(`${file}.lock`, { timeout: 0 });
  try {
    lock.exec("pragma journal_mode = MEMORY; begin exclusive");
  } catch (error) {
    lock.close();
    if (!(error instanceof Database.SqliteError && error.code === "SQLITE_BUSY")) throw error;
    throw new Error(
      `Another server is using ${file}. Stop it, or use PostgreSQL (DATABASE_URL) to run several`,
      { cause: error }
    );
  }
  return () => void lock.close();
}
