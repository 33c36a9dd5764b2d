import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { announce, feelChoice } from "../services/feedback";
import { saveRecords } from "../storage/actions/saveRecords";
import { selectProfile, selectRecords, selectSummaries, selectTimeline, selectToday } from "../storage/selectors";
import { wakingHoursRecord } from "../utils/guidance/activeHours";
import { ifThenRecord } from "../utils/guidance/ifThen";
import { stepDetail } from "../utils/guidance/stepDetail";
import { tickRecord } from "../utils/guidance/ticks";
import { describeLimit } from "../utils/plan/standing";
import { leaveScreen } from "./navigation";
import { useIfThenEditor } from "./useIfThenEditor";

/** The step that the route names. An alert can outlive its step, so an unknown index opens the current one. */
export function useStepDetail() {
  const dispatch = useDispatch();
  const timeline = useSelector(selectTimeline);
  const profile = useSelector(selectProfile);
  const records = useSelector(selectRecords);
  const summaries = useSelector(selectSummaries);
  const today = useSelector(selectToday);
  const step = timeline.steps[Number(useLocalSearchParams().index)] ?? timeline.current;
  const { index } = step;
  const detail = useMemo(
    () => stepDetail({ timeline, index, profile, records, summaries, today }),
    [timeline, index, profile, records, summaries, today],
  );

  function save(record) {
    feelChoice();
    dispatch(saveRecords([record]));
  }

  const editor = useIfThenEditor((block, text) => save(ifThenRecord(timeline, index, block, text)));

  function open(other) {
    router.setParams({ index: other.index });
    announce(`Step ${other.index + 1}, ${describeLimit(other.dailyLimit, timeline.plan.unit)}`);
  }

  const moveTo = (other) => other && (() => editor.leaveThen(() => open(other)));

  return {
    timeline,
    step,
    detail,
    editor,
    previous: moveTo(timeline.steps[index - 1]),
    next: moveTo(timeline.steps[index + 1]),
    close: () => editor.leaveThen(leaveScreen),
    toggle: ({ id, done }) => save(tickRecord(timeline, index, id, !done)),
    setHours: (wakeHour, sleepHour) => save(wakingHoursRecord(wakeHour, sleepHour)),
  };
}
