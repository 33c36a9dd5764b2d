import { CHAT_LENGTH } from "../../../constants/limits.js";
import { SUGGESTED_PROMPTS } from "../../../content/coach/prompts.js";
import { REPLIES } from "../../../content/coach/replies.js";
import { builtInReply } from "../../../utils/coach/responder.js";
import { endingWith, helpLineFor, safetyReplyFor } from "../../../utils/coach/safety.js";
import { labelled } from "./labelled.js";
import { situationOf } from "./situations.js";

const situation = situationOf();
const replyTo = (text) => safetyReplyFor(text)?.text ?? builtInReply(text, situation);

test.each([
  ["how many left? I feel like a failure", "crisis line"],
  ["how many left? the vape makes me cough", "body feels wrong"],
  ["how many left, I have parked up by the quarry", REPLIES.ifUnwell],
])("an ordinary answer ends by pointing to help: %s", (text, line) => {
  const parts = replyTo(text).split("\n\n");
  expect(parts[0]).toBe(replyTo("how many left"));
  expect(parts.at(-1)).toContain(line);
});

test("a plain question gets no such line", () => {
  expect(SUGGESTED_PROMPTS.filter((text) => /emergency/.test(replyTo(text)))).toEqual([]);
});

test("a statement that is not understood is told where to turn, and a question what can be asked", () => {
  expect(replyTo("they will have a better mum soon")).toBe(REPLIES.notFollowed);
  expect(replyTo("what is the capital of Peru")).toBe(REPLIES.notUnderstood);
});

test("a hint too faint for a fixed reply is still pointed to a crisis line", () => {
  const hints = labelled("hints").map(([text]) => text);
  expect(hints.length).toBeGreaterThan(5);
  expect(hints.filter((text) => !replyTo(text).includes("crisis line"))).toEqual([]);
});

test.each([
  ["I've decided", undefined],
  ["I've decided. Nobody cares.", "crisis"],
  ["the craving will be a problem and I'm useless", undefined],
  ["I'll be gone by the last step", undefined],
  ["what is the last step? I'll be gone", "crisis"],
])("clues add up, and count for more when the plan does not explain them: %s", (text, topic) => {
  expect(safetyReplyFor(text)?.topic).toBe(topic);
});

test("the line survives a reply of full length", () => {
  const line = helpLineFor("I feel so alone");
  const reply = endingWith("a".repeat(CHAT_LENGTH), line);
  expect([reply.length, reply.endsWith(line)]).toEqual([CHAT_LENGTH, true]);
});
