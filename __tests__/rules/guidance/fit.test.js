// Whether a text is true for the person who reads it, at the limit where they read it.
import { THEMES } from "../../../utils/guidance/briefing.js";
import { dailyTip } from "../../../utils/guidance/dailyTip.js";
import { range, sum } from "../../../utils/numbers.js";
import { addDays } from "../../../utils/time/days.js";
import { answersFor, detailOf, guidanceInput, wholePlan } from "../../../test/guidance.js";
import { START, logsByCount, sampleLog } from "../../../test/samples.js";

const said = ({ title, briefing, fallback, pledge, expect, actions, day, supplies, quitGuide }) =>
  JSON.stringify([title, briefing, fallback, pledge, expect, actions, day.notes, supplies, quitGuide]);
const limitsSaying = (answers, pattern) =>
  wholePlan(answers)
    .filter((step) => pattern.test(said(step)))
    .map((step) => step.dailyLimit);
const daily = (from, days, times, changes) =>
  range(days).flatMap((day) => times.map((time) => sampleLog(addDays(START, from + day), time, changes)));
const LONGEST = { baselineDaily: 40, pace: "gentle" };
const QUIT_DAY = 70;

test("every theme names an obstacle and a way round it", () => {
  const fallbacks = Object.values(THEMES).map(({ fallback }) => fallback);
  expect(fallbacks.filter((text) => !/^If .+, .+\.$/.test(text))).toEqual([]);
  expect(new Set(fallbacks).size).toBe(fallbacks.length);
});

test("every cut asks for a pledge to its own limit", () => {
  for (const { pledge, dailyLimit } of wholePlan(LONGEST).slice(1, -1)) expect(pledge).toContain(`${dailyLimit} cig`);
});

test("neighbouring steps share no notice, note on the cut or pledge", () => {
  for (const answers of [
    {},
    LONGEST,
    answersFor("gum", { baselineDaily: 10 }),
    answersFor("pod", { baselineDaily: 3 }),
  ]) {
    const lines = wholePlan(answers).map(({ notices, change, pledge }) =>
      [...notices.map(({ title }) => title), change.note, pledge].map((text) => text.replace(/[\d¼½¾]/g, "")),
    );
    expect(lines.flatMap((texts, index) => texts.filter((text) => lines[index - 1]?.includes(text)))).toEqual([]);
  }
});

test("talk of a handful, few left or long gaps waits until it is so", () => {
  const few = /A handful|With few left|long gap|gaps are now long|most of the day you are/i;
  expect(Math.max(...limitsSaying(LONGEST, few))).toBe(6);
  expect(limitsSaying(answersFor("puff", { baselineDaily: 2000 }), few)).toEqual([]);
});

test("advice about one pack or one pod waits until the day fits in one", () => {
  expect(limitsSaying(LONGEST, /rest of the pack|one pack at a time/)).toEqual([]);
  expect(limitsSaying({}, /rest of the pack/)).toEqual([18]);
  expect(limitsSaying(answersFor("pod", { baselineDaily: 3 }), /mark on the pod|on each pod the day/)).toEqual([1]);
  expect(limitsSaying(answersFor("disposable", { baselineDaily: 4 }), /Buy one device/)).toEqual([]);
});

test("a few puffs a day are a few moments, with no advice meant for long sessions", () => {
  const answers = answersFor("puff", { baselineDaily: 15 });
  expect(detailOf(0, answers).title).toBe("Find what each one is for");
  expect(limitsSaying(answers, /\+5|half its puffs|stray puff|vape break|\b1 session|session of (up to )?1\b/)).toEqual(
    [],
  );
});

test("one cigarette a day is not told to expect all-day cravings", () => {
  expect(limitsSaying({ baselineDaily: 1 }, /Frequent cravings|cough|usually the peak/i)).toEqual([]);
  expect(limitsSaying({}, /Frequent cravings/)).toEqual([0]);
});

test("marking all 24 hours as risky leaves time for sleep, and asks for fewer", () => {
  const answers = { riskyHours: range(24) };
  expect(sum(detailOf(1, answers).hourly.slice(0, 7))).toBe(0);
  expect(limitsSaying(answers, /add it to your risky hours/)).toEqual([]);
  expect(limitsSaying(answers, /marked every hour/)).toHaveLength(1);
});

test("nobody is asked to act before they wake, or to stay out for ten hours", () => {
  expect(limitsSaying({ riskyHours: [7, 8] }, /Just before 7/)).toEqual([]);
  expect(limitsSaying({ riskyHours: range(10).map((hour) => (19 + hour) % 24) }, /Be somewhere different/)).toEqual([]);
});

test("with several risky blocks, the note does not pass over the others", () => {
  expect(detailOf(1, { riskyHours: [10, 15] }).day.notes[0]).toMatch(/other risky hours/);
});

test("the baseline sets no gap, and gives back the wait as it was answered", () => {
  const [gap, wait] = detailOf(0, { wakeToFirstMin: 120 }).day.rules;
  expect([gap.label, wait.value]).toEqual(["Spread evenly, gaps would be at least", "Over 1 h"]);
});

test("an even spread that could invite earlier or extra use is called a ceiling", () => {
  const warns = (answers, options) => /ceilings/.test(detailOf(2, answers, options).day.notes.join());
  const evenings = daily(0, 4, ["12:00", ...range(15).map((use) => `${19 + (use % 4)}:${10 + use}`)]);
  expect([warns({ wakeToFirstMin: 120 }), warns({}, { onDay: 4, logs: evenings }), warns({})]).toEqual([
    true,
    true,
    false,
  ]);
});

test("a pod's picture is read out in shares, and a last quarter is not called each", () => {
  const { day } = detailOf(3, answersFor("pod", { baselineDaily: 1 }));
  expect(day.inWords).toMatch(/about \d+% of this limit, usually \d+%/);
  expect(day.rules[0].label).toBe("Make the quarter last at least");
});

test("a plan with no cost is never sent to spend its savings", () => {
  expect(limitsSaying({ ...LONGEST, unitCost: 0 }, /savings|would have spent|kept so far/)).toEqual([]);
});

test("late in the evening is not treated as coming home", () => {
  expect(detailOf(1, { riskyHours: [21, 22] }).ifThen[0].suggestions.join()).not.toMatch(/change my clothes/);
});

test("a third round gets different advice from the second", () => {
  const logs = [...logsByCount(START, new Array(21).fill(17)), ...daily(7, 14, ["21:10", "21:20", "21:40"])];
  const [second, third] = [15, 22].map((onDay) => detailOf(1, {}, { onDay, logs }).secondRound);
  expect([second.round, third.round]).toEqual([2, 3]);
  expect(third.advice[0]).not.toBe(second.advice[0]);
});

describe("a slip at zero", () => {
  test("brings that part of the guide forward for a day, but use before the quit date does not", () => {
    const nowIn = (usedOn, onDay) =>
      detailOf(10, {}, { onDay, logs: daily(usedOn, 1, ["21:00"]) }).quitGuide.flatMap(({ key, now }) =>
        now ? key : [],
      );
    expect([71, 72, 73].map((onDay) => nowIn(71, onDay))).toEqual([["slip"], ["slip"], ["firstWeek"]]);
    expect(nowIn(QUIT_DAY - 1, QUIT_DAY)).toEqual(["firstDays"]);
  });

  test("that extends the step gets no advice about a supply, and no tip that counts from the quit date", () => {
    const options = { onDay: QUIT_DAY + 7, logs: daily(QUIT_DAY, 5, ["21:00"]) };
    expect(detailOf(10, {}, options).secondRound.advice[0]).toMatch(/9 PM.*if-then plan/);
    expect(dailyTip(guidanceInput({}, options).timeline)).not.toMatch(/eighth/);
  });

  test("is reviewed as a total, and a week without one is praised", () => {
    const reviewOf = (logs) =>
      detailOf(10, {}, { onDay: QUIT_DAY + 9, logs: [...daily(QUIT_DAY - 1, 1, ["12:00"]), ...logs] }).progress.summary
        .text;
    expect(reviewOf(daily(71, 1, ["21:00"]))).toBe("You logged 1 cigarette in all.");
    expect(reviewOf([])).toMatch(/^Not one/);
  });
});

test("a step kept to on every day is praised, and pods are averaged to the quarter's precision", () => {
  const answers = answersFor("pod", { baselineDaily: 1 });
  const logs = daily(7, 7, ["20:00"], { unit: "pod", quantity: 0.75 });
  expect(detailOf(1, answers, { onDay: 14, logs }).progress.summary.text).toMatch(/averaged ¾ pod a day.*Well done/);
});

test("the baseline's last tip looks ahead to the first cut, not back at a limit", () => {
  const tips = range(4).map((extra) => {
    const { timeline } = guidanceInput({}, { onDay: 6 });
    const day = addDays(timeline.day, extra * 5);
    const current = { ...timeline.current, windows: [{ firstDay: addDays(day, -6), lastDay: day }] };
    return dailyTip({ ...timeline, day, current });
  });
  expect(tips.join()).not.toMatch(/allowance|this limit|this round/);
});
