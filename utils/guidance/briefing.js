import { OPENERS } from "../../content/guidance/changes.js";
import { PACK_THEMES } from "../../content/guidance/packNotice.js";
import { LANDMARK_THEMES } from "../../content/guidance/themes/landmarks.js";
import { MIDDLE_THEMES } from "../../content/guidance/themes/middle.js";
import { situationsUpTo } from "./situation.js";
import { dealer, fill, inTurn, packWording } from "./wording.js";

export const THEMES = { ...LANDMARK_THEMES, ...MIDDLE_THEMES };

export const themeIn = (situation, id) => ({ ...THEMES[id], ...packWording(PACK_THEMES, id, situation) });

/** The id of each situation's theme: the one thing that its step is about. */
export function themesOf(situations) {
  const deal = dealer(THEMES);
  return situations.map((situation) => deal(situation, { reuse: true }));
}

/** The title, briefing and fallback of the last of `situations`. */
export function briefingOf(situations) {
  const situation = situations.at(-1);
  const { title, text, fallback } = themeIn(situation, themesOf(situations).at(-1));
  return {
    title,
    briefing: `${inTurn(OPENERS, situation)} ${fill(text, situation.words)}`,
    fallback: fill(fallback, situation.words),
  };
}

export const briefingFor = (timeline, index, profile) => briefingOf(situationsUpTo(timeline, index, profile)).briefing;
