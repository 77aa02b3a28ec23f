import type Sqlite from "better-sqlite3";
import type { Sql, SqlValue } from "./ports";

/** The engine's SQL port over better-sqlite3, for tests, the simulation and the benchmark. */
export function nodeSql(database: Sqlite.Database): Sql {
  const prepared = new Map<string, Sqlite.Statement<[SqlValue[]]>>();
  async function query<Row>(text: string, params: SqlValue[] = []): Promise<Row[]> {
    const statement = prepared.get(text) ?? database.prepare<[SqlValue[]]>(text);
    prepared.set(text, statement);
    if (statement.reader) return statement.all(params) as Row[];
    statement.run(params);
    return [];
  }
  return {
    query,
    async exec(statements) {
      if (statements.includes(";")) database.exec(statements);
      else await query(statements);
    },
  };
}
