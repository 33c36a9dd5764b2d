import { createSlice } from "@reduxjs/toolkit";

/** How the latest check of the alerts ended: with one of the Notifier's permissions, or "failing". */
export const alertsSlice = createSlice({
  name: "alerts",
  initialState: { status: null },
  reducers: { alertsChecked: (_state, { payload: status }) => ({ status }) },
});

export const { alertsChecked } = alertsSlice.actions;
