import { priceOn } from "../../utils/plan/ledger";
import { amendPlan, needsNewPlan } from "../../utils/plan/replan";
import { planRecordOf } from "../../utils/plan/timeline";
import { selectProfile, selectRecords, selectTimeline, selectToday, selectUnlocked } from "../selectors";
import { PROFILE_DEFAULTS, profileWith, readTheClock, startPlan } from "./planActions";
import { saveRecords } from "./saveRecords";

/** The profile with its defaults filled in, at the price that the plan is counting with today. */
export function settingsOf(profile, timeline, records, today) {
  return {
    ...profile,
    alertLeadMin: profile.alertLeadMin ?? PROFILE_DEFAULTS.alertLeadMin,
    debriefTime: profile.debriefTime ?? PROFILE_DEFAULTS.debriefTime,
    ...(timeline && priceOn(timeline.plan, records, today)),
  };
}

/** What the rules in utils/plan/replan work from. */
export function standingOf(state) {
  const [timeline, records, today] = [selectTimeline(state), selectRecords(state), selectToday(state)];
  return { settings: settingsOf(selectProfile(state), timeline, records, today), timeline, records, today };
}

/** Stores changed settings and carries them into the plan. False if they need a new plan and access has lapsed. */
export const changeSettings = (changes) => (dispatch, getState) => {
  dispatch(readTheClock());
  const state = getState();
  const standing = standingOf(state);
  if (!standing.timeline) {
    dispatch(saveRecords([profileWith(state, changes)]));
  } else if (needsNewPlan(changes)) {
    if (!selectUnlocked(state)) return false;
    dispatch(startPlan({ ...standing.settings, ...changes }));
  } else {
    const { amendments, timeline } = amendPlan(standing, changes);
    dispatch(saveRecords([{ ...standing.settings, ...changes }, planRecordOf(timeline), ...amendments]));
  }
  return true;
};
