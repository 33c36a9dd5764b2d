import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { EDITABLE_DAYS } from "../constants/limits";
import { selectRecords, selectSummaries, selectToday } from "../storage/selectors";
import { describeDay } from "../utils/logs/dayTotal";
import { logsOn } from "../utils/logs/summary";
import { addDays, eachDay } from "../utils/time/days";
import { useHeldDays } from "./useHeldDays";
import { useLongestGap } from "./useToday";

/** The days that can be opened, latest first, and the one that the route asks for. */
export function useOpenDays() {
  const { day: asked } = useLocalSearchParams();
  const today = useSelector(selectToday);
  // After a flight west, the latest logs are dated tomorrow.
  const last = useSelector((state) =>
    selectSummaries(state)[addDays(today, 1)]?.count > 0 ? addDays(today, 1) : today,
  );
  const days = useMemo(() => eachDay(addDays(today, -EDITABLE_DAYS), last).reverse(), [today, last]);
  return { today, days, day: days.includes(asked) ? asked : today };
}

export function useDayLog() {
  const { today, days, day } = useOpenDays();
  const [stored] = useHeldDays([day]);
  const records = useSelector(selectRecords);
  const summary = useSelector((state) => selectSummaries(state)[day]);
  const show = (other) => other && (() => router.setParams({ day: other }));
  return {
    today,
    day,
    logs: useMemo(() => stored && logsOn(day, stored), [day, stored]),
    total: useMemo(() => describeDay(records, day, summary), [records, day, summary]),
    longestGap: useLongestGap(day),
    showEarlier: show(days[days.indexOf(day) + 1]),
    showLater: show(days[days.indexOf(day) - 1]),
  };
}
