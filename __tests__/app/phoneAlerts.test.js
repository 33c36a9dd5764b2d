import { act } from "@testing-library/react-native";
import { newPhone, phone, tapAlert } from "../../test/phoneNotifications";
import { closeApp, openApp, pass, returnToApp, screen, see, tap } from "../../test/renderApp";
import { subscriberRecords } from "../../test/samples";
import { moveToZone } from "../../test/zone";

function mockNative(name) {
  return { __esModule: true, default: jest.requireActual("../../test/phoneNotifications")[name] };
}

jest.unmock("../../notifications/createNotifier");
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => mockNative("permissionsModule"));
jest.mock("expo-notifications/build/NotificationScheduler", () => mockNative("schedulerModule"));
jest.mock("expo-notifications/build/NotificationChannelManager", () => mockNative("channelModule"));
jest.mock("expo-notifications/build/NotificationsEmitterModule", () => mockNative("emitterModule"));
jest.mock("expo-notifications/build/DevicePushTokenAutoRegistration.fx", () => ({}));
jest.mock("expo-notifications/build/setNotificationChannelAsync.js", () =>
  jest.requireActual("expo-notifications/build/setNotificationChannelAsync.android"),
);

describe.each(["ios", "android"])("expo-notifications on %s", (os) => {
  async function turnOn(options) {
    newPhone(os, options);
    await openApp({ records: subscriberRecords(), url: "/settings" });
    expect(phone.questions).toBe(0);
    await tap("alerts-banner-action");
  }

  test("daily alerts repeat on the local clock, and briefings are dated", async () => {
    await turnOn();
    expect(screen.queryByTestId("alerts-banner")).toBeNull();
    expect(phone.pending.get("risky:18").trigger).toMatchObject({ type: "daily", hour: 17, minute: 30 });
    expect(phone.pending.get("step:1").trigger).toMatchObject({
      type: "date",
      timestamp: Date.parse("2027-01-13T08:00Z"),
    });
    expect(phone.pending.size).toBe(12);
  });

  test("one refusal gives the banner", async () => {
    await turnOn({ answer: "denied" });
    expect(see("alerts-banner")).toHaveTextContent(/Notifications are off/);
    expect(phone.pending.size).toBe(0);
  });

  test("after a flight from Berlin to New York, 17:30 is set once on the new clock", async () => {
    moveToZone("Europe/Berlin");
    await turnOn();
    moveToZone("America/New_York");
    await returnToApp();
    const halfPastFive = [...phone.pending.values()].filter(({ trigger }) => trigger.hour === 17);
    expect(halfPastFive).toMatchObject([{ zone: 300, trigger: { minute: 30 } }]);
    expect(phone.pending.get("step:1").trigger.timestamp).toBe(Date.parse("2027-01-13T13:00Z"));
  });

  test("Monday's debrief alert, tapped on Tuesday at 00:10, launches Monday's debrief once", async () => {
    await turnOn();
    await closeApp();
    tapAlert("debrief:1260", Date.parse("2027-01-11T21:00Z"));
    await openApp({ at: "2027-01-12T00:10" });
    expect(see("debrief")).toHaveTextContent(/Monday, January 11/);
    expect(phone.lastResponse).toBeNull();
    await tap("debrief-back");
    expect(see("today")).toBeOnTheScreen();
  });

  test("a briefing tapped while the app runs opens its step", async () => {
    await turnOn();
    act(() => tapAlert("step:1", Date.now()));
    await pass();
    expect(see("step-detail")).toHaveTextContent(/Step 2/);
  });
});
