import { rm, writeFile } from "node:fs/promises";
import Sqlite from "better-sqlite3";
import type { TestServer } from "../../../server/tests/support/server";

/** Copies the running server's database, and returns the function that puts the copy back. */
export function backUp(server: TestServer): () => Promise<void> {
  const { database } = server.context.settings;
  if (database.kind !== "sqlite") throw new Error("Only a SQLite file can be copied");
  const source = new Sqlite(database.file, { readonly: true });
  const copy = source.serialize();
  source.close();
  return () =>
    server.restart(async () => {
      await rm(`${database.file}-wal`, { force: true });
      await writeFile(database.file, copy);
    });
}
