import { ENTRIES_A_DAY } from "../../constants/limits";
import { planOn } from "../../utils/logs/dayTotal";
import { editedLog, newLog, placeInTime } from "../../utils/logs/entries";
import { verdictsAfterChange } from "../../utils/plan/verdicts";
import { homeDayOf } from "../../utils/records/dated";
import { stampEdit } from "../../utils/records/stamps";
import { newId } from "../newId";
import {
  selectNow,
  selectPlanDay,
  selectRecords,
  selectSummaries,
  selectTimeline,
  selectToday,
  selectUnlocked,
} from "../selectors";
import { recordsEdited } from "../slices/recordsSlice";
import { judgeWindows, readTheClock } from "./planActions";

// Each action returns `{ log }`, or `{ refused }` with one of these.
export const LOCKED = "Logging needs the full plan.";
const FULL = `A day holds up to ${ENTRIES_A_DAY} entries. Raise the quantity of one that is there.`;

function refusal(state, newOnDay) {
  if (!selectUnlocked(state)) return LOCKED;
  return state.diary.days[newOnDay]?.length >= ENTRIES_A_DAY ? FULL : null;
}

const storeLog =
  (log, previous) =>
  (dispatch, getState, { diary }) => {
    const refused = refusal(getState(), previous?.day !== log.day && log.day);
    if (refused) return { refused };
    const now = selectNow(getState());
    const stamped = stampEdit(log, previous, now);
    diary.edit([stamped]);

    const state = getState();
    const planDay = selectPlanDay(state);
    const changedDays = [log.day, previous?.day].filter((day) => day < planDay);
    if (changedDays.length > 0) {
      const { plan } = selectTimeline(state);
      const [records, summaries, today] = [selectRecords(state), selectSummaries(state), selectToday(state)];
      dispatch(recordsEdited(verdictsAfterChange({ plan, records, summaries, changedDays, today, planDay, now })));
    }
    return { log: stamped };
  };

/** One tap: on screen before this returns. */
export const logUse =
  (quantity = 1) =>
  (dispatch, getState) => {
    dispatch(readTheClock());
    const plan = selectTimeline(getState())?.plan;
    if (!plan) return { refused: LOCKED };
    return dispatch(
      storeLog(newLog({ id: newId(), plan, quantity, source: "tap", when: placeInTime(selectNow(getState())) })),
    );
  };

/** Ended windows are judged first, on the logs as they were, and the edit starts from the log's latest copy. */
const correct =
  (days, original, change) =>
  async (dispatch, getState, { diary }) => {
    dispatch(readTheClock());
    const held = diary.hold([...new Set(days)]);
    try {
      await held.ready;
      await dispatch(judgeWindows());
      const previous =
        original && (getState().diary.days[original.day].find(({ id }) => id === original.id) ?? original);
      return dispatch(storeLog(change(previous), previous));
    } finally {
      held.release();
    }
  };

export const addMissedUse = (entry) => async (dispatch, getState) => {
  const plan = planOn(selectRecords(getState()), entry.when.day);
  if (!plan) return { refused: LOCKED };
  return dispatch(correct([entry.when.day], null, () => newLog({ id: newId(), plan, source: "manual", ...entry })));
};

export const editUse = (log, entry) =>
  correct([log.day, homeDayOf(log), entry.when.day], log, (latest) => editedLog(latest, entry));

export const deleteUse = (log) => correct([log.day], log, (latest) => ({ ...latest, deleted: true }));
