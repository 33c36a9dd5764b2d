#!/usr/bin/env node
// The installed command. Its data lives in the home folder, so it is the same from any folder and outlives an upgrade.
import { homedir } from "node:os";
import { join } from "node:path";

process.env.DATA_DIR ||= join(homedir(), ".nicotine-quit-planner");

if (process.argv.length > 2) {
  console.log(`Usage: nicotine-quit-planner

Serves the backend and the web app. It takes no arguments. Settings are environment variables:
PORT, HOST, DATA_DIR (now ${process.env.DATA_DIR}), DATABASE_URL, SMTP_URL and COACH_MODEL_URL.
The rest are in the package's docs/server.md.`);
  process.exitCode = ["--help", "-h"].includes(process.argv[2]) ? 0 : 2;
} else {
  await import("./main.js");
}
