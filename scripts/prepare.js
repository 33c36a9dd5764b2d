// Builds the web app for an install from a git URL, where npm runs "prepare" but not "prepack". npm also runs
// "prepare" after `npm ci` in a checkout, which needs no build and is told apart by where it was started.
import { execSync } from "node:child_process";
import { realpathSync } from "node:fs";

if (!realpathSync(process.env.INIT_CWD).startsWith(process.cwd())) execSync("npm run prepack", { stdio: "inherit" });
