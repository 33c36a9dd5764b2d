/** Word lists that the phrases below call on as @name. */
export const INTENT_WORDS = {
  thing: `cigarette*, smoke, smokes, rollie*, vape, puff, puffs, hit, hits, drag, pouch*, zyn*, snus, portion*, pod, pods,
    disposable*, stick*, heet*, gum, piece*, lozenge*, nicotine, nic, pack, packet`,
  use: "smoke, vape, use, have, take, puff, chew, light up",
  used: "smoked, vaped, used, puffed, chewed, had, took, lit",
  urge: "crav*, urge, urges, tempt*, fiend*, jones*, itching, hankering",
  limit: "limit*, allowance, quota, cap, target, max, maximum, goal",
  step: "step, stage, level, phase, drop, reduction, cut, stair",
  timeOfDay: "morning*, afternoon*, evening*, night*, weekend*",
  pace: "pace, speed, plan, steps, taper*, staircase, schedule, this, it, things",
};

/** What a message can be about. The first that fits a clause wins, so the narrower ones come first. */
export const INTENTS = {
  clinical: [
    "dose|doses|dosage|dosing|mg|milligram*|strength|nrt|nicotine replacement|diagnos*|symptom of|side effect*",
    "<!(rough|bad|tough)> (patch|patches)|cancer|copd|disease|illness|infection|disorder|adhd|lungs|doctor|pharmacist",
    "(is|are|its) .. (safe|safer|unsafe|dangerous|harmful|healthier|bad for)|what is wrong with me|rash|how much nicotine|(is|are) (it|this|that|they) (serious|something)|do i have (a|an) (condition|problem)",
  ],
  swap: [
    "(switch*|swap*|chang*|mov*|go back|going back) .. (to|for|onto) .. (@thing|vaping|smoking|stronger)",
    "(@thing|vaping|smoking) instead|stronger|chang* .. (product|unit|units)",
  ],
  bank: [
    "(carry|carries|roll|rolls) .. (over|forward)|rollover|bank|borrow*|unused|left over|leftover*|make up for",
    "(save|saving|keep) .. for (tomorrow|later|tonight|the weekend)|(use|using) (them all|it all|up the|the rest)",
  ],
  logging: [
    "(forgot*|forget*|missed|didnt|havent) .. (log*|track*|record*|tap*|add)|undo",
    "(log*|tap*|press*) ... (mistake|accident*|twice|wrong)|accidentally (log*|tap*|press*|add*)",
    "(delete|remove|edit|fix|correct|change|add) .. (log|logs|entry|entries)|how (do i|to|can i) (log|track|record)",
  ],
  win: [
    "^ (just|finally)? (resisted|beat|got through|made it|survived|stayed (under|within)|kept (to|under)|said no)",
    "(#|a|one|two|three|first|whole) (day*|week|month|hour*) (without|clean|free|(smoke|vape|nicotine) free|off)",
    "(no|zero|not had any|havent had (a|any)|without (a|any)|fewer|less) @urge|not @urge",
    "@urge .. (passed|gone|went away|is over|faded|eased)|it passed",
    "(i|ive) (just|finally)? (resisted|beat|rode|got through|made it|did it|managed|survived|stayed (under|within)|kept (to|under)|said no)",
    "(i|ive|^) (didnt|havent|did not|have not) (@use|@used|slip*|cave*|give in|go over|gone over) (.|today|all|any|a|at all|once|since|for|in)",
    "(walk*|running|water|exercise|breathing|it|that|dog) (really)? (helps|works|worked) (.|me|a lot|with)|proud|(feel|feeling|im|doing|going) (so|really)? (great|good|amazing|well|better) (.|today)",
  ],
  overRule: [
    "(if|when) i .. (go over|exceed|slip|mess up|cant (keep|stick|stay)|dont (keep|stick|stay)|miss)",
    "reset*|streak*|(start|starting) (over|again|from scratch)|lose .. progress|extend*|extension",
    "why .. (step|date|plan) .. (longer|move*|chang*|later|repeat*|pushed)",
  ],
  over: [
    "overshot|overshoot*|more than (i|im|i was|i am|my) (supposed|allowed|meant|limit)|(had|used|smoked|vaped) # .. limit (is|was) #",
    "(over|above|past|exceed*|blew|blown|broke|broken|busted) .. @limit",
    "(went|gone|am i|im|i am|go|going|was|been) (way|well|a bit|#|one|two)? over|overdid|overdone|too many|more than i (should|meant|planned)",
  ],
  slip: [
    "^ (oops|whoops|ugh|so|sorry|well|ok)? (i|ive)? (just)? (smoked|vaped|(had|used|bought) (a|an|one|two|three|some|#|a few) @thing)",
    "(and|but|then) (smoked|vaped|(bought|had|bummed) (a|an|one|some) @thing)|been (smoking|vaping|using) (all|again|loads|a lot|non stop|nonstop)|broke down|folded|buckled",
    "had a (sneaky|cheeky|crafty)|slip*|relaps*|laps*|caved|cracked|(gave|given) (in|into)|cheated|blew it|blown it|off the wagon|failed|ruined|guilty|ashamed|binge*",
    "(messed|screwed|fucked|mucked|cocked|stuffed|effed) (it)? up|couldnt (resist|help)|let myself down|bad (day|night|weekend)",
    "<!(have|did|many|much|what|since|if|when)> (i|ive) (just|only)? (@used|bought|bummed) (a|an|one|some|#|another|two|three|a few|a couple|again|my) (whole|few)? (@thing|.|last|at|today|yesterday|and|with|when)",
    "ended up (smoking|vaping|using|having|buying)|(smoking|vaping|using|smoked|vaped) again|^ (i)? (just)? (smoked|vaped)",
  ],
  pace: [
    "(steps|drops|cuts|plan|limit|limits) .. too (big|small|much|low|high|long|short|hard|strict)|(speed|slow) (this|it|things|the plan) (up|down)|make (it|this|the plan) (easier|harder)|(smaller|bigger|longer|shorter) steps",
    "pace|faster|slower|quicker|sooner|gentler|gentle|brisk|slow (down|it|things|the)|speed (up|it|things)|too (fast|slow*|quick*|steep|easy|aggressive)",
    "(pause|skip|hold|repeat|stay on|stay at|more time on) .. (@step|plan|week)|cold turkey|(quit|stop) (now|right now|today|early|earlier)",
    "(change|move|push|delay|bring|raise|increase|lower|adjust) (back|forward)? (my|the) (quit (date|day)|plan|@limit)",
  ],
  struggling: [
    "cant (do|keep doing|handle|take|manage) (this|it)|(this|it|its|quitting|today) .. (too|so|really) (hard|difficult|tough)|^ (too|so) hard|hate (this|it)|(scared|afraid|worried) .. (fail|wont|cant)|impossible|what is the point",
    "(want to|feel like|going to|might|i|about to) (give|giving) up (.|on|today|now)|struggling (.|today|a lot|so|right)|never (going to|be able to|manage)|(im|i am|feel|feel like) (a|such a|so)? (failure|weak|useless)",
  ],
  quitDate: [
    "big day",
    "(quit|quitting|stop|end|finish|zero|target|freedom) date|(when|what|which|until|till|to) !(prep*|get ready|do) .. (quit|zero|last) day !(feel|be like|like)",
    "<!(happens)> (when|how long|how many (days|week|steps)|what (day|date)|how far|how soon) !(.. (this|the|my|current) step) ... (quit|zero|0|free|finish*|done|clean|off|stop|stopped|to go)|how much (longer|further)",
    "when .. (plan|this|it) (end|ends|over|be over)|(days|week|steps) (are|do i have)? (left|to go|remaining)|how long (is|does|will) (my|the|this) (plan|take)",
  ],
  savings: ["sav*|money|cash|jar|spent|spend*|cost*|dollars|pounds|quid|euros|bucks|avoided|richer|wallet"],
  gap: [
    "gap|gaps|longest|how long (since|has it been|ago|have i (gone|been|lasted))|(when|time) .. (my|i|since) last|last (use|one|@thing)",
    "how long .. (wait|between|without)|how often|(space|spacing|spread) .. out",
  ],
  prepare: [
    "(tip|tips|advice) .. @step|prepar*|prep|(get|getting|be) ready|plan ahead|(do|doing) before|checklist|set myself up",
  ],
  expect: [
    "(feel|be) like .",
    "how (bad|hard|tough|rough) (will|is|does)|what (happens|will happen|is it like) (when|at|after|on|once)",
    "expect|withdraw*|symptom*|normal|(will|going to) .. (feel|be hard|be like|get (easier|harder|better|worse))|get (any)? easier|<!(@timeOfDay (are|is) (the)?)> hardest",
    "how long (do|does|will) ... last|when (do|will|does) .. @urge",
    "dream*|snacking|irritab*|grumpy|cranky|snappy|snapping|moody|angry|restless|anxious|anxiety|on edge|(cant|trouble|not|hard to) (i)? (sleep*|concentrat*|focus*)|insomnia|brain fog|foggy|hungry|hunger|appetite|weight|constipat*|headache*|tired|exhausted|(feel|feeling|im) .. (low|down|sad|flat)",
  ],
  craving: [
    "(think*|thought*) .. (about|of) (is)? (a|my)? (@thing|smoking|vaping)",
    "@urge|panic*|distract*|breathing|(climbing|up) the walls|losing my mind|going (crazy|mad|insane)|talk me (out|down)",
    "(want|need|fancy|dying for|gagging for|gasping for|desperate for|kill for|murder|could do with|go for|thinking (about|of)|miss) (a|an|my|another|some|just)? (@thing|one|smoking|vaping)",
    "(want|need|dying|about|going|desperate) to (@use .|smoke|vape|light up|cave|crack|give in|buy|have (one|a)|use)|feel like (smoking|vaping|using|a @thing)",
  ],
  risky: [
    "# (am|pm) .. (tough|hard|difficult|worst|when)",
    "(time*|hour*|when) ... (worst|toughest|watch out|careful)",
    "risk*|trigger*|danger (zone|time*|hour*)|(worst|hard|tough|weak|difficult|bad) (time*|hour*|moment*|spot*)|if then|(when|what time*) do i .. most",
    "(at|around|about|by|after|before|from|for|through|handle) # (#)? (am|pm|oclock)|morning*|wake|waking|coffee|lunch*|meal*|dinner|eating|afternoon*|evening*|<!(left|left for)> tonight|night*|bed|bedtime|commut*|driving|car|work",
    "stress*|bored*|alcohol|drink*|beer*|wine|pub|bar|party|parties|friends|mates|going out|wedding|hand to mouth|my hands|fidget*|offer*|(partner|husband|wife|boyfriend|girlfriend|everyone) .. (smok*|vap*|uses)",
  ],
  namedStep: ["(step|stage) (number)? #|(last|final|zero|first) (step|stage)"],
  tomorrow: ["tomorrow*"],
  next: [
    "next (@step|week|@limit|one)|@limit be next|(what is|what|whats) .. (next|coming|ahead)|upcoming|after this",
    "when ... (drop*|go down|goes down|chang*|lower*|reduc*|decreas*|step down|move on)|(step|stage) (end|ends|finish*)",
  ],
  yesterday: ["yesterday*"],
  week: [
    "(this|last|past|my|the) week|weekly|progress*|<!(had|used|smoked|logged)> so far !(today)|on track|average|overall|lately|recently|last (few|7|seven) days",
  ],
  staircase: [
    "staircase|schedule|(my|whole|full|the) plan|(all|my|many|the) .. steps|(what|which|current|this) (step|stage)|where am i !(at today|today)|how does (this|it) work",
  ],
  score: ["score|dependen*|how (addicted|hooked)|am i (addicted|hooked)"],
  motivation: [
    "motivat*|my (reason*|why)|why (am i|did i|i|should i|bother)|remind me|encourag*|pep talk|inspir*|cheer me|worth it|(quitting|doing this|stopping) for",
  ],
  today: [
    "@limit|left|spare|remaining|allowed|status|count|tally|total|todays|update|summary|stats|numbers",
    "how (many|much) .. (today|more|can i|have i|did i|do i|so far|a day)|how (am i|im|i am|is it|is today|is my day)|am i (doing|ok|okay|under|within)",
    "where (am i|do i stand)|(can|may|could|should) i .. @use|(what|how) about today|^ today .|what have i (had|used|smoked)",
  ],
  tip: [
    "tip|tips|advice|suggest*|ideas|trick*|what (should|can|do) i do|how (do i|can i|to) (cut|stay|stick|keep|cope|quit|stop|reduce)|help me",
  ],
};

/** Intents that one everyday word, such as "tonight", can set off in a clause that is about something else. */
export const LOOSE_INTENTS = ["struggling", "expect", "risky", "tomorrow", "yesterday", "week", "today", "tip"];

/** Weaker clues, tried last of all. */
export const HINTS = {
  struggling: ["hard|difficult|tough|struggl*|awful|brutal|torture|hell|miserable|sucks|fed up|nightmare|suffering"],
  today: ["today|rundown|number|how (we|are we|we are) doing|how (many|much)"],
  staircase: ["step|steps|plan|taper*"],
  quitDate: ["zero|quit day"],
};

/** Answered only when a message holds nothing else. */
export const SMALL_TALK = {
  about: [
    "(who|what) are you|are you .. (real|human|person|bot|robot|ai)|what (can|do) (you|i) (do|ask|know|help)|^ help .",
  ],
  thanks: ["thank*|cheers|ta|appreciate*|that (helps|helped)|helpful"],
  goodbye: ["bye|goodbye|goodnight|see you|talk (later|soon)|cya"],
  greeting: ["^ (hi|hello|hey|heya|hiya|howdy|sup|hullo|greetings|year old)|how are you|you there|what is up"],
  agreement: [
    "^ (ok|okay|k|alright|sure|yes|yeah|yep|cool|great|nice|fine|got it|will do|sounds good|makes sense|i will try) (then|coach)? .",
  ],
};

/** Greetings that name a time of day, which would otherwise read as a question about it. */
export const TIMED_GREETING = "good (morning|afternoon|evening)|^ (morning|evening) (coach|.)";
export const TIMED_GOODBYE = "good night|night night";

export const INTENT_SPELLING = {
  keyWords: `craving cravings limit allowance quit date next step steps saved savings money prepare expect risky slipped
    today tomorrow yesterday longest withdrawal staircase progress motivation cigarette cigarettes remaining faster
    slower pace many much left thanks hello hey hi score trigger relapsed`,
  lookalikes: `carving saves saver slept sleep sleepy sloped stops steep steeps stop store stove shaved served except
    expert export monkey honey quite quiet data late lift felt man may mann mush risk risks frisky slipper flipped
    skipped snipped sipped shipped scare scored scores sore shore fester foster fasten slow shower lower peace pack
    place hell hells think thinks tanks thank thanked limp remain remains tigger limits saving raving caving seeps
    father fatter save slave shave swore scope snore sores released shaving slapped sites stems reminding`,
};
