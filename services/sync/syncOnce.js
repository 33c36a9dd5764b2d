import { selectAccount, selectUnsentCount } from "../../storage/accountSelectors";
import { selectProfile } from "../../storage/selectors";
import { readToken, writeSession } from "../../storage/session";
import { accountJoined, guestRegistered, ownerRecalled } from "../../storage/slices/accountSlice";
import { recordsEdited } from "../../storage/slices/recordsSlice";
import { stampEdit } from "../../utils/records/stamps";
import { ApiError, apiAt } from "../api/client";
import { deliverMessages } from "../coach/deliver";
import { catchUp } from "../keepTime";
import { pullChanges } from "./pull";
import { pushQueued, queueEverything } from "./push";
import { pushDerived } from "./pushDerived";

/** The token of whoever owns this device's records. Records with no owner yet get a guest. */
async function tokenOf({ store, apiUrl, signal, secure }) {
  const { userId } = selectAccount(store.getState());
  if (userId) return readToken(userId);
  const owner = selectProfile(store.getState()).userId;
  // The stored account was unreadable, and a guest's records could later join any account.
  if (owner) {
    store.dispatch(ownerRecalled(owner));
    return readToken(owner);
  }
  const guest = await apiAt(apiUrl, { signal }).registerGuest();
  await writeSession(guest);
  store.dispatch(guestRegistered(guest.userId));
  await secure();
  return guest.token;
}

/** Stamped just after the copy that it changes, so that it never outranks a real edit on another phone. */
const nameProfileOwner = () => (dispatch, getState) => {
  const { signedIn, userId } = selectAccount(getState());
  const profile = selectProfile(getState());
  if (signedIn && profile && profile.userId !== userId) {
    dispatch(recordsEdited([stampEdit({ ...profile, userId }, profile, 0)]));
  }
};

/** One round with the server. Any step can be cut off, and the next round carries on from there. */
export async function syncOnce(services, { signal, memory }) {
  const { store, apiUrl, flush } = services;
  const run = {
    ...services,
    signal,
    memory,
    checkWanted() {
      if (signal.aborted) throw new Error("Sync was called off.");
    },
    async secure() {
      if (!(await flush())) throw new Error("The device could not store what was synced.");
      run.checkWanted();
    },
  };
  if (!apiUrl) throw new ApiError(0, "This build has no server address.");
  const token = await tokenOf(run);
  if (!token) throw new ApiError(401, "This device has no session.");
  run.api = apiAt(apiUrl, { token, signal });

  // After a sign-in the pull comes first, since the account's plan may take the place of this phone's.
  const { joining } = selectAccount(store.getState());
  if (joining === "queueing") await queueEverything(run);
  if (!joining) await pushQueued(run);
  await pullChanges(run);
  await catchUp(services);
  run.checkWanted();
  store.dispatch(nameProfileOwner());
  if (joining) store.dispatch(accountJoined());
  if (selectUnsentCount(store.getState()) > 0) {
    await pushQueued(run);
    await pullChanges(run);
  }
  await pushDerived(run);
  await deliverMessages(run, () => pullChanges(run));
}
