import { scoreAnswers } from "../../utils/plan/score";
import { draftPlan } from "../../utils/plan/staircase";
import { planRecordOf, timelineOf } from "../../utils/plan/timeline";
import { addDays, eachDay, toIso } from "../../utils/time/days";
import { newId } from "../newId";
import { selectDueExtensions, selectPlanDay, selectProfile, selectTimeline, selectToday } from "../selectors";
import { clockRead } from "../slices/clockSlice";
import { dayReached, onboardingFinished } from "../slices/deviceSlice";
import { saveRecords } from "./saveRecords";

export const PROFILE_DEFAULTS = { alertLeadMin: 30, debriefTime: "21:00" };

export function profileWith(state, answers) {
  const base = selectProfile(state) ?? {
    type: "Profile",
    id: newId(),
    userId: null,
    createdAt: toIso(Date.now()),
    ...PROFILE_DEFAULTS,
  };
  const profile = { ...base, ...answers, timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  return { ...profile, nicScore: scoreAnswers(profile).score };
}

export const finishQuestionnaire = (answers) => (dispatch, getState) => {
  dispatch(saveRecords([profileWith(getState(), answers)]));
  dispatch(onboardingFinished());
};

/** Starts a plan today from the profile, with any `changes` to its answers. An earlier plan is marked replaced. */
export const startPlan = (changes) => (dispatch, getState) => {
  dispatch(clockRead());
  const state = getState();
  const today = selectToday(state);
  const previous = selectTimeline(state);
  const profile = profileWith(state, changes);
  // The latest start is the active plan, even if the clock was set back.
  const now = Math.max(Date.now(), previous ? Date.parse(previous.plan.startedAt) + 1 : 0);
  const plan = { ...draftPlan(profile, today, { id: newId(), now }), profileId: profile.id };
  const replaced = previous ? [{ ...planRecordOf(previous), status: "replaced" }] : [];
  dispatch(saveRecords([profile, planRecordOf(timelineOf(plan, [], today)), ...replaced]));
};

/** Judges the windows that have ended. Safe to repeat. */
export const judgeWindows =
  () =>
  async (dispatch, getState, { diary }) => {
    const due = selectDueExtensions(getState());
    if (due.length === 0) return;
    // An extension stands for good, so its days are read rather than taken on their summaries' word.
    await diary.read([...new Set(due.flatMap(({ lastDay }) => eachDay(addDays(lastDay, -6), lastDay)))]);
    dispatch(saveRecords(selectDueExtensions(getState())));
  };

export const readTheClock = () => (dispatch, getState) => {
  dispatch(clockRead());
  const planDay = selectPlanDay(getState());
  if (planDay !== getState().device.furthestDay) dispatch(dayReached(planDay));
};
