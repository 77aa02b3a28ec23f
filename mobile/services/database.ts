import type { Sql, SqlValue } from "@event-organizer/door";
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { Platform } from "react-native";

/**
 * A browser has no shared memory for a write-ahead log; with this lock SQLite needs none. There a
 * write costs about the same whatever its size, so a new database gets larger pages than a phone's.
 * Turning the log on fixes their size.
 */
const BROWSER_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA page_size = 32768;
  PRAGMA journal_mode = WAL;
`;

/** The text of a search differs with its number of words and spellings. */
const MOST_PREPARED = 200;

/** Statements stay prepared: on the web each call is a round trip to a worker. */
export async function openDatabase(): Promise<Sql> {
  const database = await openDatabaseAsync("door.db");
  if (Platform.OS === "web") await database.execAsync(BROWSER_PRAGMAS);
  // A plain fsync there leaves a commit in the drive's cache, where a dying battery loses it.
  if (Platform.OS === "ios") await database.execAsync("PRAGMA fullfsync = ON");

  const prepared = new Map<string, SQLiteStatement>();
  function reuse(text: string): SQLiteStatement | undefined {
    const statement = prepared.get(text);
    prepared.delete(text);
    if (statement) prepared.set(text, statement);
    return statement;
  }
  async function prepare(text: string): Promise<SQLiteStatement> {
    const statement = await database.prepareAsync(text);
    prepared.set(text, statement);
    const [leastRecent = text] = prepared.keys();
    if (prepared.size > MOST_PREPARED) await release(leastRecent);
    return statement;
  }
  async function release(text: string): Promise<void> {
    const statement = prepared.get(text);
    prepared.delete(text);
    await statement?.finalizeAsync().catch(() => {});
  }

  return {
    bindsSlowly: Platform.OS === "web",
    exec: (statements) => database.execAsync(statements),
    async query<Row>(text: string, params: SqlValue[] = []) {
      // No wait comes before a known statement, so SQLite's thread works while the caller goes on.
      const statement = reuse(text) ?? (await prepare(text));
      try {
        return await (await statement.executeAsync<Row>(params)).getAllAsync();
      } catch (error) {
        // SQLite repeats a statement's error when it is next reset or finalized.
        await release(text);
        throw error;
      }
    },
  };
}
