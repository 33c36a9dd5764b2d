const NEAR_POINTS = 30;

/** Whether a press that closely follows another was made by the same finger, in the same place. */
export const isSecondTap = (press, first) =>
  Math.hypot(press.pageX - first.pageX, press.pageY - first.pageY) < NEAR_POINTS;
