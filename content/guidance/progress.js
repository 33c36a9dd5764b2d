// The words of "How it is going". From `headlines`, the first that fits is used, and from `sentences`, every one.

/** The dates that an extension would move. The first that fits is used. */
export const MOVES = [
  ["zero", "its last day from {end} to {laterEnd}"],
  ["beforeZero", "your quit date from {quit} to {laterQuit}"],
  ["", "the next step from {next} to {laterNext}, and your quit date from {quit} to {laterQuit}"],
];

/** For the current step, whose round is one of: sure to be extended (`extends`), sure not to be (`settled`), or `open`. */
export const OUTLOOK = {
  headlines: [
    ["extends", "This step will get more time"],
    ["settled", "Your dates hold"],
    ["anyOver", "{daysOver} over, and no dates have moved"],
    ["extended", "No days over in this round"],
    ["", "No days over so far"],
  ],
  sentences: [
    ["extends", "With {daysOver} over, it gains {days} days when this round ends. That moves {moves}."],
    ["settled", "It takes {needed} days over to extend a step, and too few are left for that. This one ends on {end}."],
    ["open oneMore", "If 1 more day goes over, this step gains {days} days."],
    ["open !oneMore anyOver", "If {more} more days go over, this step gains {days} days."],
    ["open !anyOver", "If {more} days go over, this step gains {days} days."],
    ["open", "That would move {moves}."],
    ["zero !settled", "Your quit date stays as it is."],
    ["extends", "Nothing is lost."],
  ],
};

/** For a past step. `keptTo` means that every day was logged and within the limit. */
export const REVIEW = {
  headlines: [
    ["anyUnlogged oneLogged", "Within the limit on {within} of 1 logged day"],
    ["anyUnlogged", "Within the limit on {within} of {logged} logged days"],
    ["oneLogged", "Within the limit on {within} of 1 day"],
    ["", "Within the limit on {within} of {logged} days"],
  ],
  sentences: [
    ["!zero", "You averaged {mean} a day."],
    ["zero anyUse", "You logged {total} in all."],
    ["keptTo baseline", "You now have a true picture to cut from."],
    ["keptTo !baseline !zero !packNotice", "You kept to it every day. Well done."],
    ["keptTo zero", "Not one, on any day. You did that."],
    ["extended", "It took {rounds} rounds, and you stayed with it."],
    ["anyUnlogged", "{unlogged} had nothing logged."],
  ],
};

export const UNLOGGED_REVIEW = {
  headline: "Nothing was logged in this step",
  text: "The plan carried on as scheduled.",
};
