// Faults for the in-memory AsyncStorage. Each lasts until `mendDevice`.
import AsyncStorage from "@react-native-async-storage/async-storage";

const write = AsyncStorage.multiSet.getMockImplementation();
const read = AsyncStorage.multiGet.getMockImplementation();

export function mendDevice() {
  AsyncStorage.multiSet.mockImplementation(write);
  AsyncStorage.multiGet.mockImplementation(read);
}

afterEach(mendDevice);

export const fillDevice = () => AsyncStorage.multiSet.mockRejectedValue(new Error("database or disk is full"));

export const breakReads = () => AsyncStorage.multiGet.mockRejectedValue(new Error("disk I/O error"));

/** Writes keys one at a time, as iOS may, and hangs for good after `count` of them. `cut` tells whether it did. */
export function dieAfterKeys(count) {
  const death = { cut: false };
  let left = count;
  AsyncStorage.multiSet.mockImplementation(async (entries) => {
    await write(entries.slice(0, Math.max(0, left)));
    left -= entries.length;
    death.cut ||= left < 0;
    if (death.cut) await new Promise(() => {});
  });
  return death;
}

export async function setAsideValues() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("set-aside:"));
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value);
}
