import { useMemo } from "react";
import { useSelector } from "react-redux";
import { DELAYED_TIMING } from "../content/guidance/times";
import { selectNow, selectProfile, selectRecords, selectSummaries, selectTimeline } from "../storage/selectors";
import { dailyTip } from "../utils/guidance/dailyTip";
import { ifThenAt } from "../utils/guidance/ifThen";
import { nextStepPreview, willExtend } from "../utils/guidance/nextStep";
import { slippedLately } from "../utils/guidance/slip";
import { clockMinutesAt } from "../utils/time/days";

/** Selects only the hour and two flags from what changes often, so a tap on Log redraws these cards only if one flips. */
export function useTodayGuidance() {
  const timeline = useSelector(selectTimeline);
  const profile = useSelector(selectProfile);
  const records = useSelector(selectRecords);
  const hour = useSelector((state) => Math.floor(clockMinutesAt(selectNow(state)) / 60));
  const preview = useMemo(() => nextStepPreview(timeline, records), [timeline, records]);
  const delayed = useSelector((state) => preview !== null && willExtend(timeline, selectSummaries(state)));
  const slipped = useSelector((state) => slippedLately(timeline, selectSummaries(state)));
  return {
    tip: dailyTip(timeline, slipped),
    ifThen: ifThenAt({ timeline, profile, records, hour }),
    nextStep: preview && (delayed ? { ...preview, timing: DELAYED_TIMING } : preview),
  };
}
