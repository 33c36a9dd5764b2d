import fc from "fast-check";
import { timeOrderedId } from "../../utils/records/ids.js";

const UUID_7 = /^[0-9a-f]{8}-[0-9a-f]{4}-7[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

test("ids are version 7 UUIDs that sort by time", () => {
  const bytes = fc.uint8Array({ minLength: 16, maxLength: 16 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 8e12 }), bytes, bytes, (now, first, second) => {
      expect(timeOrderedId(now, first)).toMatch(UUID_7);
      expect(timeOrderedId(now, first) < timeOrderedId(now + 1, second)).toBe(true);
    }),
    { seed: 20270106 },
  );
});

test("ids made in the same millisecond differ", () => {
  const ids = Array.from({ length: 1000 }, () => timeOrderedId(0, crypto.getRandomValues(new Uint8Array(16))));
  expect(new Set(ids).size).toBe(1000);
});
