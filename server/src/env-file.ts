import { existsSync, readFileSync } from "node:fs";
import { parse } from "dotenv";
import type { Environment } from "./settings";

/** Node's own reader loses, without a word, the setting after a line of spaces. */
export function readEnvFile(path: string): Environment {
  if (!existsSync(path)) return {};
  const text = readFileSync(path, "utf8");
  // PowerShell's `>` writes UTF-16, which would read as no settings and so start the demo.
  if (text.includes("\0")) throw new Error(`Save ${path} as UTF-8`);
  return parse(text);
}
