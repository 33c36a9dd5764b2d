// Answers about what has been logged. Each takes the situation and returns text.
import { formatCount } from "../../format/amounts.js";
import { formatDuration } from "../../format/dates.js";
import { sum } from "../../numbers.js";
import { date, figure, listed, money, quantity, say } from "../wording.js";

/** Where today stands, without ever offering what is left. */
export function standing(situation) {
  const { stage, used, limit, left, over } = situation;
  const [logged, allowed] = [quantity(used, situation), quantity(limit, situation)];
  if (stage === "preview") return `Your plan hasn’t started yet. Its first limit will be ${allowed} a day.`;
  if (limit === 0) return `Your limit is 0 now, and you have logged ${used > 0 ? logged : "nothing"} today.`;
  if (used === 0) return `Today’s limit is ${allowed}, and you have logged nothing so far.`;
  const soFar = `Today’s limit is ${allowed} and you have logged ${figure(used, situation)}`;
  if (over > 0) return `${soFar}, which is ${figure(over, situation)} over.`;
  return left > 0 ? `${soFar}, so you have ${figure(left, situation)} left.` : `${soFar}, so you are right at it.`;
}

function outlook({ stage, limit, left, over }) {
  if (stage === "preview") return null;
  if (over > 0) return "Nothing is lost, and every one that you skip from here still counts.";
  if (limit === 0) return "That is just what you set out to do.";
  return left > 0
    ? "The limit is a ceiling, not a target, so whatever you leave is a gain."
    : "If a craving comes before tomorrow, Panic on Today will see you through it.";
}

export const today = (situation) => say(standing(situation), outlook(situation));

const isKnown = ({ tracking }) => tracking === "logged" || tracking === "none";

export function yesterday(situation) {
  const day = situation.recentDays.at(-1);
  if (!day) return say("Your plan has no full day behind it yet.", standing(situation));
  if (!isKnown(day)) return "Nothing was logged yesterday. If you did use, choose Add missed in the Day log.";
  return say(
    `Yesterday you logged ${quantity(day.used, situation)} against a limit of ${figure(day.limit, situation)}.`,
    day.used > day.limit ? "One day over changes nothing, and today stands alone." : "You kept to it. Well done.",
  );
}

export function week(situation) {
  const days = situation.recentDays.filter(isKnown);
  if (days.length === 0) return say("I have no full tracked day from the past week to go on.", standing(situation));
  const average = Math.round((sum(days.map((day) => day.used)) / days.length) * 10) / 10;
  const within = days.filter((day) => day.used <= day.limit).length;
  return say(
    `In the past week you kept to your limit on ${within} of ${formatCount(days.length, "tracked day")}.`,
    `You averaged ${quantity(average, situation)} a day, against ${figure(situation.timeline.plan.baselineDaily, situation)} before you began.`,
    standing(situation),
  );
}

export function savings({ stage, savings: kept }) {
  const [latest] = kept.money;
  if (stage === "preview" || !latest) return "Your jar starts to fill on the first day of your plan.";
  const avoided = listed(kept.avoided.filter((kind) => kind.amount > 0).map((kind) => quantity(kind.amount, kind)));
  if (!avoided)
    return "Your jar is empty for now. It grows on each day that you use less than you did before the plan.";
  const totals = listed(
    kept.money.filter(({ amount }) => amount > 0).map(({ amount, currency }) => money(amount, currency)),
  );
  if (!totals) return `You have gone without ${avoided} so far. Add a cost in Settings and I can count the money too.`;
  return say(
    `You have saved ${totals} so far by going without ${avoided}.`,
    latest.today > 0 && `That includes ${money(latest.today, latest.currency)} for today, which can still change.`,
    latest.unanswered > 0 &&
      `${money(latest.unanswered, latest.currency)} of it rests on days with nothing logged, which Today will ask you about.`,
  );
}

export function sinceLastUse(situation) {
  const { sinceLastUseMs, lastLoggedDay } = situation;
  if (sinceLastUseMs !== null) return `It has been ${formatDuration(sinceLastUseMs)} since your last logged use.`;
  return lastLoggedDay && `Your last logged use was on ${date(lastLoggedDay, situation)}.`;
}

export function gap(situation) {
  const { lastLoggedDay, longestGapMs, limit } = situation;
  if (!lastLoggedDay) return "You haven’t logged a use yet, so there is no gap to measure.";
  return say(
    longestGapMs !== null && `Your longest gap today is ${formatDuration(longestGapMs)}.`,
    sinceLastUse(situation),
    limit > 0 ? "Stretching each gap a little is good practice for the next step." : "Every hour adds to it.",
  );
}
