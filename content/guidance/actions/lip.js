export const LIP_ACTIONS = {
  "pouch-strength": [
    "pouch baseline",
    "Find the milligrams per pouch on your tin, and note it. Dots and words like “strong” differ between brands.",
  ],
  "pouch-one-tin": ["pouch baseline", "Collect the tins from your desk, bag and bedside, and keep just one open."],
  "pouch-day-tin": ["pouch firstCut|early", "When you get up, count out {limit}, and carry only those."],
  "pouch-stand-in": [
    "pouch firstCut|early",
    "Get some nicotine-free pouches or strong mints for the times in between.",
  ],
  "pouch-multipack": [
    "pouch early|halfway",
    "Cancel any repeat order, and buy a few days’ worth at a time, at the same strength.",
  ],
  "pouch-task": [
    "pouch early|halfway",
    "Choose one task that you always start with a pouch, and do its first 20 minutes without.",
  ],
  "pouch-flavour": ["pouch halfway|late", "Make your next tin a flavour that you like less, and no stronger."],
  "pouch-locker": [
    "pouch halfway|late",
    "Leave the tin in a locker, a coat or another room, so that each pouch takes a walk.",
  ],
  "pouch-last-tin": ["pouch last", "Count out the pouches that this step allows, and get rid of the rest."],
  "pouch-shops": ["pouch zero", "Close your account with any shop that sends you pouches or offers."],

  "snus-size": [
    "snus baseline",
    "Note your portion size and strength. If you use loose snus, keep each pinch the same size.",
  ],
  "snus-lid": ["snus baseline", "At bedtime, check the used portions in the lid against your log, then empty it."],
  "snus-day-tin": ["snus firstCut|early", "Each day, take {limit} from your supply, and leave the rest at home."],
  "snus-mix": ["snus firstCut|early", "Buy a tin of nicotine-free snus, for when it is only your lip that is asking."],
  "snus-no-roll": ["snus early|halfway", "Buy by the tin from now on, and never by the roll."],
  "snus-coffee": ["snus early|halfway", "Have one coffee or tea a day with an empty lip, from first sip to last."],
  "snus-freezer": [
    "snus halfway|late",
    "Clear any reserve out of the fridge and freezer, down to what this step allows.",
  ],
  "snus-lend": ["snus halfway|late", "Tell whoever you swap portions with that you are neither lending nor borrowing."],
  "snus-last-tin": ["snus last", "Count out this step’s portions, and write your quit date on the lid."],
  "snus-fridge": ["snus zero", "Put something that you like to eat on the shelf where the snus was."],

  "lip-other-side": [
    "lip early|halfway",
    "Put each {use} on the other side of your lip, so that you notice it is there.",
  ],
  "lip-bedside": ["lip early", "Move the tin away from your bed, and never doze off with one in."],
  "lip-meals": ["lip early|halfway", "After a meal, clear up and wait a quarter of an hour before any {use}."],
  "lip-ten-less": ["lip halfway|late", "Take each {use} out while it still has some taste, and bin it at once."],
  "lip-toothpicks": [
    "lip halfway|late",
    "Fill an empty tin with toothpicks or mints, and carry it in the usual pocket.",
  ],
  "lip-bare": ["lip late|last", "Spend one gap a day with nothing under your lip, not even a stand-in."],
  "lip-dentist": ["lip late", "Book a dental check for after your quit date, and mention any sore patches."],
  "lip-crunch": ["lip last|zero", "Stock up on things to chew: sugar-free gum, carrots, sunflower seeds."],

  "lip-desk": ["lip early", "Clear the tin off your desk or table. What you can see, you want."],
  "lip-travel": ["lip early", "Put the tin in the boot or the bottom of your bag before you travel."],
  "lip-exercise": ["lip early", "Do any walk, sport or chore with an empty lip."],
  "lip-calls": ["lip early|halfway", "Take the {use} out before calls and conversations, and leave it out afterwards."],
  "lip-water": [
    "lip early|halfway|late",
    "Keep ice-cold water near you, and hold a sip against your gum when it wants the tingle.",
  ],
  "lip-night-out": [
    "lip halfway|late",
    "Before you next go out, count what is left of that day’s limit, and take only that.",
  ],
  "lip-screen": ["lip halfway|late", "Get through one episode, match or game with nothing in."],
  "lip-honest-look": [
    "lip late",
    "The next time that you have a {use} anyway, note the minute when it stops doing anything for you.",
  ],
  "lip-offers": ["lip late", "Ask friends not to pass their tin your way, even if you ask."],
  "lip-till": ["lip late", "Get your everyday shopping somewhere other than where you buy {many}."],
};
