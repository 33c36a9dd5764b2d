import {
  HINTS,
  INTENTS,
  INTENT_SPELLING,
  INTENT_WORDS,
  LOOSE_INTENTS,
  SMALL_TALK,
  TIMED_GOODBYE,
  TIMED_GREETING,
} from "../../content/coach/intents.js";
import { finderOf, patternOf } from "./phrases.js";
import { clausesOf, readingOf, spellerOf } from "./reading.js";
import { mentionsPlan } from "./safety.js";

const CLAUSE_BREAK = / \. | (?:and|also|but|plus) (?=(?:how|when|what) )/;
const QUESTION = /^ \. (how|what|when|where|which|can i have (a|an|one|another|any)) /;
const SHORT_CLAUSE_WORDS = 4;
const LONG_CLAUSE_WORDS = 9;

const spell = spellerOf(INTENT_SPELLING);
const [greeting, goodbye] = [TIMED_GREETING, TIMED_GOODBYE].map((phrase) => patternOf(phrase, INTENT_WORDS));

/** Returns a function that gives the name of the first entry of `signsByName` that a reading fits. */
export function chooserOf(signsByName) {
  const finders = Object.entries(signsByName).map(([name, signs]) => ({ name, found: finderOf(signs, INTENT_WORDS) }));
  return (reading) => finders.find(({ found }) => found(reading))?.name;
}

const intentOf = chooserOf(INTENTS);
const fallbackOf = chooserOf({ ...SMALL_TALK, ...HINTS });

/** What a message is about, clause by clause: `{ intents, reading }`. No intents means that it was not understood. */
export function understand(text) {
  const reading = readingOf(text, spell).replace(greeting, " . hello . ").replace(goodbye, " . bye . ");
  const asked = reading.split(CLAUSE_BREAK).map((clause) => intentOf(` . ${clause} . `));
  const intents = [...new Set(asked.filter(Boolean))];
  return { reading, intents: intents.length > 0 ? intents : [fallbackOf(reading)].filter(Boolean) };
}

const wordsIn = (clause) => clause.match(/\w+/g).length;

function isPassedOver(clause) {
  const words = wordsIn(clause);
  const intent = intentOf(clause);
  if (words <= SHORT_CLAUSE_WORDS || (intent && QUESTION.test(clause))) return false;
  const aboutUse = ["craving", "slip", "over"].includes(intent);
  if (words >= LONG_CLAUSE_WORDS) return !(aboutUse && mentionsPlan(clause));
  return !(aboutUse || mentionsPlan(clause) || (intent && !LOOSE_INTENTS.includes(intent)));
}

/** Whether some clause is not about the plan. That needs no list of the endless ways to word distress. */
export const passesOverPartOf = (text) =>
  clausesOf(readingOf(String(text).replace(/,/g, "."), spell)).some(isPassedOver);

/** Whether a reading holds a statement of more than a few words. */
export const tellsSomething = (reading) =>
  clausesOf(reading).some((clause) => wordsIn(clause) > SHORT_CLAUSE_WORDS && !QUESTION.test(clause));
