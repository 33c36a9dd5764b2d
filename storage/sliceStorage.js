// The storage engine under redux-persist. Left alone, redux-persist starts empty when a read fails and then overwrites
// what it could not read, and it drops a write that fails.
import { recordProblem } from "../utils/records/types";
import { transact } from "./device/keyValue";
import { parseStored, setAsideEntry } from "./device/setAside";
import { createWriteQueue } from "./device/writeQueue";

export const SLICE_PREFIX = "slice:";
export const SLICE_VERSION = 1;

const kindOf = (value) => (Array.isArray(value) ? "array" : typeof value);

/** What can be used of a stored slice, and whether that is all of it. */
function salvage(raw, initial) {
  const stored = parseStored(raw);
  if (!(stored?._persist?.version <= SLICE_VERSION)) return { state: undefined, whole: false };
  const fits = ([field, value]) => (initial[field] ?? null) === null || kindOf(value) === kindOf(initial[field]);
  const state = Object.fromEntries(Object.entries(stored).filter(fits));
  if (state.list) state.list = state.list.filter((record) => !recordProblem(record));
  const whole = Object.keys(state).length === Object.keys(stored).length && state.list?.length === stored.list?.length;
  return { state, whole };
}

/** Reads every slice first, and rejects if the device cannot. */
export async function openSliceStorage(slices, onFailing) {
  const keys = slices.map((slice) => SLICE_PREFIX + slice.name);
  const raws = await transact((store) => store.read(keys));
  const latest = new Map(keys.map((key, index) => [key, raws[index]]));
  const states = new Map();
  const aside = [];
  slices.forEach((slice, index) => {
    if (raws[index] === null) return;
    const { state, whole } = salvage(raws[index], slice.getInitialState());
    states.set(keys[index], state);
    if (!whole) aside.push(setAsideEntry(keys[index], raws[index]));
  });

  const unsaved = createWriteQueue(async (entries, done) => {
    await transact(async (store) => {
      await store.write(aside);
      await store.write([...new Map(entries)]);
    });
    aside.length = 0;
    done(entries.length);
  }, onFailing);

  return {
    damaged: aside.length > 0,
    flush: unsaved.flush,
    close: unsaved.close,
    engine: {
      getItem: async (key) => states.get(key),
      async setItem(key, state) {
        const raw = JSON.stringify(state);
        if (raw === latest.get(key)) return;
        latest.set(key, raw);
        unsaved.add([[key, raw]]);
      },
      removeItem: (key) => transact((store) => store.remove([key])),
    },
  };
}
