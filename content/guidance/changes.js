// Lists of `[condition, text]`. docs/step-guidance.md explains conditions and placeholders.

export const STAGE_NAMES = {
  baseline: "Your starting point",
  firstCut: "The first cut",
  early: "Early on",
  halfway: "The middle stretch",
  late: "The home stretch",
  last: "Last before zero",
  zero: "Quit day and after",
};

/** A briefing's first sentence. The first entry that fits is used, and steps take turns through its wordings. */
export const OPENERS = [
  ["zero", "From here your limit is zero."],
  ["baseline", "You start where you are, at {limit} a day."],
  [
    "packNotice",
    "The staircase shows {limit} a day here, but your pack and a pharmacist come first.",
    "This step is drawn at {limit} a day, which may not fit your pack’s directions, so check with a pharmacist.",
  ],
  ["last", "Your last limit before zero is {limit} a day."],
  ["firstCut", "Your first cut takes you to {limit} a day."],
  ["exactlyHalf", "At {limit} a day, you are on half of what you began with."],
  ["passesHalf", "At {limit} a day, you are on less than half of what you began with."],
  ["late", "You are down to {limit} a day.", "The limit is now {limit} a day."],
  ["", "The limit moves to {limit} a day.", "This step takes you to {limit} a day."],
];

/** How big a cut really is, chosen in the same way. */
export const CUT_NOTES = [
  ["baseline", "No cut yet. This step is for seeing your day as it is."],
  ["zero", "This drop takes all that was left, so give it the most preparation."],
  [
    "steeper sameDrop",
    "The same drop as your first cut, but that took {firstShare} off your limit and this takes {share}. Expect to feel it more.",
    "The drop is the same as your first, but from a lower limit it comes to {share}, not {firstShare}. It is a bigger ask than it looks.",
    "You have made a drop of this size before. Then it was {firstShare} of your limit and now it is {share}, so go gently.",
  ],
  [
    "steeper",
    "Your first cut took {firstShare} off your limit. This one takes {share}, so expect to feel it more.",
    "At {share}, this is a bigger share than your first cut’s {firstShare}. You come to it with more practice, too.",
  ],
  [
    "bigCut",
    "Losing {share} in one go is a big step, however small the number looks.",
    "A cut of {share} is a real one. Give it an easy first few days if you can.",
  ],
  ["smallCut firstCut", "A small cut to start with, and enough to learn on."],
  ["firstCut", "Enough to notice, so decide beforehand where it will come from."],
  [
    "smallCut",
    "A small cut, but they add up: this one puts you {shareSoFar} below where you began.",
    "A small cut, and you have shown that you can make one.",
    "A small share of the step before. Steady cuts like this do most of the work.",
    "Small steps like this one bring you {shareSoFar} below your start. Give yourself credit for that.",
  ],
  [
    "",
    "Enough to notice, and it puts you {shareSoFar} below where you began. That is worth being proud of.",
    "You will probably feel this one. What got you through the last cut will help again.",
  ],
];

/** The promise that closes a step's checklist, chosen in the same way. */
export const PLEDGES = [
  ["packNotice", "Promise yourself one thing for this step: to log every {use}, and to know what your pack allows."],
  ["baseline", "Promise yourself one thing for this step: an honest log, whatever it shows."],
  ["zero medicine", "On quit day, say it to someone: “{iDont}.”"],
  ["zero", "On quit day, say it to someone: “{iDont}, and I’m not having even one.”"],
  [
    "firstCut",
    "Make it a promise. Write “no more than {limit} a day”, sign it, and put it where you will see it on waking.",
  ],
  ["last", "Give someone your word: “No more than {limit} a day, and then none.”"],
  [
    "",
    "Give your word to someone who is on your side: “No more than {limit} a day, for {days} days.”",
    "Say it aloud on the first day: “I’m leaving {habit} behind. For {days} days, my limit is {limit}.”",
    "Put this one in writing: “No more than {limit} a day.” Sign it, and keep it with {kit}.",
  ],
];
