/** Browsers count the clicks in a run themselves. */
export const isSecondTap = (press) => press.detail > 1;
