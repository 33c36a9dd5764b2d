import { EXPECTATIONS } from "../../content/guidance/expectations.js";
import { PACK_EXPECTATIONS } from "../../content/guidance/packNotice.js";
import { dealer, fill, packWording } from "./wording.js";

/** What people notice at the last of `situations`: from each list, one that the plan has not had if any fits. */
export function noticesOf(situations) {
  const last = situations.at(-1);
  return EXPECTATIONS.flatMap(({ entries, reuse }) => {
    const deal = dealer(entries);
    const place = situations.map((situation) => deal(situation, { reuse })).at(-1);
    if (place === null) return [];
    const [, title, text, lasts] = entries[place];
    const shown = { title, text, lasts, ...packWording(PACK_EXPECTATIONS, title, last) };
    return { ...shown, text: fill(shown.text, last.words) };
  });
}
