// Field checks for records. They run on every record of a year's sync, so they are plain predicates.
const check = (expects, passes) => ({ expects, passes });

const DAY = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_OF_INSTANT = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function isDay(value) {
  if (typeof value !== "string" || !DAY.test(value) || value < "1970" || value > "2200") return false;
  return value.slice(8) <= "28" || new Date(value).toISOString().startsWith(value);
}

export const day = check("a date such as 2027-01-06", isDay);

export const instant = check(
  "a time such as 2027-01-06T08:00:00.000Z",
  (value) => typeof value === "string" && isDay(value.slice(0, 10)) && TIME_OF_INSTANT.test(value.slice(10)),
);

export const flag = check("true or false", (value) => typeof value === "boolean");

export const matching = (pattern, expects) =>
  check(expects, (value) => typeof value === "string" && pattern.test(value));

export const identifier = matching(/^[\w:.@-]{1,160}$/, "an id of up to 160 letters, digits and _:.@-");

/** Counts characters as people do, so an emoji is one. */
export const lengthOf = (value) => [...value].length;

export const text = (max) =>
  check(
    `text of up to ${max} characters`,
    (value) => typeof value === "string" && value.length <= max * 2 && lengthOf(value) <= max,
  );

export const number = ({ min, max }) =>
  check(`a number from ${min} to ${max}`, (value) => typeof value === "number" && value >= min && value <= max);

export const whole = ({ min, max }) =>
  check(`a whole number from ${min} to ${max}`, (value) => Number.isInteger(value) && value >= min && value <= max);

export const oneOf = (values) => check(`one of ${values.join(", ")}`, (value) => values.includes(value));

export const listOf = (item, max) =>
  check(
    `a list of up to ${max} items, each ${item.expects}`,
    (value) => Array.isArray(value) && value.length <= max && value.every(item.passes),
  );

export const optional = ({ expects, passes }) =>
  check(expects, (value) => value === undefined || value === null || passes(value));

export const refined = ({ passes }, expects, alsoPasses) =>
  check(expects, (value) => passes(value) && alsoPasses(value));

/** The first field of `record` that fails its check, in words, or null. */
export function firstProblem(fields, record) {
  for (const name in fields) {
    if (!fields[name].passes(record[name])) return `${name} must be ${fields[name].expects}`;
  }
  return null;
}
