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

/** From `[condition, text]` pairs, every text that fits a situation, filled in. */
export const allFitting = (pairs, { traits, words }) =>
  pairs.filter(([condition]) => holds(condition, traits)).map(([, text]) => fill(text, words));

export const firstFitting = (pairs, situation) => allFitting(pairs, situation)[0] ?? null;
