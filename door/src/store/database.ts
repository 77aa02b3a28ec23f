import PQueue from "p-queue";
import type { Sql } from "../ports";
import { MIGRATIONS } from "./migrations";

/** Who goes first when several wait for the one connection. */
export const PRIORITY = { verdict: 3, screen: 2, sync: 1, cleanup: 0 } as const;
export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY];

export interface Transaction extends Sql {
  /** For what is mirrored in memory, which must not change if the transaction fails. */
  afterCommit(call: () => void): void;
}

/**
 * The page size holds for a new database alone, which stores a list a tenth faster than in 4 kB
 * pages. Searched text is folded, so LIKE need not try each letter in both cases.
 */
export const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -64000;
  PRAGMA temp_store = MEMORY;
  PRAGMA case_sensitive_like = ON;
`;

/** Runs one job at a time, because an open transaction would take in anyone else's statements. */
export class Database {
  private readonly turns = new PQueue({ concurrency: 1 });
  private mayBeInTransaction = false;

  private constructor(private readonly sql: Sql) {}

  static async open(sql: Sql): Promise<Database> {
    await sql.exec(PRAGMAS);
    const database = new Database(sql);
    const [stored] = await sql.query<{ user_version: number }>("PRAGMA user_version");
    const version = stored?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new Error("This phone's tickets and scans are from a newer version. Update the app.");
    }
    if (version < MIGRATIONS.length) {
      await database.write(PRIORITY.screen, async (tx) => {
        for (const step of MIGRATIONS.slice(version)) {
          await (typeof step === "string" ? tx.exec(step) : step(tx));
        }
        await tx.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
      });
    }
    return database;
  }

  /** Outside a transaction, with nothing else running. */
  alone<T>(priority: Priority, job: (sql: Sql) => Promise<T>): Promise<T> {
    const turn = async (): Promise<T> => {
      if (this.mayBeInTransaction) await this.rollBack();
      return job(this.sql);
    };
    return this.turns.add(turn, { priority, throwOnTimeout: true });
  }

  write<T>(priority: Priority, job: (tx: Transaction) => Promise<T>): Promise<T> {
    return this.alone(priority, async (sql) => {
      const onCommit: (() => void)[] = [];
      let result: T;
      try {
        await sql.exec("BEGIN IMMEDIATE");
        result = await job({
          bindsSlowly: sql.bindsSlowly,
          exec: (statements) => sql.exec(statements),
          query: (statement, params) => sql.query(statement, params),
          afterCommit: (call) => onCommit.push(call),
        });
        await sql.exec("COMMIT");
      } catch (error) {
        await this.rollBack();
        throw error;
      }
      for (const call of onCommit) call();
      return result;
    });
  }

  idle(): Promise<void> {
    return this.turns.onIdle();
  }

  /**
   * An error here mostly says that SQLite has already rolled back, as on a full disk. In case it
   * has not, the next job tries once more, or it would fail for this one's fault.
   */
  private async rollBack(): Promise<void> {
    const isRetry = this.mayBeInTransaction;
    this.mayBeInTransaction = false;
    await this.sql.exec("ROLLBACK").catch(() => (this.mayBeInTransaction = !isRetry));
  }
}
