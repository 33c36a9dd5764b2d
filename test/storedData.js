import { encodeDay, summarizeDay } from "../storage/diary/dayFormat.js";
import { filingDayOf, isDated } from "../utils/records/dated.js";

export const storedSlice = (name, state) => [
  `slice:${name}`,
  JSON.stringify({ ...state, _persist: { version: 1, rehydrated: true } }),
];

/** The keys and values that a device holds once its user has finished onboarding and made these records. */
export function storedEntries(records, account) {
  const days = {};
  for (const record of records.filter(isDated)) (days[filingDayOf(record)] ??= []).push(record);
  return [
    storedSlice("device", { onboarded: true }),
    ...(account ? [storedSlice("account", account)] : []),
    storedSlice("records", { list: records.filter((record) => !isDated(record)) }),
    ...Object.entries(days).flatMap(([day, own]) => [
      [`day:${day}`, encodeDay(own)],
      [`summary:${day}`, JSON.stringify(summarizeDay(day, own))],
    ]),
  ];
}
