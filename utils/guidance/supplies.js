import { BUYING_NOTES } from "../../content/guidance/changes.js";
import { VOCABULARY } from "../../content/guidance/vocabulary.js";
import { formatCount, formatQuantity } from "../format/amounts.js";
import { daysBetween } from "../time/days.js";
import { firstFitting } from "./wording.js";

function inShopTerms(amount, unit) {
  const { pack } = VOCABULARY[unit];
  if (!pack) return Number.isInteger(amount) ? "" : `That means opening ${formatQuantity(Math.ceil(amount), unit)}. `;
  const packs = Math.ceil(amount / pack.size);
  const spare = packs * pack.size - amount;
  return `That is ${formatCount(packs, pack.name)} of ${pack.size}${spare > 0 ? `, with ${spare} to spare` : ""}. `;
}

/** The most that is needed for the days that a step has left, as `{ amount, headline, text }`. Null once it is over. */
export function suppliesFor({ plan, day }, step, situation) {
  if (step.state === "done") return null;
  const note = firstFitting(BUYING_NOTES, situation);
  if (step.dailyLimit === 0) return { amount: 0, headline: "No more to buy", text: note };
  const begun = day > step.startDate;
  const days = daysBetween(begun ? day : step.startDate, step.endDate) + 1;
  const amount = days * step.dailyLimit;
  const span = days === 1 ? "today" : begun ? `the ${days} days left` : `${days} days`;
  return {
    amount,
    headline: `At most ${formatQuantity(amount, plan.unit)} for ${span}`,
    text: inShopTerms(amount, plan.unit) + note,
  };
}
