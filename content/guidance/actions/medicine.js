// Gum and lozenges are medicines. Nothing here gives a dose or a strength, or leans on the timetable.
export const MEDICINE_ACTIONS = {
  "med-pack-maximum": [
    "medicine pastPack",
    "Show a pharmacist your pack and your log, and ask about the amount that you use.",
  ],
  "med-course": [
    "medicine baseline",
    "If you stopped smoking in the last 12 weeks, ask a pharmacist before you cut down.",
  ],

  "gum-technique": [
    "gum baseline",
    "Read the pack again, and check your method: chew a little, then rest it in your cheek.",
  ],
  "gum-cut-strip": [
    "gum firstCut|early !pastPack",
    "Count out {limit} each day, still in their blisters, and carry only those.",
  ],
  "gum-drinks": [
    "gum firstCut|early",
    "Have no food or drink in the 15 minutes before a piece, so that it works as it should.",
  ],
  "gum-pockets": [
    "gum early|halfway",
    "Put ordinary gum in the pocket that you reach for, and the nicotine gum somewhere awkward.",
  ],
  "gum-plain-first": ["gum early|halfway", "When you want a piece, chew an ordinary one for ten minutes first."],
  "gum-desk": ["gum halfway", "Take the nicotine gum out of your desk and car, and leave mints there."],
  "gum-shorter": [
    "gum halfway|late",
    "Take each piece out a few minutes sooner than usual, and wrap it before you bin it.",
  ],
  "gum-jaw": ["gum late", "Give your jaw an hour off each day, with no gum of either kind."],
  "gum-last-strip": ["gum last", "Count out the pieces that this step allows, and put the box out of the way."],
  "gum-plain-stock": [
    "gum zero",
    "Buy a week of ordinary gum in two flavours. Keep it from pets: some sweeteners poison them.",
  ],

  "loz-technique": [
    "lozenge baseline",
    "Read the pack again, and check your method: let it dissolve, without chewing.",
  ],
  "loz-day-tube": [
    "lozenge firstCut|early !pastPack",
    "Carry just {limit} each day, in their own container, and leave the rest at home.",
  ],
  "loz-no-chain": ["lozenge firstCut|early", "Follow each lozenge with a glass of water, never with another lozenge."],
  "loz-rank": [
    "lozenge early|halfway",
    "List your daily lozenges from easiest to hardest, and cross off from the top.",
  ],
  "loz-mint-first": ["lozenge early|halfway", "When you want a lozenge, let a mint dissolve completely first."],
  "loz-bedside": ["lozenge halfway", "Move the lozenges from your bedside and desk to one high cupboard."],
  "loz-tea": ["lozenge halfway|late", "Replace one regular lozenge with a mint tea, sipped for just as long."],
  "loz-empty-mouth": ["lozenge late", "Spend an hour a day with nothing in your mouth, not even a mint."],
  "loz-last-tube": ["lozenge last", "Count out the lozenges that this step allows, and buy no more."],
  "loz-mint-stock": ["lozenge zero", "Buy a week of sugar-free mints, in a pack that looks nothing like the lozenges."],

  "med-small-box": ["medicine early|halfway", "Buy the small box next time, and cancel any repeat order."],
  "med-concentrate": [
    "medicine halfway|late",
    "Start one piece of hard work a day with only a glass of water beside you.",
  ],
  "med-smoking-check": [
    "medicine halfway|late",
    "If you used to smoke, ask yourself whether cigarettes are tempting again. If so, see a pharmacist before the next cut.",
  ],
  "med-short-trip": ["medicine late", "Run one errand a day with {kit} left at home."],
  "med-fallback": [
    "medicine last",
    "Agree with a pharmacist what you will do if you want to smoke after your quit date.",
  ],
  "med-leftovers": [
    "medicine zero",
    "Ask someone you trust to look after what is left, in its pack and away from children and pets.",
  ],

  "med-one-place": ["medicine early", "Gather {kit} from coats, bags and drawers into one place."],
  "med-out-of-sight": ["medicine early", "Keep the pack in a closed drawer. What you can see, you want."],
  "med-travel": ["medicine early", "On your next journey, keep only plain gum or mints within reach."],
  "med-after-food": ["medicine early", "Follow one meal a day with fruit or a toothbrush instead of a {use}."],
  "med-rate": ["medicine early|halfway", "For one day, score each urge out of 10, and let anything under 5 go by."],
  "med-water": [
    "medicine early|halfway|late",
    "Keep ice-cold water near you, for when your mouth wants something sharp.",
  ],
  "med-screen": ["medicine early|halfway|late", "Get through one episode or chapter with no {use}."],
  "med-crunch": [
    "medicine halfway|late",
    "Cut up carrots or apples ahead of time, for when it is your mouth that is restless.",
  ],
  "med-spare": [
    "medicine halfway|late",
    "If you carry a spare {use}, tape its pack shut, so that opening it is a decision.",
  ],
  "med-what-for": ["medicine late", "Write down what first made you start on {kit}, and whether it still applies."],
  "med-shopping-list": ["medicine late", "Take {kit} off your regular shopping list."],
  "med-honest-look": [
    "medicine late",
    "Note how you feel 20 minutes after a plain mint, and compare it with how you feel after a {use}.",
  ],
  "med-new-flavour": ["medicine late", "Find a plain gum or mint that tastes nothing like the nicotine kind."],
};
