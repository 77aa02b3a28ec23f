#!/usr/bin/env node
import { backUp, findDatabaseFile } from "./backup";
import { readEnvFile } from "./env-file";
import { serveUntilStopped } from "./main";

const USAGE = `Usage:
  event-organizer              Serve the API and the web app
  event-organizer backup FILE  Copy the SQLite database, also while it is in use

Settings come from the environment, and from .env in the working folder.`;

async function run([command, file, ...rest]: string[]): Promise<void> {
  const environment = { ...readEnvFile(".env"), ...process.env };
  if (command === undefined) return serveUntilStopped(environment);
  if ([command, file].some((word) => word === "--help" || word === "-h")) return console.log(USAGE);
  if (command !== "backup" || !file || rest.length > 0) throw new Error(USAGE);
  const source = findDatabaseFile(environment);
  backUp(source, file);
  console.log(`Copied ${source} to ${file}`);
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  // A refused connection to a host with several addresses has no message of its own.
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exitCode = 1;
}
