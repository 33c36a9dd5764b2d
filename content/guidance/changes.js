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

/** A briefing's first sentence. The first that fits is used. */
export const OPENERS = [
  ["zero", "From here your limit is zero."],
  ["baseline", "You start where you are, at {limit} a day."],
  ["last", "{Limit} a day is your last limit before zero."],
  ["firstCut", "Your first cut takes you to {limit} a day."],
  ["exactlyHalf", "{Limit} a day is half of where you began."],
  ["passesHalf", "At {limit} a day, you are below half of where you began."],
  ["late", "You are down to {limit} a day."],
  ["", "The limit moves to {limit} a day."],
];

/** How big a cut really is. The first that fits is used. */
export const CUT_NOTES = [
  ["baseline", "No cut yet. This step is for seeing your day as it is."],
  ["zero", "This drop takes all that was left, so give it the most preparation."],
  [
    "steeper sameDrop",
    "The same amount as your first cut, but that was {firstShare} of your day and this is {share}. Expect to feel it more.",
  ],
  ["steeper", "Your first cut was {firstShare} of your day. This one is {share}, so expect to feel it more."],
  ["bigCut", "Losing {share} in one go is a big step, whatever the numbers look like."],
  ["smallCut firstCut", "A small cut, so that you can learn how cutting works."],
  ["smallCut", "A small share of the step before, but it takes you {shareSoFar} below where you began."],
  ["", "Enough to notice, so decide beforehand where it will come from."],
];

/** What to do about supplies, after the amount. The first that fits is used. */
export const BUYING_NOTES = [
  ["zero", "Put what you would have spent towards something that you want."],
  ["puff", "Puff counts on boxes are unreliable, so buy one refill at a time."],
  ["beforeZero !medicine", "Get rid of whatever is left on the night before quit day."],
  ["", "Count what you already have before you buy."],
];
