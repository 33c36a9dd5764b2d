import { byText, ofType } from "./select.js";

export const findEntitlement = (records) =>
  ofType(records, "Entitlement")
    .sort(byText((entitlement) => entitlement.editedAt))
    .at(-1) ?? null;

export const isEntitled = (entitlement, now) =>
  Boolean(entitlement?.active) && (!entitlement.expiresAt || Date.parse(entitlement.expiresAt) > now);
