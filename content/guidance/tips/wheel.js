// Ordinary days alternate between a tip for the product and one for the place in the plan. Every list holds eight,
// and no text appears twice, which is what keeps a tip from coming round again within 16 days.

const VAPE = [
  "A vape in your hand gets used. Put it somewhere that you have to stand up to reach.",
  "Keep puffs short. Long pulls can bring back the nicotine that you have just cut.",
  "Leave the vape outside the bedroom, and the day starts with a choice instead of a reflex.",
  "Change one thing at a time. While the amount comes down, keep the strength as it is.",
  "If cigarettes start to appeal, ease off the cuts. A longer step is far better than smoking.",
];

const LIP = [
  "When one comes out, leave your lip empty for a while. The pause is the practice.",
  "One at a time, at your usual strength. Doubling up undoes the cut.",
  "Carry today’s {many} and no more. A glance in the tin then shows how you are doing.",
  "Take it out before you lie down, even for a nap.",
  "Sometimes it is your lip asking and nothing else. Try a mint and see.",
];

const MEDICINE = [
  "Ask before each {use}: is this a craving, or does my mouth just want something?",
  "If smoking starts to appeal, slow down. Staying off cigarettes comes first.",
  "Keep the plain kind within reach and the nicotine kind a walk away.",
  "To a child, a {use} can look like a sweet. Keep the pack high up, away from children and pets.",
  "A pharmacist can answer your questions about {habit}, usually with no appointment.",
];

export const PRODUCT_TIPS = {
  cigarette: [
    "Watch for deeper drags. They take back what a cut gives you.",
    "Carry only today’s cigarettes. A full pack makes the limit feel like a suggestion.",
    "When others go out to smoke, take the break too, and walk the other way.",
    "You don’t have to finish a cigarette just because you lit it.",
    "A borrowed cigarette counts. Log it, and the picture stays true.",
    "Keep cigarettes apart from your phone and your drink. On their own, they are less interesting.",
    "“Light” cigarettes are no help: people just draw on them harder.",
    "Wash your hands after smoking. The smell on your fingers is a cue for the next.",
  ],
  heated: [
    "One stick at a sitting. When the device has finished, put it away.",
    "Charge the device somewhere that you never sit.",
    "A stick gives about as much nicotine as a cigarette, so each one skipped counts.",
    "If you smoke a cigarette, log it as a stick. Swapping isn’t cutting.",
    "Take only today’s sticks out with you.",
    "A stick lasts a few minutes, and so does an urge. Try spending them on the stairs.",
    "Used sticks can harm children and pets. Put them straight in a lidded bin.",
    "Going outside for every stick shows you which ones you really want.",
  ],
  puff: [
    ...VAPE,
    "Decide how many puffs before you pick it up, and log them as you put it down.",
    "A puff in passing still counts, and you hardly enjoy it. Those are the ones to lose.",
    "Lost count? Log your best guess. Near enough is useful.",
  ],
  pod: [
    ...VAPE,
    "Hold the pod up to the light before you vape. The level is your gauge.",
    "If the level drops early, slow down. The day can still come out right.",
    "Take out only what today’s limit allows, and leave the other pods at home.",
  ],
  disposable: [
    ...VAPE,
    "The puff count on the box is advertising. Go by how long a device lasts you.",
    "One device on the go at a time, or there is no telling what you have used.",
    "Buy the next one when this one is empty, and no sooner.",
  ],
  pouch: [
    ...LIP,
    "Compare tins by milligrams per pouch. One brand’s “medium” is another’s “strong”.",
    "Start the task first and decide about the pouch afterwards. You may forget to.",
    "A used pouch still holds nicotine. Bin it where children and pets can’t get at it.",
  ],
  snus: [
    ...LIP,
    "Leave the rest in the fridge. A portion that needs a walk gets a second thought.",
    "Try the other side of your lip. It feels odd enough to keep you aware of it.",
    "A nicotine-free portion can get you through a gap, and needs no logging.",
  ],
  gum: [
    ...MEDICINE,
    "Nicotine gum isn’t chewed like ordinary gum. Your pack shows how to rest it in your cheek.",
    "Food or drink just before a piece makes it work less well. Leave 15 minutes.",
    "Ordinary gum needs no logging. Have it as often as you like.",
  ],
  lozenge: [
    ...MEDICINE,
    "Lozenges are made to dissolve by themselves. If you want to crunch, make it a plain mint.",
    "Never follow one lozenge straight away with another. Have water in between.",
    "A plain mint takes nearly as long as a lozenge, which is often long enough.",
  ],
};

export const PHASE_TIPS = {
  watching: [
    "Log before rather than after. That small pause is already a change.",
    "Notice what happened just before you wanted it. That is the cue.",
    "Missed one? Add it in the Day log. A true record is worth more than a tidy one.",
    "Ask of one {use} today: did I enjoy that, or did it just happen?",
    "Look at your longest gap. What were you doing that made it easy?",
    "There is nothing to be good at yet. An ordinary day is the most useful kind.",
    "Notice who you are with when you use most, and when you use least.",
    "Try Panic once while you are calm, so that you know it when you need it.",
  ],
  early: [
    "The limit is a ceiling. If you don’t want a {use}, skip it.",
    "Later is easier to say than no. Put off the next {use} by ten minutes.",
    "What you don’t use today isn’t owed to you tomorrow. Let it go.",
    "A few minutes of brisk walking is one of the best-tested ways to shrink an urge.",
    "Let something else come first when you wake: water, daylight or a shower.",
    "Change one small thing about a usual moment: the seat, the cup or the route.",
    "It takes several days over the limit to move any dates. If today is one, log it and carry on.",
    "Tell one more person what you are doing. It gets more real each time.",
  ],
  halfway: [
    "Look back at your first limit. Today’s would have seemed a long way off.",
    "Hungry, tired or bored? Each can pass for a craving, and has a better answer.",
    "An urge levels off by itself. Watch one today as if it were someone else’s.",
    "Keep your breaks, even the ones that no longer have nicotine in them.",
    "Going out? Decide your number first, and take only that.",
    "Breathe out for longer than you breathe in, ten times. Then decide.",
    "The middle is the dull part. Dull and steady is how it gets done.",
    "Nicotine close to bedtime is linked with broken sleep. Try finishing earlier.",
  ],
  late: [
    "Every gap that you get through now is practice for zero.",
    "Meet one favourite moment without nicotine today. It makes the rest easier to leave.",
    "Near the end, the same drop is a bigger share of what is left. Go gently with yourself.",
    "Leave {kit} at home for one errand today.",
    "“I could just stay at this level” is a common thought. Look at your quit date again.",
    "Think of your hardest moment yesterday. Whatever got you through will work at zero.",
    "Try “{iDont}” in your head today, just to hear how it sounds.",
    "A few minutes of a visual puzzle can crowd out a craving.",
  ],
  free: [
    "A craving after days of quiet usually means an old cue, such as a place or a person. It passes like the others.",
    "Alcohol and good company catch many people out. Decide before you go.",
    "Hungrier than before? That is common, and can last a while. Keep easy snacks about.",
    "Look in Progress at how much you have gone without, and give yourself something for it.",
    "If you slip, log it and carry on from that hour. The days behind you still count.",
    "The first trip, party or row without nicotine is the hardest. The second is easier.",
    "If a low mood is heavy or lasts over two weeks, talk to a doctor.",
    "Thank someone who helped. It reminds you both how far this has come.",
  ],
};

/** These take the product's turn once there is nothing left to ration. */
export const AFTER_QUITTING_TIPS = [
  "Missing {habit} now and then doesn’t mean that you want to go back.",
  "“Just one” is how it usually starts again. None is easier than one.",
  "If a forgotten supply turns up in a coat or drawer, clear it out before an urge finds it.",
  "“{iDont}” is a complete answer. You owe nobody the story.",
  "Keep the breaks that {habit} used to give you. You still need the rest.",
  "Stress will come again. Know now what you will reach for instead of nicotine.",
  "Someone you know may be thinking of stopping too. Tell them what helped you.",
  "Think of one place where you no longer miss {habit}. There will be more.",
];
