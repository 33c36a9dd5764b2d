const FIRST_MS = 2000;
const LONGEST_MS = 60000;

/** The wait after this many failures in a row. `chance`, from 0 to 1, keeps phones from all returning at once. */
export const backOffMs = (failures, chance) =>
  Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_MS) * (0.75 + chance / 4);
