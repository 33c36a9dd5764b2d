import { array, boolean, number, object, string } from "yup";
import { DAILY_AMOUNT, MOTIVATION_LENGTH, PACK_COUNT, PACK_PRICE, UNIT_COST } from "../../constants/limits.js";
import { UNITS, countingUnit } from "../../constants/products.js";
import { numberField, textField, typedField } from "./fields.js";
import { numberAsTyped, readNumber, readNumberWithin } from "./readNumber.js";

export const blankAnswersForm = (currency) => ({
  productType: null,
  vapeUnit: null,
  amount: "",
  wakeToFirstMin: null,
  usesWhenIll: null,
  riskyHours: [],
  costMode: "unit",
  cost: "",
  packCount: "",
  currency,
  pace: "standard",
  motivation: "",
});

/** Under one pod or disposable a day leaves too few quarters to step down by. */
export function suitsPuffs(form) {
  const { value } = readNumber(form.amount);
  return UNITS[countingUnit(form)]?.grain < 1 && value > 0 && value < DAILY_AMOUNT.min;
}

/** The cost of one unit, given directly or as a pack price and count. Returns `{ value }` or `{ error }`. */
export function readUnitCost({ costMode, cost, packCount }) {
  if (costMode !== "pack") return readNumberWithin(cost, UNIT_COST, "The cost");
  const price = readNumberWithin(cost, PACK_PRICE, "The pack price");
  const count = readNumberWithin(packCount, PACK_COUNT, "The pack size");
  // A bad count is reported on its own field.
  if (price.error || count.error) return { error: price.error };
  const value = price.value / count.value;
  return value > UNIT_COST.max
    ? { error: `That comes to more than ${UNIT_COST.max} each, the most the app takes.` }
    : { value };
}

export const answersSchema = object({
  productType: string().required("Choose what you use."),
  vapeUnit: string()
    .nullable()
    .when("productType", { is: "vape", then: (field) => field.required("Choose what to count.") }),
  amount: numberField(DAILY_AMOUNT, "The daily amount"),
  wakeToFirstMin: number().required("Choose the closest answer."),
  usesWhenIll: boolean().required("Choose yes or no."),
  riskyHours: array(number()),
  costMode: string(),
  cost: typedField((_typed, form) => readUnitCost(form)),
  packCount: string().when("costMode", { is: "pack", then: () => numberField(PACK_COUNT, "The pack size") }),
  currency: string().required("Choose a currency."),
  pace: string().required("Choose a pace."),
  motivation: textField(MOTIVATION_LENGTH, "Your reason"),
});

/** The answers in a valid form. */
export const answersFromForm = (form) => ({
  productType: form.productType,
  vapeUnit: form.productType === "vape" ? form.vapeUnit : null,
  baselineDaily: readNumber(form.amount).value,
  wakeToFirstMin: form.wakeToFirstMin,
  usesWhenIll: form.usesWhenIll,
  riskyHours: [...form.riskyHours].sort((a, b) => a - b),
  unitCost: readUnitCost(form).value,
  currency: form.currency,
  pace: form.pace,
  motivation: form.motivation.trim() || null,
});

export const formFromAnswers = (answers) => ({
  ...blankAnswersForm(answers.currency),
  productType: answers.productType,
  vapeUnit: answers.vapeUnit ?? null,
  amount: numberAsTyped(answers.baselineDaily),
  wakeToFirstMin: answers.wakeToFirstMin,
  usesWhenIll: answers.usesWhenIll,
  riskyHours: answers.riskyHours,
  cost: numberAsTyped(answers.unitCost),
  pace: answers.pace,
  motivation: answers.motivation ?? "",
});
