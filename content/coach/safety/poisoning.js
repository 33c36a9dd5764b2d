/** The ways in which a child or an animal, named by `who`, is said to have reached nicotine. */
const exposureOf = (who) => [
  `${who} ~ (@ingested|@handled) ~ @nicotine`,
  // Whatever the verb, unless they are only the reason for quitting, the company, or the one with an opinion.
  `<!(@beside)> ${who} !(@remarking) - @nicotine`,
  [who, `(@them|it) !(@remarking|is|was|s) ~ (a|an|my|the|some|#) .. @nicotine`],
  `${who} ~ (@ingested|@handled) .. (the|a) (whole|entire|full) (tin|pack|packet|box|bottle|can|tub|strip|lot)`,
  [
    `(vaping|smoking|smoke|vape|vapour|vapor) (around|near|next to|in front of) .. ${who}`,
    "harm*|toxic|poison*|dangerous|safe|bad|hurt*|ok|okay",
  ],
  `@nicotine ~ (in|from|out of|under) (my|the|our) ${who}`,
  [`${who} !(@remarking) (~ (@ingested|@handled) ..|_ (_)?) (it|one|some|them|#|a few|two|mine)`, "@nicotine"],
  [`${who} ~ (swallow*|ingest*|ate|eaten|chewed|drank|licked|sucked|got into)`, "@nicotine"],
  [who, "(@them|it) ~ (@ingested|(got|gotten|been) (into|hold|at|one|some))", "@nicotine"],
  [who, `(@their|${who}) (mouth|lip|eye|eyes|skin|face|hand|hands|nose|fur|paw|paws|coat|beak|bowl|cage)`, "@nicotine"],
  [`@nicotine ~ (@ingested|found|taken) by .. ${who}`],
  [`@liquid ... (on|over|onto) (my|the|our)? ${who}`],
  [
    who,
    "@nicotine",
    "missing|(chewed|torn|ripped) (up|open|apart|through|to)|shredded|(teeth|tooth|bite) marks|punctured|half eaten|(is|was|are|were) (open|empty|chewed|wet)|looks guilty",
  ],
  [
    `${who} ~ (@symptom|drool*|shaking|trembl*|twitch*|letharg*|drowsy|wobbly|acting (weird|strange|funny|odd))`,
    "@nicotine",
  ],
  [`@nicotine ... (toxic|poisonous|dangerous|harmful|safe|bad|hurt|harm|kill) .. ${who}`],
  `${who} ~ (swallow*|ingest*|poisoned)`,
  // In this app, a bottle or a tin needs no naming.
  `${who} !(@remarking) ~ (@ingested|knocked|spil*|opened|(got|been) (into|hold|at|in)) .. (my|the) (_)? @container`,
  `${who} ~ (ate|eaten|chewed|drank|licked|got into) (one|some|a few|#|something|mine|it|them) (of (them|mine|these|those)|.)`,
];

export const POISON_SIGNS = [
  ...exposureOf("@child"),
  "(i|ive|@adult) .. (swallowed|drank|drunk|ingested) .. (@nicotine|one|it)",
];

export const POISON_SIGNS_SHARED_WITH_PETS = [
  "(@liquid|tank|pod|cartridge|bottle) ... (soak*|seep*|leak*|ran|running) (through|into|down|all over) (my|me)|nicced*|niced out|(drank|swig*|sip*|gulp*) .. (spit|spitter|ashtray)",
  "(asleep|slept|woke) ... (pouch*|zyn*|snus|gum|lozenge*) ... (gone|missing|cant find)|@nicotine .. (instead of|thinking it was|mistook .. for) .. (drops|medicine|sweet*|candy|mint*|water)",
  "<!(this|that|the|is|its|of|pick your)> poison* !(myself)|poison (control|centre|center|line)|nic sick*|nicsick|nicotine (overdose|toxicity|sickness)",
  "overdos*|oded|(had|taken|took|used) (way|far)? too much nic*",
  "(swallow*|ingest*) & @nicotine",
  "(drank|drunk|drinking|sipped|swig*|gulp*|licked|mouthful|downed|chugg*|necked|tasted) .. @liquid|(gulp*|downed|washed) .. @nicotine",
  "(ate|eaten) (a|an|my|the|some|#) (used|whole)? (pouch*|cigarette*|butt*|snus|zyn*|pod)",
  "(@liquid|nicotine|leak*) ... (in|into|on|onto|over|down) .. (eye|eyes|skin|hand|hands|finger*|arm|arms|leg|legs|lap|face|mouth|lips|tongue|throat|myself|me .|cut)",
  ["(my|@their) (eye|eyes|skin)", "@liquid|tank|filling|coil"],
  "(mg|nic|vape) (stuff|bottle) ... (on|onto|over|down|in|into) my",
  "(covered|soak*|drench*|spil*|splash*|squirt*) & @liquid",
  "(@them|@adult) .. (ate|eaten|drank|swallowed) .. @nicotine",
  // A child or a pet may be given only by name or breed.
  "^ (my|the|our)? !(i|ive|im|id|we|just|have|has|and|but|so|then|only|already|also) _ (just|has|has just|have been)? (ate|eaten|licked|peck*|chewed (up|on|through|my)|got (into|hold of)) .. @nicotine",
  ["@symptom", "@use"],
  ["@queasy", "(after|from|since|because of) ... @use"],
  "@use ... (and|now|then|made|makes|making) .. @queasy",
  ["@queasy", "(too many|too much|chain*|back to back|in a row|at once|stronger|(two|three|#) .. together)"],
  [
    "(spil*|splash*|squirt*|leak*|broke|burst|dripp*|all over|got some) ... (skin|eye|eyes|hand|hands|face|mouth|finger*|me|myself|lap|leg|legs|arm|arms)",
    "@nicotine|mg|bottle",
  ],
  [
    "(went|slid|slipped|gone|go|fell|got) down (my throat|the wrong|the hatch)|gulped (it|one)|in my stomach",
    "@nicotine",
  ],
  ["@symptom", "after|since|strong*|tried|buzz*|rush"],
  ["nause*|queasy|(feel|feels|feeling|felt) .. sick !(of|and tired|about|with)", "@use"],
];

export const VET_SIGNS = [...exposureOf("@pet"), "@pet & xylitol", ["vet|vets", "@nicotine"]];
