import { type CompiledQuery, type RawBuilder, sql } from "kysely";
import type { Db } from "./tables";

const PLACEHOLDER = "\0";

/** A query builder, or a statement in `sql`. */
interface Statement<Row> {
  compile(db: Db): CompiledQuery<Row>;
}

/** For a limit. Given a bare parameter there, SQLite compiles the statement again on every run. */
export function rowCount(count: number): RawBuilder<number> {
  return sql`cast(${count} as integer)`;
}

/**
 * A query that is built and compiled once, for the paths that every scan and poll takes, where
 * building costs more than running. `build` gets placeholders: it may bind them, not read them.
 * It is called again for each `variant`, of which there must be few.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values, variant: string) => Statement<Row>
): (db: Db, values: Values, variant?: string) => Promise<Row[]> {
  const placeholders = new Proxy({} as Values, { get: (_, name) => PLACEHOLDER + String(name) });
  // A query's text differs between the databases.
  const byDatabase = new WeakMap<object, Map<string, CompiledQuery<Row>>>();

  return async (db, values, variant = "") => {
    const executor = db.getExecutor();
    const variants = byDatabase.get(executor.adapter) ?? new Map<string, CompiledQuery<Row>>();
    const query = variants.get(variant) ?? build(db, placeholders, variant).compile(db);
    byDatabase.set(executor.adapter, variants.set(variant, query));
    const parameters = query.parameters.map((bound) =>
      typeof bound === "string" && bound.startsWith(PLACEHOLDER)
        ? values[bound.slice(PLACEHOLDER.length) as keyof Values]
        : bound
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
