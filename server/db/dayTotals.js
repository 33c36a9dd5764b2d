// Each day's count and total, kept in step with the logs so that nothing has to read a whole history.
// Totals are whole billionths, since adding and taking away fractions would drift.
const SCALE = 1e9;

const isLiveLog = (record) => record.type === "UseLog" && !record.deleted;

/** Takes the logs among `removed` off their days, and puts those among `added` on. */
export async function adjustDayTotals(trx, userId, removed, added) {
  const changes = new Map();
  const tally = ({ day, unit, quantity }, sign) => {
    const change = changes.get(day + unit) ?? { user_id: userId, day, unit, logs: 0, billionths: 0 };
    change.logs += sign;
    change.billionths += sign * Math.round(quantity * SCALE);
    changes.set(day + unit, change);
  };
  for (const log of removed.filter(isLiveLog)) tally(log, -1);
  for (const log of added.filter(isLiveLog)) tally(log, 1);
  if (changes.size === 0) return;
  await trx
    .insertInto("day_totals")
    .values([...changes.values()])
    .onConflict((conflict) =>
      conflict.columns(["user_id", "day", "unit"]).doUpdateSet((row) => ({
        logs: row("day_totals.logs", "+", row.ref("excluded.logs")),
        billionths: row("day_totals.billionths", "+", row.ref("excluded.billionths")),
      })),
    )
    .execute();
}

/** `{ [day]: { count, units: { [unit]: { total } } } }` for each day with a log, earliest first. */
export async function readDayTotals(db, userId) {
  const rows = await db
    .selectFrom("day_totals")
    .select(["day", "unit", "logs", "billionths"])
    .where("user_id", "=", userId)
    .where("logs", ">", 0)
    .orderBy("day")
    .execute();
  const days = {};
  for (const { day, unit, logs, billionths } of rows) {
    days[day] ??= { count: 0, units: {} };
    days[day].count += logs;
    days[day].units[unit] = { total: billionths / SCALE };
  }
  return days;
}
