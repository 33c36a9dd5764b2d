import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent } from "@testing-library/react-native";
import { selectSummaries } from "../../storage/selectors";
import { breakReads, dieAfterKeys, fillDevice, mendDevice, setAsideValues } from "../../test/failingDevice";
import {
  goTo,
  openApp,
  pass,
  restartApp,
  returnToApp,
  screen,
  see,
  services,
  storedRecords,
  tap,
} from "../../test/renderApp";
import { START, logsByCount, subscriberRecords } from "../../test/samples";
import { storedEntries } from "../../test/storedData";

const THIRD_DAY = "2027-01-08";
const AT = `${THIRD_DAY}T23:30`;
const threeDays = () => [...subscriberRecords(), ...logsByCount(START, [4, 5, 6])];
const counts = () =>
  Object.entries(selectSummaries(services.store.getState()))
    .sort()
    .map(([, summary]) => summary.count);

async function openDamaged(key, damage) {
  await AsyncStorage.multiSet(storedEntries(threeDays()));
  const damaged = damage(await AsyncStorage.getItem(key));
  await AsyncStorage.setItem(key, damaged);
  await openApp({ at: AT });
  await pass(6000);
  return damaged;
}

test("a tap writes only its own day", async () => {
  await openApp({ at: AT, records: threeDays() });
  await tap("log-button");
  AsyncStorage.multiSet.mockClear();
  await tap("log-button");
  const keys = AsyncStorage.multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(keys).toEqual([`day:${THIRD_DAY}`, `summary:${THIRD_DAY}`]);
});

test.each([
  [0, 6],
  [1, 6],
  [2, 7],
  [3, 7],
])("killed after %d keys of a tap, the next morning has all %d logs that reached the device", async (keys, count) => {
  await openApp({ at: AT, records: threeDays() });
  dieAfterKeys(keys);
  await tap("log-button");
  mendDevice();
  await restartApp({ at: "2027-01-09T08:00" });
  expect(counts()).toEqual([4, 5, count]);
  expect(await storedRecords("UseLog")).toHaveLength(9 + count);
});

test.each([0, 1, 2, 3, 4])("killed after %d keys of a move, the log is on exactly one day", async (keys) => {
  await openApp({ at: AT, records: threeDays(), url: "/day-log?day=2027-01-07" });
  await tap(screen.getAllByTestId("log-entry")[0]);
  await tap("entry-day-earlier");
  const death = dieAfterKeys(keys);
  await tap("entry-save");
  expect(death.cut).toBe(true);
  mendDevice();
  await restartApp();
  expect(counts()).toEqual(keys === 0 ? [4, 5, 6] : [5, 4, 6]);
});

test("with storage full, taps stay on screen, the trouble is shown, and they are saved once there is room", async () => {
  await openApp({ at: AT, records: threeDays() });
  fillDevice();
  await tap("log-button");
  await pass(10000);
  await tap("log-button");
  expect(see("ring-value")).toHaveTextContent("8/20");
  expect(see("save-failing")).toBeOnTheScreen();
  mendDevice();
  await pass(3000);
  expect(screen.queryByTestId("save-failing")).toBeNull();
  await restartApp();
  expect(see("ring-value")).toHaveTextContent("8/20");
});

test("a full device still opens, and an extension made meanwhile is saved later", async () => {
  await AsyncStorage.multiSet(storedEntries([...subscriberRecords(), ...logsByCount(START, [21, 21, 21, 21])]));
  fillDevice();
  await openApp({ at: "2027-01-13T09:00" });
  expect(see("save-failing")).toBeOnTheScreen();
  mendDevice();
  await pass(3000);
  expect(await AsyncStorage.getItem("slice:records")).toContain('"extended":true');
});

test.each([
  ["cut short", (raw) => raw.slice(0, 40), [4, 6]],
  ["from a later version", (raw) => raw.replace('"v":1', '"v":2'), [4, 6]],
  ["wrong in one row", (raw) => raw.replace(/,1,0,0,0\]/, ',"one",0,0,0]'), [4, 4, 6]],
])("a day that is %s is set aside, and the rest opens", async (_damage, damage, left) => {
  const damaged = await openDamaged("day:2027-01-07", damage);
  expect(counts()).toEqual(left);
  expect(await setAsideValues()).toEqual([damaged]);
  expect(see("set-aside")).toBeOnTheScreen();
});

test.each([
  ["disagrees with its day", (raw) => raw.replace('"count":5', '"count":50').replace('"total":5', '"total":50')],
  ["cannot be read", () => "{"],
])("a summary that %s is made again", async (_damage, damage) => {
  await openDamaged("summary:2027-01-07", damage);
  expect(counts()).toEqual([4, 5, 6]);
  expect(JSON.parse(await AsyncStorage.getItem("summary:2027-01-07")).units.cigarette.total).toBe(5);
});

test("wrong summaries cannot extend a step", async () => {
  const inflate = ([key, raw]) => [key, key.startsWith("summary:") ? raw.replace('"total":9', '"total":99') : raw];
  await AsyncStorage.multiSet(
    storedEntries([...subscriberRecords(), ...logsByCount(START, [9, 9, 9, 9])]).map(inflate),
  );
  await openApp({ at: "2027-01-13T09:00" });
  expect(see("ring-value")).toHaveTextContent("0/18");
});

test("unreadable plan records are set aside, and the logs are kept", async () => {
  const damaged = await openDamaged("slice:records", (raw) => raw.slice(0, 100));
  expect(await setAsideValues()).toEqual([damaged]);
  expect(counts()).toEqual([4, 5, 6]);
  expect(see("set-aside")).toBeOnTheScreen();
});

test("an unreadable device slice does not send someone with a plan back through onboarding", async () => {
  await openDamaged("slice:device", () => "null");
  expect(see("ring-value")).toHaveTextContent("6/20");
});

test("when the device cannot be read, nothing is overwritten and the app can try again", async () => {
  const silenced = jest.spyOn(console, "error").mockImplementation(() => {});
  await AsyncStorage.multiSet(storedEntries(threeDays()));
  breakReads();
  await expect(openApp({ at: AT })).rejects.toThrow("disk I/O error");
  mendDevice();
  await tap(screen.getByText("Try again"));
  expect(see("ring-value")).toHaveTextContent("6/20");
  silenced.mockRestore();
});

test("200 rapid taps are 200 logs", async () => {
  await openApp({ records: subscriberRecords() });
  const button = see("log-button");
  for (let count = 0; count < 200; count += 1) {
    fireEvent.press(button);
    if (count % 7 === 0) await pass(0);
  }
  await restartApp();
  expect(see("ring-value")).toHaveTextContent("200/20");
});

test("with the clock set back, an undo still wins and later days wait intact", async () => {
  await openApp({ at: AT, records: threeDays() });
  await tap("log-button");
  jest.setSystemTime(new Date("2026-12-01T10:00"));
  await tap("undo");
  await tap("log-button");
  expect(see("ring-value")).toHaveTextContent("1/20");
  await restartApp({ at: AT });
  expect(counts()).toEqual([1, 4, 5, 6]);
});

test("after 90 days away the history is whole and Log works", async () => {
  await openApp({ at: AT, records: threeDays() });
  await returnToApp("2027-04-08T09:00");
  await tap("log-button");
  expect(counts()).toEqual([4, 5, 6, 1]);
  await goTo(`/day-log?day=${THIRD_DAY}`);
  expect(see("day-total")).toHaveTextContent("6 of 20");
});
