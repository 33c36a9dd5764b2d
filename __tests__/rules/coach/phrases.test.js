import { INTENTS, INTENT_WORDS } from "../../../content/coach/intents.js";
import { SAFETY_TOPICS } from "../../../content/coach/safety/topics.js";
import { SAFETY_WORDS } from "../../../content/coach/safety/words.js";
import { finderOf, patternOf } from "../../../utils/coach/phrases.js";
import { readingOf } from "../../../utils/coach/reading.js";
import { labelled } from "./labelled.js";

const safetyPhrases = SAFETY_TOPICS.flatMap(({ signs, signsSharedWithPets = [], clues = {} }) =>
  [signs, signsSharedWithPets, Object.values(clues).map((clue) => clue.signs)].flat(3),
);
const readings = labelled("").map(([text]) => readingOf(text, (word) => word));

test.each([
  ["safety", safetyPhrases, SAFETY_WORDS],
  ["intent", Object.values(INTENTS).flat(), INTENT_WORDS],
])("skipping %s phrases whose words are absent never loses a match", (_, phrases, lists) => {
  const lost = phrases.flatMap((phrase) => {
    const [pattern, found] = [patternOf(phrase, lists), finderOf([phrase], lists)];
    return readings.filter((reading) => pattern.test(reading) && !found(reading));
  });
  expect(lost).toEqual([]);
});

test("a phrase with & has no bare |, since & would bind every alternative", () => {
  const outsideGroups = (phrase) => (phrase.includes("(") ? outsideGroups(phrase.replace(/\([^()]*\)/g, "")) : phrase);
  expect(safetyPhrases.filter((phrase) => phrase.includes("&") && outsideGroups(phrase).includes("|"))).toEqual([]);
});
