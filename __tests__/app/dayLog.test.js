import { goTo, openApp, restartApp, screen, see, storedRecords, tap, type } from "../../test/renderApp";
import { START, logsByCount, sampleLog, subscriberRecords } from "../../test/samples";
import { moveToZone } from "../../test/zone";

const entries = () => screen.queryAllByTestId("log-entry");
const shownTimes = () => entries().map((entry) => entry.findAllByType("Text")[0].props.children.replace(/\s/, " "));

async function openDayLog(logs, options) {
  await openApp({ records: [...subscriberRecords(), ...logs], ...options });
  await tap("open-day-log");
}

test("check 4: a missed use at 08:00 takes its place in time order and changes the longest gap", async () => {
  await openDayLog(["06:00", "11:00"].map((time) => sampleLog(START, time)));
  expect(see("day-longest-gap")).toHaveTextContent("5 h");
  await tap("add-missed");
  await type("time-input", "08:00");
  await tap("entry-save");
  expect(shownTimes()).toEqual(["6:00 AM", "8:00 AM", "11:00 AM"]);
  expect(entries()[1]).toHaveTextContent(/Manual/);
  expect((await storedRecords("UseLog")).filter((log) => log.source === "manual")).toMatchObject([
    { at: `${START}T08:00:00.000Z`, quantity: 1 },
  ]);
  await tap("day-log-back");
  expect(see("longest-gap")).toHaveTextContent("3 h");
});

test("check 5: an entry cannot be moved to tomorrow", async () => {
  const log = sampleLog(START, "09:00");
  await openDayLog([log]);
  await tap(entries()[0]);
  await tap("entry-day-later");
  await tap("entry-save");
  expect(screen.getByText(/That day is in the future/)).toBeOnTheScreen();
  expect(await storedRecords("UseLog")).toEqual([log]);
});

test.each([
  ["time-input", "12:05", /time is in the future/],
  ["time-input", "25:00", /Hours go up to 23/],
  ["quantity-input", "0,2", /between 0.25 and 500/],
  ["quantity-input", "501", /between 0.25 and 500/],
])("%s of %j is refused with its cause, and stays typed", async (field, typed, message) => {
  await openDayLog([]);
  await tap("add-missed");
  await type(field, typed);
  await tap("entry-save");
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(see(field)).toHaveDisplayValue(typed);
  expect(await storedRecords("UseLog")).toEqual([]);
});

test("a quantity goes from 0,5 to 0,75 and the entry keeps its second", async () => {
  const log = sampleLog(START, "09:00", { at: `${START}T09:00:41.000Z` });
  await openDayLog([log]);
  for (const typed of ["0,5", "0,75"]) {
    await tap(entries()[0]);
    await type("quantity-input", typed);
    await tap("entry-save");
  }
  expect(await storedRecords("UseLog")).toMatchObject([{ id: log.id, at: log.at, quantity: 0.75 }]);
});

test("in New York, an entry moved to 15 June at 21:00 is listed on 15 June only", async () => {
  moveToZone("America/New_York");
  await openDayLog([sampleLog("2027-06-16", "09:00")], { at: "2027-06-16T12:00" });
  await tap(entries()[0]);
  await tap("entry-day-earlier");
  await type("time-input", "9 pm");
  await tap("entry-save");
  expect(entries()).toEqual([]);
  await restartApp({ url: "/day-log" });
  expect(entries()).toEqual([]);
  await tap("day-switcher-earlier");
  expect(shownTimes()).toEqual(["9:00 PM"]);
});

test("a time that the clocks skipped is refused", async () => {
  moveToZone("America/New_York");
  await openDayLog([], { at: "2027-03-14T12:00" });
  await tap("add-missed");
  await type("time-input", "2:30");
  await tap("entry-save");
  expect(screen.getByText(/clocks skipped that time/)).toBeOnTheScreen();
});

test("deleting and leaving with changes both ask first", async () => {
  await openDayLog([sampleLog(START, "09:00")]);
  await tap(entries()[0]);
  await type("quantity-input", "3");
  await tap("sheet-close");
  await tap("confirm-no");
  expect(see("quantity-input")).toHaveDisplayValue("3");
  await tap("entry-delete");
  await tap("confirm-yes");
  expect(entries()).toEqual([]);
  expect(see("day-total")).toHaveTextContent("0 of 20");
});

test("the switcher and entries reach back 90 calendar days and no further", async () => {
  await openDayLog([], { at: "2027-04-06T23:00" });
  await tap("day-switcher");
  await tap(`day-${START}`);
  expect(see("day-switcher-earlier")).toBeDisabled();
  await tap("add-missed");
  await type("time-input", "0:05");
  await tap("entry-day-earlier");
  await tap("entry-save");
  expect(screen.getByText(/go back 90 days at most/)).toBeOnTheScreen();
  await tap("entry-day-later");
  await tap("entry-save");
  expect(shownTimes()).toEqual(["12:05 AM"]);
});

test("2,000 entries draw only a screenful, and can be turned latest first", async () => {
  await openDayLog(logsByCount(START, [2000]), { at: `${START}T23:30` });
  expect(see("day-total")).toHaveTextContent("2000 of 20");
  expect(entries().length).toBeLessThan(100);
  await tap("entry-order");
  expect(shownTimes()[0]).toBe("10:59 PM");
});

test("a link to an entry that is gone opens its day", async () => {
  await openApp({ records: subscriberRecords() });
  await goTo(`/entry?day=${START}&id=gone`);
  expect(see("day-log")).toBeOnTheScreen();
});
