import { plainText } from "./typedText.js";

const NAMED = new Map([
  ["noon", 720],
  ["midday", 720],
  ["midnight", 0],
]);
const CLOCK =
  /^(\d{1,2}?)(?: ?[:.,h ]? ?(\d{2})(?::[0-5]\d)?)? ?(?:h|hrs|uhr|o['’]?clock)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** Reads a time of day as people type it. Returns `{ value }` in minutes past midnight, or `{ error }`. */
export function readTime(typed) {
  const text = plainText(typed);
  if (text === "") return { error: "Enter a time, such as 8:00 or 8 pm." };
  if (NAMED.has(text)) return { value: NAMED.get(text) };
  const match = CLOCK.exec(text);
  if (!match) return { error: "That is not a time. Try 8:00, 20.30 or 8 pm." };
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59) return { error: "Minutes go up to 59." };
  if (hour > 23) return { error: "Hours go up to 23. Midnight is 0:00." };
  if (!half) return { value: hour * 60 + minute };
  if (half === "a" ? hour > 12 : hour === 0) return { error: "With am or pm, the hour goes from 1 to 12." };
  return { value: ((hour % 12) + (half === "p" ? 12 : 0)) * 60 + minute };
}

/** "HH:mm", the form in which times are stored and prefilled. */
export const timeAsTyped = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, "0")).join(":");
