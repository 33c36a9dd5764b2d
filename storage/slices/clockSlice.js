import { createSlice } from "@reduxjs/toolkit";
import { dayOf } from "../../utils/time/days";

const readClock = (now = Date.now()) => ({ now, today: dayOf(now) });

export const clockSlice = createSlice({
  name: "clock",
  initialState: () => readClock(),
  reducers: {
    clockRead: { prepare: () => ({ payload: readClock() }), reducer: (_state, { payload }) => payload },
  },
});

export const { clockRead } = clockSlice.actions;
