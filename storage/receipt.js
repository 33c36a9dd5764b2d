// The local Billing's proof of purchase. Like a store's, it belongs to the device and outlasts a sign-out.
import { transact } from "./device/keyValue";
import { parseStored } from "./device/setAside";

const KEY = "receipt";

export async function readReceipt() {
  const [raw] = await transact((store) => store.read([KEY]));
  return parseStored(raw) ?? null;
}

export const writeReceipt = (receipt) => transact((store) => store.write([[KEY, JSON.stringify(receipt)]]));
