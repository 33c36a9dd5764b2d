import { number } from "yup";
import { countingUnit } from "../../constants/products.js";
import { answersFromForm, answersSchema, formFromAnswers } from "./answersForm.js";
import { typedField } from "./fields.js";
import { readTime, timeAsTyped } from "./readTime.js";

export const settingsSchema = answersSchema.shape({ alertLeadMin: number(), debriefTime: typedField(readTime) });

export const formFromSettings = (settings) => ({
  ...formFromAnswers(settings),
  alertLeadMin: settings.alertLeadMin,
  debriefTime: settings.debriefTime,
});

const settingsFromForm = (form) => ({
  ...answersFromForm(form),
  alertLeadMin: form.alertLeadMin,
  debriefTime: timeAsTyped(readTime(form.debriefTime).value),
});

/** The settings that a valid form changes from the form as it opened, and no others. */
export function changesIn(form, opened) {
  const before = settingsFromForm(opened);
  const differs = ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]);
  return Object.fromEntries(Object.entries(settingsFromForm(form)).filter(differs));
}

/**
 * An amount belongs to its unit, and a price to its unit and currency. When one of those changes, an untouched figure
 * is emptied so that it must be given again, and it returns if the change is taken back. Gives `[field, text]` pairs.
 */
export function figuresToSwap(form, opened) {
  const sameUnit = countingUnit(form) === countingUnit(opened);
  const stillHolds = { amount: sameUnit, cost: sameUnit && form.currency === opened.currency };
  return Object.entries(stillHolds).flatMap(([field, holds]) => {
    if (holds) return form[field] === "" && form.costMode === opened.costMode ? [[field, opened[field]]] : [];
    return form[field] === opened[field] ? [[field, ""]] : [];
  });
}
