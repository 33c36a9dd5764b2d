/** Drops binary noise, so that 0.1 + 0.2 does not count as over a limit of 0.3. */
export const tidy = (value) => Math.round(value * 1e9) / 1e9;

export const sum = (values) => tidy(values.reduce((total, value) => total + value, 0));

export const range = (length) => Array.from({ length }, (_, index) => index);
