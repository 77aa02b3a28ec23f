import { type Compilable, type CompiledQuery, sql } from "kysely";
import type { Db } from "./tables";

const PLACEHOLDER = "\0";
/** Its text differs between the databases, as every query's does. */
const PROBE = sql`${0}`;

/**
 * A query that is built and compiled once, for the paths that every scan and poll takes, where
 * building costs more than running. `build` gets placeholders: it may bind them, not read them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>
): (db: Db, values: Values) => Promise<Row[]> {
  const placeholders = new Proxy({} as Values, { get: (_, name) => PLACEHOLDER + String(name) });
  const byDialect = new Map<string, CompiledQuery<Row>>();

  return async (db, values) => {
    const dialect = PROBE.compile(db).sql;
    const query = byDialect.get(dialect) ?? build(db, placeholders).compile();
    byDialect.set(dialect, query);
    const parameters = query.parameters.map((bound) =>
      typeof bound === "string" && bound.startsWith(PLACEHOLDER)
        ? values[bound.slice(PLACEHOLDER.length) as keyof Values]
        : bound
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
