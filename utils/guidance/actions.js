import { LIP_ACTIONS } from "../../content/guidance/actions/lip.js";
import { MEDICINE_ACTIONS } from "../../content/guidance/actions/medicine.js";
import { ROUTINE_ACTIONS, SUPPORT_ACTIONS } from "../../content/guidance/actions/personal.js";
import { TOBACCO_ACTIONS } from "../../content/guidance/actions/tobacco.js";
import { VAPE_ACTIONS } from "../../content/guidance/actions/vape.js";
import { PACK_ACTIONS } from "../../content/guidance/packNotice.js";
import { themeIn, themesOf } from "./briefing.js";
import { ACTIONS_A_STEP } from "./ticks.js";
import { dealer, fill, packWording } from "./wording.js";

const PRODUCT_ACTIONS = { ...TOBACCO_ACTIONS, ...VAPE_ACTIONS, ...LIP_ACTIONS, ...MEDICINE_ACTIONS };

export const ACTIONS = { ...PRODUCT_ACTIONS, ...ROUTINE_ACTIONS, ...SUPPORT_ACTIONS };

const ROUTINE_STAGES = ["early", "halfway", "late"];

const textOf = (id, situation) =>
  themeIn(situation, id).action ?? packWording(PACK_ACTIONS, id, situation) ?? ACTIONS[id]?.[1];

/** Four for each step: its theme's, one for the product, a change of routine or a second for the product, and support. */
function dealActions(situations) {
  const [product, routine, support] = [PRODUCT_ACTIONS, ROUTINE_ACTIONS, SUPPORT_ACTIONS].map(dealer);
  const themes = themesOf(situations);
  const reuse = { reuse: true };
  return situations.map((situation, index) => [
    themes[index],
    product(situation, reuse),
    (!ROUTINE_STAGES.includes(situation.stage) && product(situation)) || routine(situation, reuse),
    support(situation, reuse),
  ]);
}

/**
 * The `{ id, text, done }` of the last of `situations`. Where new answers or a new pace have changed the choice, ticked
 * actions stay and take the places of unticked ones.
 */
export function checklistOf(situations, tickedIds) {
  const situation = situations.at(-1);
  const dealt = dealActions(situations).at(-1);
  const ticked = tickedIds.filter((id) => textOf(id, situation));
  const kept = ticked.filter((id) => !dealt.includes(id));
  const displaced = dealt.filter((id) => !ticked.includes(id)).slice(ACTIONS_A_STEP - ticked.length);
  return dealt
    .map((id) => (displaced.includes(id) ? kept[displaced.indexOf(id)] : id))
    .map((id) => ({ id, text: fill(textOf(id, situation), situation.words), done: ticked.includes(id) }));
}
