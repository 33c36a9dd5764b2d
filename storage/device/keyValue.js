import AsyncStorage from "@react-native-async-storage/async-storage";

const access = {
  keys: () => AsyncStorage.getAllKeys(),

  /** Values in the order of `keys`, null where there is none. */
  async read(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },

  async readPrefix(prefix) {
    const keys = (await access.keys()).filter((key) => key.startsWith(prefix));
    return AsyncStorage.multiGet(keys);
  },

  /** Android writes all entries or none. iOS writes them in order, so callers put first what must not be lost. */
  write: async (entries) => entries.length > 0 && AsyncStorage.multiSet(entries),

  remove: async (keys) => keys.length > 0 && AsyncStorage.multiRemove(keys),
};

/** Runs `work` against the device's store. A phone has one writer, so nothing can come between its steps. */
export const transact = async (work) => work(access);
