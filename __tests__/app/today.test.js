import { impactAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import {
  openApp,
  pass,
  restartApp,
  returnToApp,
  screen,
  see,
  setClock,
  storedRecords,
  tap,
} from "../../test/renderApp";
import { START, logsByCount, sampleLog, subscriberRecords } from "../../test/samples";

const limitTen = (changes) => subscriberRecords({ baselineDaily: 10, ...changes });

test("check 3: one tap logs with a haptic, and undo takes it back", async () => {
  await openApp({ records: limitTen() });
  await tap("log-button");
  expect(see("ring-value")).toHaveTextContent("1/10");
  expect(see("since-last-use")).toHaveTextContent("0 min");
  expect(impactAsync).toHaveBeenCalled();
  expect(await storedRecords("UseLog")).toMatchObject([{ day: START, quantity: 1, unit: "cigarette", source: "tap" }]);
  await tap("undo");
  expect(see("ring-value")).toHaveTextContent("0/10");
  await restartApp();
  expect(see("ring-value")).toHaveTextContent("0/10");
});

test("undo lasts five seconds from the latest tap, and takes back only that one", async () => {
  await openApp({ records: limitTen() });
  await tap("log-button");
  await pass(4000);
  await tap("log-button");
  await pass(4800);
  await tap("undo");
  expect(see("ring-value")).toHaveTextContent("1/10");
  await tap("log-button");
  await pass(5000);
  expect(screen.queryByTestId("undo")).toBeNull();
});

test.each([
  ["puff", 300, ["log-5", "log-10", "log-button"], "16/300"],
  ["pod", 1.5, ["log-0.25", "log-button"], "1¼/1½"],
  ["disposable", 1, ["log-0.25"], "¼/1"],
])("a vape counted by the %s has its own quick amounts", async (vapeUnit, baselineDaily, buttons, ring) => {
  await openApp({ records: subscriberRecords({ productType: "vape", vapeUnit, baselineDaily }) });
  for (const button of buttons) await tap(button);
  expect(see("ring-value")).toHaveTextContent(ring);
});

test("it shows the step, the gaps and the motivation, and keeps up with the clock", async () => {
  const logs = ["07:00", "10:30"].map((time) => sampleLog(START, time));
  await openApp({ records: [...limitTen({ motivation: "<b>For me</b>" }), ...logs] });
  expect(see("step-line")).toHaveTextContent(/Step 1 of 8 · 10 cigarettes a day/);
  expect(see("motivation")).toHaveTextContent("“<b>For me</b>”");
  expect(see("since-last-use")).toHaveTextContent("1 h 30 min");
  expect(see("longest-gap")).toHaveTextContent("3 h 30 min");
  await returnToApp(`${START}T15:00`);
  expect(see("longest-gap")).toHaveTextContent("4 h 30 min");
});

test("a tap just after midnight counts for the new day, before the screen has caught up", async () => {
  await openApp({ at: `${START}T23:59:58`, records: [...limitTen(), ...logsByCount(START, [4])] });
  setClock("2027-01-07T00:00:01");
  await tap("log-button");
  expect(see("ring-value")).toHaveTextContent("1/10");
  expect((await storedRecords("UseLog")).filter((log) => log.day === "2027-01-07")).toHaveLength(1);
});

test("over the limit and at zero it stays calm, and logging goes on after the plan is complete", async () => {
  await openApp({ at: "2027-06-01T12:00", records: limitTen() });
  expect(see("standing")).toHaveTextContent("Nicotine-free so far today");
  await tap("log-button");
  expect(see("ring-value")).toHaveTextContent("1/0");
  expect(see("standing")).toHaveTextContent("1 over. Your progress stays.");
  expect(see("step-line")).toHaveTextContent(/Plan complete/);
});

test("a screen reader gets names for Log, Panic and the ring, and hears the new count", async () => {
  await openApp({ records: limitTen() });
  await tap(screen.getByRole("button", { name: "Log 1 cigarette" }));
  expect(screen.getByRole("button", { name: /^Panic/ })).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "1 of 10 cigarettes used today" })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Logged 1 cigarette. 1 of 10 today");
});
