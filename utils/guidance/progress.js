import { PRAISE } from "../../content/guidance/changes.js";
import { formatCount, formatQuantity } from "../format/amounts.js";
import { formatDay } from "../format/dates.js";
import { sum } from "../numbers.js";
import { daysOverToExtend } from "../plan/verdicts.js";
import { addDays, eachDay } from "../time/days.js";
import { isMetered } from "./timetable.js";

function statusOf(row, today) {
  if (!row) return "ahead";
  if (row.used > row.limit) return "over";
  if (row.day === today) return "today";
  return ["logged", "none"].includes(row.tracking) ? "within" : "unlogged";
}

const countOf = (days, ...statuses) => days.filter(({ status }) => statuses.includes(status)).length;

function whatMoves({ quitDate }, step) {
  const moved = (day) => `from ${formatDay(day, "weekday")} to ${formatDay(addDays(day, step.stepDays), "weekday")}`;
  const nextStart = addDays(step.endDate, 1);
  if (step.dailyLimit === 0)
    return { dates: `its last day ${moved(step.endDate)}`, after: " Your quit date stays as it is." };
  const next = nextStart === quitDate ? "" : `the next step ${moved(nextStart)}, and `;
  return { dates: `${next}your quit date ${moved(quitDate)}`, after: "" };
}

/** Exactly what the days of the current round would do to the dates. */
function outlookOf(timeline, step, days) {
  const needed = daysOverToExtend(step.stepDays);
  const over = countOf(days, "over");
  const moreToExtend = Math.max(0, needed - over);
  const { dates, after } = whatMoves(timeline, step);
  const outlook = (kind, headline, text) => ({ kind, over, moreToExtend, headline, text });
  if (moreToExtend === 0) {
    const text = `With ${over} days over, it gains ${step.stepDays} days when this round ends. That moves ${dates}.${after} Nothing is lost.`;
    return outlook("extends", "This step will get more time", text);
  }
  if (moreToExtend > countOf(days, "today", "ahead")) {
    const text = `It takes ${needed} days over to extend a step, and too few are left for that. This one ends on ${formatDay(step.endDate, "weekday")}.`;
    return outlook("settled", "Your dates hold", text);
  }
  const more = over > 0 ? formatCount(moreToExtend, "more day") : formatCount(moreToExtend, "day");
  const text = `If ${more} ${moreToExtend === 1 ? "goes" : "go"} over, this step gains ${step.stepDays} days. That would move ${dates}.${after}`;
  return outlook(
    "open",
    over > 0
      ? `${formatCount(over, "day")} over, and no dates have moved`
      : `No days over ${step.extensions > 0 ? "in this round" : "so far"}`,
    text,
  );
}

function reviewOf({ plan }, step, days) {
  const known = days.filter(({ status }) => status !== "unlogged");
  if (known.length === 0)
    return { headline: "Nothing was logged in this step", text: "The plan carried on as scheduled." };
  const total = sum(known.map(({ used }) => used));
  const mean = Number((total / known.length).toFixed(isMetered(plan.unit) ? 2 : 1));
  const unlogged = days.length - known.length;
  const keptTo = countOf(days, "within") === days.length;
  const sentences = [
    step.dailyLimit > 0 && `You averaged ${formatQuantity(mean, plan.unit)} a day.`,
    step.dailyLimit === 0 && total > 0 && `You logged ${formatQuantity(total, plan.unit)} in all.`,
    keptTo && PRAISE[step.index === 0 ? "baseline" : step.dailyLimit > 0 ? "cut" : "zero"],
    step.extensions > 0 && `It took ${step.extensions + 1} rounds, and you stayed with it.`,
    unlogged > 0 && `${formatCount(unlogged, "day")} had nothing logged.`,
  ];
  return {
    headline: `Within the limit on ${countOf(days, "within")} of ${formatCount(known.length, unlogged > 0 ? "logged day" : "day")}`,
    text: sentences.filter(Boolean).join(" "),
  };
}

/**
 * A begun step's `rounds`, each a list of `{ day, used, status }`, with a `summary`: the outlook of the current step or
 * the review of a past one. A status is "within", "over", "unlogged", "today" or "ahead".
 */
export function progressOf({ timeline, today }, step, ledger) {
  if (step.state === "upcoming") return null;
  const rows = new Map(ledger.map((row) => [row.day, row]));
  const rounds = step.windows.map(({ firstDay, lastDay }) =>
    eachDay(firstDay, lastDay).map((day) => ({
      day,
      used: rows.get(day)?.used ?? 0,
      status: statusOf(rows.get(day), today),
    })),
  );
  const summary =
    step.state === "done" ? reviewOf(timeline, step, rounds.flat()) : outlookOf(timeline, step, rounds.at(-1));
  return { rounds, summary };
}
