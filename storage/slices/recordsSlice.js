import { createSlice, original } from "@reduxjs/toolkit";
import { keepEdit, keepPulled, keepQueued, keepSent } from "../../utils/records/merge";
import { everythingErased } from "./erase";

const mergeWith =
  (keep) =>
  (state, { payload: records }) => {
    const byId = new Map(original(state).list.map((record) => [record.id, record]));
    let changed = false;
    for (const record of records) {
      const held = byId.get(record.id);
      const kept = keep(held, record);
      if (kept === held) continue;
      byId.set(record.id, kept);
      changed = true;
    }
    if (changed) state.list = [...byId.values()];
  };

/** Every record that is not filed by day. Those marked `unsent` are the sync queue. */
export const recordsSlice = createSlice({
  name: "records",
  initialState: { list: [] },
  reducers: {
    recordsEdited: mergeWith(keepEdit),
    recordsPulled: mergeWith(keepPulled),
    recordsSent: mergeWith(keepSent),
    recordsQueued: mergeWith(keepQueued),
    recordsReplaced(state, { payload: records }) {
      state.list = records;
    },
  },
  extraReducers: (builder) => builder.addCase(everythingErased, () => ({ list: [] })),
});

export const { recordsEdited, recordsPulled, recordsSent, recordsQueued, recordsReplaced } = recordsSlice.actions;
