import { configureStore } from "@reduxjs/toolkit";
import { createMigrate, persistReducer, persistStore } from "redux-persist";
import { transact } from "./device/keyValue";
import { SET_ASIDE_PREFIX } from "./device/setAside";
import { openTabLink } from "./device/tabLink";
import { removePrints } from "./derivedPrints";
import { createDiary } from "./diary/diary";
import { selectProfile } from "./selectors";
import { SLICE_PREFIX, SLICE_VERSION, openSliceStorage } from "./sliceStorage";
import { accountSlice } from "./slices/accountSlice";
import { alertsSlice } from "./slices/alertsSlice";
import { clockSlice } from "./slices/clockSlice";
import { dataSetAside, deviceSlice, onboardingFinished } from "./slices/deviceSlice";
import { diaryCleared, diarySlice, writeStatusChanged } from "./slices/diarySlice";
import { everythingErased } from "./slices/erase";
import { recordsSlice } from "./slices/recordsSlice";
import { syncSlice } from "./slices/syncSlice";

const STORED_SLICES = [recordsSlice, deviceSlice, accountSlice];
const LIVE_SLICES = [alertsSlice, clockSlice, diarySlice, syncSlice];

// By the version that each leads to. A change of shape raises SLICE_VERSION and adds its step here.
const MIGRATIONS = {};

const persisted = (slice, storage) =>
  persistReducer(
    {
      key: slice.name,
      keyPrefix: SLICE_PREFIX,
      storage,
      version: SLICE_VERSION,
      migrate: createMigrate(MIGRATIONS),
      serialize: false,
      deserialize: false,
      timeout: 0,
    },
    slice.reducer,
  );

const concernsOtherTabs = ({ type }) =>
  type === diaryCleared.type || STORED_SLICES.some((slice) => type.startsWith(`${slice.name}/`));

/** Loads what the device has stored. Thunks get `{ diary }` as their third argument. */
export async function openStorage() {
  const slices = await openSliceStorage(STORED_SLICES, (failing) =>
    store.dispatch(writeStatusChanged({ writer: "slices", failing })),
  );
  const tabs = openTabLink();
  const relay = () => (next) => (action) => {
    if (!action.relayed && concernsOtherTabs(action)) tabs.tell({ action });
    return next(action);
  };
  const extraArgument = {};
  const store = configureStore({
    reducer: Object.fromEntries([
      ...STORED_SLICES.map((slice) => [slice.name, persisted(slice, slices.engine)]),
      ...LIVE_SLICES.map((slice) => [slice.name, slice.reducer]),
    ]),
    // The development checks walk every log on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }).concat(relay),
    enhancers: (defaults) => defaults({ autoBatch: false }),
    devTools: false,
  });
  const diary = createDiary(store, (days) => tabs.tell({ days }));
  extraArgument.diary = diary;

  let persistor;
  await new Promise((loaded) => (persistor = persistStore(store, null, loaded)));
  if (slices.damaged) {
    store.dispatch(dataSetAside());
    if (selectProfile(store.getState())) store.dispatch(onboardingFinished());
  }
  tabs.listen(({ action, days }) => (action ? store.dispatch({ ...action, relayed: true }) : diary.read(days)));

  let heldDay = store.getState().clock.today;
  let held = diary.hold([heldDay]);
  await held.ready;
  await diary.open();
  const stopFollowingToday = store.subscribe(() => {
    if (store.getState().clock.today === heldDay) return;
    const previous = held;
    heldDay = store.getState().clock.today;
    held = diary.hold([heldDay]);
    previous.release();
  });

  /** Tries every waiting write now, and tells whether all are stored. */
  async function flush() {
    await persistor.flush();
    await Promise.all([slices.flush(), diary.flush()]);
    return !Object.values(store.getState().diary.failing).includes(true);
  }

  return {
    store,
    diary,
    flush,

    /** Removes all that the user has stored on this device, including anything set aside. */
    async erase() {
      await diary.clear();
      await removePrints();
      store.dispatch(everythingErased());
      await flush();
      await transact(async (device) =>
        device.remove((await device.keys()).filter((key) => key.startsWith(SET_ASIDE_PREFIX))),
      );
    },

    close() {
      stopFollowingToday();
      [slices, diary, tabs].forEach((part) => part.close());
    },
  };
}
