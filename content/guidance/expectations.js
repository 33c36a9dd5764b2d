// What people commonly notice: `[condition, what, detail, how long]`. A step shows one entry from each list that has
// any to fit: the first that its plan has not had or, with `reuse`, the one that it had longest ago.

const THE_CUT = [
  [
    "baseline",
    "No withdrawal yet",
    "Nothing is being taken away, so you should feel as you usually do.",
    "This whole step",
  ],
  [
    "zero lowStart",
    "Cravings at the old moments",
    "From a small amount, they tend to come with your usual cues rather than all day. Each passes in minutes.",
    "Strongest for 2 to 3 days",
  ],
  [
    "zero !lowStart",
    "Frequent cravings",
    "The first may come only hours in. Each passes in minutes, and they soon come further apart.",
    "Most frequent for 2 to 3 days",
  ],
  [
    "!baseline !zero smallCut",
    "A nudge at the old times",
    "A cut of this size tends to feel less like withdrawal than like having forgotten something.",
    "A few minutes each time",
  ],
  [
    "!baseline !zero smallCut !pastPack",
    "Watching the clock",
    "The end of each gap can drag until the new spacing becomes your usual one.",
    "The first few days",
  ],
  [
    "!baseline !zero smallCut",
    "Running short late on",
    "A small cut is easy to ignore until the end of the day. Make it early on, and the rest feels as usual.",
    "The first few days",
  ],
  [
    "early smallCut",
    "Hardly any difference",
    "Some cuts slip by unnoticed. That is the plan working, and no reason to stop logging.",
    "Often the whole step",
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
    "!baseline !zero !smallCut !bigCut",
    "A harder second day",
    "Resolve carries the first day, and the cut can catch up with you after it. Keep that day light.",
    "Eases within a few days",
  ],
  [
    "!baseline !zero bigCut !light",
    "A taste of withdrawal",
    "With {share} gone at once, you may be irritable or foggy. That is common, and it eases.",
    "Usually a few days",
  ],
  [
    "!baseline !zero bigCut handful !single",
    "Long gaps, louder urges",
    "An urge can come and go more than once before the next {use}. Take each on its own: it passes in minutes.",
    "Minutes each, for a few days",
  ],
  [
    "!baseline !zero bigCut",
    "A hole in the routine",
    "A cut of {share} empties a familiar part of the day. You may miss the moment as much as the nicotine.",
    "Usually a few days",
  ],
  [
    "!baseline !zero bigCut",
    "Feeling on edge",
    "A big cut can leave you tense or fidgety. A short walk or a few slow breaths takes the edge off.",
    "Usually a few days",
  ],
];

const THE_PLACE = [
  [
    "baseline !beforeZero",
    "A different number from your guess",
    "Your log may come out above or below the amount that you gave. Either is useful to know.",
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
    "early smallCut",
    "Wanting to skip ahead",
    "If it feels easy, enjoy it. Staying under the limit is always allowed.",
    "While the cuts are small",
  ],
  [
    "halfway",
    "The novelty wearing off",
    "The start is behind you and zero is still ahead. A flat patch here is ordinary.",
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
    "late handful !single",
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
    "late handful",
    "Hours when you forget",
    "You may look up and find that you haven’t thought about it for a while.",
    "More often from here",
  ],
  [
    "late",
    "Broken sleep",
    "Some people wake more, or dream more, as nicotine falls. A calm last hour before bed helps.",
    "A few nights after the cut",
  ],
  [
    "late",
    "Second thoughts",
    "You may wonder whether this much less is enough. The thought is ordinary, and your reasons are the answer to it.",
    "Comes and goes",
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
    "On a small amount, company or a bad day can double it. Log it as it comes.",
    "This whole step",
  ],
  [
    "halfway|late tobacco handful !single",
    "Wanting two in a row",
    "After a long gap, one {use} may not feel like enough. Get up and do something for ten minutes.",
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
    "Some go unnoticed",
    "A {use} can go in while your mind is on something else. Add any that you miss in the Day log.",
    "Until logging is a habit",
  ],
  [
    "!baseline !zero tobacco",
    "Puffing harder",
    "The body tries to get the same nicotine from fewer {many}. If you catch yourself at it, ease off.",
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
    "The day’s vaping tends to go fastest at the start. If it does, slow down and the day can still come out right.",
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
    "You may be tempted to keep a {use} in for longer. That would undo the cut, so take it out on time.",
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
    "If you once smoked, cutting down can feel risky. If the worry turns into wanting a cigarette, talk to a pharmacist.",
    "Around each cut",
  ],
  [
    "!baseline !zero tobacco",
    "Empty hands",
    "On a call, at a bus stop or over a drink, your hands may miss it before you do. Give them something to hold.",
    "Fades with practice",
  ],
  [
    "!baseline !zero tobacco",
    "Something missing after food",
    "The end of a meal is a common cue. Getting straight up from the table takes the pull out of it.",
    "A few minutes each time",
  ],
  [
    "!baseline !zero cigarette",
    "Coffee and alcohol pulling harder",
    "A drink that always came with a cigarette keeps asking for one. Changing the drink or the seat helps.",
    "Fades with practice",
  ],
  [
    "!baseline !zero vape",
    "Missing the flavour",
    "Sometimes it is the taste or the throat hit that you want. Cold water or a strong mint can stand in.",
    "Fades with practice",
  ],
  [
    "!baseline !zero vape",
    "Other people’s clouds",
    "Seeing or smelling someone else’s vape can set off an urge from nowhere.",
    "A few minutes each time",
  ],
  [
    "!baseline !zero lip",
    "Patting for the tin",
    "Your hand may find the tin before you have decided anything. A different pocket buys you a moment.",
    "Fades with practice",
  ],
  [
    "!baseline !zero lip|medicine",
    "A pull after food or coffee",
    "If a {use} always followed, the last mouthful will ask for one. Get up and do the next thing.",
    "A few minutes each time",
  ],
  [
    "!baseline !zero medicine",
    "Unease without a spare",
    "Knowing that one is there can matter more than having it. Notice how often it comes home unused.",
    "Fades with practice",
  ],
  [
    "zero lowStart",
    "Small changes in the body",
    "You may sleep more lightly or feel hungrier, or notice nothing at all.",
    "1 to 4 weeks; hunger for longer",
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
    "firstCut|early !light soonAfterWaking",
    "A strong pull on waking",
    "Nicotine runs low while you sleep, so the first wait may be the hardest of the day.",
    "Until you are up and busy",
  ],
  [
    "!baseline !zero night",
    "A dip in the small hours",
    "Tiredness can pass for craving when you are up at night. Try food, light or movement first.",
    "Passes as you get moving",
  ],
  [
    "firstCut|last light",
    "More habit than withdrawal",
    "Your score is in the light band, so places and people may pull harder than your body does.",
    "A few minutes each time",
  ],
  [
    "firstCut moderate",
    "One or two hard moments",
    "With a moderate score, much of the day may feel the same. Expect a few sticking points, and plan for those.",
    "The first few days",
  ],
  [
    "last strong",
    "A harder finish",
    "Your score is in the strong band, so the last drops may bite. A pharmacist can suggest support.",
    "Hardest for about 3 days",
  ],
  [
    "zero light",
    "Urges out of the blue",
    "Even if the first days are easy, a party or an old haunt can catch you out later.",
    "Now and then, for months",
  ],
  [
    "zero !light",
    "Feeling safe too soon",
    "Once the worst is over, just one can seem harmless. Keep your plans going.",
    "The first 8 days above all",
  ],
];

export const EXPECTATIONS = [
  { entries: THE_CUT, reuse: true },
  { entries: THE_PLACE, reuse: true },
  { entries: THE_PRODUCT, reuse: true },
  { entries: THE_PERSON, reuse: false },
];
