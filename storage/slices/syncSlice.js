import { createSlice } from "@reduxjs/toolkit";
import { signedInAs } from "./accountSlice";
import { everythingErased } from "./erase";

const initialState = { problem: null, received: 0 };

/** How sync is going in this run of the app. `problem` is "offline", "server", "device" or null. */
export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    problemChanged(state, { payload }) {
      state.problem = payload;
    },
    recordsReceived(state, { payload: count }) {
      state.problem = null;
      state.received += count;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(everythingErased, () => initialState).addCase(signedInAs, () => initialState),
});

export const { problemChanged, recordsReceived } = syncSlice.actions;
