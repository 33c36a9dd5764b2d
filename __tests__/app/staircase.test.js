import { goTo, openApp, restartApp, returnToApp, screen, see, tap, type } from "../../test/renderApp";
import { START, logsByCount, subscriberRecords } from "../../test/samples";
import { moveToZone } from "../../test/zone";

const DAY_AFTER = "2027-01-13T09:00";
const firstWeek = (counts) => [...subscriberRecords(), ...logsByCount(START, counts)];

async function addFiveOn(day) {
  await goTo(`/entry?day=${day}`);
  await type("quantity-input", "5");
  await tap("entry-save");
}

async function deleteFirstOn(day) {
  await goTo(`/day-log?day=${day}`);
  await tap(screen.getAllByTestId("log-entry")[0]);
  await tap("entry-delete");
  await tap("confirm-yes");
  await tap("day-log-back");
}

test("check 7: five days over move the next step and the quit date by a week, with no blame", async () => {
  await openApp({ at: "2027-01-12T23:30", records: firstWeek([21, 21, 21, 21, 21, 15, 15]) });
  await tap("tab-staircase");
  expect(see("step-row-1")).toHaveTextContent(/Jan 13 – Jan 19/);
  await returnToApp(DAY_AFTER);
  expect(see("step-row-1")).toHaveTextContent(/Jan 20 – Jan 26/);
  expect(screen.getByText(/Quit date March 24, 2027/)).toBeOnTheScreen();
  expect(see("extension-note")).toHaveTextContent(/7 more days/);
  expect(screen.queryByText(/streak|reset|fail|relapse/i, { includeHiddenElements: true })).toBeNull();
  await restartApp();
  expect(see("ring-value")).toHaveTextContent("0/20");
  expect(see("extension-news")).toHaveTextContent(/7 more days/);
  expect(see("quit-date")).toHaveTextContent("Quit date March 24, 2027, in 70 days");
});

test("rows say whether a step is past, current or ahead", async () => {
  await openApp({ at: DAY_AFTER, records: firstWeek([]), url: "/staircase" });
  expect([0, 1, 10].map((index) => see(`step-row-${index}`).props.accessibilityLabel)).toEqual([
    "Step 1, 20 cigarettes a day, Jan 6 – Jan 12, Done",
    "Step 2, 18 cigarettes a day, Jan 13 – Jan 19, Now",
    "Step 11, Nicotine-free, Quit date: Mar 17, Ahead",
  ]);
});

test("a correction on the day after a window judges it again, either way", async () => {
  await openApp({ at: DAY_AFTER, records: firstWeek([21, 21, 21, 20, 20, 20, 20]) });
  expect(see("ring-value")).toHaveTextContent("0/18");
  await addFiveOn("2027-01-10");
  expect(see("ring-value")).toHaveTextContent("0/20");
  await deleteFirstOn(START);
  await restartApp();
  expect(see("ring-value")).toHaveTextContent("0/18");
});

test.each([
  ["passed", [21, 21, 21, 20], () => addFiveOn("2027-01-09"), "0/18"],
  ["extended", [21, 21, 21, 21], () => deleteFirstOn(START), "0/20"],
])("a day later, a window that %s stays so", async (_verdict, counts, correct, ring) => {
  await openApp({ at: "2027-01-14T09:00", records: firstWeek(counts) });
  await correct();
  await restartApp();
  expect(see("ring-value")).toHaveTextContent(ring);
});

test("flying west over a step's last midnight never takes the plan back", async () => {
  moveToZone("Europe/Berlin");
  await openApp({ at: "2027-01-13T00:30", records: firstWeek([21, 21, 21, 20, 20, 20, 20]) });
  expect(see("ring-value")).toHaveTextContent("0/18");
  moveToZone("America/New_York");
  await returnToApp("2027-01-12T21:00");
  await tap("log-button");
  await restartApp();
  expect(see("ring-value")).toHaveTextContent("21/18");
  await returnToApp(DAY_AFTER);
  expect(see("step-line")).toHaveTextContent(/Step 2 of 11/);
});

test("without a subscription a step opens the Paywall", async () => {
  await openApp({ records: subscriberRecords().slice(0, 1), url: "/staircase" });
  await tap("step-row-2");
  expect(see("paywall")).toBeOnTheScreen();
});
