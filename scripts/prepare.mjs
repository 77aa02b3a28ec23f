// npm runs this for `npm pack`, for an install from a git address, and also after every install
// in the checkout itself, which needs no package.
import { execSync } from "node:child_process";

const { npm_command: command, INIT_CWD: calledFrom = "" } = process.env;

if (command === "pack" || command === "publish" || !calledFrom.startsWith(process.cwd())) {
  execSync("npm run build", { stdio: ["ignore", 2, 2] });
}
