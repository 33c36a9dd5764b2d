import currencyByRegion from "country-to-currency";

const WIDELY_USED = ["USD", "EUR", "GBP", "CAD", "AUD", "SEK", "NOK", "DKK", "CHF", "JPY"];

export const CURRENCIES = [...new Set([...WIDELY_USED, ...Object.values(currencyByRegion).sort()])];

export const currencyOfRegion = (region) => currencyByRegion[region] ?? "USD";
