/**
 * Harmless wording that resembles a sign. Its words are set aside before the signs are looked for, so each phrase is
 * exact and has no gaps: it must never be able to swallow a word that matters.
 */
export const FIGURES_OF_SPEECH = [
  "(craving|cravings|urge|urges|withdrawal|withdrawals|boredom|step|limit) (is|are) (really|literally|absolutely|just)? killing me",
  "(weight|load) off my (chest|shoulders)|(get|getting|got) (this|it|something|that) off my chest",
  "pain in the (arse|ass|neck|butt|bum|backside)|kick* (my|its|some) butt",
  "change of heart|heart set on|(lose|losing|lost|take|by|at) heart !(attack*|pain*|rate|disease|problem*)|(breaks|breaking|broke) my heart|(all|bottom of) my heart|heart (isnt|is not|wasnt|not) in it|hand on heart",
  "breath of fresh air|(get|getting|got) some (fresh)? air|(bad|smokers|smelly) breath",
  "stroke of (luck|genius|midnight)",
  "(hard|bitter|tough) pill to swallow|swallow* my pride",
  "(shoot|shooting|shot) myself in the foot",
  "(plan|willpower|resolve|routine|motivation) (has|just|totally|completely)? collapsed",
  "(ate|eaten|eat|eats|eating|had|has) (their|his|her|my|our)? (breakfast|lunch|dinner|tea|supper)",
  "(had|has|having) a (tantrum|meltdown|bath|nap|party|birthday)",
  "a (little)? bit !(of)|no sweat|sweating (it|over)",
  "(orange|apple|fruit|cranberry|grapefruit) juice",
  "(rough|bad|tough|difficult) patch",
  "cold turkey|hot dog*|chest (day|press|of drawers)|pass* out (flyers|leaflets)|less (dizzy|breathless|wheezy)",
  "(keep|keeping|store|storing|lock|locked) (my|the|them|it) (@nicotine)? (locked)? (away|up|out of reach) (from|of) (my|the|our) (@child|@pet)",
  "(vape|battery|phone|pod|disposable|device) (just|has|is|is about to|is going to)? (die|died|dead)|wallet (is)? (bleeding|hurts|hurting)|box of (chocolates|biscuits|cereal)|(want|need) (a|an|my) @nicotine so bad it hurts",
  "(@adult|@them) (will|would|is going to|are going to) kill me if (@them) (find|finds|found) out",
  "(cost|costs|costing|costing me|costs me) an arm and a leg",
  "old habits die hard",
  "(bore*|sick|scare*|worr*|tired|frighten*) (me)? to death|(be|been) the death of me|(die|died|dying) (laughing|of boredom|of embarrassment)|to die for",
  "dead (tired|set|easy|hard|proud|chuffed|serious|on my feet|end)",
  "(could|would|id) die for (a|an|one|some)",
];
