import { createSlice } from "@reduxjs/toolkit";
import { dataSetAside } from "./deviceSlice";
import { everythingErased } from "./erase";

const REFUSALS_KEPT = 1000;

const initialState = {
  // Whose records this device holds: a guest's, unless `signedIn`.
  userId: null,
  email: null,
  signedIn: false,
  expired: false,
  promptDue: false,
  // After a sign-in: "queueing" this device's records, then "pulling" the account's, then null.
  joining: null,
  planKept: false,
  cursor: "",
  pullAgain: false,
  // Small records of a pull that has more pages. They are stored with the cursor, and applied together at its end.
  arriving: [],
  // The latest stamp of any derived record, pushed or pulled.
  derivedAt: 0,
  // The stamp of each edit that the server would not take, by id.
  refused: {},
};

/** The account and how far sync has got. The token is kept apart, in storage/session.js. */
export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    guestRegistered(state, { payload: userId }) {
      state.userId = userId;
    },
    signedInAs(state, { payload: { userId, email = null } }) {
      const returning = state.signedIn && state.userId === userId;
      const kept = returning ? state : { ...initialState, joining: "queueing" };
      return { ...kept, userId, email, signedIn: true, expired: false, promptDue: false };
    },
    ownerRecalled: (_state, { payload: userId }) => ({ ...initialState, userId, signedIn: true }),
    sessionEnded(state) {
      state.promptDue ||= !state.expired;
      state.expired = true;
    },
    signInPrompted(state) {
      state.promptDue = false;
    },
    ownRecordsQueued(state) {
      state.joining = "pulling";
    },
    accountPlanKept(state) {
      state.planKept = true;
    },
    planKeptAcknowledged(state) {
      state.planKept = false;
    },
    pullRestarted(state) {
      Object.assign(state, { cursor: "", arriving: [], pullAgain: false });
    },
    pageStored(state, { payload: { cursor, arriving, derivedAt } }) {
      Object.assign(state, { cursor, derivedAt: Math.max(state.derivedAt, derivedAt) });
      if (arriving.length + state.arriving.length > 0) state.arriving = arriving;
    },
    accountJoined(state) {
      state.joining = null;
    },
    derivedStamped(state, { payload }) {
      state.derivedAt = payload;
    },
    refusalsChanged(state, { payload }) {
      state.refused = Object.fromEntries(Object.entries(payload).slice(-REFUSALS_KEPT));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(everythingErased, () => initialState)
      .addCase(dataSetAside, (state) => {
        state.pullAgain = true;
      }),
});

export const {
  guestRegistered,
  signedInAs,
  ownerRecalled,
  sessionEnded,
  signInPrompted,
  ownRecordsQueued,
  accountPlanKept,
  planKeptAcknowledged,
  pullRestarted,
  pageStored,
  accountJoined,
  derivedStamped,
  refusalsChanged,
} = accountSlice.actions;
