import { openApp, restartApp, screen, see, services, storedRecords, tap, type } from "../../test/renderApp";
import { START, logsByCount, subscriberRecords } from "../../test/samples";
import { selectTimeline } from "../../storage/selectors";

const openSettings = (records = subscriberRecords(), at) => openApp({ records, at, url: "/settings" });
const timeline = () => selectTimeline(services.store.getState());
const limits = () => timeline().steps.map((step) => step.dailyLimit);
const profile = async () => (await storedRecords("Profile"))[0];

async function choose(select, value) {
  await tap(select);
  await tap(`option-${value}`);
}

async function switchToPouches() {
  for (const id of ["setting-product", "product-pouch"]) await tap(id);
  await type("amount-input", "10");
  await type("cost-input", "0,30");
}

test("a new pace shows its quit date first, and keeps the steps so far", async () => {
  await openSettings(subscriberRecords(), "2027-01-14T12:00");
  await tap("setting-pace");
  await choose("pace-select", "brisk");
  expect(see("new-quit-date")).toHaveTextContent("New quit date: February 19, 2027 (was Mar 17)");
  expect(timeline().quitDate).toBe("2027-03-17");
  await tap("setting-save");
  expect(limits()).toEqual([20, 18, 17, 14, 11, 8, 5, 2, 0]);
  expect(await storedRecords("Plan")).toMatchObject([{ projectedQuitDate: "2027-02-19", version: 2 }]);
  expect(see("setting-pace")).toHaveTextContent(/Brisk/);

  await tap("setting-pace");
  await choose("pace-select", "standard");
  expect(see("new-quit-date")).toHaveTextContent(/March 17, 2027/);
});

test("a new product asks for its amount and cost, then replaces the plan and keeps the logs", async () => {
  await openSettings([...subscriberRecords(), ...logsByCount(START, [3])], "2027-01-07T12:00");
  for (const id of ["setting-product", "product-pouch", "setting-save"]) await tap(id);
  expect(screen.getAllByText("Enter a number.")).toHaveLength(2);
  await type("amount-input", "10");
  await type("cost-input", "0,30");
  expect(see("new-quit-date")).toHaveTextContent(/March 18, 2027/);
  await tap("setting-save");
  expect(timeline().plan).toMatchObject({ unit: "pouch", baselineDaily: 10, unitCost: 0.3, startDate: "2027-01-07" });
  expect((await storedRecords("Plan")).map((plan) => plan.status)).toEqual(["replaced", "active"]);
  expect(await profile()).toMatchObject({ productType: "pouch", baselineDaily: 10, unitCost: 0.3 });
  expect(await storedRecords("UseLog")).toHaveLength(3);
});

test("a new currency asks for the price again, and going back brings the old one back", async () => {
  await openSettings();
  await tap("setting-currency");
  await choose("currency-select", "EUR");
  await tap("setting-save");
  expect(screen.getByText("Enter a number.")).toBeOnTheScreen();
  expect(await profile()).toMatchObject({ unitCost: 0.5, currency: "USD" });
  await choose("currency-select", "USD");
  expect(see("cost-input")).toHaveDisplayValue("0.5");
  await type("cost-input", "2,50");
  await choose("currency-select", "EUR");
  await tap("setting-save");
  expect(await storedRecords("Price")).toMatchObject([{ day: START, unitCost: 2.5, currency: "EUR" }]);
  expect(see("setting-cost")).toHaveTextContent(/€2.50 a cigarette/);
});

test("risky hours leave a started staircase alone", async () => {
  await openSettings(subscriberRecords({ baselineDaily: 10, riskyHours: [18, 19] }));
  const before = limits();
  for (const id of ["setting-risky-hours", "hour-9", "hour-10"]) await tap(id);
  expect(screen.queryByTestId("new-quit-date")).toBeNull();
  await tap("setting-save");
  expect(limits()).toEqual(before);
  expect(await profile()).toMatchObject({ riskyHours: [9, 10, 18, 19] });
});

test.each([
  ["debrief-time", "debrief-time-input", "25:00", /Hours go up to 23/],
  ["cost", "cost-input", "1,000", /thousands or decimals/],
  ["cost", "cost-input", "1001", /between 0 and 1000/],
  ["product", "amount-input", "0", /between 1 and 2000/],
  ["motivation", "motivation-input", "x".repeat(281), /Take out 1/],
])("%s refuses bad input in %s and stores nothing", async (row, field, typed, message) => {
  await openSettings();
  const before = services.store.getState().records.list;
  await tap(`setting-${row}`);
  await type(field, typed);
  await tap("setting-save");
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(see(field)).toHaveDisplayValue(typed);
  expect(services.store.getState().records.list).toBe(before);
});

test("typed text is not lost without a question, and what is saved outlasts a restart", async () => {
  await openSettings();
  await tap("setting-motivation");
  await type("motivation-input", " For Ada ");
  await tap("setting-back");
  await tap("confirm-no");
  await tap("setting-save");
  await tap("setting-debrief-time");
  await type("debrief-time-input", "8 pm");
  await tap("setting-back");
  await tap("confirm-yes");
  expect(screen.queryByTestId("setting-form")).toBeNull();
  await restartApp();
  expect(await profile()).toMatchObject({ motivation: "For Ada", debriefTime: "21:00" });
});

test("before a plan has started, only the profile and its preview change", async () => {
  await openSettings(subscriberRecords().slice(0, 1));
  expect(see("subscription-status")).toHaveTextContent(/Free preview/);
  await switchToPouches();
  expect(see("setting-save")).toHaveTextContent("Save");
  await tap("setting-save");
  expect(await profile()).toMatchObject({ productType: "pouch", nicScore: 66 });
  expect(await storedRecords("Plan")).toEqual([]);
});

test("cancelling asks first, and afterwards a new product cannot start a plan", async () => {
  await openSettings();
  await tap("cancel-subscription");
  expect(see("subscription-status")).toHaveTextContent(/Active/);
  await tap("confirm-yes");
  expect(see("subscription-status")).toHaveTextContent(/Ended/);
  await tap("restore-purchase");
  expect(screen.getByText(/no running subscription/)).toBeOnTheScreen();
  await switchToPouches();
  await tap("setting-save");
  expect(see("paywall")).toBeOnTheScreen();
  expect(await storedRecords("Plan")).toHaveLength(1);
  expect(await profile()).toMatchObject({ productType: "cigarette" });
});

test("restore reports success, and a refusal with its cause", async () => {
  await openSettings();
  services.billing.failNext("The store is not answering.");
  await tap("restore-purchase");
  expect(screen.getByText(/The store is not answering/)).toBeOnTheScreen();
  await tap("restore-purchase");
  expect(screen.getByText("Your subscription is restored.")).toBeOnTheScreen();
});

test("the legal texts open before onboarding", async () => {
  await openApp();
  await tap("welcome-legal");
  expect(screen.getByText("What the app keeps")).toBeOnTheScreen();
  await tap("legal-other");
  expect(screen.getByText("A habit tool")).toBeOnTheScreen();
});
