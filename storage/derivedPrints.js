// A fingerprint of each derived record as this device last pushed it. It grows by the day, so only sync loads it.
import { transact } from "./device/keyValue";
import { parseStored } from "./device/setAside";

const KEY = "derived-prints";

export async function readPrints(userId) {
  const stored = parseStored((await transact((store) => store.read([KEY])))[0]);
  return (stored?.userId === userId && stored.prints) || {};
}

export const writePrints = (userId, prints) =>
  transact((store) => store.write([[KEY, JSON.stringify({ userId, prints })]]));

export const removePrints = () => transact((store) => store.remove([KEY]));
