import { UNITS } from "../../constants/products.js";
import { numberFormatter } from "./formatters.js";

const QUARTERS = { 0.25: "¼", 0.5: "½", 0.75: "¾" };

/** A bare figure. Pods and disposables show quarters as fractions: "1¼". */
export function formatAmount(amount, unit, locale) {
  if (Number.isInteger(amount) && amount < 10000) return String(amount);
  const quarter = UNITS[unit]?.grain < 1 && QUARTERS[amount % 1];
  return quarter
    ? `${Math.floor(amount) || ""}${quarter}`
    : numberFormatter({ maximumFractionDigits: 2 }, locale).format(amount);
}

export function unitName(amount, unit) {
  const { one, many, grain } = UNITS[unit];
  return amount === 1 || (grain < 1 && amount in QUARTERS) ? one : many;
}

/** "1 pouch", "¾ pod", "1½ pods", "0 cigarettes". */
export const formatQuantity = (amount, unit, locale) =>
  `${formatAmount(amount, unit, locale)} ${unitName(amount, unit)}`;

/** "1 day", "3 days". */
export const formatCount = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const formatMoney = (amount, currency, locale) =>
  numberFormatter({ style: "currency", currency }, locale).format(amount);

/** Keeps the digits of a cost under one cent, such as 0.004 a puff. */
export const formatUnitCost = (amount, currency) =>
  numberFormatter({ style: "currency", currency, maximumFractionDigits: 4 }).format(amount);
