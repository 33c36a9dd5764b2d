import { SLIP_TIPS } from "../../content/guidance/tips/days";
import { openApp, restartApp, see, tap } from "../../test/renderApp";
import { START, logsByCount, subscriberRecords } from "../../test/samples";
import * as tips from "../../utils/guidance/dailyTip";
import { addDays } from "../../utils/time/days";

// The tip is worked out on every draw of the cards, so its calls count them.
const draws = jest.spyOn(tips, "dailyTip");
const noonOn = (offset) => `${addDays(START, offset)}T12:00`;
const speaksOfASlip = () => SLIP_TIPS.includes(see("daily-tip").props.children);

async function redrawsOnLog() {
  draws.mockClear();
  await tap("log-button");
  return draws.mock.calls.length > 0;
}

test("a slip at zero changes the tip for that day and the next, and only the first tap redraws the cards", async () => {
  await openApp({ records: subscriberRecords(), at: noonOn(71) });
  expect(speaksOfASlip()).toBe(false);
  expect([await redrawsOnLog(), speaksOfASlip(), await redrawsOnLog()]).toEqual([true, true, false]);
  await restartApp({ at: noonOn(72) });
  expect(speaksOfASlip()).toBe(true);
  await restartApp({ at: noonOn(73) });
  expect(speaksOfASlip()).toBe(false);
});

test("undoing the slip brings the usual tip back", async () => {
  await openApp({ records: subscriberRecords(), at: noonOn(71) });
  await tap("log-button");
  await tap("undo");
  expect(see("daily-tip")).toHaveTextContent(/^Day two/);
});

test("before zero, Log does not redraw the cards, even when it goes over the limit", async () => {
  await openApp({ records: [...subscriberRecords(), ...logsByCount(addDays(START, 69), [1])], at: noonOn(69) });
  expect([await redrawsOnLog(), await redrawsOnLog(), speaksOfASlip()]).toEqual([false, false, false]);
});
