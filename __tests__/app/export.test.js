import { act } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { editUse } from "../../storage/actions/logActions";
import { openApp, pass, screen, services, tap } from "../../test/renderApp";
import { START, logsByCount, subscriberRecords } from "../../test/samples";
import { placeInTime } from "../../utils/logs/entries";
import { recordProblem } from "../../utils/records/types";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

async function exportFile() {
  await tap("export-data");
  return new File(shareAsync.mock.lastCall[0]);
}

test("the file holds every record once, with the steps and debriefs", async () => {
  const logs = logsByCount(START, new Array(10).fill(3));
  await openApp({ records: [...subscriberRecords({ motivation: 'Say "no"\n' }), ...logs], at: "2027-01-16T12:00" });
  await tap("log-button");
  const when = placeInTime(Date.parse("2027-01-15T10:00Z"));
  await act(() => services.store.dispatch(editUse(logs[0], { quantity: 2, when })));
  await tap("tab-settings");
  const { records } = JSON.parse(await (await exportFile()).text());
  const count = (type) => records.filter((record) => record.type === type).length;
  expect(["Profile", "Plan", "Entitlement", "Step", "Debrief", "UseLog"].map(count)).toEqual([1, 1, 1, 11, 11, 31]);
  expect(records.find(({ id }) => id === logs[0].id)).toMatchObject({ day: "2027-01-15", quantity: 2 });
  expect(records.filter((record) => recordProblem(record) || "unsent" in record)).toEqual([]);
  expect(screen.getByText(`The file holds ${records.length} records.`)).toBeOnTheScreen();
});

test("it works without a subscription, and erasing the device removes the file", async () => {
  await openApp({ records: subscriberRecords().slice(0, 1), url: "/settings" });
  const file = await exportFile();
  expect(JSON.parse(await file.text()).records).toMatchObject([{ type: "Profile" }]);
  await act(() => services.erase());
  await pass();
  expect(file.exists).toBe(false);
});

test("a failure is shown with its cause", async () => {
  await openApp({ records: subscriberRecords(), url: "/settings" });
  shareAsync.mockRejectedValueOnce(new Error("No space left."));
  await tap("export-data");
  expect(screen.getByText("The file could not be made. No space left.")).toBeOnTheScreen();
});
