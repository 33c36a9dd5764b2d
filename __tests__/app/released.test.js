import AsyncStorage from "@react-native-async-storage/async-storage";
import { selectUnsentCount } from "../../storage/accountSelectors";
import { setAsideValues } from "../../test/failingDevice";
import firstRelease from "../../test/released/phone-1.0.0.json";
import { openApp, pass, screen, see, services, storedRecords, tap } from "../../test/renderApp";

test("what 1.0.0 stored on a phone opens whole", async () => {
  await AsyncStorage.multiSet(Object.entries(firstRelease));
  await openApp({ at: "2027-01-13T18:30" });
  await pass(10000);

  expect(await setAsideValues()).toEqual([]);
  expect(see("ring-value")).toHaveTextContent("2/4");
  expect(see("motivation")).toHaveTextContent("“For Zoë 🚲”");
  expect(see("quit-date")).toHaveTextContent(/February 4, 2027/);
  expect(see("if-then-now")).toHaveTextContent(/I'll walk the dog/);

  const logs = await storedRecords("UseLog");
  expect(logs).toHaveLength(25);
  expect(logs.filter((log) => log.firstDay)).toMatchObject([{ day: "2027-01-09", quantity: 0.5 }]);
  expect(await storedRecords("CravingEvent")).toMatchObject([{ outcome: "passed" }]);
  expect(await storedRecords("Tick")).toMatchObject([{ stepIndex: 0, done: true }]);
  expect(await storedRecords("WakingHours")).toMatchObject([{ wakeHour: 6, sleepHour: 22 }]);
  expect(selectUnsentCount(services.store.getState())).toBe(7);

  await tap("tab-progress");
  expect(see("savings-amount")).toHaveTextContent("$6.20");
  await tap("tab-coach");
  expect(see("chat-reply")).toHaveTextContent(/How am I doing\?/);
  await tap("tab-settings");
  expect(screen.getByText("sam@example.com")).toBeOnTheScreen();
});
