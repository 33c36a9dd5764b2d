import { selectAccount } from "../../storage/accountSelectors";
import { readToken, removeSession, writeSession } from "../../storage/session";
import { pullRestarted, sessionEnded, signedInAs } from "../../storage/slices/accountSlice";
import { apiAt, isUnauthorized } from "../api/client";

/** Signing in and out, and what an account offers in Settings. */
export function createAccount({ store, apiUrl, sync, flush, erase }) {
  const account = () => selectAccount(store.getState());
  const ownApi = async () => apiAt(apiUrl, { token: await readToken(account().userId) });

  // Offline, the token is only forgotten. Nothing else holds it.
  const revoke = (api) => api.signOut().catch(() => {});

  async function adopt(session) {
    await writeSession(session);
    store.dispatch(signedInAs(session));
    await flush();
  }

  async function clearDevice() {
    // If the app is stopped halfway through, signing in again must bring back the days that are gone.
    store.dispatch(pullRestarted());
    await flush();
    await removeSession();
    await erase();
  }

  async function withSession(call) {
    try {
      return await call(await ownApi());
    } catch (error) {
      if (isUnauthorized(error)) store.dispatch(sessionEnded());
      throw error;
    }
  }

  return {
    providers: () => apiAt(apiUrl).providers(),
    sendCode: (email) => apiAt(apiUrl).sendCode(email),

    /**
     * Resolves to null once signed in. If the device holds another account's records it resolves to the new session
     * instead, unused, for `switchTo` or `decline`.
     */
    signIn: (route, proof) =>
      sync.whileIdle(async () => {
        const session = await (await ownApi()).signIn(route, proof);
        if (account().signedIn && account().userId !== session.userId) return session;
        await adopt(session);
        return null;
      }),

    switchTo: (session) =>
      sync.whileIdle(async () => {
        await clearDevice();
        await adopt(session);
      }),

    decline: (session) => revoke(apiAt(apiUrl, session)),

    signOut: () =>
      sync.whileIdle(async () => {
        await revoke(await ownApi());
        await clearDevice();
      }),

    /** Rejects, and erases nothing, unless the server's copy is gone or is a guest's that nobody can reach. */
    remove: () =>
      sync.whileIdle(async () => {
        const { userId, signedIn, expired } = account();
        if (signedIn || (userId && !expired)) await withSession((api) => api.deleteAccount());
        await clearDevice();
      }),

    /** Every record of the account, this device's latest included, or null if the server does not have them all. */
    async exportAll() {
      const complete = account().signedIn && (await sync.now()) && Object.keys(account().refused).length === 0;
      return complete ? withSession((api) => api.exportAll()).catch(() => null) : null;
    },
  };
}
