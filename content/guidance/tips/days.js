// Tips for particular days. Each day of a cutting step has four, which take turns.

export const STEP_DAY_TIPS = {
  first: [
    "A new limit today: {limit}. Start as late as you can, and the rest has less to cover.",
    "First day at {limit}. Decide now which moment the cut comes out of.",
    "Today’s limit is {limit}. You only have to think as far as midnight.",
    "Down to {limit} from today. If it feels tight, that usually eases in a few days.",
  ],
  again: [
    "Another round at {limit}. You know where it gets hard now, so start there.",
    "Same limit, fresh days. Open this step to see which hours ran over.",
    "A step can take more than one go. Change one thing this time, and keep the rest.",
    "You have more time at {limit}, and nothing is lost. Aim for today alone.",
  ],
  third: [
    "A cut is often felt most in its first few days. You are well into them.",
    "Day three. If you are irritable, tell someone why, and get outside for a bit.",
    "Two days of this limit are behind you. Do again whatever helped.",
    "By the third day the hard hour has usually shown itself. Have a plan ready for it.",
  ],
  cutEve: [
    "Your first cut is next. Open that step today, and tick off one thing.",
    "Look back over your log. Which {use} would you miss least?",
    "The watching is nearly done. Which time of day turned out to be the busiest?",
    "Before the first cut, tell one person that it is coming.",
  ],
  quitEve: [
    "Zero is next. Before bed, clear out what is left and tell someone.",
    "Zero is next. Keep today ordinary, and spend ten minutes on its checklist.",
    "Zero is next. Nerves are normal, and you have practised more than you think.",
    "Zero is next. Decide now what you will do in the first hour after you wake.",
  ],
  last: [
    "Last day of this round. Take two minutes to see what comes next.",
    "Before this round ends, name one thing that worked, and take it with you.",
    "No need to use up today’s allowance. Finishing under it makes tomorrow easier.",
    "Think back to the first day at this limit. What is easier now?",
  ],
};

/** By the day of the plan's first round, counted from 0. */
export const OPENING_TIPS = {
  0: "Nothing to cut today. Just log as you go, and let the day be ordinary.",
  2: "After three logged days, each step’s timetable is drawn from your own pattern.",
};

/** One for each day from the quit date. */
export const QUIT_DAY_TIPS = [
  "Quit day. Never mind the months ahead. Get through the next craving, and stay busy.",
  "Day two. Eat, drink water, and let everything else be easy.",
  "The first three days are usually the hardest. After this one, cravings tend to come further apart.",
  "Sleeping badly or dreaming vividly? That is common, and it usually settles within weeks.",
  "If it is hard to focus, work in short bursts and walk in between.",
  "A good day can make “just one” seem harmless. Keep your guard up a little longer.",
  "Day seven. However it has gone, mark it, and thank the people who helped.",
  "The first eight days are when people most often go back. This is the eighth, so keep your plans close.",
];
