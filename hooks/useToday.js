import { useSelector } from "react-redux";
import {
  selectLastUse,
  selectNow,
  selectProfile,
  selectShownTimeline,
  selectSummaries,
  selectTimeline,
  selectToday,
  selectUnlocked,
} from "../storage/selectors";
import { formatDuration } from "../utils/format/dates";
import { longestGapOn } from "../utils/logs/gaps";
import { totalOf } from "../utils/logs/summary";

/** What a tap does not change. The figures that it does have hooks of their own, so a tap redraws little. */
export function useToday() {
  return {
    today: useSelector(selectToday),
    timeline: useSelector(selectShownTimeline),
    unlocked: useSelector(selectUnlocked),
    started: useSelector((state) => selectTimeline(state) !== null),
    motivation: useSelector((state) => selectProfile(state)?.motivation),
  };
}

export const useUsedOn = (day, unit) => useSelector((state) => totalOf(selectSummaries(state)[day], unit));

const durationOrNone = (milliseconds) => (milliseconds === null ? "None yet" : formatDuration(milliseconds));

export const useSinceLastUse = () =>
  useSelector((state) => durationOrNone(selectLastUse(state) && selectNow(state) - selectLastUse(state)));

export const useLongestGap = (day) =>
  useSelector((state) =>
    durationOrNone(longestGapOn(day, selectSummaries(state), selectToday(state), selectNow(state))),
  );
