import { sum } from "../utils/numbers";
import { selectRecords, selectSummaries, selectTimeline } from "./selectors";

export const selectAccount = (state) => state.account;
export const selectSyncProblem = (state) => state.sync.problem;
export const selectRefusedCount = (state) => Object.keys(state.account.refused).length;

/** Signed in, and sure of whether the account has a plan. */
export const selectJoined = ({ account }) => account.signedIn && !account.joining;

/** Until the account's records are all here, a device with no plan of its own has nothing true to show. */
export const selectAwaitingPlan = (state) => state.account.joining !== null && selectTimeline(state) === null;

export const selectUnsentCount = (state) =>
  selectRecords(state).filter((record) => record.unsent).length +
  sum(Object.values(selectSummaries(state)).map((summary) => summary.unsent));

/** The days, in order, whose summary counts any of `field`. */
export function daysWith(state, field) {
  const summaries = selectSummaries(state);
  return Object.keys(summaries)
    .filter((day) => summaries[day][field] > 0)
    .sort();
}
