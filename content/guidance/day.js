// The words of "Your day at this limit". The first entry that fits is used. Beside a step's own traits, conditions here
// can name the flags that utils/guidance/dayAtLimit.js passes for that list.

export const SOURCES = [
  [
    "!logs",
    "From your answers and {statedHours}: {hours}. Your logs take over once you have {daysNeeded} recent days.",
  ],
  ["stated", "From your logs of the last two weeks, and {statedHours}: {hours}."],
  ["", "From your logs of the last two weeks. Active hours: {hours}."],
];

export const STATED_HOURS = { corrected: "the waking hours that you set", assumed: "assumed waking hours" };

export const ALL_DAY = "all day";

/** Takes the place of a gap that would be too short to time. */
export const HOURLY_LABEL = "In any hour, have at most";

export const GAP_LABELS = [
  ["baseline metered", "Spread evenly, a quarter would last at least"],
  ["baseline", "Spread evenly, gaps would be at least"],
  ["metered oneSlot", "Make the quarter last at least"],
  ["metered", "Make each quarter last at least"],
  ["", "Between {uses}, leave at least"],
];

export const WAIT_LABELS = [
  ["baseline", "After waking, your usual wait"],
  ["", "After waking, hold off for at least"],
];

/** The questionnaire asks for a range, so the baseline gives that range back rather than a figure. */
export const WAITS = [
  ["baseline lateStart", "Over {time}"],
  ["baseline", "Up to {time}"],
  ["", "{time}"],
];

/** A limit in puffs, as sessions. `full` counts those of the whole size, and `rest` is the puffs left over. */
export const SESSIONS = [
  ["oneSlot", "That is one session of up to {limit}."],
  ["oneFull", "That is one session of {session} puffs and one of {rest}, at most."],
  ["rest", "That is {full} sessions of {session} puffs and one of {rest}, at most."],
  ["", "That is {full} sessions of {session} puffs, at most."],
];

/** The picture in words, for one part of the day. Four hours are often less than a quarter of a pod, hence the shares. */
export const PARTS_OF_DAY = [
  ["metered none", "{hours}: none at this limit, usually {usualShare}% of your day’s vaping."],
  ["metered", "{hours}: about {plannedShare}% of this limit, usually {usualShare}% of your day’s vaping."],
  ["none", "{hours}: none at this limit, usually {usual}."],
  ["", "{hours}: up to {planned} at this limit, usually {usual}."],
];

export const RISKY_HOURS_NOTE = "Risky hours: {blocks}.";

export const ROUGH_AMOUNTS = [
  ["none", "none"],
  ["underOne", "less than {one}"],
  ["", "about {nearest}"],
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
