import {
  ALERT_LEADS,
  CHAT_LENGTH,
  DAILY_AMOUNT,
  MOTIVATION_LENGTH,
  QUANTITY,
  UNIT_COST,
} from "../../constants/limits.js";
import { PACES } from "../../constants/paces.js";
import { PRODUCTS, UNITS, VAPE_UNITS } from "../../constants/products.js";
import {
  day,
  firstProblem,
  flag,
  identifier,
  instant,
  listOf,
  matching,
  number,
  oneOf,
  optional,
  refined,
  text,
  whole,
} from "./checks.js";
import { PREPARATION_TYPES } from "./preparationTypes.js";

const count = whole({ min: 0, max: 1e7 });
const limit = number({ min: 0, max: DAILY_AMOUNT.max });
const limits = refined(
  listOf(limit, 200),
  "a list of limits that falls to 0",
  (values) => values.at(-1) === 0 && values.every((value, index) => index === 0 || value < values[index - 1]),
);
const stepDays = whole({ min: 1, max: 31 });
const unit = oneOf(Object.keys(UNITS));
const pace = oneOf(Object.keys(PACES));
const nicScore = whole({ min: 0, max: 100 });
const currency = matching(/^[A-Z]{3}$/, "a three-letter code such as USD");

export const ANSWER_FIELDS = {
  productType: oneOf(Object.keys(PRODUCTS)),
  vapeUnit: optional(oneOf(Object.keys(VAPE_UNITS))),
  baselineDaily: number(DAILY_AMOUNT),
  wakeToFirstMin: whole({ min: 0, max: 1440 }),
  usesWhenIll: flag,
  riskyHours: listOf(whole({ min: 0, max: 23 }), 24),
  unitCost: number(UNIT_COST),
  currency,
  pace,
  motivation: optional(text(MOTIVATION_LENGTH)),
};

/** Every kind of record that is stored, synced and exported, with its fields. */
export const RECORD_TYPES = {
  Profile: {
    ...ANSWER_FIELDS,
    userId: optional(text(160)),
    nicScore: optional(nicScore),
    alertLeadMin: optional(oneOf(ALERT_LEADS)),
    debriefTime: optional(matching(/^([01]\d|2[0-3]):[0-5]\d$/, "a time such as 21:00")),
    timezone: optional(text(64)),
    createdAt: optional(instant),
  },
  Plan: {
    profileId: identifier,
    startDate: day,
    projectedQuitDate: day,
    version: count,
    status: oneOf(["active", "completed", "replaced"]),
    startedAt: optional(instant),
    unit: optional(unit),
    baselineDaily: optional(number(DAILY_AMOUNT)),
    nicScore: optional(nicScore),
    unitCost: optional(number(UNIT_COST)),
    currency: optional(currency),
    pace: optional(pace),
    limits: optional(limits),
    stepDays: optional(stepDays),
  },
  Step: {
    planId: identifier,
    index: count,
    dailyLimit: limit,
    startDate: day,
    endDate: day,
    state: oneOf(["upcoming", "current", "done"]),
    briefing: optional(text(2000)),
  },
  Verdict: { planId: identifier, lastDay: day, extended: flag, revision: count },
  PaceChange: { planId: identifier, afterStep: count, pace, limits, stepDays, revision: count },
  Price: { planId: identifier, day, unitCost: number(UNIT_COST), currency },
  Absence: {
    planId: identifier,
    from: day,
    to: day,
    answer: oneOf(["none", "untracked"]),
    resumeOffered: optional(flag),
    resumedOn: optional(day),
  },
  UseLog: {
    profileId: identifier,
    at: instant,
    day,
    quantity: number(QUANTITY),
    unit,
    source: oneOf(["tap", "manual"]),
    utcOffset: optional(whole({ min: -720, max: 840 })),
    firstDay: optional(day),
  },
  CravingEvent: { startedAt: instant, outcome: oneOf(["passed", "used", "ongoing"]) },
  ChatMessage: {
    role: oneOf(["user", "coach"]),
    text: text(CHAT_LENGTH),
    at: instant,
    status: oneOf(["sent", "pending", "failed"]),
    safety: optional(flag),
  },
  Debrief: { date: day, used: number({ min: 0, max: 1e7 }), limit, longestGapMin: count, note: text(500) },
  Entitlement: { active: flag, productId: text(160), expiresAt: optional(instant), checkedAt: optional(instant) },
  ...PREPARATION_TYPES,
};

const COMMON_FIELDS = {
  type: oneOf(Object.keys(RECORD_TYPES)),
  id: identifier,
  editedAt: instant,
  deleted: optional(flag),
};

export function answersProblem(answers) {
  if (answers.productType === "vape" && !answers.vapeUnit) return "vapeUnit must be given for a vape";
  return firstProblem(ANSWER_FIELDS, answers);
}

/** Why a value is not a valid record, or null. Phones and the server apply the same test. */
export function recordProblem(record) {
  if (typeof record !== "object" || record === null) return "a record must be an object";
  return (
    firstProblem(COMMON_FIELDS, record) ??
    firstProblem(RECORD_TYPES[record.type], record) ??
    (record.type === "Profile" ? answersProblem(record) : null)
  );
}
