// Runs test/standIn.js in a process of its own, because Jest cannot load the server's ES-only packages.
import { fork } from "node:child_process";
import { resolve as fromRoot } from "node:path";

/** Takes the options of `startStandIn`. Resolves to `{ url, codeFor, set, stop }`, whose functions are all async. */
export async function forkStandIn(options = {}) {
  const child = fork(fromRoot("test/standInChild.js"), [JSON.stringify(options)], { execArgv: [] });
  const waiting = [];
  const nextResult = () => new Promise((resolve, reject) => waiting.push({ resolve, reject }));
  const exited = new Promise((resolve) => child.once("exit", resolve));
  child.on("message", ({ result }) => waiting.shift().resolve(result));
  exited.then(() => waiting.forEach(({ reject }) => reject(new Error("The stand-in has stopped."))));

  const remote = (call) => (argument) => {
    child.send({ call, argument });
    return nextResult();
  };

  return {
    url: await nextResult(),
    codeFor: remote("codeFor"),
    set: remote("set"),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
