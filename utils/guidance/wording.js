import { UNITS } from "../../constants/products.js";
import { VOCABULARY } from "../../content/guidance/vocabulary.js";
import { formatQuantity } from "../format/amounts.js";

/** The placeholders that need only a unit and a limit. */
export const productWords = (unit, limit) => ({
  ...VOCABULARY[unit],
  many: UNITS[unit].many,
  limit: formatQuantity(limit, unit),
});

/** Puts values into a text's {placeholders}. A capital, as in {Kit}, capitalises the value. */
export const fill = (text, values) =>
  text.replace(/\{(\w)(\w*)\}/g, (_placeholder, initial, rest) => {
    const value = String(values[initial.toLowerCase() + rest]);
    return initial === initial.toLowerCase() ? value : value[0].toUpperCase() + value.slice(1);
  });

/** Whether a condition such as "early|halfway many !night" holds: a space means and, | means or, ! means not. */
export const holds = (condition, traits) =>
  condition
    .split(" ")
    .filter(Boolean)
    .every((term) => term.split("|").some((name) => (name[0] === "!" ? !traits.has(name.slice(1)) : traits.has(name))));

export const namesOf = (flags) => Object.keys(flags).filter((name) => flags[name]);

/** A situation with further traits and words, for texts that do depend on logs or extensions. */
export const withMore = (situation, flags, words) => ({
  ...situation,
  traits: new Set([...situation.traits, ...namesOf(flags)]),
  words: { ...situation.words, ...words },
});

/** The entry of `wordings` that stands in for a text while its step shows the pack notice. */
export const packWording = (wordings, key, { traits }) => (traits.has("packNotice") ? wordings[key] : undefined);

/** A situation for texts that depend on nothing but their own flags and words. */
export const caseOf = (flags, words) => withMore({ traits: [] }, flags, words);

/** From `[condition, text]` pairs, every text that fits a situation, filled in. */
export const allFitting = (pairs, { traits, words }) =>
  pairs.filter(([condition]) => holds(condition, traits)).map(([, text]) => fill(text, words));

export const firstFitting = (pairs, situation) => allFitting(pairs, situation)[0] ?? null;

/** From `[condition, ...wordings]`, the first that fits. Neighbouring steps take turns through its wordings. */
export function inTurn(entries, { index, traits, words }) {
  const [, ...wordings] = entries.find(([condition]) => holds(condition, traits));
  return fill(wordings[index % wordings.length], words);
}

/**
 * Hands out the keys of texts along a plan. Each call gives the first that fits and is unused, or with `reuse`
 * the one used longest ago. A step's share depends only on the steps before it.
 */
export function dealer(entries) {
  const unused = Object.keys(entries);
  const used = [];
  return ({ traits }, { reuse = false } = {}) => {
    for (const pile of reuse ? [unused, used] : [unused]) {
      const place = pile.findIndex((id) => holds(entries[id].when ?? entries[id][0], traits));
      if (place < 0) continue;
      used.push(...pile.splice(place, 1));
      return used.at(-1);
    }
    return null;
  };
}
