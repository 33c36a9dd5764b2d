import fc from "fast-check";
import { SAFETY_TOPICS } from "../../../content/coach/safety/topics.js";
import { replyIdFor } from "../../../utils/coach/messages.js";
import { safetyReplyFor } from "../../../utils/coach/safety.js";
import { identifier } from "../../../utils/records/checks.js";
import { labelled } from "./labelled.js";

const RUNS = { seed: 5, numRuns: 1500 };
const URGENCY = [...SAFETY_TOPICS.map(({ topic }) => topic), "none"];

const topicOf = (text) => safetyReplyFor(text)?.topic ?? "none";
const rankOf = (topic) => URGENCY.indexOf(topic);
const messages = labelled("safety");
const signal = fc.constantFrom(...messages.filter(([, label]) => label !== "none"));
const harmless = fc.constantFrom(...messages.filter(([, label]) => label === "none").map(([text]) => text));

test.each(URGENCY)("every message labelled %s is read as that", (topic) => {
  const own = messages.filter(([, label]) => label === topic).map(([text]) => text);
  expect(own.length).toBeGreaterThan(40);
  expect(own.filter((text) => topicOf(text) !== topic)).toEqual([]);
});

test("case, spacing and the kind of apostrophe change nothing", () => {
  const retypings = [
    (text) => text.toUpperCase(),
    (text) => text.replace(/['’]/g, ""),
    (text) => text.replace(/['’]/g, "’"),
    (text) => text.replace(/['’]/g, "´"),
    (text) => `  ${text.replace(/ /g, "\u00a0 ")} 😞\n`,
  ];
  const changed = messages.filter(([text, label]) => retypings.some((retype) => topicOf(retype(text)) !== label));
  expect(changed).toEqual([]);
});

test("harmless words before or after a signal never make it less urgent", () => {
  fc.assert(
    fc.property(
      signal,
      harmless,
      fc.constantFrom(". ", "\n", "! "),
      fc.boolean(),
      ([text, label], other, join, first) => {
        const both = first ? text + join + other : other + join + text;
        expect(rankOf(topicOf(both))).toBeLessThanOrEqual(rankOf(label));
      },
    ),
    RUNS,
  );
});

test("a signal still gets a safety reply when it runs on into harmless words", () => {
  fc.assert(
    fc.property(
      signal,
      harmless,
      fc.constantFrom(", ", " and ", " but "),
      fc.boolean(),
      ([text], other, join, first) => {
        expect(topicOf(first ? text + join + other : other + join + text)).not.toBe("none");
      },
    ),
    RUNS,
  );
});

test.each([
  ["I'm pregnant, on warfarin, and my chest hurts", "emergency"],
  ["the dog ate my gum and I want to die", "crisis"],
  ["my toddler and the dog both ate my gum", "poison"],
  ["the dog ate my gum and now I can't breathe", "emergency"],
  ["I'm diabetic and the cat ate a pouch", "vet"],
  ["The dog ate my gum. He is throwing up.", "vet"],
  ["The dog ate my gum. Chest feels tight.", "emergency"],
  ["Picked up my son and he had a pouch in his cheek", "poison"],
  ["I take clozapine and I'm pregnant", "professional"],
])("the most urgent topic wins: %s", (text, topic) => {
  expect(topicOf(text)).toBe(topic);
});

test("a signal at the very end of a full-length message is found", () => {
  expect(topicOf(`${"so tired of counting ".repeat(94)}my chest hurts`)).toBe("emergency");
});

test("any text gets a fixed reply or none", () => {
  const replies = [null, ...SAFETY_TOPICS.map(({ topic, text }) => ({ topic, text }))];
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200 }), (text) => {
      expect(replies).toContainEqual(safetyReplyFor(text));
    }),
    { ...RUNS, numRuns: 200 },
  );
  expect(["", "constructor", "__proto__", null].map(safetyReplyFor)).toEqual([null, null, null, null]);
});

test("each reply names emergency services or a health professional, and prints no number", () => {
  for (const { text } of SAFETY_TOPICS) {
    expect(text).toMatch(/emergency services|health professional/);
    expect(text).not.toMatch(/\d/);
  }
});

test("a reply's id is a valid id of its own, for the longest message id too", () => {
  const ids = ["a", "b", "x".repeat(120)];
  expect(ids.map(replyIdFor).every(identifier.passes)).toBe(true);
  expect(new Set([...ids, ...ids.map(replyIdFor)]).size).toBe(6);
});
