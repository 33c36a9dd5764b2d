// Tips for particular days. Each day of a cutting step has four, which take turns.

export const STEP_DAY_TIPS = {
  first: [
    "A new limit today: {limit}. Let the {use} that you would miss least be the one to go.",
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

/**
 * For the day of a slip at zero and the day after, whichever of the two it is. They take turns by date, and there are
 * 15, so even daily slips bring none round within 14 days.
 */
export const SLIP_TIPS = [
  "A slip takes away nothing that you have done. Carry on from this hour.",
  "You logged the slip, and that took honesty. The next craving is a fresh one.",
  "Slips are common on the way to stopping for good. Be as kind to yourself as you would be to a friend.",
  "What came just before the slip? Name it, and write an if-then plan for next time.",
  "After a slip, the rest of the day still counts. You only have the next hour to think about.",
  "If the slip left any within reach, put it somewhere that takes effort to get to.",
  "A slip can make cravings louder for a while. They still pass in minutes, and Panic is there for them.",
  "Tell someone who is on your side about the slip. It weighs less once it is said.",
  "Your quit date stands, slip or no slip, and so does every step that brought you here.",
  "Were you hungry, tired or upset before the slip? Look after that first today.",
  "A slip shows you where the hard spot is. Change one thing about that place or that hour.",
  "There is nothing to make up for after a slip. Eat, rest, and let today be simple.",
  "After a slip, think of a craving that you did get through. What worked then will work again.",
  "A slip is no reason to go it alone. A pharmacist can tell you what support there is.",
  "Your reasons for stopping are as good as they were before the slip. Read them again today.",
];
