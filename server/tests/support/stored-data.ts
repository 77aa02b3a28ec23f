import { readFileSync, rmSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { startServer } from "./server";

export function loadDump(dump: URL, file: string) {
  rmSync(file, { force: true });
  new Sqlite(file).exec(readFileSync(dump, "utf8")).close();
}

/** Today's server, started on the database of an earlier release during that release's club night. */
export async function startFromRelease(version: string) {
  const server = await startServer({ storage: "file", now: "2027-06-11T23:00:00+02:00" });
  const dump = new URL(`../fixtures/release-${version}.sql`, import.meta.url);
  await server.restart(() => loadDump(dump, `${server.env.DATA_DIR}/event-organizer.sqlite`));
  return server;
}
