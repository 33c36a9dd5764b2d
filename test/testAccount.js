import { apiClient } from "./apiClient.js";

export const EMAIL = "sam@example.com";

/** A subscriber has an account, so a device seeded with an Entitlement is signed in unless a test says otherwise. */
export const hasSubscribed = (records) => Boolean(records?.some(({ type }) => type === "Entitlement"));

/** Signs in to a stand-in as another device would, and stores `records` there. Resolves to an `apiClient`. */
export async function accountOn(server, records = [], email = EMAIL) {
  const client = await apiClient(server.url).signIn(email, server.codeFor);
  await client.push(records);
  return client;
}

/** The account slice and the stored session of a device that has synced `records`, or has no server to sync with. */
export async function signedInDevice(server, records, email = EMAIL) {
  const client = server && (await accountOn(server, records, email));
  const { userId, token } = client ?? { userId: "user-1", token: "token-1" };
  const cursor = client ? (await client.pull()).cursor : "";
  return { account: { userId, email, signedIn: true, cursor }, session: JSON.stringify({ token, userId }) };
}
