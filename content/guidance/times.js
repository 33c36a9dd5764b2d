// Ways of saying when. Today loads this file, so it stays small.

export const HOURS = "between {from} and {to}";

/** The first half of an if-then plan. */
export const CUES = { block: "If a craving comes {hours}", general: "If a craving comes" };

/** For a ticked action that has outlived the risky hours that it names. */
export const NO_RISKY_HOURS = { risky: "whenever it comes", riskyStart: "your hardest hour" };

/** How far off a step's end or start is. The first that fits is used. */
export const TIMINGS = [
  ["current oneDay", "Last day"],
  ["current", "{days} days left"],
  ["done oneDay", "Ended yesterday"],
  ["done", "Ended {days} days ago"],
  ["oneDay", "Starts tomorrow"],
  ["", "Starts in {days} days"],
];

/** Takes the place of the next step's timing once the current one is sure to be extended. */
export const DELAYED_TIMING = "After one more round";
