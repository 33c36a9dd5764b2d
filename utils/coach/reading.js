import { SHORTHAND } from "../../content/coach/shorthand.js";
import { plainText } from "../input/typedText.js";

const LETTER_FOR = { 0: "o", 1: "i", 3: "e", 4: "a", "@": "a", $: "s", "*": "" };
const LONGEST_WORD = 24;
const ONE_SLIP_FROM = 5;
const BY_SOUND_FROM = 7;

const shorthand = new Map(
  Object.entries(SHORTHAND).flatMap(([meaning, forms]) => forms.split(" ").map((form) => [form, meaning])),
);

function wordsOf(text) {
  const plain = plainText(text.replace(/[´`]/g, "").replace(/\n/g, " . "))
    .normalize("NFD")
    .replace(/[\u0300-\u036f\u00ad'‘’ʼ]/g, "")
    .replace(/([a-z])([0134@$*])(?=[a-z])/g, (_, before, mark) => before + LETTER_FOR[mark])
    .replace(/(\d)[.,](?=\d)/g, "$1");
  const tokens = plain.match(/[a-z]+|\d+|[.!?;]+/g) ?? [];
  return tokens.map((token) => (/\w/.test(token) ? (shorthand.get(token) ?? token) : "."));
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

/** A message as typed and, if that differs, with its typos mended: " . plain words . with a stop for each sentence . " */
export function readingsOf(text, spell) {
  const words = wordsOf(String(text ?? ""));
  const unbroken = words.filter((word) => word !== ".");
  // "Can't. Breathe." is one sentence.
  const staccato = unbroken.length <= 2 * (words.length - unbroken.length);
  const forms = staccato ? [unbroken, words] : [words];
  return [
    ...new Set([...forms, ...forms.map((form) => form.map(spell))].map((reading) => ` . ${reading.join(" ")} . `)),
  ];
}
