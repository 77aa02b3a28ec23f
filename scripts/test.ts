import { spawnSync } from "node:child_process";
import { chromium } from "@playwright/test";
import { launchOptions } from "../mobile/e2e/support/browser";
import { startPostgres } from "./postgres";

type Outcome = "passed" | "FAILED" | `skipped. ${string}`;

function run(command: string, env: Record<string, string> = {}): Outcome {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...env },
  });
  return status === 0 ? "passed" : "FAILED";
}

async function onPostgres(): Promise<Outcome> {
  const given = process.env.TEST_DATABASE_URL;
  const cluster = given ? { url: given, stop() {} } : await startPostgres();
  if (!cluster) return "skipped. Install PostgreSQL, or set TEST_DATABASE_URL";
  try {
    return run("vitest run server/tests door/tests/one-night", { TEST_DATABASE_URL: cluster.url });
  } finally {
    cluster.stop();
  }
}

async function inBrowser(): Promise<Outcome> {
  const browser = await chromium.launch(launchOptions).catch(() => null);
  await browser?.close();
  return browser ? run("npm run e2e") : "skipped. Install Chrome or Chromium, or set CHROMIUM_PATH";
}

const outcomes: Record<string, Outcome> = {
  "Rules, door, server and simulation on SQLite": run("vitest run", { TEST_DATABASE_URL: "" }),
  "Server on PostgreSQL": await onPostgres(),
  "App logic": run("npm test -w mobile"),
  "App in a browser": await inBrowser(),
};

console.log();
for (const [suite, outcome] of Object.entries(outcomes)) {
  console.log(`${suite}: ${outcome}`);
  const isAcceptable = outcome === "passed" || (outcome !== "FAILED" && process.env.CI !== "true");
  if (!isAcceptable) process.exitCode = 1;
}
