/** The trap to avoid at every step. The first that fits is used. */
export const CAUTIONS = [
  [
    "zero cigarette",
    "One cigarette tends to wake the wanting up again. If it is getting too much, a pharmacist can suggest help.",
  ],
  ["zero", "Never fill the gap with cigarettes. If it comes to that, going back a step is far better than smoking."],
  ["cigarette", "Don’t make up for fewer cigarettes with stronger ones or deeper drags. “Light” brands are no safer."],
  ["heated", "Don’t make up for fewer sticks with stronger ones or harder puffs, and never top up with cigarettes."],
  [
    "vape",
    "Don’t make up the difference with stronger liquid, more power or longer puffs. If you are tempted to smoke, vape instead and let the step take longer.",
  ],
  [
    "lip",
    "Don’t make up for fewer {many} with stronger ones or two at once. If you are tempted to smoke, have a {use} instead and let the step take longer.",
  ],
  [
    "medicine",
    "Don’t make up for fewer {many} with stronger ones or two at once. If you are tempted to smoke, follow the pack instead and let the step take longer.",
  ],
];

/** Shown in place of the timetable and the amount to buy. */
export const PACK_NOTICES = {
  daily:
    "{Limit} a day is more than the {dailyMaximum} that US packs allow, so this step has no timetable or amount to buy. Maximums differ by country: follow your own pack, and talk to a pharmacist about the amount that you use.",
  spacing:
    "Spread over your hours, {limit} would come to more than the {sixHourMaximum} in six hours that US packs allow, so this step has no timetable or amount to buy. Follow your own pack, and talk to a pharmacist about spacing.",
};

export const SCOPE_NOTE =
  "This is a habit tool and gives no medical advice. A pharmacist or doctor can help with symptoms, medicines or pregnancy.";
