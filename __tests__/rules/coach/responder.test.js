import fc from "fast-check";
import { CHAT_LENGTH } from "../../../constants/limits.js";
import { UNITS, VAPE_UNITS } from "../../../constants/products.js";
import { INTENTS, SMALL_TALK } from "../../../content/coach/intents.js";
import { SUGGESTED_PROMPTS } from "../../../content/coach/prompts.js";
import { REPLIES } from "../../../content/coach/replies.js";
import { subscriberRecords } from "../../../test/samples.js";
import { builtInReply } from "../../../utils/coach/responder.js";
import { safetyReplyFor } from "../../../utils/coach/safety.js";
import { understand } from "../../../utils/coach/understand.js";
import { ifThenRecord } from "../../../utils/guidance/ifThen.js";
import { stepDetail } from "../../../utils/guidance/stepDetail.js";
import { labelled } from "./labelled.js";
import { situationOf } from "./situations.js";

const PODS = { productType: "vape", vapeUnit: "pod", baselineDaily: 1.5 };
const questions = labelled("intents");
const oneOfEach = [...new Map(questions.map(([text, label]) => [label, text])).values()];
const ask = (text, setting) => builtInReply(text, situationOf(setting));

test("each labelled message is understood as labelled, and none gets a safety reply", () => {
  const misread = questions.filter(([text, label]) => (understand(text).intents.join(" ") || "none") !== label);
  expect(misread).toEqual([]);
  expect(questions.filter(([text]) => safetyReplyFor(text))).toEqual([]);
});

test("the labelled messages cover every intent", () => {
  expect(questions.map(([, label]) => label)).toEqual(
    expect.arrayContaining(Object.keys({ ...INTENTS, ...SMALL_TALK })),
  );
});

test("each suggested prompt is understood, and as something different", () => {
  expect(SUGGESTED_PROMPTS.flatMap((prompt) => understand(prompt).intents)).toEqual([
    "today",
    "craving",
    "next",
    "prepare",
    "risky",
    "slip",
    "quitDate",
    "savings",
  ]);
  expect(SUGGESTED_PROMPTS.filter(safetyReplyFor)).toEqual([]);
});

test.each([
  [
    "how many left",
    { counts: [7] },
    "limit is 18 cigarettes and you have logged 7, so you have 11 left. The limit is a ceiling",
  ],
  ["how many left", { counts: [18] }, "you are right at it"],
  ["how many left", { counts: [21] }, "which is 3 over"],
  ["how many left", { day: 70 }, "Your limit is 0 now, and you have logged nothing today"],
  ["how many left", { day: 200, counts: [1] }, "Your limit is 0 now, and you have logged 1 cigarette today"],
  [
    "how many left",
    { answers: PODS, counts: [2], log: { unit: "pod", quantity: 0.25 } },
    "1¼ pods and you have logged ½, so you have ¾ left",
  ],
  ["I went over", { counts: [19, 20] }, "So far 2 days have gone over"],
  ["I went over", { counts: [7] }, "7 cigarettes today, which isn’t over your limit of 18"],
  ["what if I go over", { answers: { pace: "brisk" } }, "If 3 or more of a step’s 5 days"],
  ["what if I go over", { day: 71 }, "your quit date stays where it is"],
  ["what's next", {}, "20 January, in 6 days. The limit goes from 18 to 16 cigarettes a day"],
  [
    "what's next",
    { day: 69 },
    "which is tomorrow. The limit goes from 2 to 0 cigarettes a day, so that is your quit date",
  ],
  ["what's next", { day: 71 }, "last step, at 0, until 23 March"],
  ["what's next", { day: 77 }, "Your plan is complete"],
  ["limit tomorrow?", { day: 6 }, "from 20 to 18 cigarettes"],
  ["limit tomorrow?", { day: 7 }, "18 cigarettes, the same as today’s"],
  ["when do I quit", {}, "17 March, in 62 days"],
  ["when do I quit", { day: 70 }, "Today is your quit date"],
  ["when do I quit", { day: 400 }, "was 17 March 2027"],
  ["savings", { day: 0, counts: [12] }, "saved $4.00 so far by going without 8 cigarettes"],
  ["savings", { day: 0, counts: [12], answers: { unitCost: 30, currency: "JPY" } }, "saved ¥240 so far"],
  ["savings", { day: 2, counts: [20] }, "$20.00 of it rests on days with nothing logged"],
  ["savings", { day: 0, counts: [12], answers: { unitCost: 0 } }, "gone without 8 cigarettes so far. Add a cost"],
  ["longest gap", { counts: [4] }, "longest gap today is 4 h"],
  ["how was yesterday", { counts: [19, 0] }, "19 cigarettes against a limit of 18"],
  ["how was my week", { counts: [21, 18, 18, 0] }, "2 of 3 tracked days. You averaged 19 cigarettes"],
  ["what is step 5", {}, "Step 5 is 12 cigarettes a day from 3 February to 9 February"],
  ["what is step 50", {}, "has 11 steps"],
  ["my risky hours", { hour: 19 }, "18:00 to 20:00, so you are in them now"],
  ["my risky hours", { answers: { riskyHours: [22, 23, 0, 9] }, hour: 12 }, "09:00 to 10:00 and 22:00 to 01:00"],
  ["my risky hours", { answers: { riskyHours: [] } }, "haven’t marked any"],
  ["can I go slower", {}, "standard pace, which reaches 0 on 17 March"],
  ["what dose of gum", {}, "pharmacist"],
  ["I have a craving", { answers: { motivation: "For Mia" } }, "“For Mia”"],
  ["what's the weather", {}, REPLIES.notUnderstood],
  ["when do I quit", { records: [] }, REPLIES.noPlan],
  ["I have a craving", { records: [] }, "Tap Panic"],
])("%s, given %j", (text, setting, expected) => {
  expect(ask(text, setting)).toContain(expected);
});

test("two questions get two answers", () => {
  expect(ask("When is my quit date and how much have I saved?")).toMatch(/17 March[^]*\n\nYou have saved/);
});

test("preparation is the next step's own checklist", () => {
  const situation = situationOf();
  expect(builtInReply("How do I prepare?", situation)).toContain(stepDetail({ ...situation, index: 2 }).actions[0]);
});

test("a craving or a risky hour brings up the user's own if-then plan", () => {
  const plan = ifThenRecord(situationOf().timeline, 0, { startHour: 18, length: 2 }, "I’ll ring Sam.");
  const setting = { extra: [{ ...plan, editedAt: "2027-01-06T09:00:00.000Z" }] };
  expect(ask("I want a smoke", setting)).toContain("“I’ll ring Sam.”");
  expect(ask("what do I do at 6pm", setting)).toContain("“I’ll ring Sam.”");
});

test("a craving at the wheel is not sent to the Panic screen", () => {
  expect(ask("I'm driving and I want a cigarette")).not.toContain("Panic");
});

test.each(["I have a craving", "I slipped", "I went over", "I can't do this"])(
  "“%s” is not told what is left",
  (text) => {
    expect(ask(text, { counts: [3] })).not.toMatch(/\bleft\b|15/);
  },
);

test("every question gets a whole, blameless answer at any point of any plan", () => {
  const settings = fc.record({
    unit: fc.constantFrom(...Object.keys(UNITS)),
    baselineDaily: fc.oneof(fc.constantFrom(1, 1.5, 2000), fc.integer({ min: 1, max: 40 })),
    pace: fc.constantFrom("gentle", "standard", "brisk"),
    riskyHours: fc.uniqueArray(fc.integer({ min: 0, max: 23 }), { maxLength: 24, size: "max" }),
    motivation: fc.constantFrom(null, "🙂".repeat(280)),
    day: fc.integer({ min: -1, max: 160 }),
    counts: fc.array(fc.nat(25), { maxLength: 5 }),
    recordCount: fc.constantFrom(0, 1, 3, 3, 3, 3),
  });
  fc.assert(
    fc.property(settings, ({ unit, day, counts, recordCount, ...rest }) => {
      const product = unit in VAPE_UNITS ? { productType: "vape", vapeUnit: unit } : { productType: unit };
      const records = subscriberRecords({ ...rest, ...product }).slice(0, recordCount);
      const situation = situationOf({ records, day, counts, log: { unit } });
      for (const text of [...oneOfEach, ...SUGGESTED_PROMPTS, "I'm craving. I can't do this"]) {
        const reply = builtInReply(text, situation);
        expect(reply.length).toBeGreaterThan(20);
        expect(reply.length).toBeLessThan(CHAT_LENGTH);
        expect(reply).not.toMatch(/undefined|null|NaN|false|[{}]| -\d|streak|reset|fail|relapse/);
      }
    }),
    { seed: 5, numRuns: 120 },
  );
});
