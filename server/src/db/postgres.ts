import { SECOND } from "@event-organizer/core";
import type { FastifyBaseLogger } from "fastify";
import { type Dialect, PostgresDialect } from "kysely";
import pg from "pg";

interface Timeouts {
  /** PostgreSQL ends a transaction whose process says nothing for this long, and frees its locks. */
  silenceMs: number;
  /** For one statement, with its waits for locks. */
  statementMs: number;
  /** The process hangs up on a connection that a query or transaction has held for this long. */
  heldMs: number;
}

export interface PoolSettings {
  size: number;
  timeouts?: Timeouts;
}

export const POOLS = {
  /** A waiter outlasts a frozen holder of its lock, and all ends before a phone gives up. */
  main: {
    size: 10,
    timeouts: { silenceMs: 4 * SECOND, statementMs: 10 * SECOND, heldMs: 12 * SECOND },
  },
  reader: {
    size: 3,
    timeouts: { silenceMs: 30 * SECOND, statementMs: 30 * SECOND, heldMs: 60 * SECOND },
  },
  /** A large database takes its time, and so does waiting for the process that migrates it. */
  migrations: { size: 1 },
} satisfies Record<string, PoolSettings>;

export function connectionOptions(url: string): pg.ClientConfig {
  return { connectionString: url, connectionTimeoutMillis: 10 * SECOND, keepAlive: true };
}

/** By `set`, since a pooler refuses parameters that it does not know at the start of a session. */
function setTimeouts({ silenceMs, statementMs }: Timeouts): pg.PoolConfig["verify"] {
  const statements = `set idle_in_transaction_session_timeout = ${silenceMs};
    set statement_timeout = ${statementMs}`;
  return (client, done) => client.query(statements, done);
}

/** pg's own `query_timeout` would hand the connection on with its transaction still open. */
function hangUpAfter(pool: pg.Pool, heldMs: number, log: FastifyBaseLogger): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on("acquire", (client) => {
    const hangUp = (): void => {
      log.warn(`The database did not finish within ${heldMs} ms`);
      void client.end();
    };
    timers.set(client, setTimeout(hangUp, heldMs));
  });
  pool.on("release", (_, client) => clearTimeout(timers.get(client)));
}

export function postgresDialect(
  url: string,
  { size, timeouts }: PoolSettings,
  log: FastifyBaseLogger
): Dialect {
  // Counts and sums come as strings otherwise.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const verify = timeouts && setTimeouts(timeouts);
  const pool = new pg.Pool({ ...connectionOptions(url), types, max: size, verify });
  if (timeouts) hangUpAfter(pool, timeouts.heldMs, log);
  // Without listeners a dropped connection ends the process. The pool replaces it by itself.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (err) => log.warn({ err }, "A database connection dropped"))
  );
  return new PostgresDialect({ pool });
}
