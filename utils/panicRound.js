import { PANIC_PROMPTS } from "../content/panicPrompts.js";
import { MINUTE_MS } from "./time/days.js";

export const ROUND_SECONDS = 180;
const PROMPT_SECONDS = 30;
const BREATH = { inSeconds: 4, outSeconds: 6 };
// Someone who opens Panic later than this has a new craving, and needs the countdown rather than the question.
const RESUMABLE_MS = 10 * MINUTE_MS;

/** When the round on screen began: an interrupted one carries on. */
export const roundStart = (interruptedAt, now) =>
  interruptedAt && interruptedAt <= now && now - interruptedAt < RESUMABLE_MS ? interruptedAt : now;

export const secondsInto = (startedAt, now) =>
  Math.min(ROUND_SECONDS, Math.max(0, Math.floor((now - startedAt) / 1000)));

/** What to show `seconds` into a round. The prompts go on from where a round just before would have left them. */
export function roundAt(startedAt, seconds) {
  const left = ROUND_SECONDS - seconds;
  const inhaling = seconds % (BREATH.inSeconds + BREATH.outSeconds) < BREATH.inSeconds;
  const turn = Math.floor(startedAt / 1000 / PROMPT_SECONDS) + Math.floor(seconds / PROMPT_SECONDS);
  return {
    over: left === 0,
    clock: `${Math.floor(left / 60)}:${String(left % 60).padStart(2, "0")}`,
    breath: { inhaling, seconds: inhaling ? BREATH.inSeconds : BREATH.outSeconds },
    prompt: PANIC_PROMPTS[turn % PANIC_PROMPTS.length],
  };
}
