import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import Database from "better-sqlite3";
import {
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import { IN_MEMORY } from "../settings";
import { lockDatabase } from "./sqlite-lock";

const KEPT_STATEMENTS = 500;
/** The whole server waits with a write for another program's lock, such as a SQL shell's. */
const LOCK_WAIT_MS = 250;

/** Kysely assumes otherwise, and a crash would then leave half a migration behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class GuardedDriver extends SqliteDriver {
  constructor(
    private readonly database: Database.Database,
    private readonly unlock: () => void
  ) {
    super({ database });
  }

  /** On a full disk SQLite has rolled back already, and a second try's error would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }

  override async destroy(): Promise<void> {
    await super.destroy();
    this.unlock();
  }
}

/** What Kysely needs besides a driver. */
export const SQLITE_GRAMMAR: Omit<Dialect, "createDriver"> = {
  createAdapter: () => new TransactionalAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
};

function keepStatements(database: Database.Database): void {
  const statements = new Map<string, Database.Statement>();
  const prepare = database.prepare.bind(database);
  Object.assign(database, {
    prepare(source: string) {
      if (statements.size > KEPT_STATEMENTS) statements.clear();
      const statement = statements.get(source) ?? prepare(source);
      statements.set(source, statement);
      return statement;
    },
  });
}

function openFile(file: string): Database.Database {
  try {
    return new Database(file, { timeout: LOCK_WAIT_MS });
  } catch (cause) {
    throw new Error(`Cannot open ${file}. The server's user must be able to read and write it`, {
      cause,
    });
  }
}

export function sqliteDialect(file: string): Dialect {
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const unlock = file === IN_MEMORY ? () => {} : lockDatabase(file);
  const database = openFile(file);
  database.pragma("journal_mode = WAL");
  // Under WAL the default lets a power cut take back a commit, and with it an acknowledged scan.
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  database.pragma("cache_size = -32000");
  // Otherwise a statement that writes many rows copies each page that it changes to a file.
  database.pragma("temp_store = MEMORY");
  // Codes land all over their indexes; fewer, larger checkpoints write each page less often.
  database.pragma("wal_autocheckpoint = 10000");
  keepStatements(database);
  return { ...SQLITE_GRAMMAR, createDriver: () => new GuardedDriver(database, unlock) };
}
