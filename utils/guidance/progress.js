import { MOVES, OUTLOOK, REVIEW, UNLOGGED_REVIEW } from "../../content/guidance/progress.js";
import { formatCount, formatQuantity } from "../format/amounts.js";
import { formatDay } from "../format/dates.js";
import { sum } from "../numbers.js";
import { daysOverToExtend } from "../plan/verdicts.js";
import { addDays, eachDay } from "../time/days.js";
import { isMetered } from "./timetable.js";
import { allFitting, firstFitting, withMore } from "./wording.js";

function statusOf(row, today) {
  if (!row) return "ahead";
  if (row.used > row.limit) return "over";
  if (row.day === today) return "today";
  return ["logged", "none"].includes(row.tracking) ? "within" : "unlogged";
}

const countOf = (days, ...statuses) => days.filter(({ status }) => statuses.includes(status)).length;

const summaryOf = ({ headlines, sentences }, situation) => ({
  headline: firstFitting(headlines, situation),
  text: allFitting(sentences, situation).join(" "),
});

/** The dates that hang on a step, as they stand and one round later. */
function datesOf({ quitDate }, { endDate, stepDays }) {
  const both = (day) => [day, addDays(day, stepDays)].map((each) => formatDay(each, "weekday"));
  const [[end, laterEnd], [next, laterNext], [quit, laterQuit]] = [endDate, addDays(endDate, 1), quitDate].map(both);
  return { end, laterEnd, next, laterNext, quit, laterQuit };
}

/** Exactly what the days of the current round would do to the dates. */
function outlookOf(timeline, step, days, situation) {
  const needed = daysOverToExtend(step.stepDays);
  const over = countOf(days, "over");
  const more = Math.max(0, needed - over);
  const kind = more === 0 ? "extends" : more > countOf(days, "today", "ahead") ? "settled" : "open";
  const flags = { [kind]: true, anyOver: over > 0, oneMore: more === 1 };
  const words = { ...datesOf(timeline, step), needed, more, daysOver: formatCount(over, "day") };
  const here = withMore(situation, flags, words);
  const moves = firstFitting(MOVES, here);
  return { kind, over, moreToExtend: more, ...summaryOf(OUTLOOK, withMore(here, {}, { moves })) };
}

function reviewOf({ plan }, step, days, situation) {
  const known = days.filter(({ status }) => status !== "unlogged");
  if (known.length === 0) return UNLOGGED_REVIEW;
  const total = sum(known.map(({ used }) => used));
  const mean = Number((total / known.length).toFixed(isMetered(plan.unit) ? 2 : 1));
  const [within, unlogged] = [countOf(days, "within"), countOf(days, "unlogged")];
  const flags = {
    anyUse: total > 0,
    anyUnlogged: unlogged > 0,
    oneLogged: known.length === 1,
    keptTo: within === days.length,
  };
  const words = {
    within,
    logged: known.length,
    unlogged: formatCount(unlogged, "day"),
    mean: formatQuantity(mean, plan.unit),
    total: formatQuantity(total, plan.unit),
    rounds: step.extensions + 1,
  };
  return summaryOf(REVIEW, withMore(situation, flags, words));
}

/**
 * A begun step's `rounds`, each a list of `{ day, used, status }`, with a `summary`: the outlook of the current step or
 * the review of a past one. A status is "within", "over", "unlogged", "today" or "ahead".
 */
export function progressOf({ timeline, today }, step, situation, ledger) {
  if (step.state === "upcoming") return null;
  const rows = new Map(ledger.map((row) => [row.day, row]));
  const rounds = step.windows.map(({ firstDay, lastDay }) =>
    eachDay(firstDay, lastDay).map((day) => ({
      day,
      used: rows.get(day)?.used ?? 0,
      status: statusOf(rows.get(day), today),
    })),
  );
  const here = withMore(situation, { extended: step.extensions > 0 });
  const summary =
    step.state === "done"
      ? reviewOf(timeline, step, rounds.flat(), here)
      : outlookOf(timeline, step, rounds.at(-1), here);
  return { rounds, summary };
}
