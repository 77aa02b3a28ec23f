import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { readEnvFile } from "../src/env-file";

const folder = mkdtempSync(join(tmpdir(), "event-organizer-"));
afterAll(() => rmSync(folder, { recursive: true }));

function read(text: string, encoding: BufferEncoding = "utf8") {
  writeFileSync(join(folder, ".env"), text, encoding);
  return readEnvFile(join(folder, ".env"));
}

test.each([
  "PORT=1\n  \nHOST=here\n",
  "\ufeffPORT=1\r\nHOST=here\r\n",
  "PORT=1\rHOST=here",
  'export PORT = 1 # A note\n  HOST="here"',
])("%j loses no setting", (text) => {
  expect(read(text)).toEqual({ PORT: "1", HOST: "here" });
});

test("UTF-16 is refused rather than read as empty", () => {
  expect(() => read("\ufeffPORT=1", "utf16le")).toThrow("as UTF-8");
});
