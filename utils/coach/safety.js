import { FIGURES_OF_SPEECH } from "../../content/coach/safety/figures.js";
import { SAFETY_SPELLING } from "../../content/coach/safety/spelling.js";
import { SAFETY_TOPICS } from "../../content/coach/safety/topics.js";
import { PET_CLAUSE, SAFETY_WORDS } from "../../content/coach/safety/words.js";
import { finderOf, patternOf } from "./phrases.js";
import { readingsOf, spellerOf } from "./reading.js";

const spell = spellerOf(SAFETY_SPELLING);
const figures = FIGURES_OF_SPEECH.map((phrase) => patternOf(phrase, SAFETY_WORDS, "g"));
const petClause = patternOf(PET_CLAUSE, SAFETY_WORDS, "g");
const mentionsChild = finderOf(["@child"], SAFETY_WORDS);
const topics = SAFETY_TOPICS.map(({ topic, text, signs, signsSharedWithPets = [] }) => ({
  topic,
  text,
  found: finderOf(signs, SAFETY_WORDS),
  foundInPerson: finderOf(signsSharedWithPets, SAFETY_WORDS),
}));
const vet = topics.find(({ topic }) => topic === "vet");

// Only the figure's own words go, so whatever else the message says is still read.
const withoutFigures = (reading) => figures.reduce((rest, figure) => rest.replace(figure, " - "), reading);

function rankOf(reading) {
  // A poisoned dog that vomits or collapses needs a vet, not an ambulance.
  const aboutPeople = vet.found(reading) && !mentionsChild(reading) ? reading.replace(petClause, " . ") : reading;
  const rank = topics.findIndex(({ found, foundInPerson }) => found(reading) || foundInPerson(aboutPeople));
  return rank === -1 ? topics.length : rank;
}

/** The fixed reply `{ topic, text }` for the most urgent topic that a message touches, or null. */
export function safetyReplyFor(text) {
  const urgent = topics[Math.min(...readingsOf(text, spell).map(withoutFigures).map(rankOf))];
  return urgent ? { topic: urgent.topic, text: urgent.text } : null;
}
