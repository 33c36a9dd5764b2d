import { createSlice, original } from "@reduxjs/toolkit";

const isEmpty = ({ count, chats, cravings, unsent }) => count + chats + cravings + unsent === 0;

const sameVersions = (shown, records) =>
  shown?.length === records.length &&
  shown.every((held, index) => ["id", "editedAt", "unsent"].every((field) => held[field] === records[index][field]));

/** A mirror of the diary, which alone changes it. */
export const diarySlice = createSlice({
  name: "diary",
  initialState: { summaries: {}, days: {}, failing: {} },
  reducers: {
    // What has not changed keeps its identity, so a write that confirms a tap draws nothing twice.
    daysShown(state, { payload }) {
      const { summaries, days } = original(state);
      for (const { day, summary, records } of payload) {
        if (isEmpty(summary)) delete state.summaries[day];
        else if (!summaries[day] || JSON.stringify(summaries[day]) !== JSON.stringify(summary))
          state.summaries[day] = summary;
        if (records && !sameVersions(days[day], records)) state.days[day] = records;
      }
    },
    dayReleased(state, { payload: day }) {
      delete state.days[day];
    },
    diaryCleared(state) {
      state.summaries = {};
      for (const day of Object.keys(state.days)) state.days[day] = [];
    },
    writeStatusChanged(state, { payload: { writer, failing } }) {
      state.failing[writer] = failing;
    },
  },
});

export const { daysShown, dayReleased, diaryCleared, writeStatusChanged } = diarySlice.actions;
