import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import Database from "better-sqlite3";
import { type Dialect, SqliteAdapter, SqliteDialect } from "kysely";
import { IN_MEMORY } from "../settings";

const KEPT_STATEMENTS = 500;

/** Kysely assumes otherwise, and a crash would then leave half a migration behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }
}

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

export function sqliteDialect(file: string): Dialect {
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file);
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
  return new TransactionalDialect({ database });
}
