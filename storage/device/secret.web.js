// A browser has no keychain. The site's own database is shared by its tabs and by nothing else.
import { transact } from "./keyValue";

const PREFIX = "secret:";

export const readSecret = async (key) => (await transact((store) => store.read([PREFIX + key])))[0];

export const writeSecret = (key, value) => transact((store) => store.write([[PREFIX + key, value]]));

export const removeSecret = (key) => transact((store) => store.remove([PREFIX + key]));
