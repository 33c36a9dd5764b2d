import { keepEdit } from "../../utils/records/merge";
import { createTurns } from "../../utils/turns";
import { createWriteQueue } from "../device/writeQueue";
import { dayReleased, daysShown, diaryCleared, writeStatusChanged } from "../slices/diarySlice";
import { dataSetAside } from "../slices/deviceSlice";
import { createDayFiles, recordsOf, withSummaries } from "./dayFiles";
import { mergeIntoDays } from "./dayMerge";

/**
 * Logs, cravings and chat. The store always has every day's summary, but a day's records only while something holds
 * that day. An edit shows at once and is then written; one that cannot be written stays queued and on screen.
 */
export function createDiary({ dispatch, getState }, onWritten) {
  const files = createDayFiles(() => dispatch(dataSetAside()));
  const holders = new Map();
  const inTurn = createTurns();

  function publish(days) {
    const shown = Object.entries(days).map(([day, { records, summary }]) => ({
      day,
      summary,
      records: holders.has(day) ? records : undefined,
    }));
    dispatch(daysShown(shown));
    return days;
  }

  const edited = (days, edits) => withSummaries(mergeIntoDays(days, edits, keepEdit));

  const show = (stored) => publish({ ...stored, ...edited(recordsOf(stored), unsaved.waiting) });

  async function mergeAndShow(records, keep, onStored) {
    const changed = await files.merge(records, keep);
    onStored?.();
    show(changed);
    onWritten(Object.keys(changed));
  }

  const unsaved = createWriteQueue(
    (edits, done) => inTurn(() => mergeAndShow(edits, keepEdit, () => done(edits.length))),
    (failing) => dispatch(writeStatusChanged({ writer: "diary", failing })),
  );

  /** `{ [day]: records }`, read without being kept in memory. */
  const read = (dayList) => inTurn(async () => recordsOf(show(await files.read(dayList))));

  /** Keeps days' records in the store until `release`. `ready` settles once they are there. */
  function hold(dayList) {
    for (const day of dayList) holders.set(day, (holders.get(day) ?? 0) + 1);
    const missing = dayList.filter((day) => !getState().diary.days[day]);
    return {
      ready: missing.length > 0 ? read(missing) : Promise.resolve(),
      release() {
        for (const day of dayList) {
          holders.set(day, holders.get(day) - 1);
          if (holders.get(day) > 0) continue;
          holders.delete(day);
          dispatch(dayReleased(day));
        }
      },
    };
  }

  return {
    read,
    hold,

    async open() {
      const { summaries, doubtfulDays, moves } = await files.survey();
      dispatch(daysShown(Object.entries(summaries).map(([day, summary]) => ({ day, summary }))));
      unsaved.add(moves);
      const unread = doubtfulDays.filter((day) => !getState().diary.days[day]);
      if (unread.length > 0) await read(unread);
    },

    /** Takes stamped records that the user made or changed. */
    edit(records) {
      publish(edited(getState().diary.days, records));
      unsaved.add(records);
    },

    /** For sync: merges under a rule from utils/records/merge, and rejects unless the result is stored. */
    merge: (records, keep) => inTurn(() => mergeAndShow(records, keep)),

    flush: unsaved.flush,
    close: unsaved.close,

    clear: () =>
      inTurn(async () => {
        unsaved.waiting.length = 0;
        await files.clear();
        dispatch(diaryCleared());
      }),
  };
}
