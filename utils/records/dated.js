// Logs, cravings and chat grow without end, so a phone files them by day. Every other record is one of few.
const INSTANT_FIELD = { UseLog: "at", CravingEvent: "startedAt", ChatMessage: "at" };

export const isDated = (record) => record.type in INSTANT_FIELD;

// Cravings and chat go by their UTC date, which is the same on every phone.
export const filingDayOf = (record) =>
  record.type === "UseLog" ? record.day : new Date(record[INSTANT_FIELD[record.type]]).toISOString().slice(0, 10);

/** The day that always holds a copy of a record, wherever it has moved since. */
export const homeDayOf = (record) => record.firstDay ?? filingDayOf(record);

/** A day's own records, without the copies that moved logs have left behind. */
export const filedUnder = (day, records) => records.filter((record) => filingDayOf(record) === day);
