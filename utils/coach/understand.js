import {
  HINTS,
  INTENTS,
  INTENT_SPELLING,
  INTENT_WORDS,
  SMALL_TALK,
  TIMED_GOODBYE,
  TIMED_GREETING,
} from "../../content/coach/intents.js";
import { finderOf, patternOf } from "./phrases.js";
import { readingOf, spellerOf } from "./reading.js";

const CLAUSE_BREAK = / \. | (?:and|also|but|plus) (?=(?:how|when|what) )/;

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
