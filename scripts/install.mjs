// Plain JavaScript, because it runs before anything is installed.
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

const STAMP = "node_modules/.installed-for";
const lockfile = createHash("sha256").update(readFileSync("package-lock.json")).digest("hex");
// Native modules are built for one version of Node's interface.
const nodeInterface = process.versions.modules;
const [lastLockfile, lastInterface] = existsSync(STAMP)
  ? readFileSync(STAMP, "utf8").split(" ")
  : [];

const npm = (command) => execSync(`npm ${command}`, { stdio: ["ignore", 2, 2] });

if (lastLockfile !== lockfile || lastInterface !== nodeInterface) {
  console.error("Installing dependencies. The first time takes a few minutes.");
  npm(`${existsSync("node_modules") ? "install --no-save" : "ci"} --include=dev --global=false`);
  if (lastInterface && lastInterface !== nodeInterface) npm("rebuild");
  writeFileSync(STAMP, `${lockfile} ${nodeInterface}`);
}
