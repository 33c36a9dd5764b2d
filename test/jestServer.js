// What a Jest test needs in order to talk to a stand-in while its own clock is fake.
import { runInThisContext } from "node:vm";
import { forkStandIn } from "./standInProcess";

const real = runInThisContext("({ fetch, setTimeout, performance })");
const running = [];

const PATIENCE_MS = 20000;

/** A stand-in that stops when the test ends. */
export async function startServer(options) {
  // Expo's fetch has no network under Jest, and test/apiClient.js needs one.
  globalThis.fetch = real.fetch;
  running.push(await forkStandIn(options));
  return running.at(-1);
}

export const stopServers = () => Promise.all(running.splice(0).map((server) => server.stop()));

export const realPause = (milliseconds) => new Promise((resume) => real.setTimeout(resume, milliseconds));

/** Runs `check` until it stops throwing, with `between` between tries. */
export async function keepTrying(check, between) {
  const deadline = real.performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (real.performance.now() > deadline) throw error;
    }
    await between();
  }
}
