import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { addMissedUse, deleteUse, editUse, logUse } from "../../storage/actions/logActions";
import { openStorage } from "../../storage/openStorage";
import { fillDevice, mendDevice } from "../../test/failingDevice";
import { START, subscriberRecords } from "../../test/samples";
import { storedEntries } from "../../test/storedData";
import { placeInTime } from "../../utils/logs/entries";
import { logsOn, totalOf } from "../../utils/logs/summary";
import { sum } from "../../utils/numbers";
import { eachDay, instantOn } from "../../utils/time/days";

const DAYS = eachDay(START, "2027-01-09");

const moves = fc.array(
  fc.record({
    kind: fc.constantFrom("tap", "tap", "add", "edit", "edit", "delete", "restart", "fill", "mend", "clock"),
    pick: fc.nat(),
    day: fc.constantFrom(...DAYS),
    minutes: fc.integer({ min: 0, max: 1439 }),
    quantity: fc.integer({ min: 1, max: 20 }).map((quarters) => quarters / 4),
  }),
  { minLength: 10, maxLength: 40 },
);

async function expectOnly(expected, { store, diary }) {
  const stored = await diary.read(DAYS);
  for (const day of DAYS) {
    const own = [...expected.values()].filter((log) => log.day === day);
    const brief = (logs) => logs.map(({ id, at, quantity }) => `${id} ${at} ${quantity}`).sort();
    expect(brief(logsOn(day, stored[day]))).toEqual(brief(own));
    expect(totalOf(store.getState().diary.summaries[day], "cigarette")).toBe(sum(own.map((log) => log.quantity)));
  }
}

test("no run of logs, edits, moves, restarts, clock changes and failed writes loses or doubles an entry", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  await fc.assert(
    fc.asyncProperty(moves, async (run) => {
      jest.setSystemTime(instantOn(DAYS.at(-1), 720));
      await AsyncStorage.clear();
      await AsyncStorage.multiSet(storedEntries(subscriberRecords()));
      const expected = new Map();
      let storage = await openStorage();

      async function restart() {
        mendDevice();
        await storage.flush();
        await storage.flush();
        storage.close();
        storage = await openStorage();
      }

      for (const { kind, pick, day, minutes, quantity } of run) {
        const entry = { when: placeInTime(instantOn(day, minutes)), quantity };
        const picked = [...expected.values()][pick % expected.size];
        const action = {
          tap: logUse(quantity),
          add: addMissedUse(entry),
          edit: picked && editUse(picked, entry),
          delete: picked && deleteUse(picked),
        }[kind];
        const clock = () => jest.setSystemTime(instantOn(day, minutes));
        await { restart, fill: fillDevice, mend: mendDevice, clock }[kind]?.();
        if (!action) continue;
        const { log } = await storage.store.dispatch(action);
        if (kind === "delete") expected.delete(log.id);
        else expected.set(log.id, { ...log, quantity, ...(kind !== "tap" && entry.when) });
      }
      await expectOnly(expected, storage);
      await restart();
      await expectOnly(expected, storage);
      storage.close();
    }),
    { seed: 5, numRuns: 150 },
  );
});
