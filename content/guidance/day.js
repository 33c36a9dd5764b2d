// The words of "Your day at this limit". The first entry that fits is used. Beside a step's own traits, conditions here
// can name `logs`, `bite`, `moreBlocks`, `alreadyFits` and `oneSlot`.

export const GAP_LABELS = [
  ["baseline metered", "Spread evenly, a quarter would last at least"],
  ["baseline", "Spread evenly, gaps would be at least"],
  ["metered oneSlot", "Make the quarter last at least"],
  ["metered", "Make each quarter last at least"],
  ["", "Between {uses}, leave at least"],
];

export const BITE_NOTES = [
  ["baseline oneSlot", "The time in the picture is only an example."],
  ["baseline", "There is no need to keep to this spacing yet. It shows what an even day would look like."],
  ["!bite", "No one time of day stands out, so expect to feel it a little throughout."],
  ["zero !logs moreBlocks", "Urges are likeliest {bite} and in your other risky hours, so have those times planned."],
  ["zero", "Urges are likeliest {bite}, so have that time planned."],
  ["!logs moreBlocks", "The cut is likely to bite most {bite}, and then in your other risky hours."],
  ["!logs", "The cut is likely to bite most {bite}."],
  [
    "alreadyFits",
    "Your recent days already fit this limit. Even spacing will bite most {bite}, when you usually have {usual}.",
  ],
  ["", "The cut will bite most {bite}, when you usually have {usual}."],
];

export const CEILING_NOTE =
  "These are ceilings, not times to use. Where you already wait longer or use less, carry on.";

export const NIGHT_NOTE =
  "This is a night schedule. The count still turns over at midnight, so one night falls on two days.";
