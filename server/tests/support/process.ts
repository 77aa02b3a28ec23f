import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { fileURLToPath, pathToFileURL } from "node:url";
import { createRequire } from "node:module";
import { promisify } from "node:util";
import type { Environment } from "../../src/settings";
import { callerOf } from "./caller";

const TSX = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;
const COMMAND = ["--import", TSX, fileURLToPath(new URL("../../src/cli.ts", import.meta.url))];

/** Runs `event-organizer` to its end, with no settings but these. */
export function runCommand(words: string[], env: Environment, cwd = tmpdir()) {
  return promisify(execFile)(process.execPath, [...COMMAND, ...words], { env, cwd });
}

/** The server as a process of its own, on a free port. */
export async function spawnServer(env: Environment, cwd = tmpdir()) {
  const child = spawn(process.execPath, COMMAND, { env: { ...env, PORT: "0" }, cwd });
  const exited = once(child, "exit");
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on("data", (chunk) => (output += chunk));
    child.stdout.on("data", (chunk) => {
      const address = / is at (\S+)\n/.exec((output += chunk))?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  return {
    url,
    pid: child.pid!,
    platform: callerOf(url, env.PLATFORM_API_KEY),
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
