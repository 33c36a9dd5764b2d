// What people commonly notice: `[condition, what, detail, how long]`. A step shows one entry from each list that has
// any to fit, and steps that share a stage take turns through the entries.

const THE_CUT = [
  [
    "baseline",
    "No withdrawal yet",
    "Nothing is being taken away, so you should feel as you usually do.",
    "This whole step",
  ],
  [
    "zero",
    "Frequent cravings",
    "They can start within hours. Each passes in minutes, and they soon come further apart.",
    "Most frequent for 2 to 3 days",
  ],
  [
    "!baseline !zero smallCut",
    "A nudge at the old times",
    "A cut of this size tends to feel like something forgotten more than like withdrawal.",
    "A few minutes each time",
  ],
  [
    "!baseline !zero smallCut",
    "Watching the clock",
    "The end of each gap can drag until the new spacing becomes your usual one.",
    "The first few days",
  ],
  [
    "!baseline !zero !smallCut !bigCut",
    "Sharper urges",
    "They come mostly where a {use} used to be, then rise, level off and pass.",
    "Minutes each, for a few days",
  ],
  [
    "!baseline !zero !smallCut !bigCut",
    "Some restlessness",
    "You may feel fidgety towards the end of a gap. Moving about takes the edge off.",
    "The first few days",
  ],
  [
    "!baseline !zero bigCut !light",
    "A taste of withdrawal",
    "With {share} gone at once, you may be irritable or foggy. It is a sign of adjusting.",
    "Usually a few days",
  ],
  [
    "!baseline !zero bigCut !light",
    "Long gaps, louder urges",
    "An urge can come and go more than once before the next {use}. Each is its own short wave.",
    "Minutes each, for a few days",
  ],
  [
    "!baseline !zero bigCut light",
    "A hole in the routine",
    "Losing {share} is noticeable, though at your level it may be the moment that you miss most.",
    "Usually a few days",
  ],
];

const THE_PLACE = [
  [
    "baseline",
    "A different number from your guess",
    "Counting often turns up more than people expect, or fewer. Either is useful to know.",
    "Clear after about 3 days",
  ],
  [
    "firstCut",
    "Thinking about it more",
    "A limit puts nicotine on your mind. That comes from the counting, and it settles.",
    "The first few days",
  ],
  [
    "early",
    "An urge to save some up",
    "A good day can feel like credit for tomorrow. Each day’s limit stands alone.",
    "Comes and goes",
  ],
  ["early", "Uneven days", "One day is easy and the next is not, often because of sleep or stress.", "A day at a time"],
  [
    "early",
    "Wanting to skip ahead",
    "If it feels easy, enjoy it. Staying under the limit is always allowed.",
    "While the cuts are small",
  ],
  [
    "halfway",
    "The novelty wearing off",
    "The start is behind you and the end isn’t close. A flat patch here is ordinary.",
    "Comes and goes",
  ],
  [
    "halfway",
    "A shorter fuse",
    "Small things may annoy you more than they should. A walk or a bath helps.",
    "A few days after the cut",
  ],
  [
    "halfway",
    "More appetite",
    "Food may start to fill some of the gaps. Regular meals and water help.",
    "Can carry on past quit day",
  ],
  [
    "late",
    "Each one matters more",
    "With few left, you may look forward to them more. That doesn’t mean that you are going backwards.",
    "Until zero",
  ],
  [
    "late",
    "Patchy concentration",
    "Long tasks can be harder to settle to. Work in short bursts.",
    "A few days after the cut",
  ],
  [
    "late",
    "Hours when you forget",
    "You may look up and find that you haven’t thought about it for a while.",
    "More often from here",
  ],
  [
    "beforeZero",
    "Nerves about quit day",
    "Doubt, and even a little sadness, are common. You can go ahead without feeling ready.",
    "The days before zero",
  ],
  [
    "zero",
    "Mood and focus",
    "You may be irritable, low or distracted. See a doctor if a very low mood lasts over two weeks.",
    "Peaks in 3 days, fades over 2 to 4 weeks",
  ],
];

const THE_PRODUCT = [
  [
    "baseline lowStart",
    "No two days alike",
    "You may have none one day and several the next. Log it as it comes.",
    "This whole step",
  ],
  [
    "halfway|late tobacco !few",
    "Wanting two in a row",
    "After a long gap, one {use} may not feel like enough. Give it ten minutes to register.",
    "At the end of long gaps",
  ],
  [
    "halfway|late vape",
    "Checking for it",
    "Patting your pocket, or unease when the vape is in another room, is habit more than need.",
    "Eases as the gaps grow",
  ],
  [
    "halfway|late lip",
    "A slower start to tasks",
    "If a {use} meant “time to focus”, getting going without one can feel odd.",
    "The first minutes of a task",
  ],
  [
    "baseline tobacco !lowStart",
    "Some go unnoticed",
    "You may find a {use} in your hand with no memory of deciding. Add any that you miss in the Day log.",
    "Until logging is a habit",
  ],
  [
    "baseline vape !lowStart",
    "Losing count",
    "Vaping is easy to do without noticing. A fair estimate is much better than nothing.",
    "Until logging is a habit",
  ],
  [
    "baseline lip|medicine !lowStart",
    "Forgetting that one is in",
    "It can sit in your mouth through anything. Add any that you miss in the Day log.",
    "Until logging is a habit",
  ],
  [
    "!baseline !zero tobacco",
    "Puffing harder",
    "The body tries to get the same nicotine from fewer {many}. Catch it, and ease off.",
    "After each cut",
  ],
  [
    "!baseline !zero cigarette",
    "Other people’s smoke",
    "The smell, or someone getting up to go outside, can set off an urge from nowhere.",
    "A few minutes each time",
  ],
  [
    "!baseline !zero heated",
    "Missing the ritual",
    "Loading the stick and waiting for the buzz marked a pause, and you may miss that by itself.",
    "Fades with practice",
  ],
  [
    "!baseline !zero vape",
    "Reaching for nothing",
    "Your hand may go to the vape’s old place before you have felt any urge.",
    "Fades with practice",
  ],
  [
    "!baseline !zero vape",
    "Longer pulls",
    "Puffs tend to stretch when there are fewer of them. Keep them short.",
    "After each cut",
  ],
  [
    "!baseline !zero metered",
    "Running ahead",
    "The first quarter of the day tends to go fastest. If it does, slow the next one.",
    "The first few days",
  ],
  [
    "!baseline !zero lip",
    "An empty lip",
    "Your tongue may keep checking the spot. That is habit, and water or a mint quiets it.",
    "Fades with practice",
  ],
  [
    "!baseline !zero lip",
    "Holding on to each one",
    "You may leave a {use} in long after it is spent. Take it out at the usual time.",
    "After each cut",
  ],
  [
    "!baseline !zero gum",
    "A jaw with nothing to do",
    "Wanting to chew can outlast wanting nicotine. Ordinary gum covers it.",
    "Fades with practice",
  ],
  [
    "!baseline !zero lozenge",
    "Missing the tingle",
    "Your mouth may want the taste more than you want the nicotine. A strong mint comes close.",
    "Fades with practice",
  ],
  [
    "!baseline !zero medicine",
    "Worry about smoking",
    "If the {many} replaced cigarettes, cutting them can feel risky. Slow down if the worry turns into wanting.",
    "Around each cut",
  ],
  [
    "zero cigarette",
    "Cough, sleep and appetite",
    "Some people cough more at first, sleep lightly or get constipated. Many are hungrier.",
    "1 to 4 weeks; hunger for longer",
  ],
  [
    "zero !cigarette",
    "Sleep and appetite",
    "Light sleep, vivid dreams and constipation are possible, and many people are hungrier.",
    "1 to 4 weeks; hunger for longer",
  ],
];

const THE_PERSON = [
  [
    "firstCut|exactlyHalf|passesHalf !light !zero soonAfterWaking",
    "A strong pull on waking",
    "Nicotine runs low while you sleep, so the first wait may be the hardest of the day.",
    "Until you are up and busy",
  ],
  [
    "firstCut|last night",
    "A dip in the small hours",
    "Tiredness can pass for craving when you are up at night. Try food, light or movement first.",
    "Passes as you get moving",
  ],
  [
    "firstCut|last light",
    "More habit than withdrawal",
    "Your answers point to light dependence, so places and people may pull harder than your body does.",
    "A few minutes each time",
  ],
  [
    "firstCut moderate",
    "One or two hard moments",
    "Your answers point to moderate dependence. Much of the day may feel the same, with a few sticking points.",
    "The first few days",
  ],
  [
    "last|zero strong",
    "A harder finish",
    "Your answers point to strong dependence, so the last drops may bite. A pharmacist can suggest support.",
    "Hardest for about 3 days",
  ],
  [
    "zero light",
    "Urges out of the blue",
    "You may get off lightly in body, then be caught by a party or an old haunt.",
    "Now and then, for months",
  ],
  [
    "zero moderate",
    "Feeling safe too soon",
    "Once the worst is over, just one can seem harmless. Keep your plans going.",
    "The first 8 days above all",
  ],
];

export const EXPECTATIONS = [THE_CUT, THE_PLACE, THE_PRODUCT, THE_PERSON];
