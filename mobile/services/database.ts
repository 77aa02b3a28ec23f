import type { Sql, SqlValue } from "@event-organizer/door";
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

/** Statements stay prepared: on the web each call is a round trip to a worker. */
export async function openDatabase(): Promise<Sql> {
  const database = await openDatabaseAsync("door.db");
  const prepared = new Map<string, SQLiteStatement>();
  return {
    exec: (statements) => database.execAsync(statements),
    async query<Row>(text: string, params: SqlValue[] = []) {
      const statement = prepared.get(text) ?? (await database.prepareAsync(text));
      prepared.set(text, statement);
      return (await statement.executeAsync<Row>(params)).getAllAsync();
    },
  };
}
