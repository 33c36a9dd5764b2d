import { runInThisContext } from "node:vm";

// Jest hands tests a copy of process.env, and only the real one moves the clock's zone.
const realEnv = runInThisContext("process").env;

export function moveToZone(zone) {
  realEnv.TZ = zone;
}
