/** `id: [condition, text]`, in order of preference. Ticks are stored by id, so an id never changes its meaning. */
export const TOBACCO_ACTIONS = {
  "cig-borrowed": [
    "cigarette baseline lowStart",
    "Log borrowed and shared cigarettes too. On a small number they change the picture.",
  ],
  "cig-rate": [
    "cigarette baseline !lowStart",
    "For one day, score each cigarette from 1 to 3 for how much you wanted it.",
  ],
  "cig-brought": [
    "cigarette baseline lowStart",
    "Notice whether you smoke more on days when you have your own pack with you.",
  ],
  "cig-gather": ["cigarette baseline", "Gather the packs and lighters from coats, bags and drawers into one place."],
  "cig-count-out": [
    "cigarette firstCut|early !overAPack",
    "Count out {limit} at the start of each day, and leave the rest of the pack at home.",
  ],
  "cig-day-packs": [
    "cigarette firstCut|early overAPack",
    "Set out {limit} at the start of each day, and put any others out of reach.",
  ],
  "cig-single-packs": [
    "cigarette firstCut|early !lowStart !overAPack",
    "Buy one pack at a time from now on, and stay with your usual brand.",
  ],
  "cig-no-cartons": [
    "cigarette firstCut|early overAPack",
    "Buy a day’s worth at a time, never a carton, and stay with your usual brand.",
  ],
  "cig-offers": ["cigarette firstCut|halfway lowStart", "Ask whoever you usually smoke with not to offer you one."],
  "cig-outside": [
    "cigarette early",
    "Move the ashtray outdoors, and make that the only place where you smoke at home.",
  ],
  "cig-car": [
    "cigarette early|halfway",
    "Clean out the car, or the bag that you travel with, and keep cigarettes out of it.",
  ],
  "cig-lighter": [
    "cigarette early|halfway",
    "Keep the lighter in a different room from the pack, so that each cigarette takes two trips.",
  ],
  "cig-no-phone": [
    "cigarette halfway",
    "Leave your phone and your drink indoors when you smoke, so that it is only a cigarette.",
  ],
  "cig-smokers-corner": [
    "cigarette late",
    "Find somewhere to take a break that is out of sight of the smokers’ corner.",
  ],
  "cig-other-hand": [
    "cigarette halfway|late",
    "When you do smoke, use your other hand. It is hard to do on autopilot.",
  ],
  "cig-no-halves": [
    "cigarette halfway|late",
    "Decide now not to save halves for later. Each time you light up counts as one.",
  ],
  "cig-coat": ["cigarette late", "Wash the coat that you smoke in most, and don’t smoke in it again."],
  "cig-shop": ["cigarette late", "Get your everyday shopping somewhere other than where you buy cigarettes."],
  "cig-one-lighter": ["cigarette late", "Get rid of every lighter but one."],
  "cig-last-pack": [
    "cigarette last",
    "Count what you have against what this step allows, and get rid of the extra now.",
  ],
  "cig-pharmacist": [
    "cigarette last|zero",
    "Tell a pharmacist your quit date and ask what could help. Name any medicines: stopping smoking changes how some work.",
  ],
  "cig-wash": ["cigarette zero", "Wash your bedding and coat, and air the rooms, so that quit day smells different."],
  "cig-caffeine": [
    "cigarette zero",
    "If you drink coffee, get some decaf in. With the smoke gone, caffeine has more effect, so plan on about half.",
  ],

  "heat-cigarettes": [
    "heated baseline",
    "If you also smoke cigarettes, log each as a stick, so that the total is true.",
  ],
  "heat-used-sticks": [
    "heated baseline",
    "Find a lidded bin for used sticks. Some hold a sharp metal strip that a child could swallow.",
  ],
  "heat-count-out": ["heated firstCut|early", "Count out {limit} each day, and carry only those."],
  "heat-charger": ["heated firstCut|early", "Move the charger out of the bedroom and away from where you sit."],
  "heat-single-packs": [
    "heated early",
    "Cancel any repeat order of sticks, and buy no more than a few days’ worth at a time.",
  ],
  "heat-apart": ["heated early|halfway", "Keep the sticks in one room and the device in another."],
  "heat-car": ["heated early|halfway", "Take the charging lead out of your car or work bag."],
  "heat-early-stop": ["heated halfway", "Take each stick out before the device tells you to, without puffing faster."],
  "heat-flavour": ["heated halfway", "Buy a flavour of stick that you like less, at the same strength."],
  "heat-mailing": ["heated halfway|late", "Unsubscribe from the maker’s emails, offers and app."],
  "heat-spare": ["heated halfway|late", "If you have a second device or holder, take it for recycling."],
  "heat-uncharged": ["heated late", "Leave the device switched off in a drawer between sticks."],
  "heat-warm-cup": [
    "heated late",
    "Make a hot drink at one of your old stick times. It is warm, and lasts about as long.",
  ],
  "heat-last-pack": ["heated last", "Count your sticks against what this step allows, and get rid of the extra now."],
  "heat-recycling": ["heated last", "Find out where the device can be recycled, so that it can go when you stop."],
  "heat-no-cigarettes": ["heated zero", "Check coats, bags and the car for stray sticks and old cigarettes."],
  "heat-pocket": ["heated zero", "Put a pen or a small bottle of water where you used to carry the device."],

  "tob-table": ["tobacco early", "Clear {kit} off tables and worktops. What you can see, you want."],
  "tob-standing": [
    "tobacco early",
    "Make the first ten minutes after you get home free of tobacco, and give them another job.",
  ],
  "tob-waiting": ["tobacco early", "Choose something else to do while you wait for a bus, a kettle or a friend."],
  "tob-reward": [
    "tobacco early|halfway",
    "Spot the {use} that marks the end of a task, and stretch or make a drink there instead.",
  ],
  "tob-walking": ["tobacco early|halfway", "Make it a rule not to have a {use} while you are walking anywhere."],
  "tob-night-out": [
    "tobacco halfway|late",
    "Before you next go out, count what is left of that day’s limit, and take only that.",
  ],
  "tob-mints": ["tobacco halfway|late", "Put mints or sugar-free gum in the pocket where you carry {kit}."],
  "tob-honest-look": [
    "tobacco halfway|late",
    "The next time that you have a {use} anyway, give it your full attention, and note what it was really like.",
  ],
  "tob-gifts": ["tobacco late", "Tell anyone who buys or lends you {many} that you would rather they didn’t."],
  "tob-old-spot": [
    "tobacco late",
    "Tidy the spot where you have most of your {many}, and put a plant or a chair in the way.",
  ],
  "tob-free-places": ["tobacco late", "List three places that you like where tobacco isn’t allowed, and visit one."],
  "tob-fresh-mouth": ["tobacco late", "Carry a toothbrush. A clean mouth makes the next {use} less inviting."],
};
