// Wordings for a step that shows the pack notice, where the usual ones would endorse the limit, time its use or say how
// much to carry. They replace a text after it has been chosen, so its tick stays and no other step changes.
import { LANDMARK_THEMES } from "./themes/landmarks.js";

/** By theme id, the parts that differ. */
export const PACK_THEMES = {
  "watch-medicine": LANDMARK_THEMES["watch-past-pack"],
  last: {
    text: "Use these {days} days as a dress rehearsal, so that nothing on quit day is new. Practise thinking of yourself as someone who has stopped.",
  },
  "no-favourites": {
    text: "A {use} at a favourite moment can come to seem precious. Try meeting one such moment without, and see that it is still a good moment.",
    action: "Name the {use} that you look forward to most, and plan something else for that moment.",
    fallback: "If the favourite is too hard, start with the second favourite.",
  },
  "long-stretch": {
    text: "Each time you leave {kit} behind and come back fine, you need nicotine nearby a little less.",
  },
  "days-off": {
    text: "A routine does some of the work for you. Days off have less shape, and habit fills the space. Plan those days in advance.",
    fallback: "If the plan falls through, go for a walk without {kit}.",
  },
  bargaining: { fallback: "If the voice is persuasive, tell a pharmacist what it says." },
  "bad-day": {
    text: "Sooner or later a day goes wrong. Decide now what you will do, while it is easy to think.",
    fallback: "If the day gets away from you, log it as it was. What your pack says holds on bad days too.",
  },
  boredom: {
    text: "Every day has odd minutes with nothing in them, and boredom is easily taken for craving. It helps to have something ready that needs no thought to start.",
  },
  "before-bed": {
    title: "Wind down another way",
    text: "Nicotine in the last few hours before bed is linked with broken sleep. Give the end of your day something else to lean on, and you may rest better for it.",
    action: "Choose a way to wind down with no nicotine in it, such as a warm drink or a book.",
  },
};

/** By action id. */
export const PACK_ACTIONS = {
  "gum-cut-strip": "Keep the gum in its own pack, so that the directions are always with you.",
  "gum-last-strip": "Ask a pharmacist about the gum that you will have left on quit day.",
  "loz-day-tube": "Show a pharmacist the times in your Day log, and ask about spacing your lozenges.",
  "loz-last-tube": "Ask a pharmacist about the lozenges that you will have left on quit day.",
  "night-days-off": "If your sleep flips on days off, ask a pharmacist how your pack’s directions apply.",
  "soft-drinks": "If you drink alcohol, make every other drink a soft one. Alcohol makes it easy to lose count.",
};

/** What people notice, by its usual title. */
export const PACK_EXPECTATIONS = {
  "Watching the clock": {
    title: "Reaching without thinking",
    text: "A {use} can be on its way before you have felt any urge. Logging first gives you a moment to choose.",
  },
  "Running short late on": {
    title: "Wanting more when tired",
    text: "Urges can be louder at the end of a long day. Food, water or a rest may be what you need.",
  },
  "Some restlessness": { text: "You may feel fidgety now and then. Moving about takes the edge off." },
  "Long gaps, louder urges": {
    title: "Louder urges",
    text: "An urge can come and go more than once. Take each on its own: it passes in minutes.",
  },
  "An urge to save some up": { text: "A good day can feel like credit for tomorrow. Each day stands alone." },
  "Wanting to skip ahead": { text: "If it feels easy, enjoy it, and tell the pharmacist that too." },
  "A strong pull on waking": {
    text: "Nicotine runs low while you sleep, so the first urge may be the day’s strongest.",
  },
};
