import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { lastUseAt } from "../utils/logs/gaps";
import { buildLedger } from "../utils/plan/ledger";
import { activeTimeline, planDayFor, previewTimeline } from "../utils/plan/timeline";
import { dueExtensions } from "../utils/plan/verdicts";
import { findEntitlement, isEntitled } from "../utils/records/entitlement";
import { findProfile } from "../utils/records/select";

// The default memoiser keeps a result for every day and instant that it has ever seen.
const derive = (inputs, compute) => createSelector(inputs, compute, { memoize: lruMemoize, argsMemoize: lruMemoize });

export const selectNow = (state) => state.clock.now;
export const selectToday = (state) => state.clock.today;
export const selectRecords = (state) => state.records.list;
export const selectSummaries = (state) => state.diary.summaries;
export const selectOnboarded = (state) => state.device.onboarded && selectProfile(state) !== null;
export const selectSaveFailing = (state) => Object.values(state.diary.failing).includes(true);

export const selectPlanDay = (state) => planDayFor(state.clock.today, state.device.furthestDay);

export const selectProfile = derive([selectRecords], findProfile);
export const selectEntitlement = derive([selectRecords], findEntitlement);
export const selectTimeline = derive([selectRecords, selectPlanDay], activeTimeline);
export const selectLedger = derive([selectRecords, selectSummaries, selectToday], buildLedger);
export const selectLastUse = derive([selectSummaries, selectNow], lastUseAt);

export const selectPreview = derive([selectProfile, selectToday], (profile, today) =>
  profile ? previewTimeline(profile, today) : null,
);

/** The started plan or, before a purchase, the preview. */
export const selectShownTimeline = (state) => selectTimeline(state) ?? selectPreview(state);

/** Whether logging, step detail, Panic, the coach and Progress are open. */
export const selectUnlocked = (state) =>
  isEntitled(selectEntitlement(state), state.clock.now) && selectTimeline(state) !== null;

/** Locked days are untracked, so they earn no extension. */
export const selectDueExtensions = derive(
  [selectUnlocked, selectTimeline, selectRecords, selectSummaries],
  (unlocked, timeline, records, summaries) =>
    unlocked ? dueExtensions(timeline.plan, records, summaries, timeline.day) : [],
);
