/** Moments that set off a craving: the phrases that name each, and one thing to try. The first that fits is used. */
export const MOMENTS = {
  alcohol: {
    signs: [
      "alcohol|drinks|drinking|drunk|(a|i|to) drink|beer*|wine|pint*|pub|bar|party|parties|club*|going out|night out|wedding",
    ],
    tactic:
      "Alcohol and good company are where many slips happen. Make every other drink a soft one, tell one person that you are cutting down, and stay put when others step outside.",
  },
  company: {
    signs: ["friend*|mate|mates|partner|husband|wife|boyfriend|girlfriend|colleague*|coworker*|everyone|people|offer*"],
    tactic:
      "Tell the people around you that you are cutting down, ask them not to offer, and have your no ready before you need it.",
  },
  coffee: {
    signs: ["coffee*|tea|caffeine"],
    tactic:
      "Break the pairing with your drink: have it in another seat, from another cup, with something else in your free hand.",
  },
  stress: {
    signs: ["stress*|overwhelm*|argument|deadline*|upset"],
    tactic:
      "When stress builds, take the break without the nicotine: step outside, breathe out slowly a few times, or message someone.",
  },
  boredom: {
    signs: ["bored*|boring|hands|fidget*|hand to mouth"],
    tactic: "Keep a five-minute job or a puzzle ready for empty moments, and give your hands something else to hold.",
  },
  travel: {
    signs: ["commut*|driv*|car|traffic"],
    tactic:
      "Pack it out of reach before you set off, and change the route or what you listen to. Leave the app and breathing exercises until you have parked.",
  },
  meals: {
    signs: ["meal*|lunch*|dinner|breakfast|eating|eat|food"],
    tactic:
      "Get up as soon as you finish eating, and go straight to something else, such as your toothbrush or a short walk.",
  },
  work: {
    signs: ["work|shift*|office|break|breaks"],
    tactic: "Keep your breaks, but spend them somewhere else: walk round the block, or sit with people who don’t use.",
  },
  waking: {
    signs: ["morning*|wake|waking|first thing"],
    tactic:
      "Change the order of your morning, so that a shower or breakfast comes first, and keep nicotine out of the bedroom.",
  },
  night: {
    signs: ["evening*|tonight|night*|bed|bedtime"],
    tactic:
      "Pick a time when you are finished for the day, put everything in another room, and spend the evening in a different spot.",
  },
};

/** What people notice as they cut down or stop, with how long it tends to last and what helps. */
export const FEELINGS = {
  sleep: {
    signs: ["sleep*|insomnia|tired|exhausted|dream*"],
    note: "Broken sleep is common after a cut, and tends to settle within one to four weeks of stopping. A slow wind-down helps, as does a late evening without nicotine or alcohol.",
  },
  temper: {
    signs: ["irritab*|grumpy|cranky|snap*|moody|angry|restless|anxious|anxiety|on edge"],
    note: "Feeling tense or short-tempered is common after a cut, and tends to fade within two to four weeks of stopping. A brisk walk or a bath can take the edge off.",
  },
  mood: {
    signs: ["(feel|feeling|im) .. (low|down|sad|flat)"],
    note: "I’m sorry that you feel low. A dip is common, and company and things that you enjoy both help. If it is deep, or goes on for more than two weeks, please talk to a doctor.",
  },
  focus: {
    signs: ["concentrat*|focus*|fog|foggy"],
    note: "Poor concentration is common, and tends to clear within two to four weeks of stopping. Work in short stretches, and keep demanding jobs away from a step’s first days.",
  },
  hunger: {
    signs: ["hungry|hunger|appetite|weight|snack*"],
    note: "A bigger appetite is common, and can last for ten weeks or more after stopping. Keep water and light snacks nearby.",
  },
  digestion: {
    signs: ["constipat*"],
    note: "Constipation is common for a week or two after stopping. Plenty of water and fibre help.",
  },
  withdrawal: {
    signs: ["how long|when (do|will|does)|get (any)? (easier|better)"],
    note: "One craving usually passes within minutes, and each cut tends to settle in a few days. After stopping, the first three days are usually the hardest, and most effects fade over about a month.",
  },
};
