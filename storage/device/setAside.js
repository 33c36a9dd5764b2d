export const SET_ASIDE_PREFIX = "set-aside:";

/** The entry that keeps an unreadable value. It is written before anything replaces the original. */
export const setAsideEntry = (key, raw) => [`${SET_ASIDE_PREFIX}${key}:${Date.now()}`, raw];

/** The parsed value, or undefined where it is not JSON. */
export function parseStored(raw) {
  try {
    return JSON.parse(raw);
  } catch {
    return undefined;
  }
}
