/** The trap to avoid at every step. The first that fits is used. */
export const CAUTIONS = [
  [
    "zero cigarette",
    "Even one cigarette can bring the cravings back. If it is getting too much, a pharmacist can suggest help.",
  ],
  [
    "zero vape",
    "Never fill the gap with cigarettes. If it ever comes down to one or the other, vape rather than smoke.",
  ],
  [
    "zero medicine",
    "Never fill the gap with cigarettes. Going back to {kit} is far better than smoking, and a pharmacist can advise.",
  ],
  ["zero", "Never fill the gap with cigarettes. If you feel close to smoking, talk to a pharmacist that day."],
  ["cigarette", "Don’t make up for fewer cigarettes with stronger ones or deeper drags. “Light” brands are no help."],
  ["heated", "Don’t make up for fewer sticks with stronger ones or harder puffs, and never top up with cigarettes."],
  [
    "vape",
    "Don’t make up the difference with stronger liquid, more power or longer puffs. Never top up with cigarettes: going over your limit is better than smoking.",
  ],
  [
    "lip",
    "Don’t make up for fewer {many} with stronger ones or two at once. Never top up with cigarettes: going over your limit is better than smoking.",
  ],
  [
    "medicine",
    "Don’t make up for fewer {many} with stronger ones or two at once. If you are tempted to smoke, talk to a pharmacist before you cut any further.",
  ],
];

/** Shown in place of the timetable and the amount to buy. */
export const PACK_NOTICES = {
  daily:
    "At {limit} a day, you are above the {dailyMaximum} that US packs allow, so this step has no timetable or amount to buy. Packs sold elsewhere may say something different. Go by yours, and talk to a pharmacist about the amount that you use.",
  spacing:
    "Spread over your hours, {limit} would come to more than the {sixHourMaximum} in six hours that US packs allow, so this step has no timetable or amount to buy. Follow your own pack, and talk to a pharmacist about spacing.",
};

export const SCOPE_NOTE =
  "This is a habit tool and gives no medical advice. A pharmacist or doctor can help with symptoms, medicines or pregnancy.";
