import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { sqliteDialect } from "../../src/db/sqlite";

test("a database that cannot be opened is named", () => {
  const folder = mkdtempSync(join(tmpdir(), "unreadable-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  // A folder in its place is refused even to root.
  const file = join(folder, "event-organizer.sqlite");
  mkdirSync(file);
  expect(() => sqliteDialect(file)).toThrow(`Cannot open ${file}`);
});
