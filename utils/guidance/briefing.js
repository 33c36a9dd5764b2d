import { OPENERS } from "../../content/guidance/changes.js";
import { LANDMARK_THEMES } from "../../content/guidance/themes/landmarks.js";
import { MIDDLE_THEMES } from "../../content/guidance/themes/middle.js";
import { situationsUpTo } from "./situation.js";
import { dealer, fill, firstFitting } from "./wording.js";

export const THEMES = { ...LANDMARK_THEMES, ...MIDDLE_THEMES };

/** The id of each situation's theme: the one thing that its step is about. */
export function themesOf(situations) {
  const deal = dealer(THEMES);
  return situations.map((situation) => deal(situation, { reuse: true }));
}

/** The theme's title and the briefing of the last of `situations`. */
export function briefingOf(situations) {
  const situation = situations.at(-1);
  const { title, text } = THEMES[themesOf(situations).at(-1)];
  return { title, briefing: `${firstFitting(OPENERS, situation)} ${fill(text, situation.words)}` };
}

export const briefingFor = (timeline, index, profile) => briefingOf(situationsUpTo(timeline, index, profile)).briefing;
