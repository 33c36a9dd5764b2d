import { within } from "@testing-library/react-native";
import { goTo, openApp, restartApp, screen, see, storedRecords, tap, type } from "../../test/renderApp";
import { START, logsByCount, subscriberRecords } from "../../test/samples";
import { addDays } from "../../utils/time/days";

const BASELINE_WEEK = new Array(7).fill(20);
const onDay = (offset, time = "12:00") => `${addDays(START, offset)}T${time}`;
const shows = (testID, text) => expect(see(testID)).toHaveTextContent(text, { exact: false });
const lacks = (testID) => expect(screen.queryByTestId(testID)).toBeNull();

async function openStep(index, { answers, counts = [], at } = {}) {
  await openApp({ at, records: [...subscriberRecords(answers), ...logsByCount(START, counts)] });
  await goTo(`/step/${index}`);
}

test("a Staircase row opens its step, and previous and next stop at the ends", async () => {
  await openApp({ records: subscriberRecords(), url: "/staircase" });
  await tap("step-row-9");
  shows("step-limit", "2cigarettes a day");
  shows("step-share", "50%");
  shows("step-dates", "Starts in 63 days");
  shows("step-fallback", "If the half-day gets too hard");
  shows("step-pledge", "No more than 2 cigarettes a day");
  lacks("step-progress");
  await tap("step-next");
  shows("quit-guide", /The day before.*first three days.*first week.*After a slip/);
  expect(see("step-next")).toBeDisabled();
  await tap("step-previous");
  await tap("sheet-close");
  lacks("step-detail");
  expect(see("staircase")).toBeOnTheScreen();
});

test.each(["99", "length", "-1"])("a link to step %s opens the current one", async (index) => {
  await openStep(index, { at: onDay(8) });
  shows("step-limit", "18");
});

test("without an entitlement, a link to a step opens the Paywall", async () => {
  await openApp({ records: subscriberRecords().slice(0, 2), url: "/step/1" });
  lacks("step-detail");
  expect(see("paywall-close")).toBeOnTheScreen();
});

test("a tick is one record, which outlasts a restart and an extension", async () => {
  await openStep(1, { counts: [21, 21, 21, 21], at: onDay(4) });
  for (const action of ["action-0", "action-2", "action-0"]) await tap(action);
  expect(await storedRecords("Tick")).toHaveLength(2);
  await restartApp({ at: onDay(8), url: "/step/1" });
  shows("step-dates", "Starts in 6 days");
  expect(screen.getAllByRole("checkbox", { checked: true })).toEqual([see("action-2")]);
  shows("ticked-count", "1 of 4 done");
});

test("a suggestion becomes the plan, carries on, and can be rewritten from a later step or removed", async () => {
  await openStep(1);
  await tap("suggestion-18-2-1");
  await tap("step-next");
  shows("plan-18-2", "wash up");
  await tap("write-18-2");
  await type("if-then-input", " Ring <b>Sam</b> {limit} ");
  await tap("if-then-save");
  expect(see("plan-18-2")).toHaveTextContent("Ring <b>Sam</b> {limit}");
  await tap("step-previous");
  shows("plan-18-2", "wash up");
  await tap("ideas-18-2");
  await tap("suggestion-18-2-0");
  shows("plan-18-2", "change my clothes");
  await tap("write-18-2");
  await type("if-then-input", "");
  await tap("if-then-save");
  lacks("plan-18-2");
});

test("typed text is not lost to a move, a close or being too long", async () => {
  await openStep(1);
  await tap("write-18-2");
  await type("if-then-input", "x".repeat(203));
  await tap("if-then-save");
  expect(screen.getByText(/Take out 3/)).toBeOnTheScreen();
  await tap("sheet-close");
  await tap("confirm-no");
  expect(see("if-then-input")).toHaveDisplayValue("x".repeat(203));
  await tap("step-next");
  shows("step-limit", "18");
  await tap("confirm-yes");
  shows("step-limit", "16");
  expect(await storedRecords("IfThen")).toEqual([]);
});

test("correcting the waking hours redraws the day", async () => {
  await openStep(5);
  shows("day-rules", "1 h 25 min");
  await tap("change-hours");
  await tap("sleep-hour-later");
  await tap("wake-hour-earlier");
  shows("day-rules", "1 h 40 min");
  shows("day-source", "hours that you set");
  expect(await storedRecords("WakingHours")).toMatchObject([{ wakeHour: 6, sleepHour: 0 }]);
  expect(see("day-picture")).toHaveAccessibleName(/up to 2 cigarettes at this limit.*Risky hours/);
});

test("the current step uses the logs, names each day and says what would move", async () => {
  await openStep(1, { counts: [...BASELINE_WEEK, 19, 17], at: onDay(9) });
  shows("day-source", "your logs");
  lacks("change-hours");
  shows("step-outlook", "If 3 more days go over, this step gains 7 days");
  expect(within(see("step-progress")).getAllByLabelText(/19 cigarettes, over the limit/)).toHaveLength(1);
  shows("gain-step", "14 cigarettes avoided");
});

test("an extended step gets a second round, and a past step says how it went", async () => {
  await openStep(1, { counts: [...BASELINE_WEEK, 19, 19, 19, 19], at: onDay(14) });
  shows("step-change", "Extended");
  shows("second-round", "Round 2");
  await tap("step-previous");
  shows("step-outlook", "Within the limit on 7 of 7 days");
  ["step-supplies", "step-pledge", "step-fallback"].forEach(lacks);
  lacks("write-18-2");
});

test("past the pack's maximum there is no timetable and no amount to buy", async () => {
  await openStep(0, { answers: { productType: "gum", baselineDaily: 30 } });
  shows("pack-notice", "pharmacist");
  ["day-picture", "day-rules", "step-supplies"].forEach(lacks);
});

describe("Today", () => {
  test("has a tip that changes with the day", async () => {
    await openApp({ records: subscriberRecords() });
    shows("daily-tip", "Nothing to cut today");
    await restartApp({ at: onDay(7) });
    shows("daily-tip", "18 cigarettes");
  });

  test("shows the next step in the last two days, with its ticks", async () => {
    await openApp({ records: subscriberRecords(), at: onDay(4) });
    lacks("next-step-card");
    await restartApp({ at: onDay(5) });
    shows("next-step-card", /Starts in 2 days.*18 cigarettes a day.*0 of 4/);
    await tap("next-step-card");
    await tap("action-1");
    await tap("sheet-close");
    shows("next-step-card", "1 of 4");
  });

  test("does not promise the next step for tomorrow when this one will be extended", async () => {
    await openApp({ records: [...subscriberRecords(), ...logsByCount(START, [21, 21, 21, 21])], at: onDay(6) });
    shows("next-step-card", "After one more round");
  });

  test("shows the user's own plan during its risky block only", async () => {
    await openApp({ records: subscriberRecords() });
    await tap("step-line");
    await tap("suggestion-18-2-1");
    await tap("sheet-close");
    lacks("if-then-now");
    await restartApp({ at: onDay(9, "19:59") });
    shows("if-then-now", "wash up");
    await restartApp({ at: onDay(9, "20:00") });
    lacks("if-then-now");
  });
});
