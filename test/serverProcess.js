// server/main.js as `npm run server` runs it, on a loopback port chosen by the system.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { apiClient } from "./apiClient.js";

const MAIN = fileURLToPath(new URL("../server/main.js", import.meta.url));

/** Rejects with the server's output if it does not start. Only `env` reaches it, so no real setting can leak in. */
export async function spawnServer(env) {
  const child = spawn(process.execPath, [MAIN], { env: { HOST: "127.0.0.1", PORT: "0", ...env } });
  const closed = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", (part) => (output += part));

  async function printed(pattern) {
    while (!pattern.test(output)) {
      const alive = await Promise.race([once(child.stdout, "data"), closed.then(() => false)]);
      if (!alive) throw new Error(`The server exited with ${child.exitCode}: ${output}`);
    }
    return pattern.exec(output)[1];
  }

  const url = await printed(/serving at (\S+)\n/);
  return {
    url,
    pid: child.pid,
    visitor: apiClient(url),
    output: () => output,
    codeFor: (email) => printed(new RegExp(`Sign-in code for ${email}: (\\d+)\\n`)),
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
