import { SHORTHAND } from "../../content/coach/shorthand.js";
import { plainText } from "../input/typedText.js";

const LETTER_FOR = { 0: "o", 1: "i", 3: "e", 4: "a", "@": "a", $: "s", "*": "" };
const BREAKS = [".", ",", "and", "but"];
const LONGEST_WORD = 24;
const ONE_SLIP_FROM = 5;
const BY_SOUND_FROM = 7;

const shorthand = new Map(
  Object.entries(SHORTHAND).flatMap(([meaning, forms]) => forms.split(" ").map((form) => [form, meaning])),
);

function wordsOf(text) {
  const plain = plainText(
    String(text ?? "")
      .replace(/[´`]/g, "")
      .replace(/\n/g, " . "),
  )
    .normalize("NFD")
    .replace(/[\u0300-\u036f\u00ad'‘’ʼ]/g, "")
    .replace(/([a-z])([0134@$*])(?=[a-z])/g, (_, before, mark) => before + LETTER_FOR[mark])
    .replace(/(\d ?)kms\b/g, "$1km")
    .replace(/[$£€¥]/g, " money ")
    .replace(/(\d)[.,](?=\d)/g, "$1");
  const tokens = plain.match(/[a-z]+|\d+|[.!?;]+|[,:()–—]| - /g) ?? [];
  return tokens.map((token) => {
    if (/\w/.test(token)) return shorthand.get(token) ?? token;
    return /[.!?;]/.test(token) ? "." : ",";
  });
}

const squeezed = (word) => word.replace(/(.)\1+/g, "$1");
const soundOf = (word) =>
  squeezed(
    word
      .replace(/ph/g, "f")
      .replace(/z|c(?=[eiy])/g, "s")
      .replace(/c/g, "k"),
  ).replace(/(?!^)[aeiouyw]+/g, "a");
const withoutOneLetter = (word) => [...word].slice(1).map((_, at) => word.slice(0, at + 1) + word.slice(at + 2));
const withTwoSwapped = (word) =>
  [...word].slice(1).map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

/**
 * Returns a function that mends typos of `keyWords`: doubled or swapped letters in any, one wrong, extra or missing
 * letter in longer ones, and spelling by sound in the longest. `lookalikes` are real words that it must leave alone.
 */
export function spellerOf({ keyWords, lookalikes }) {
  const keys = keyWords.match(/\w+/g);
  const known = new Set([...keys, ...lookalikes.match(/\w+/g)]);
  const index = (least, formsOf) =>
    new Map(keys.filter((key) => key.length >= least).flatMap((key) => formsOf(key).map((form) => [form, key])));
  const jumbled = index(0, (key) => [squeezed(key), ...withTwoSwapped(key)]);
  const slipped = index(ONE_SLIP_FROM, (key) => [key, ...withoutOneLetter(key)]);
  const sounded = index(BY_SOUND_FROM, (key) => [soundOf(key)]);
  return (word) => {
    if (known.has(word) || word.length > LONGEST_WORD) return word;
    const slip = [word, ...withoutOneLetter(word)].find((form) => slipped.has(form));
    const bySound = word.length >= BY_SOUND_FROM ? sounded.get(soundOf(word)) : undefined;
    return jumbled.get(word) ?? jumbled.get(squeezed(word)) ?? slipped.get(slip) ?? bySound ?? word;
  };
}

const written = (words) => ` . ${words.filter((word) => word !== ",").join(" ")} . `;

/** A message as plain words with its typos mended: " . a stop stands between sentences . " */
export const readingOf = (text, spell) => written(wordsOf(text).map(spell));

/** Each clause of a reading, as a reading of its own. */
export const clausesOf = (reading) =>
  reading
    .split(/ (?:\.|and|but|because)(?= )/)
    .filter((clause) => /\w/.test(clause))
    .map((clause) => ` .${clause} . `);

/** Every way to read a message: with and without mending, with commas as stops, and with "Can't. Breathe." as one. */
export function readingsOf(text, spell) {
  const typed = wordsOf(text);
  const readings = [typed, typed.map(spell)].flatMap((words) => [
    words,
    words.map((word) => (word === "," ? "." : word)),
    words.filter((word, at) => word !== "." || !BREAKS.includes(words[at - 2] ?? ".")),
  ]);
  return [...new Set(readings.map(written))];
}
