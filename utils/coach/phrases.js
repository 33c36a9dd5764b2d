// Compiles the phrase notation of content/coach/, which docs/coach.md describes. It is matched against the output of
// reading.js, where every word ends in a space. Gaps are bounded, so matching is linear in the message.
const gap = (word, most) => `(?:${word} ){0,${most}}`;
// People run clauses together without stops, so these words end one too.
const CLAUSE_OPENER = "(?:and|but|so|because|i|im|ive|id|lol|tbh|honestly|now|please|help|-)";
const SYMBOLS = {
  "(": "(?:",
  "!(": "(?!",
  "<!(": "(?<! (?:",
  ")>": "))",
  "..": gap("[^ .]+", 3),
  "...": gap("[^ .]+", 7),
  "~": gap("(?!(?:i|im|ive|id) )[^ ]+", 8),
  "-": gap("(?!(?:i|im|ive|id) )[^ .]+", 7),
  "#": "\\d+ ",
  _: "(?:[^ ]+ )",
  ".": `(?:\\. |(?=${CLAUSE_OPENER} ))`,
  "^": "(?<=(?:\\.| and| but) )",
};
const TOKEN = /@[a-zA-Z]+|\*?[a-z0-9]+\*?|<!\(|!\(|\)>|\.{1,3}|\S| /g;
const NEARBY = gap("[^ ]+", 5);

function sourceOf(phrase, lists) {
  return phrase.replace(TOKEN, (token) => {
    if (token.startsWith("@")) return `(?:${sourceOf(lists[token.slice(1)].replace(/,\s*/g, "|"), lists)})`;
    if (/^[*a-z0-9]/.test(token)) return `(?:${token.replace("*", "[a-z]*")} )`;
    return SYMBOLS[token] ?? token.trim();
  });
}

export function patternOf(phrase, lists, flags) {
  const [first, second] = phrase.split("&").map((side) => `(?:${sourceOf(side, lists)})`);
  return new RegExp(` (?:${second ? `${first}${NEARBY}${second}|${second}${NEARBY}${first}` : first})`, flags);
}

/** A test for any of `signs`. A sign is a phrase, or a list of phrases that must all appear, in any order. */
export function finderOf(signs, lists) {
  let compiled;
  return (reading) => {
    // On first use, so that starting the app does not pay for it.
    compiled ??= signs.map((sign) => [sign].flat().map((phrase) => patternOf(phrase, lists)));
    return compiled.some((patterns) => patterns.every((pattern) => pattern.test(reading)));
  };
}
