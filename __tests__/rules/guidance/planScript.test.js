import { execFileSync } from "node:child_process";
import { START, logsByCount, sampleAnswers } from "../../../test/samples.js";

const line = (changes) => JSON.stringify({ ...sampleAnswers(), startDate: START, ...changes });

const run = (input) =>
  execFileSync(process.execPath, ["scripts/plan.js"], { input, encoding: "utf8" })
    .trim()
    .split("\n")
    .map((reply) => JSON.parse(reply));

test("prints a plan with each step's detail, and applies logs up to now", () => {
  const logs = logsByCount(START, [21, 21, 21, 21]).map(({ at, quantity }) => ({ at, quantity }));
  const [plain, extended, before] = run(
    [line(), line({ logs, now: "2027-01-14T12:00:00Z" }), line({ logs })].join("\n"),
  );
  expect(plain).toMatchObject({ nicScore: 79, band: "strong", projectedQuitDate: "2027-03-17" });
  expect(plain.steps[1]).toMatchObject({
    dailyLimit: 18,
    startDate: "2027-01-13",
    detail: { basis: "answers", hourly: { length: 24 }, actions: { length: 4 } },
  });
  expect(extended).toMatchObject({ projectedQuitDate: "2027-03-24", steps: { 1: { detail: { basis: "logs" } } } });
  expect(before).toEqual(plain);
});

test("a bad line gives one error that names the cause, and the rest go on", () => {
  const bad = [
    "{",
    "null",
    line({ baselineDaily: 0 }),
    line({ startDate: "2027-02-30" }),
    line({ logs: [{ at: "soon" }] }),
    line({ logs: 3 }),
  ];
  const replies = run(`\ufeff${[line(), ...bad, "", line()].join("\r\n")}\r\n`);
  expect(replies.map((reply) => reply.error ?? reply.nicScore)).toEqual([
    79,
    ...[/not JSON/, /object/, /baselineDaily/, /startDate/, /logs\[0\]: at/, /list/].map((cause) =>
      expect.stringMatching(cause),
    ),
    79,
  ]);
});
