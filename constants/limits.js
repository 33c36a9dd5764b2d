export const DAILY_AMOUNT = { min: 1, max: 2000 };
export const UNIT_COST = { min: 0, max: 1000 };
export const PACK_PRICE = { min: 0, max: 10000000 };
export const PACK_COUNT = { min: 1, max: 100000 };
export const QUANTITY = { min: 0.25, max: 500 };
export const MOTIVATION_LENGTH = 280;
export const CHAT_LENGTH = 2000;
export const EDITABLE_DAYS = 90;
export const ALERT_LEADS = [15, 30, 60];
export const UNDO_MS = 5000;

/** Keeps one day's stored key under 1 MB. Deleted entries count too. */
export const ENTRIES_A_DAY = 10000;
