import { EXPECTATIONS } from "../../content/guidance/expectations.js";
import { dealer, fill } from "./wording.js";

/** What people notice at the last of `situations`: from each list, one that the plan has not had if any fits. */
export function noticesOf(situations) {
  const { words } = situations.at(-1);
  return EXPECTATIONS.flatMap(({ entries, reuse }) => {
    const deal = dealer(entries);
    const place = situations.map((situation) => deal(situation, { reuse })).at(-1);
    if (place === null) return [];
    const [, title, text, lasts] = entries[place];
    return { title, text: fill(text, words), lasts };
  });
}
