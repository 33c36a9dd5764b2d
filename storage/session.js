import { readSecret, removeSecret, writeSecret } from "./device/secret";
import { parseStored } from "./device/setAside";

const KEY = "session";

/** The token, if it is this user's: an iPhone's keychain outlasts the app, and may hold an earlier owner's. */
export async function readToken(userId) {
  const session = parseStored(await readSecret(KEY));
  return session?.userId === userId ? session.token : undefined;
}

export const writeSession = ({ token, userId }) => writeSecret(KEY, JSON.stringify({ token, userId }));

export const removeSession = () => removeSecret(KEY);
