import { SECOND } from "@event-organizer/core";
import type { FastifyBaseLogger } from "fastify";
import { type Dialect, PostgresDialect } from "kysely";
import pg from "pg";

export function connectionOptions(url: string): pg.ClientConfig {
  return { connectionString: url, connectionTimeoutMillis: 10 * SECOND, keepAlive: true };
}

export function postgresDialect(url: string, size: number, log: FastifyBaseLogger): Dialect {
  // Counts and sums come as strings otherwise.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ ...connectionOptions(url), types, max: size });
  // Without listeners a dropped connection ends the process. The pool replaces it by itself.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (err) => log.warn({ err }, "A database connection dropped"))
  );
  return new PostgresDialect({ pool });
}
