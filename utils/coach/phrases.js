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

// Last first, so that they can be popped in order.
const tokensOf = (phrase) => phrase.match(TOKEN).reverse();
const isWord = (token) => /^[*a-z0-9]/.test(token);
const listed = (token, lists) => lists[token.slice(1)].replace(/,\s*/g, "|");

function sourceOf(phrase, lists) {
  return phrase.replace(TOKEN, (token) => {
    if (token.startsWith("@")) return `(?:${sourceOf(listed(token, lists), lists)})`;
    if (isWord(token)) return `(?:${token.replace("*", "[a-z]*")} )`;
    return SYMBOLS[token] ?? token.trim();
  });
}

export function patternOf(phrase, lists, flags) {
  const [first, second] = phrase.split("&").map((side) => `(?:${sourceOf(side, lists)})`);
  return new RegExp(` (?:${second ? `${first}${NEARBY}${second}|${second}${NEARBY}${first}` : first})`, flags);
}

const needsOfList = new Map();

/** What a phrase cannot match without, as choices, each a list of needs. A need is some text, or more choices. */
function needsOf(tokens, lists) {
  const choices = [[]];
  for (let token = tokens.pop(); token && !token.startsWith(")"); token = tokens.pop()) {
    const needs = choices[choices.length - 1];
    if (token === "|") choices.push([]);
    else if (token === "?") needs.pop();
    else if (isWord(token)) needs.push(` ${token} `.replace(/ \*|\* /, ""));
    else if (token.startsWith("@")) {
      const list = lists[token.slice(1)];
      if (!needsOfList.has(list)) needsOfList.set(list, needsOf(tokensOf(listed(token, lists)), lists));
      needs.push(needsOfList.get(list));
    } else if (token.endsWith("(")) {
      const group = needsOf(tokens, lists);
      if (token === "(") needs.push(group);
    }
  }
  return choices;
}

const meets = (reading, need) =>
  typeof need === "string" ? reading.includes(need) : need.some((all) => all.every((each) => meets(reading, each)));

/** Returns a function that gives a phrase's pattern, or null for a reading that lacks its words. */
function lazyPatternOf(phrase, lists, flags) {
  let needs, pattern;
  return (reading) => {
    needs ??= phrase.split("&").map((side) => needsOf(tokensOf(side), lists));
    // Compiling is the slow part, and a message has the words of very few phrases.
    return needs.every((need) => meets(reading, need)) ? (pattern ??= patternOf(phrase, lists, flags)) : null;
  };
}

/** A test for any of `signs`. A sign is a phrase, or a list of phrases that must all appear, in any order. */
export function finderOf(signs, lists) {
  const lazy = signs.map((sign) => [sign].flat().map((phrase) => lazyPatternOf(phrase, lists)));
  return (reading) => lazy.some((phrases) => phrases.every((patternFor) => patternFor(reading)?.test(reading)));
}

/** Returns a function that puts `replacement` wherever a reading has one of `phrases`. */
export function replacerOf(phrases, lists, replacement) {
  const lazy = phrases.map((phrase) => lazyPatternOf(phrase, lists, "g"));
  return (reading) =>
    lazy.reduce((rest, patternFor) => {
      const pattern = patternFor(rest);
      return pattern ? rest.replace(pattern, replacement) : rest;
    }, reading);
}
