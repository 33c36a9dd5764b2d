import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { EDITABLE_DAYS } from "../constants/limits";
import { selectNow, selectRecords, selectSummaries, selectToday } from "../storage/selectors";
import { buildLedger } from "../utils/plan/ledger";
import { listPlans } from "../utils/plan/timeline";
import { debriefOf } from "../utils/progress/debriefs";
import { milestonesOf } from "../utils/progress/milestones";
import { totalSavings } from "../utils/progress/savings";
import { daysBetween } from "../utils/time/days";

const selectSources = (state) => ({
  records: selectRecords(state),
  summaries: selectSummaries(state),
  today: selectToday(state),
  now: selectNow(state),
});

const unchanged = () => true;

/** The ledger and its sources. A screen that is out of sight stays mounted, so it keeps what it last showed. */
function useHistory() {
  const { records, summaries, today, now } = useSelector(selectSources, useIsFocused() ? shallowEqual : unchanged);
  const ledger = useMemo(() => buildLedger(records, summaries, today), [records, summaries, today]);
  return { records, summaries, today, now, ledger };
}

export function useProgress() {
  const { records, summaries, today, now, ledger } = useHistory();
  const startedAt = useMemo(() => Date.parse(listPlans(records)[0]?.startedAt), [records]);
  return {
    today,
    savings: useMemo(() => totalSavings(ledger, today), [ledger, today]),
    milestones: milestonesOf({ ledger, summaries, startedAt, now }),
    days: useMemo(() => [...ledger].reverse(), [ledger]),
    debriefFor: (row) => debriefOf(row, summaries, today, now),
  };
}

/** The debrief of the day in the route, or null if the plan has no such day. */
export function useDebrief() {
  const { day } = useLocalSearchParams();
  const { summaries, today, now, ledger } = useHistory();
  const row = ledger.find((other) => other.day === day);
  if (!row) return null;
  const [kept] = totalSavings([row], today).money;
  return {
    row,
    today,
    kept,
    debrief: debriefOf(row, summaries, today, now),
    editable: daysBetween(day, today) <= EDITABLE_DAYS,
  };
}
