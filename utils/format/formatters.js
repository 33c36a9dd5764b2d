// Making an Intl formatter costs far more than using one, so each is kept. No locale means the device's.
const made = new Map();

function formatter(kind, options, locale) {
  const key = `${kind}${locale}${JSON.stringify(options)}`;
  if (!made.has(key)) made.set(key, new Intl[kind](locale, options));
  return made.get(key);
}

export const numberFormatter = (options, locale) => formatter("NumberFormat", options, locale);

/** Works in UTC, so what it shows never depends on the zone that it was made in. */
export const calendarFormatter = (options, locale) =>
  formatter("DateTimeFormat", { ...options, timeZone: "UTC" }, locale);
