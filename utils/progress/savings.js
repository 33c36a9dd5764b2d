import { sum, tidy } from "../numbers.js";

export const avoidedOn = (row) => (row.tracking === "untracked" ? 0 : Math.max(0, tidy(row.baseline - row.used)));

const keptOn = (row) => avoidedOn(row) * row.unitCost;

// The most recent kind comes first, since it is the one in use.
const kindsOf = (rows, field) => [...new Set(rows.map((row) => row[field]).reverse())];

/**
 * Money kept and units avoided over ledger rows, with currencies and units totalled apart. `today` and `unanswered`
 * are the parts of `amount` that rest on today so far and on days with nothing logged.
 */
export function totalSavings(rows, today) {
  const kept = (currency, counts) => sum(rows.filter((row) => row.currency === currency && counts(row)).map(keptOn));
  return {
    money: kindsOf(rows, "currency").map((currency) => ({
      currency,
      amount: kept(currency, () => true),
      today: kept(currency, (row) => row.day === today),
      unanswered: kept(currency, (row) => row.tracking === "unanswered"),
    })),
    avoided: kindsOf(rows, "unit").map((unit) => ({
      unit,
      amount: sum(rows.filter((row) => row.unit === unit).map(avoidedOn)),
    })),
  };
}
