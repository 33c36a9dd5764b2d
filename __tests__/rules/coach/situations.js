import { START, logsByCount, subscriberRecords } from "../../../test/samples.js";
import { describeSituation } from "../../../utils/coach/situation.js";
import { summarizeByDay } from "../../../utils/logs/summary.js";
import { addDays, instantOn, utcOffsetAt } from "../../../utils/time/days.js";

/** A subscriber at `hour` on the plan's day number `day`, whose last days' logs are `counts`, ending with today's. */
export function situationOf({ answers, day = 8, hour = 23, counts = [], log, extra = [], records } = {}) {
  const today = addDays(START, day);
  const now = instantOn(today, hour * 60);
  const summaries = summarizeByDay(logsByCount(addDays(today, 1 - counts.length), counts, log));
  const all = [...(records ?? subscriberRecords(answers)), ...extra];
  return describeSituation({ records: all, summaries, today, now, utcOffset: utcOffsetAt(now) });
}
