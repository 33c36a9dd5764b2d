// IndexedDB, since a browser's localStorage holds about 5 MB and cannot keep two tabs' writes apart.
import { openDB } from "idb";

const TABLE = "entries";
const opening = openDB("nicotine-quit-planner", 1, { upgrade: (database) => database.createObjectStore(TABLE) });

const accessTo = (table) => ({
  keys: () => table.getAllKeys(),
  read: (keys) => Promise.all(keys.map(async (key) => (await table.get(key)) ?? null)),
  async readPrefix(prefix) {
    const within = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const [keys, values] = await Promise.all([table.getAllKeys(within), table.getAll(within)]);
    return keys.map((key, index) => [key, values[index]]);
  },
  write: (entries) => Promise.all(entries.map(([key, value]) => table.put(value, key))),
  remove: (keys) => Promise.all(keys.map((key) => table.delete(key))),
});

/** Runs `work` in one transaction, which ends if `work` awaits anything but the store. */
export async function transact(work) {
  const transaction = (await opening).transaction(TABLE, "readwrite");
  const [result] = await Promise.all([work(accessTo(transaction.store)), transaction.done]);
  return result;
}
