import { execSync } from "node:child_process";
import { existsSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const STAMP = "node_modules/.web-built";
const SOURCES = ["core/src", "door/src", "mobile", "package-lock.json"];
const NOT_SOURCE = /^(?:\..*|node_modules|dist|tests|e2e|test-results|ios|android)$/;

function lastChange(path: string): number {
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...names.map((name) => lastChange(join(path, name))));
}

const builtAt = existsSync(STAMP) && existsSync("mobile/dist") ? lastChange(STAMP) : 0;
if (SOURCES.some((source) => lastChange(source) > builtAt)) {
  console.error("Building the web app.");
  execSync("npm run build:web -w mobile", { stdio: ["ignore", 2, 2] });
  writeFileSync(STAMP, "");
}
