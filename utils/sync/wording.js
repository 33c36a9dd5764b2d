import { formatCount } from "../format/amounts.js";

export const PROBLEMS = {
  offline: "The server cannot be reached.",
  server: "The server is having trouble.",
  device: "This device may be out of space.",
};

/** `{ value, detail }` for Settings. */
export function describeSync({ unsent, refused, problem, expired, joining }) {
  const kept = refused > 0 && `${formatCount(refused, "change")} that the server would not take: kept on this device.`;
  const holdUp = expired ? "Sign in again to carry on." : PROBLEMS[problem];
  const detail = [holdUp, kept].filter(Boolean).join(" ");
  if (unsent > 0) return { value: `${formatCount(unsent, "change")} waiting`, detail };
  if (holdUp) return { value: "paused", detail };
  return { value: joining ? "fetching…" : "up to date", detail };
}

/** What erasing this device would lose, or null if the server has it all. */
export function describeLoss({ unsent, refused }) {
  const count = unsent + refused;
  if (count === 0) return null;
  return `${formatCount(count, "change has", "changes have")} not synced, and will be lost for good.`;
}
