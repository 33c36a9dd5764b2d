// The stored days: `day:<date>` holds a day's records and `summary:<date>` its summary. The day is the truth, and
// every read repairs a summary that disagrees with it.
import { keepEdit } from "../../utils/records/merge";
import { recordProblem } from "../../utils/records/types";
import { transact } from "../device/keyValue";
import { parseStored, setAsideEntry } from "../device/setAside";
import { decodeDay, decodeSummary, encodeDay, summarizeDay } from "./dayFormat";
import { daysForwardedTo, daysNamedBy, mergeIntoDays } from "./dayMerge";

const DAY = "day:";
const SUMMARY = "summary:";
const INTENT = "last-write";

const withSummary = (day, records) => ({ records, summary: summarizeDay(day, records) });

const entriesFor = (day, { records, summary }) => [
  [DAY + day, encodeDay(records)],
  [SUMMARY + day, JSON.stringify(summary)],
];

export const withSummaries = (days) =>
  Object.fromEntries(Object.entries(days).map(([day, records]) => [day, withSummary(day, records)]));

export const recordsOf = (days) => Object.fromEntries(Object.entries(days).map(([day, { records }]) => [day, records]));

export function createDayFiles(onSetAside) {
  async function readChecked(store, dayList) {
    const stored = await store.read(dayList.flatMap((day) => [DAY + day, SUMMARY + day]));
    const days = {};
    const aside = [];
    const repairs = [];
    dayList.forEach((day, index) => {
      const [raw, rawSummary] = stored.slice(index * 2);
      const { records, damaged } = decodeDay(raw);
      days[day] = withSummary(day, records);
      const summary = JSON.stringify(days[day].summary);
      if (damaged) {
        aside.push(setAsideEntry(DAY + day, raw));
        repairs.push(...entriesFor(day, days[day]));
      } else if ((raw ?? rawSummary) !== null && summary !== rawSummary) {
        repairs.push([SUMMARY + day, summary]);
      }
    });
    async function repair() {
      await store.write(aside);
      await store.write(repairs);
      if (aside.length > 0) onSetAside();
    }
    return { days, repair };
  }

  /** `{ [day]: { records, summary } }`. A full store cannot take the repairs, and must still be readable. */
  async function read(dayList) {
    let days;
    await transact(async (store) => {
      const checked = await readChecked(store, dayList);
      days = checked.days;
      await checked.repair();
    }).catch((error) => {
      if (!days) throw error;
    });
    return days;
  }

  // iOS can stop between two keys of one write. Noting the days first lets the next start put them right.
  async function noteIntent(store, days, edits) {
    const intent = JSON.stringify({ days, edits });
    const [noted] = await store.read([INTENT]);
    if (noted !== intent) await store.write([[INTENT, intent]]);
  }

  /** Merges records into their days as stored, so another tab's writes are kept. Returns the days that changed. */
  const merge = (records, keep) =>
    transact(async (store) => {
      const named = await readChecked(store, daysNamedBy(records));
      const forwarded = await readChecked(store, daysForwardedTo(recordsOf(named.days), records));
      await named.repair();
      await forwarded.repair();
      const changed = withSummaries(mergeIntoDays(recordsOf({ ...named.days, ...forwarded.days }), records, keep));
      const moves = keep === keepEdit ? records.filter((record) => record.firstDay) : [];
      await noteIntent(store, Object.keys(changed), moves);
      await store.write(Object.entries(changed).flatMap(([day, content]) => entriesFor(day, content)));
      return changed;
    });

  /** Every readable summary, the days whose summary is in doubt, and moves that may be half written. */
  const survey = () =>
    transact(async (store) => {
      const [keys, stored, [rawIntent]] = await Promise.all([
        store.keys(),
        store.readPrefix(SUMMARY),
        store.read([INTENT]),
      ]);
      const summaries = {};
      for (const [key, raw] of stored) {
        const summary = decodeSummary(raw);
        if (summary) summaries[key.slice(SUMMARY.length)] = summary;
      }
      const storedDays = keys.filter((key) => key.startsWith(DAY)).map((key) => key.slice(DAY.length));
      const intent = parseStored(rawIntent);
      const listed = (values) => (Array.isArray(values) ? values : []);
      // A write of many days is a pull, which sync repeats unless it finished.
      const lastWritten = listed(intent?.days).length <= 3 ? listed(intent?.days) : [];
      return {
        summaries,
        doubtfulDays: storedDays.filter((day) => !summaries[day] || lastWritten.includes(day)),
        moves: listed(intent?.edits).filter((record) => !recordProblem(record)),
      };
    });

  const clear = () =>
    transact(async (store) =>
      store.remove(
        (await store.keys()).filter((key) => key === INTENT || key.startsWith(DAY) || key.startsWith(SUMMARY)),
      ),
    );

  return { read, merge, survey, clear };
}
