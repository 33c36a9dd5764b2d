import { act } from "@testing-library/react-native";
import { createMemoryNotifier } from "../../notifications/memoryNotifier";
import { goTo, openApp, pass, restartApp, returnToApp, screen, see, services, tap, type } from "../../test/renderApp";
import { START, logsByCount, subscriberRecords } from "../../test/samples";

let notifier;

async function open({ permission, answer, ...options } = {}) {
  notifier = createMemoryNotifier({ permission, answer });
  await openApp({ records: subscriberRecords(), url: "/settings", swap: { notifier }, ...options });
}

const timesOf = (kind) => [...notifier.scheduled].filter(([id]) => id.startsWith(kind)).map(([, { time }]) => time);

async function save(row, ...choices) {
  for (const id of [`setting-${row}`, ...choices, "setting-save"]) await tap(id);
}

test("check 9: risky hours 18–19 with a 30 minute lead give an alert at 17:30", async () => {
  await open({ records: subscriberRecords({ riskyHours: [] }) });
  expect(timesOf("risky")).toEqual([]);
  await save("risky-hours", "hour-18", "hour-19");
  expect(timesOf("risky")).toEqual([{ hour: 17, minute: 30 }]);
});

test("a changed hour, lead or debrief time replaces its alert", async () => {
  await open();
  await save("risky-hours", "hour-18", "hour-19", "hour-9");
  expect(timesOf("risky")).toEqual([{ hour: 8, minute: 30 }]);
  await save("lead-time", "lead-15");
  expect(timesOf("risky")).toEqual([{ hour: 8, minute: 45 }]);
  await tap("setting-debrief-time");
  await type("debrief-time-input", "8.15 pm");
  await tap("setting-save");
  await restartApp();
  expect(timesOf("debrief")).toEqual([{ hour: 20, minute: 15 }]);
});

test("denied gives the banner, and allowing it in the phone's settings clears it on return", async () => {
  await open({ permission: "denied" });
  expect(see("alerts-banner")).toHaveTextContent(/Everything else works/);
  expect(notifier.scheduled.size).toBe(0);
  notifier.permission = "granted";
  await returnToApp();
  expect(screen.queryByTestId("alerts-banner")).toBeNull();
  expect(timesOf("risky")).toHaveLength(1);
});

test("permission is asked for when an alert is first set, and never on Today", async () => {
  await open({ permission: "undecided", url: "/" });
  await tap("log-button");
  await tap("tab-settings");
  expect(notifier.permission).toBe("undecided");
  await save("lead-time", "lead-60");
  expect(timesOf("risky")).toEqual([{ hour: 17, minute: 0 }]);
});

test("a tap of Log does not reconcile, but leaving the app moves a briefing that the logs have put off", async () => {
  await open({
    records: [...subscriberRecords(), ...logsByCount(START, [21, 21, 21, 20])],
    at: "2027-01-09T23:30",
    url: "/",
  });
  expect(timesOf("step")[0].day).toBe("2027-01-13");
  const checks = jest.spyOn(notifier, "getPermission");
  await tap("log-button");
  await pass(30000);
  expect(checks).not.toHaveBeenCalled();
  await returnToApp();
  expect(timesOf("step")[0].day).toBe("2027-01-20");
});

test("no alert remains once the subscription ends", async () => {
  await open();
  await tap("cancel-subscription");
  await tap("confirm-yes");
  expect(notifier.scheduled.size).toBe(0);
});

test("no alert remains once the device is erased", async () => {
  await open();
  await act(() => services.erase());
  await pass();
  expect(notifier.scheduled.size).toBe(0);
});

test("a phone that refuses an alert gives a banner, and is tried again on return", async () => {
  await open();
  jest.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("Too many alarms"));
  await save("lead-time", "lead-60");
  expect(see("alerts-banner")).toHaveTextContent(/did not take/);
  await returnToApp();
  expect(screen.queryByTestId("alerts-banner")).toBeNull();
  expect(timesOf("risky")).toEqual([{ hour: 17, minute: 0 }]);
});

test("a risky-hour alert opens Today from wherever the app was left", async () => {
  await open();
  await goTo("/about/terms");
  act(() => notifier.open("risky:18", Date.now()));
  await pass();
  expect(see("tab-today")).toBeSelected();
});
