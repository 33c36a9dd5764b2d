import { AccessibilityInfo, Animated } from "react-native";
import { openApp, pass, restartApp, returnToApp, screen, see, storedRecords, tap } from "../../test/renderApp";
import { PLAN_ID, subscriberRecords } from "../../test/samples";

const THREE_MINUTES = 180000;

async function openPanic(records = subscriberRecords(), at) {
  await openApp({ records, at });
  await tap("panic-button");
}

async function waitItOut() {
  await returnToApp(new Date(Date.now() + THREE_MINUTES));
  await pass(300);
}

test("check 8: after three minutes, yes stores a passed craving and shows the good-job note", async () => {
  await openPanic();
  expect(see("panic-clock")).toHaveTextContent("3:00");
  const firstPrompt = see("panic-prompt").props.children;
  await returnToApp("2027-01-06T12:02:58");
  await pass(1000);
  expect(see("panic-clock")).toHaveTextContent(/^0:0[12]$/);
  expect(see("panic-prompt")).not.toHaveTextContent(firstPrompt);
  await pass(2000);
  expect(screen.getByText("Did it pass?")).toBeOnTheScreen();
  await tap("panic-passed");
  expect(screen.getByText("Good job")).toBeOnTheScreen();
  expect(await storedRecords("CravingEvent")).toMatchObject([
    { outcome: "passed", startedAt: expect.stringMatching(/T12:00:00/) },
  ]);
});

test("used opens the add-a-use sheet prefilled, and saving it returns to Today", async () => {
  await openPanic();
  await waitItOut();
  await tap("panic-used");
  expect(see("quantity-input")).toHaveDisplayValue("1");
  expect(see("time-input")).toHaveDisplayValue("12:03");
  await tap("entry-save");
  expect(see("ring-value")).toHaveTextContent("1/20");
  expect(await storedRecords("CravingEvent")).toMatchObject([{ outcome: "used" }]);
});

test("still craving offers another round, and each answer is stored", async () => {
  await openPanic();
  await waitItOut();
  await tap("panic-ongoing");
  await tap("panic-again");
  expect(see("panic-clock")).toHaveTextContent("3:00");
  await tap("panic-finish");
  await tap("panic-passed");
  expect((await storedRecords("CravingEvent")).map(({ outcome }) => outcome).sort()).toEqual(["ongoing", "passed"]);
});

test("a round outlasts the app being killed, but not being closed or left for long", async () => {
  await openPanic();
  await restartApp({ at: "2027-01-06T12:01:00" });
  await tap("panic-button");
  expect(see("panic-clock")).toHaveTextContent(/^2:0[01]$/);
  await tap("panic-close");
  await tap("panic-button");
  expect(see("panic-clock")).toHaveTextContent("3:00");
  await restartApp({ at: "2027-01-06T15:00" });
  await tap("panic-button");
  expect(see("panic-clock")).toHaveTextContent("3:00");
  expect(await storedRecords("CravingEvent")).toEqual([]);
});

test("it shows the user's reason and if-then plan", async () => {
  const records = subscriberRecords({ motivation: "For Ada" });
  const plan = {
    type: "IfThen",
    id: "plan",
    planId: PLAN_ID,
    stepIndex: 0,
    block: "18-2",
    text: "Walk the dog",
    editedAt: records[0].editedAt,
  };
  await openPanic([...records, plan], "2027-01-06T18:30");
  expect(see("panic-motivation")).toHaveTextContent(/For Ada/);
  expect(see("panic-if-then")).toHaveTextContent(/between 6.PM and 8.PM.*Walk the dog/);
});

test.each([
  [false, 1],
  [true, 0],
])("with reduced motion %s, the breath out starts %d animations", async (reduced, count) => {
  jest.spyOn(AccessibilityInfo, "isReduceMotionEnabled").mockResolvedValue(reduced);
  await openPanic();
  const timing = jest.spyOn(Animated, "timing");
  await pass(4500);
  expect(screen.getByText("Breathe out slowly")).toBeOnTheScreen();
  expect(timing.mock.calls.filter(([, { duration }]) => duration === 6000)).toHaveLength(count);
  timing.mockRestore();
});

test("it is closed without a subscription", async () => {
  await openApp({ records: subscriberRecords().slice(0, 1), url: "/panic" });
  expect(screen.queryByTestId("panic")).toBeNull();
});
