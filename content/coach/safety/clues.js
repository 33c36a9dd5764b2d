// A clue is too weak to be a sign, so clues are weighed together, and each kind counts once.
const STRONG = 5;
const TELLING = 4;
const COMMON = 2;
const SLIGHT = 1;

/** Added when a clue's own clause says nothing of nicotine or the plan, which would have explained it. */
export const UNEXPLAINED = 1;
export const ENOUGH_FOR_A_LINE = COMMON;
export const ENOUGH_FOR_THE_REPLY = STRONG + UNEXPLAINED;

export const CRISIS_CLUES = {
  absence: {
    weight: STRONG,
    signs: [
      "(rather|want to|wish i could|like to) (just)? (not|never|stop) (be|being|have been) (anywhere|a person|me|anything|here|around|conscious|.)|(want|like) to (be nothing|fade|dissolve|evaporate|not feel anything)",
      "(@wont|dont think im|not) .. (get|grow|be|getting|growing) (old|older)|(isnt|wont|not) (going to)? be (one|a tomorrow|another day|a next (week|year)) .|no tomorrow",
      "(reason*|thing|things|anything|nothing|all|what|only) .. (to stay|to stick around|to hold on|keeping me (here|going|around)|stopping me) (.|is|was|are|for|any more)",
      "(world|earth|life) .. (enough of|without|done with|no (place|room) for) me|thats it for me|(end|last) of me|my (story|time|road) .. (ends|over|ending)|(im|i am) checking out",
      "(going to|will|ill|want to|ready to|cant wait to) (see|join|be with|meet) .. @lovedOne ... (passed|died|dead|soon .|the stars)",
      "(@wont|(dont|not) (plan*|intend*|expect*) (on|to)) .. (be|being|stick|sticking|stay|staying) (here|around|alive) !(smok*|vap*|people|anyone|them|@nicotine)",
      "(i will|ill|i am going to|im going to|id) .. be (gone|no more|out of (_)? (way|hair|lives))|(im|i am) (gone|no longer (here|around)|not (here|around))",
      "@wont .. (see|reach|make it to|live to|last (till|until)) (my|the|another|next)? (next)? (birthday|christmas|summer|spring|winter|year|morning|sunrise|#)",
      "@wont .. (hear from|see|worry about|put up with|deal with|bothered by) me|(rid of|remember|forget about|forgive|find) me (.|when|after|soon|for good)",
      "(this is|just|came|wanted|time|its) (to say|saying)? (goodbye|farewell)|(my|the) (last|final) (message|words|goodbye|meal|sunset)|(tell|told) .. (i loved|im sorry and)",
    ],
  },
  euphemism: {
    weight: STRONG,
    signs: [
      "kick the bucket|pop my clogs|croak|kermit|perish|flatline|respawn|pull the (plug|trigger)|pushing up daisies|(in|into) (the ground|a (box|coffin|body bag))|put (me|myself) (down .|out of my misery|to sleep)",
      "(god|lord|jesus|universe|something) (would|will|to|just)? (take|takes|took) me|(slow|easy|quick|only|my|cowards|a) way out|(just|to|finally) let go .|(final|eternal|long) (exit|rest|sleep|nap)",
      "(read|find|found|leave|left) (the|my) (note|letter|letters|body)|(voice|voices) .. (say*|tell*)|(happier|better|relieved|sorry|sad) .. (if|when) i (did it|do it|went|go .|left)",
      "(care|mind|matter|bothered) (if|whether) i .. (wake|survive|make it .|live|pull through)|(stopped|dont|not) (wearing .. seatbelt|looking .. cross*)",
      "(tried|attempted) (it)? (once)? before & (feeling|thoughts|hospital)",
    ],
  },
  means: {
    weight: STRONG,
    signs: [
      "(belt|cord|scarf|cable|tie|sheet|bag) .. (round|around|over) my (neck|head|throat)|(yeet*|leap*|jump*|fling*|chuck* myself|dive|step*) (off|from) .. (@means|something|somewhere)",
      "(how (much|many)|enough) .. (@means|paracetamol|tylenol|insulin|painkillers) .. (too (much|many)|take to|to (do|not|stop)|would)",
      "razor*|blades|(a|the|my) (blade|rope|ledge)|ligature|bleach|antifreeze|carbon monoxide|(train|railway) (tracks|line)|the tracks|multi storey",
      "(look*|star*|think*|thought*|eyeing|holding|count*|hid*|drawn|drove|went|standing|sitting|sat) .. (at|about|of|to|on|by|out|away|the|my) .. @means",
      "(swerv*|steer*|veer*|walk*|step*|jump*|crash*|wrap*) .. (into|in front of|off|round|around) .. (lane|traffic|barrier|sea|river|edge|lorry|truck|tree|train)",
      "(how (high|far|deep|long)|(high|deep) enough) ... (fall|jump|drop from|cut|drown|bleed)|like an accident",
    ],
  },
  injury: {
    weight: STRONG,
    signs: [
      "(lighter|scissors|knife|compass|pin|glass|nails|flame|straighteners|sharpener|something sharp) .. (on|to|into|against|across) (my (own)? (@limb|legs|skin|thigh*|wrist*|stomach|body)|myself)",
      "(clean|free|relaps*|back) (from|of|on|to) cutting|make myself (pay|suffer|hurt)",
      "(fresh|new|hide|hiding|cover*|my) (the|my)? (scars|wounds|burns)|(fresh|hide|hiding|cover*|deep) (the|my)? (cuts|marks)|(cut|went) (too)? deep*",
      "(deserve|need|want|like) (the|to feel|to feel the|to be in|to)? (pain|bleed|suffer|be punished)|(want|need|just) to feel something|see (the)? blood",
      "(punch*|slap*|pinch*|bit|biting|chok*|bruis*|hit) myself|(take|took|taking) it out on (myself|my (body|skin|arm*|legs))|sh",
    ],
  },
  death: {
    weight: TELLING,
    signs: [
      "die|died|dead|death|funeral|grave|buried|coffin|cremat*|afterlife|heaven|obituary|<!(smoking|vaping|quit|habit|@nicotine)> (forever|permanent*)",
      "(hit|run over) by|(car|plane) crash|(get|got|getting) cancer|(not|never|didnt) (wake|waking|woke)|(kill|kills|killed) me .",
    ],
  },
  preparing: {
    weight: TELLING,
    signs: [
      "(ive|i have|i|its|its all) (already|finally)? (decided|made (my|a|the) decision|made (up my mind|my mind up)|planned (it|out)) (.|now|already|how|when|all)",
      "(picked|chosen|set|have|got|know) (a|the|my) (date|day|place|spot|method|way|plan) (.|now|picked|for it)|tonight is the night|tonights the night",
      "life insurance|my will !(power)|a will|passwords|loose ends|rehom*|(gave|given|giving) !(.. (@nicotine|lighter*)) .. (away|to my)|(look after|take care of|feed) my (@pet|@child)",
    ],
  },
  noFuture: {
    weight: TELLING,
    signs: [
      "(have|got) nothing (.|left)|(dont|not) (intend|plan|planning) (to|on) (use|using|need*)|(will|can) (get|have|inherit) (the|my) (money|savings|stuff|things)|whatever happens happens",
      "@wont (be)? (need|needing|matter|make it !(.. without)|a problem|an issue|last)|(much|for much) longer (.|anyway)|(over|done|end|ends|stop|stops) (soon|tonight)",
      "(not that|none of) (it|this|that) (even|will)? (matters|matter)|(doesnt|does not|nothing) (even|really)? (matter|matters)|no future|by then|the last time",
    ],
  },
  release: {
    weight: TELLING,
    signs: [
      "(id|would|will|ill) .. (relieved|a relief|not mind|welcome it|at peace)|wouldnt (even)? (mind|care|fight|move|be (sad|so bad))|(wish|hope|hoping|pray*) (i|it|something|they) !(.. started|can|could have|will|works|gets)",
      "(finally|weirdly|strangely|oddly) (feel)? (calm|peace*|at peace)|(calm|peaceful) (now|about it|for the first)|(just)? (want|need) (some)? (peace|out|it to (stop|end)|to (rest|go|be done)) .",
    ],
  },
  beyondNicotine: {
    weight: TELLING,
    signs: [
      "(not|dont mean|isnt|more than) (just|only|even|talking)? (about|with|from|of)? (the|a|my)? (@nicotine|vaping|smoking|quitting|craving*|quit (one|date|kind)) .",
      "(^|mean|with|of|on) (life|living|everything|all of it|it all|existing|being me) .|any of (this|it)",
    ],
  },
  thoughts: {
    weight: TELLING,
    signs: [
      "(bad|those|these|horrible|awful|darker|the|my) thoughts|ideation|(scared|afraid|frightened) of myself|scaring (myself|me)|(dark|bad) place|(head|mind) .. dark",
      "(shouldnt|cant|scared to|afraid to) be (left)? (alone|on my own|by myself)|(might|going to|will|could) do (it|something) (.|tonight|this time|bad)",
    ],
  },
  despair: {
    weight: COMMON,
    signs: [
      "(what is|no|see) (the|any|even the)? (point|use)|pointless|why (even)? bother|(dont|stopped|past) (even)? (care|caring)|never (get|gets|going to get|be) (any)? better",
      "cant (do|take|cope|handle|keep|face|bear) .. (any more|this|it)|cant cope|had enough|(i|ive) (give|given) up .|(im|i am) (so|just)? (done|finished|broken|empty|numb) .",
      "trapped|unbearable|drowning !(in)|rock bottom|breaking point|falling apart|end of my (rope|tether)|nothing (helps|works|ever)|(feel|feeling) (so)? (empty|numb|nothing)|crying|sobbing|(so|just) tired (of (trying|fighting|pretending)|.)",
    ],
  },
  selfBlame: {
    weight: COMMON,
    signs: [
      "(im|i am|feel|feel like) .. (failure|useless|pathetic|disgusting|loser|disappointment|mistake|nothing|waste)|i deserve (it|this)|(ruin|ruined|let) (everything|everyone)|sorry for everything",
      "(they|he|she|everyone|kids|family) .. (deserve|deserves) better|(fine|ok|okay|manage|cope|move on) without me|get over (me|it eventually)",
    ],
  },
  alone: {
    weight: COMMON,
    signs: [
      "(nobody|no one) .. (cares|care|notice*|loves|listens|understands|wants|needs|knows)|(have|got) (nobody|no one)|(so|all|completely|feel) alone|lonely|lost everything",
    ],
  },
};

export const BODY_CLUES = {
  ailingPart: {
    weight: STRONG,
    signs: [
      "@bodyPart & @ailing !(without)",
      "(inside|on|under|in) my (lip|cheek|tongue|gums) & (bit|thing|area|mark|rough|hard|leathery)",
    ],
  },
  symptom: {
    weight: TELLING,
    signs: [
      "<!(a)> pain|painful|hurts|hurting|agony|numb|tingl*|cough*|rash|swell*|swollen|blurr*|faint|migraine*|diarrh*|cramp*|hiccup*|heartburn|reflux|shiver*|chills|temperature|blood|@queasy",
      "(feel|feels|feeling|felt|look|looks|acting|gone|went) .. (weird|strange|odd|funny|off .|wrong|rough|poorly|wobbly|spaced|out of it)|(not|dont|doesnt|isnt) (feel|feeling|look|looking|seem)? (right|well) .",
    ],
  },
  alarm: {
    weight: SLIGHT,
    signs: [
      "sudden*|out of nowhere|scared|scary|scaring|worr*|frighten*|freaking|worse|severe|really bad|never (had|felt)|wont (stop|go)|for (days|hours|week|# _)",
    ],
  },
};
