import { selectAccount } from "../../storage/accountSelectors";
import { inOneTab } from "../../storage/device/oneTab";
import { selectProfile } from "../../storage/selectors";
import { sessionEnded } from "../../storage/slices/accountSlice";
import { problemChanged } from "../../storage/slices/syncSlice";
import { backOffMs } from "../../utils/sync/backOff";
import { createTurns } from "../../utils/turns";
import { isOffline, isUnauthorized } from "../api/client";
import { countServerError } from "../coach/deliver";
import { syncOnce } from "./syncOnce";

function problemOf(error) {
  if (isOffline(error)) return "offline";
  return error.status ? "server" : "device";
}

/** Runs rounds of sync one at a time, and retries with back-off. Nothing on screen ever waits for it. */
export function createSync(services) {
  const { dispatch, getState } = services.store;
  const memory = { derivedFrom: null, chatErrors: new Map() };
  const turns = createTurns();
  let nextRound = null;
  let current = null;
  let holds = 0;
  let failures = 0;
  let retry;

  const inTurn = (task) => turns(() => inOneTab(task));

  async function recover(error) {
    if (isUnauthorized(error)) return dispatch(sessionEnded());
    const problem = problemOf(error);
    dispatch(problemChanged(problem));
    failures += 1;
    retry = setTimeout(now, backOffMs(failures, Math.random()));
    // Whatever keeps the device from reading its messages will be met again by the retry.
    if (problem === "server") await countServerError(services, memory.chatErrors).catch(() => {});
  }

  async function round() {
    nextRound = null;
    clearTimeout(retry);
    const { userId, expired } = selectAccount(getState());
    if (holds > 0 || expired || !(userId || selectProfile(getState()))) return false;
    current = new AbortController();
    const { signal } = current;
    try {
      await syncOnce(services, { signal, memory });
      failures = 0;
      return true;
    } catch (error) {
      if (!signal.aborted) await recover(error);
      return false;
    }
  }

  /** Syncs as soon as any round under way has ended. Resolves to whether it got to the end, and never rejects. */
  function now() {
    return (nextRound ??= inTurn(round));
  }

  function callOff() {
    current?.abort();
    clearTimeout(retry);
    failures = 0;
  }

  return {
    now,
    callOff,
    isBackingOff: () => failures > 0,

    /** Runs `work` with no round under way, for anything that changes whose records these are. */
    whileIdle(work) {
      holds += 1;
      callOff();
      return inTurn(work).finally(() => {
        holds -= 1;
        now();
      });
    },

    stop() {
      holds = Infinity;
      callOff();
    },
  };
}
