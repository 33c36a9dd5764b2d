import { createSlice } from "@reduxjs/toolkit";
import { everythingErased } from "./erase";

const initialState = {
  onboarded: false,
  // The questionnaire so far: `{ page, form }`.
  draft: null,
  furthestDay: "",
  setAside: false,
  alertsAsked: false,
  // The start of a Panic round that has not been answered or left.
  panicStartedAt: null,
};

/** What this device remembers and never syncs. */
export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    draftChanged(state, { payload }) {
      state.draft = payload;
    },
    onboardingFinished(state) {
      state.onboarded = true;
      state.draft = null;
    },
    dayReached(state, { payload }) {
      state.furthestDay = payload;
    },
    alertsAskedFor(state) {
      state.alertsAsked = true;
    },
    panicMarked(state, { payload }) {
      state.panicStartedAt = payload;
    },
    dataSetAside(state) {
      state.setAside = true;
    },
    setAsideAcknowledged(state) {
      state.setAside = false;
    },
  },
  extraReducers: (builder) => builder.addCase(everythingErased, () => initialState),
});

export const {
  draftChanged,
  onboardingFinished,
  dayReached,
  alertsAskedFor,
  panicMarked,
  dataSetAside,
  setAsideAcknowledged,
} = deviceSlice.actions;
