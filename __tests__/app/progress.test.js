import { goTo, openApp, restartApp, returnToApp, screen, see, services, tap, type } from "../../test/renderApp";
import { START, logsByCount, sampleLog, subscriberRecords } from "../../test/samples";
import { selectTimeline } from "../../storage/selectors";
import * as ledger from "../../utils/plan/ledger";

const timeline = () => selectTimeline(services.store.getState());
const withLogs = (counts, answers) => [...subscriberRecords(answers), ...logsByCount(START, counts)];

test("check 11: 12 used of a baseline of 20 at 0.50 puts 4.00 in the jar", async () => {
  await openApp({ records: withLogs([12]), at: `${START}T23:30`, url: "/progress" });
  expect(see("savings-amount")).toHaveTextContent("$4.00");
  expect(see("units-avoided")).toHaveTextContent("8 cigarettes avoided");
  expect(see("savings-today")).toHaveTextContent(/\$4.00 for today so far/);
  expect(see(`debrief-${START}`)).toHaveTextContent(/12 of 20 cigarettes · longest gap 1 h 50 min/);
});

test("yen have no decimals", async () => {
  await openApp({ records: withLogs([12], { unitCost: 30, currency: "JPY" }), at: `${START}T23:30`, url: "/progress" });
  expect(see("savings-amount")).toHaveTextContent("¥240");
});

test("a new price never reprices the past", async () => {
  await openApp({ records: withLogs([10, 10], { unitCost: 0.2 }), at: "2027-01-07T23:30", url: "/settings" });
  await tap("setting-cost");
  await type("cost-input", "0.23");
  await tap("setting-save");
  await tap("tab-progress");
  expect(see("savings-amount")).toHaveTextContent("$4.30");
});

test("the jar, the milestones and the debriefs follow an edit", async () => {
  const logs = [sampleLog(START, "01:00"), sampleLog(START, "11:00")];
  await openApp({ records: [...subscriberRecords(), ...logs], url: "/progress" });
  expect(see("milestone-8h")).toHaveTextContent(/Achieved Jan 6/);
  expect(see("milestone-24h")).toHaveTextContent(/Pending, 23 h to go/);
  for (const id of [`debrief-${START}`, "debrief-day-log", "add-missed"]) await tap(id);
  await type("time-input", "6:00");
  for (const id of ["entry-save", "day-log-back"]) await tap(id);
  expect(see("debrief-used")).toHaveTextContent(/3 cigarettes/);
  await tap("debrief-back");
  expect(see("milestone-8h")).toHaveTextContent(/Pending/);
  expect(see("savings-amount")).toHaveTextContent("$8.50");
});

test("a tap of Log builds no ledger, with Progress open behind it", async () => {
  await openApp({ records: withLogs([5, 0, 5]), at: "2027-01-09T12:00", url: "/progress" });
  await tap("tab-today");
  const builds = jest.spyOn(ledger, "buildLedger");
  await tap("log-button");
  expect(builds).not.toHaveBeenCalled();
  await tap("tab-progress");
  expect(builds).toHaveBeenCalledTimes(1);
  expect(see("savings-today")).toHaveTextContent(/\$9.50/);
});

test("a year of history draws only the latest debriefs", async () => {
  await openApp({ records: subscriberRecords(), at: "2028-01-06T12:00", url: "/progress" });
  expect(screen.getAllByTestId(/^debrief-20/).length).toBeLessThan(10);
  await goTo("/debrief/2031-01-01");
  expect(see("progress")).toBeOnTheScreen();
});

test("Progress is locked without a subscription", async () => {
  await openApp({ records: subscriberRecords().slice(0, 1), url: "/progress" });
  expect(screen.getByText("See the full plan")).toBeOnTheScreen();
  expect(screen.queryByTestId("savings-amount")).toBeNull();
});

describe("coming back after seven days", () => {
  const comeBack = () => openApp({ records: withLogs([20]), at: "2027-01-14T12:00" });

  test("Today asks, Log still works, and the jar says what rests on those days", async () => {
    await comeBack();
    expect(see("coming-back")).toHaveTextContent(/7 days from Jan 7 to Jan 13/);
    await tap("log-button");
    expect(see("ring-value")).toHaveTextContent("1/18");
    await tap("tab-progress");
    expect(see("savings-unanswered")).toHaveTextContent(/^\$70.00 of this/);
  });

  test("“I used none” keeps them in the jar, and is asked once", async () => {
    await comeBack();
    await tap("absence-none");
    await restartApp();
    expect(screen.queryByTestId(/coming-back|resume-offer/)).toBeNull();
    await tap("tab-progress");
    expect(see("savings-amount")).toHaveTextContent("$80.00");
    expect(see("milestone-72h")).toHaveTextContent(/Achieved Jan 9/);
  });

  test("“I didn't track” takes them out, and offers the step that was left", async () => {
    await comeBack();
    await tap("absence-untracked");
    expect(see("resume-offer")).toHaveTextContent(/step 1, 20 cigarettes a day.*March 25, 2027/);
    await tap("resume-step");
    expect(see("ring-value")).toHaveTextContent("0/20");
    expect(timeline().quitDate).toBe("2027-03-25");
    expect(screen.queryByTestId("resume-offer")).toBeNull();
    await tap("tab-progress");
    expect(see("savings-amount")).toHaveTextContent("$10.00");
    expect(see("milestone-24h")).toHaveTextContent(/Pending/);
    expect(see("debrief-2027-01-13")).toHaveTextContent(/Not tracked/);
  });

  test("carrying on leaves the plan alone", async () => {
    await comeBack();
    await tap("absence-untracked");
    await tap("resume-decline");
    expect(timeline()).toMatchObject({ quitDate: "2027-03-17", version: 1 });
    expect(screen.queryByTestId("resume-offer")).toBeNull();
  });
});

test("the card appears when midnight passes with nothing logged", async () => {
  await openApp({ records: subscriberRecords() });
  expect(screen.queryByTestId("coming-back")).toBeNull();
  await returnToApp("2027-01-07T00:01");
  expect(see("coming-back")).toHaveTextContent(/yesterday/);
});
