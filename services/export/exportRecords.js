import {
  selectLedger,
  selectNow,
  selectProfile,
  selectRecords,
  selectSummaries,
  selectTimeline,
  selectToday,
} from "../../storage/selectors";
import { planRecordOf } from "../../utils/plan/timeline";
import { debriefOf } from "../../utils/progress/debriefs";
import { filedUnder } from "../../utils/records/dated";
import { stepRecordsOf } from "../../utils/records/derived";
import { withoutMark } from "../../utils/records/merge";
import { stampEdit } from "../../utils/records/stamps";
import { toIso } from "../../utils/time/days";
import { saveFile } from "./saveFile";

const DAYS_A_READ = 7;

/** The stored records that are not filed by day, with the plan, its steps and the debriefs as they stand now. */
function undatedRecords(state) {
  const [timeline, now] = [selectTimeline(state), selectNow(state)];
  if (!timeline) return selectRecords(state);
  const debriefs = selectLedger(state).map((row) => debriefOf(row, selectSummaries(state), selectToday(state), now));
  const derived = [...stepRecordsOf(timeline, selectProfile(state)), ...debriefs].map((record) =>
    stampEdit(record, null, now),
  );
  return [
    ...new Map(
      [...selectRecords(state), planRecordOf(timeline), ...derived].map((record) => [record.id, record]),
    ).values(),
  ];
}

const linesOf = (records) =>
  records.filter(({ deleted }) => !deleted).map((record) => JSON.stringify(withoutMark(record)));

async function linesOnDevice({ store, diary }) {
  await diary.flush();
  const state = store.getState();
  const batches = [linesOf(undatedRecords(state))];
  const days = Object.keys(selectSummaries(state)).sort();
  while (days.length > 0) {
    const batch = days.splice(0, DAYS_A_READ);
    const read = await diary.read(batch);
    batches.push(...batch.map((day) => linesOf(filedUnder(day, read[day]))));
  }
  return batches.flat();
}

/**
 * Saves `{ exportedAt, records }`, one record a line: the account's if the server has them all, otherwise this
 * device's. Resolves to their number.
 */
export async function exportRecords(services) {
  const fromServer = await services.account.exportAll();
  const lines = fromServer ? linesOf(fromServer.records) : await linesOnDevice(services);
  const text = `{"exportedAt":"${toIso(Date.now())}","records":[\n${lines.join(",\n")}\n]}\n`;
  await saveFile(`nicotine-quit-planner-${selectToday(services.store.getState())}.json`, text);
  return lines.length;
}
