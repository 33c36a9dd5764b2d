import fc from "fast-check";
import { formatMoney, formatQuantity } from "../../utils/format/amounts.js";
import { formatDuration } from "../../utils/format/dates.js";
import { numberAsTyped, readNumber } from "../../utils/input/readNumber.js";
import { readTime, timeAsTyped } from "../../utils/input/readTime.js";

test.each([
  [2.5, ["2.50", "2,50", " 2,5 ", "2.5\u00a0", "$2.50", "2,50 €", "2,50 kr", "２．５", "٢٫٥", "2½", "2 1/2", "+2.5"]],
  [0.004, ["0,004", "0.004", ",004", ".004"]],
  [0.75, ["0,75", "¾", "3/4"]],
  [1000, ["1000", "1 000", "1\u202f000", "1'000", "1,000.00", "1.000,00", "1000.", "1000,000"]],
  [1200000, ["1,200,000", "1.200.000"]],
  [-1, ["-1", "−1"]],
])("reads %d however it is typed", (value, forms) => {
  for (const typed of forms) expect([typed, readNumber(typed)]).toEqual([typed, { value }]);
});

test.each([
  ["1,000", /thousands or decimals.*1000 or 1\./],
  ["1.125", /thousands or decimals.*1125 or 1\.1250/],
  ["", /Enter a number/],
  ["1e3", /not a number/],
  ["0x10", /not a number/],
  ["1,2,3", /not a number/],
  ["1 0", /not a number/],
  ["1/0", /not a number/],
  ["50p", /not a number/],
  ["9".repeat(1e6), /too long/],
])("names what is wrong with a number (%#)", (typed, message) => {
  expect(readNumber(typed).error).toMatch(message);
});

test("a prefilled number reads back as itself, with a point or a comma", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e6 }), (thousandths) => {
      const value = thousandths / 1000;
      expect(readNumber(numberAsTyped(value))).toEqual({ value });
      expect(readNumber(numberAsTyped(value).replace(".", ","))).toEqual({ value });
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test.each([
  [
    "08:00",
    ["8:00", "08.00", "0800", "800", "8", " 8 AM ", "8a.m.", "8,00", "8h", "08:00:00", "8 o'clock", "８：００"],
  ],
  ["20:00", ["8 pm", "8PM", "8 p.m.", "20", "2000", "20h00", "20:00 pm", "20 Uhr"]],
  ["20:30", ["8:30pm", "830 pm", "20.30", "20h30", "20 30"]],
  ["00:00", ["12 am", "0:00", "midnight", "0000"]],
  ["12:05", ["12:05 pm", "1205"]],
])("reads %s however it is typed", (time, forms) => {
  for (const typed of forms) expect([typed, timeAsTyped(readTime(typed).value)]).toEqual([typed, time]);
});

test.each([
  ["24:00", /Hours go up to 23/],
  ["8:60", /Minutes go up to 59/],
  ["13 am", /from 1 to 12/],
  ["8:5", /not a time/],
  ["soon", /not a time/],
  ["", /Enter a time/],
])("names what is wrong with the time %j", (typed, message) => {
  expect(readTime(typed).error).toMatch(message);
});

test("any text gives either a usable value or a message", () => {
  const typing = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[\d.,:/ apmh½-]{0,9}$/));
  fc.assert(
    fc.property(typing, (typed) => {
      const [number, time] = [readNumber(typed), readTime(typed)];
      expect(Number.isFinite(number.value)).toBe(!number.error);
      expect(time.value >= 0 && time.value < 1440).toBe(!time.error);
    }),
    { seed: 3, numRuns: 5000 },
  );
});

test("amounts, money and durations are written as people say them", () => {
  expect([1, 0, 2.5].map((amount) => formatQuantity(amount, "pouch"))).toEqual(["1 pouch", "0 pouches", "2.5 pouches"]);
  expect([0.25, 1, 1.75].map((amount) => formatQuantity(amount, "pod"))).toEqual(["¼ pod", "1 pod", "1¾ pods"]);
  expect(formatMoney(8 * 30, "JPY", "ja-JP")).toBe("￥240");
  expect([59, 60, 70, 4320, 4380].map((minutes) => formatDuration(minutes * 60000))).toEqual([
    "59 min",
    "1 h",
    "1 h 10 min",
    "3 days",
    "3 days 1 h",
  ]);
});
