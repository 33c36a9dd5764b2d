/** Changes to the day, chosen from the user's answers. */
export const ROUTINE_ACTIONS = {
  "log-reach": ["baseline", "Put this app on your home screen, where your thumb lands."],
  "zero-first-hour": [
    "zero",
    "Lay out what you need for the first hour of quit day, so that it starts without a pause.",
  ],
  "night-meal": [
    "night !zero !baseline",
    "Fix a time for a real meal in the middle of your night, and eat it away from {kit}.",
  ],
  "night-home": [
    "night !zero !baseline",
    "Plan a wind-down for the end of your night with no nicotine in it: food, a shower, a dark room.",
  ],
  "night-days-off": [
    "night halfway|late",
    "If your sleep flips on days off, decide how the limit will work. It still runs midnight to midnight.",
  ],
  "wake-order": [
    "soonAfterWaking late !medicine",
    "Plan what fills the {wait} after you wake: a shower, food, a walk.",
  ],
  "risky-ready": [
    "risky !riskyOnWaking !baseline !zero",
    "Just before {riskyStart} each day, put {kit} away and get a drink of water.",
  ],
  "ill-plan": [
    "ill halfway|late",
    "You use nicotine even when ill, so put together a sick-day kit: throat sweets, tea, something to watch.",
  ],
  "find-hard-hour": [
    "!risky !allRisky early|halfway",
    "Find your busiest hour in the Day log, and add it to your risky hours in Settings.",
  ],
  "narrow-hours": [
    "allRisky early|halfway",
    "You marked every hour as risky. Find the worst two or three in the Day log, and keep just those in Settings.",
  ],
  "move-daily": ["!baseline !zero", "Work out a brisk five-minute walk from your door, for when an urge won’t shift."],
  "snack-box": [
    "halfway|late|last",
    "Stock up on easy snacks, such as fruit and nuts. Hunger is easily taken for craving.",
  ],
  "puzzle-ready": [
    "early|halfway|late",
    "Put a falling-blocks puzzle game next to this app. A few minutes of it can crowd out a craving.",
  ],
  "soft-drinks": [
    "halfway|late",
    "If you drink alcohol, make every other drink a soft one. Alcohol makes a limit easy to forget.",
  ],
  "phone-calls": ["early|halfway !few", "Keep a pen and paper where you take calls, to give your hands a job."],
  "tense-release": [
    "halfway|late",
    "Learn one quick release: clench your fists and shoulders for five seconds, then let go.",
  ],
  "light-start": ["bigCut !zero", "Move any demanding jobs out of the first two days of this step."],
  "early-night": ["!baseline !zero", "Go to bed half an hour earlier for the first two days of this step."],

  "water-bottle": ["early|halfway|late", "Fill a water bottle when you get up, and take it wherever you go."],
  "regular-meals": [
    "early|halfway|late",
    "Plan regular meals for the first three days. Urges are louder on an empty stomach.",
  ],
  "new-route": ["early|halfway|late", "Try a different way to somewhere that you go often."],
  playlist: ["early|halfway|late", "Choose one song of about four minutes to be your waiting-it-out song."],
  "pocket-thing": ["early|halfway|late", "Find something small to fiddle with, and keep it in your pocket."],
  daylight: ["halfway|late", "Pick a time each day for ten minutes outdoors, with nothing in your hands."],
  "small-project": [
    "halfway|late",
    "Start something that you can pick up for five minutes: a jigsaw, a sketch, a drawer to sort.",
  ],
  "hard-task": ["halfway|late", "Move your most demanding task to the part of the day when you feel steadiest."],
  bath: [
    "halfway|late",
    "Set aside time for a bath or a long shower on the second day, when you may be most restless.",
  ],
  "exercise-date": ["late", "Arrange a swim, a ride or a long walk with someone during this step."],
  "stretch-break": [
    "early|halfway|late",
    "Pick three stretches that you can do anywhere, for when you can’t get out for a walk.",
  ],
  "rough-day-ahead": [
    "early|halfway|late",
    "Find the most awkward day of this step in your diary, and plan that one first.",
  ],
};

/** People, reasons and rewards. */
export const SUPPORT_ACTIONS = {
  "quit-date": ["baseline", "Put your quit date in your calendar, and tell one person who will be glad to hear it."],
  "three-people": ["last", "Ask three people if you can message them during your first days at zero."],
  "fill-quit-day": [
    "zero",
    "Plan quit day from waking to bed, with company for the hardest part and a treat at the end.",
  ],
  "ask-pharmacist": [
    "!light early|halfway !medicine",
    "Ask a pharmacist what support there is for cutting down. Take your log with you.",
  ],
  "name-helper": [
    "firstCut|early|halfway",
    "Choose one person to text when it is hard, and tell them what to say back.",
  ],
  "halfway-treat": ["halfway", "Choose a treat for the last day of this step, and book or buy it now."],
  "name-the-money": [
    "paid early|halfway|late",
    "Decide what the savings jar is for, and put a picture of it on your phone.",
  ],
  "three-reasons": ["early|halfway", "Write down three reasons for doing this, and keep them with {kit}."],
  "what-worked": [
    "halfway|late",
    "Write down what helped most in the step before, and do it on the first day of this one.",
  ],
  "no-thanks": [
    "halfway|late !medicine",
    "Settle on your words for turning down an offer, and say them once out loud.",
  ],
  "warn-household": [
    "late",
    "Tell the people closest to you that you may be short-tempered for a few days, and what helps.",
  ],
  "move-money": ["paid halfway|late", "Move what you have kept so far into a separate account or a real jar."],
  "ask-ex-user": ["early|halfway|late", "Ask someone who has given up nicotine what got them through."],
  "note-to-self": ["late", "Write a few lines to read on your second day at zero."],
  "what-is-better": ["halfway|late", "List two things that are already easier than when you began."],
  "show-staircase": [
    "early|halfway|late",
    "Show someone your staircase, and ask them to check in on the third day of this step.",
  ],
  "free-pleasure": ["early|halfway|late", "Put one thing that you enjoy in the diary for the second day of this step."],
  "ask-coach": ["early|halfway|late", "Tell the coach which moment of this step worries you most."],
  "house-rule": ["early|halfway|late", "Ask anyone who uses nicotine around you to keep theirs out of sight."],
  "plan-celebration": ["late", "Decide how you will mark your first week at zero, and who with."],
  "thank-helper": ["late", "Thank someone who has helped, and tell them how close zero is."],
  "quit-day-diary": ["late", "Look at what else falls in the week of your quit date, and move anything that can wait."],
  "read-debriefs": [
    "early|halfway|late",
    "Read your recent debriefs in Progress, and find what your easiest day had going for it.",
  ],
};
