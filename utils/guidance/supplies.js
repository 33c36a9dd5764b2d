import { AMOUNTS_TO_BUY, BUYING_NOTES, NOTHING_TO_BUY, SHOP_TERMS } from "../../content/guidance/supplies.js";
import { VOCABULARY } from "../../content/guidance/vocabulary.js";
import { formatCount, formatQuantity } from "../format/amounts.js";
import { daysBetween } from "../time/days.js";
import { caseOf, firstFitting } from "./wording.js";

function inShopTerms(amount, unit) {
  const { pack } = VOCABULARY[unit];
  if (!pack) {
    const opened = formatQuantity(Math.ceil(amount), unit);
    return firstFitting(SHOP_TERMS, caseOf({ partUsed: !Number.isInteger(amount) }, { opened }));
  }
  const packs = Math.ceil(amount / pack.size);
  const spare = packs * pack.size - amount;
  const words = { packs: formatCount(packs, pack.name), size: pack.size, spare };
  return firstFitting(SHOP_TERMS, caseOf({ inPacks: true, spare }, words));
}

/** The most that is needed for the days that a step has left, as `{ amount, headline, text }`. Null once it is over. */
export function suppliesFor({ plan, day }, step, situation) {
  if (step.state === "done") return null;
  const note = firstFitting(BUYING_NOTES, situation);
  if (step.dailyLimit === 0) return { amount: 0, headline: NOTHING_TO_BUY, text: note };
  const begun = day > step.startDate;
  const days = daysBetween(begun ? day : step.startDate, step.endDate) + 1;
  const amount = days * step.dailyLimit;
  const span = caseOf({ begun, oneDay: days === 1 }, { days, amount: formatQuantity(amount, plan.unit) });
  return {
    amount,
    headline: firstFitting(AMOUNTS_TO_BUY, span),
    text: [inShopTerms(amount, plan.unit), note].filter(Boolean).join(" "),
  };
}
