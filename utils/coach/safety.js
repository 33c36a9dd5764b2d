import { CHAT_LENGTH } from "../../constants/limits.js";
import { ENOUGH_FOR_A_LINE, ENOUGH_FOR_THE_REPLY, UNEXPLAINED } from "../../content/coach/safety/clues.js";
import { FIGURES_OF_SPEECH } from "../../content/coach/safety/figures.js";
import { SAFETY_SPELLING } from "../../content/coach/safety/spelling.js";
import { SAFETY_TOPICS } from "../../content/coach/safety/topics.js";
import { PET_CLAUSE, SAFETY_WORDS } from "../../content/coach/safety/words.js";
import { finderOf, replacerOf } from "./phrases.js";
import { clausesOf, readingsOf, spellerOf } from "./reading.js";

const finder = (signs) => finderOf(signs, SAFETY_WORDS);

const spell = spellerOf(SAFETY_SPELLING);
// Only the figure's own words go, so whatever else the message says is still read.
const withoutFigures = replacerOf(FIGURES_OF_SPEECH, SAFETY_WORDS, " - ");
const withoutPets = replacerOf([PET_CLAUSE], SAFETY_WORDS, " . ");
const mentionsChild = finder(["@child"]);
const topics = SAFETY_TOPICS.map(({ signs, signsSharedWithPets = [], clues = {}, ...reply }) => ({
  ...reply,
  found: finder(signs),
  foundInPerson: finder(signsSharedWithPets),
  clues: Object.values(clues).map((clue) => ({ weight: clue.weight, found: finder(clue.signs) })),
}));
const vet = topics.find(({ topic }) => topic === "vet");

export const mentionsPlan = finder(["@nicotine|@plan"]);

const literalReadingsOf = (text) => readingsOf(text, spell).map(withoutFigures);

function weightOf(clues, reading) {
  const present = clues.filter(({ found }) => found(reading));
  const unexplained = (clause) => present.some(({ found }) => found(clause)) && !mentionsPlan(clause);
  return present.reduce((sum, { weight }) => sum + weight, clausesOf(reading).some(unexplained) ? UNEXPLAINED : 0);
}

function rankOf(reading) {
  // A poisoned dog that vomits or collapses needs a vet, not an ambulance.
  const aboutPeople = vet.found(reading) && !mentionsChild(reading) ? withoutPets(reading) : reading;
  const rank = topics.findIndex(
    ({ found, foundInPerson, clues }) =>
      found(reading) || foundInPerson(aboutPeople) || weightOf(clues, aboutPeople) >= ENOUGH_FOR_THE_REPLY,
  );
  return rank === -1 ? topics.length : rank;
}

/** The fixed reply `{ topic, text }` for the most urgent topic that a message touches, or null. */
export function safetyReplyFor(text) {
  const urgent = topics[Math.min(...literalReadingsOf(text).map(rankOf))];
  return urgent ? { topic: urgent.topic, text: urgent.text } : null;
}

/** A line that points to help, for a message that sounds hopeless or unwell but gets no fixed reply. */
export function helpLineFor(text) {
  const readings = literalReadingsOf(text);
  const heard = ({ weight, found }) => weight >= ENOUGH_FOR_A_LINE && readings.some(found);
  return topics.find(({ clues }) => clues.some(heard))?.line;
}

/** `reply` and then `line`, if there is one. It is the reply that is cut when both do not fit. */
export function endingWith(reply, line) {
  if (!line) return reply;
  const ending = `\n\n${line}`;
  return [...reply].slice(0, CHAT_LENGTH - ending.length).join("") + ending;
}
