// Reads one JSON object of answers a line, and prints each plan with all of its guidance. See docs/step-guidance.md.
import { once } from "node:events";
import { createInterface } from "node:readline";
import { QUANTITY } from "../constants/limits.js";
import { stepDetail } from "../utils/guidance/stepDetail.js";
import { placeInTime } from "../utils/logs/entries.js";
import { summarizeByDay } from "../utils/logs/summary.js";
import { bandOf } from "../utils/plan/score.js";
import { draftPlan } from "../utils/plan/staircase.js";
import { timelineOf } from "../utils/plan/timeline.js";
import { dueExtensions } from "../utils/plan/verdicts.js";
import { day, firstProblem, flag, instant, number, optional } from "../utils/records/checks.js";
import { answersProblem } from "../utils/records/types.js";
import { dayOf, dayBeginsAt } from "../utils/time/days.js";

const REQUEST_FIELDS = { startDate: day, now: optional(instant) };
const LOG_FIELDS = { at: instant, quantity: number(QUANTITY), deleted: optional(flag) };

const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

function logsProblem(logs) {
  if (!Array.isArray(logs)) return "logs must be a list";
  for (const [index, log] of logs.entries()) {
    const problem = isObject(log) ? firstProblem(LOG_FIELDS, log) : "it must be an object";
    if (problem) return `logs[${index}]: ${problem}`;
  }
  return null;
}

function planFor({ startDate, now: givenNow, logs, ...profile }) {
  const now = givenNow ? Date.parse(givenNow) : dayBeginsAt(startDate);
  const today = dayOf(now);
  const plan = draftPlan(profile, startDate);
  const summaries = summarizeByDay(
    (logs ?? [])
      .filter(({ at }) => Date.parse(at) <= now)
      .map(({ at, quantity, deleted }) => ({
        type: "UseLog",
        unit: plan.unit,
        quantity,
        deleted,
        ...placeInTime(Date.parse(at)),
      })),
  );
  const records = dueExtensions(plan, [], summaries, today);
  const timeline = timelineOf(plan, records, today);
  return {
    nicScore: plan.nicScore,
    band: bandOf(plan.nicScore),
    projectedQuitDate: timeline.quitDate,
    steps: timeline.steps.map(({ index, dailyLimit, startDate, endDate, state }) => ({
      index,
      dailyLimit,
      startDate,
      endDate,
      state,
      detail: stepDetail({ timeline, index, profile, records, summaries, today }),
    })),
  };
}

function replyTo(line) {
  let request;
  try {
    request = JSON.parse(line);
  } catch (error) {
    return { error: `the line is not JSON: ${error.message}` };
  }
  if (!isObject(request)) return { error: "the line must be a JSON object" };
  const error = answersProblem(request) ?? firstProblem(REQUEST_FIELDS, request) ?? logsProblem(request.logs ?? []);
  return error ? { error } : planFor(request);
}

// A reader such as `head` may stop early.
process.stdout.on("error", (error) => process.exit(error.code === "EPIPE" ? 0 : 1));

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (line.trim() === "") continue;
  if (!process.stdout.write(`${JSON.stringify(replyTo(line.trim()))}\n`)) await once(process.stdout, "drain");
}
