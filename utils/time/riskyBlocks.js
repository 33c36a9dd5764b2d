const ALL_DAY_START = 8;

/** Runs of risky hours on a 24-hour circle, so 22, 23, 0, 1 is one block: `{ startHour: 22, length: 4 }`. */
export function riskyBlocks(riskyHours) {
  const hours = new Set(riskyHours);
  if (hours.size === 24) return [{ startHour: ALL_DAY_START, length: 24 }];
  return [...hours]
    .filter((hour) => !hours.has((hour + 23) % 24))
    .sort((a, b) => a - b)
    .map((startHour) => {
      let length = 1;
      while (hours.has((startHour + length) % 24)) length += 1;
      return { startHour, length };
    });
}

export const blockHolds = ({ startHour, length }, hour) => (hour - startHour + 24) % 24 < length;
