import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import Database from "better-sqlite3";
import { newId } from "./ids";
import { databaseLocations, type Environment, IN_MEMORY } from "./settings";

export function findDatabaseFile(environment: Environment): string {
  const files = databaseLocations(environment).map((location) => {
    if (location.kind === "postgres") throw new Error("Back PostgreSQL up with pg_dump");
    if (location.file === IN_MEMORY) throw new Error("A database in memory cannot be backed up");
    return location.file;
  });
  const file = files.find(existsSync);
  if (!file) throw new Error(`There is no database at ${files[0]}. Check DATA_DIR`);
  return file;
}

/** Copies the database as of one instant, while a server may be writing to it. */
export function backUp(source: string, target: string): void {
  if (existsSync(target)) throw new Error(`${target} already exists. Choose another name`);
  mkdirSync(dirname(target), { recursive: true });
  // The copy takes its name once it is whole, and only its owner can read it.
  const partial = `${target}.${newId()}.partial`;
  const database = new Database(source, { fileMustExist: true });
  try {
    writeFileSync(partial, "", { mode: 0o600, flag: "wx" });
    database.pragma("synchronous = FULL");
    database.prepare("vacuum into ?").run(partial);
    renameSync(partial, target);
  } finally {
    database.close();
    rmSync(partial, { force: true });
  }
}
