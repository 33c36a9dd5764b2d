/** `percent` is the share of the baseline that each step takes off. */
export const PACES = {
  gentle: { label: "Gentle", percent: 10, stepDays: 7 },
  standard: { label: "Standard", percent: 15, stepDays: 7 },
  brisk: { label: "Brisk", percent: 20, stepDays: 5 },
};
