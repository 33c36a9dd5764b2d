// How much to buy. In each list, the first entry that fits is used.

export const NOTHING_TO_BUY = "No more to buy";

export const AMOUNTS_TO_BUY = [
  ["oneDay", "At most {amount} for today"],
  ["begun", "At most {amount} for the {days} days left"],
  ["", "At most {amount} for {days} days"],
];

/** The amount as shops sell it. Where none fits, the amount says it all. */
export const SHOP_TERMS = [
  ["inPacks spare", "That is {packs} of {size}, with {spare} to spare."],
  ["inPacks", "That is {packs} of {size}."],
  ["partUsed", "That means opening {opened}."],
];

/** What to do about supplies, after the amount. */
export const BUYING_NOTES = [
  ["zero paid", "Put what you would have spent towards something that you want."],
  ["zero", "If someone else supplies you, tell them that you have stopped."],
  ["puff", "Puff counts on boxes are unreliable, so buy one refill at a time."],
  [
    "beforeZero !medicine",
    "Use what you already have first. Anything spare would only be there to tempt you on quit day.",
  ],
  ["", "Count what you already have before you buy."],
];
