import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { saveFile } from "../../services/export/saveFile";
import { startServer } from "../../test/jestServer";
import { answerQuestions, signIn, subscribe } from "../../test/journeys";
import {
  goTo,
  openApp,
  pass,
  restartApp,
  screen,
  see,
  services,
  storedRecords,
  tap,
  type,
  until,
} from "../../test/renderApp";
import { START, logsByCount, sampleLog, subscriberRecords } from "../../test/samples";
import { EMAIL, accountOn } from "../../test/testAccount";
import { ofType } from "../../utils/records/select";

jest.mock("../../services/export/saveFile", () => ({ saveFile: jest.fn(), discardSavedFiles: jest.fn() }));

const { mockKeychain } = jest.requireMock("expo-secure-store");
const [profile] = subscriberRecords();
const withLogs = (count) => [...subscriberRecords(), ...logsByCount(START, [count])];
const openSubscriber = (options) => openApp({ server: true, at: `${START}T23:30`, records: withLogs(3), ...options });
const sync = () => act(() => services.sync.now());
const onServer = async ({ server }, recordType, email) =>
  ofType(await (await accountOn(server, [], email)).exported(), recordType);
const deviceText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

function otherPlan() {
  const [own, plan, entitlement] = subscriberRecords({ baselineDaily: 10 });
  const later = { editedAt: `${START}T11:00:00.000Z` };
  return [
    { ...own, ...later, id: "other-profile" },
    { ...plan, ...later, id: "other-plan", profileId: "other-profile", startedAt: later.editedAt },
    entitlement,
  ];
}

async function endSession(app) {
  await app.server.set({ unauthorized: true });
  await tap("log-button");
  await sync();
  await app.shows("sign-in");
  await app.server.set({ unauthorized: false });
}

describe("signing in", () => {
  test("a guest gets a token only once there is a profile, and a purchase signs in and carries on", async () => {
    const app = await openApp({ server: true });
    await sync();
    expect(mockKeychain.size).toBe(0);
    await answerQuestions(app);
    await until(() => expect(mockKeychain.size).toBe(1), 200);
    await subscribe(app);
    await sync();
    const { userId, token } = JSON.parse(mockKeychain.get("session"));
    expect(await onServer(app, "Profile")).toMatchObject([{ userId, nicScore: 79 }]);
    expect(await onServer(app, "Entitlement")).toMatchObject([{ active: true, productId: "monthly" }]);
    expect(await onServer(app, "Step")).toHaveLength(11);
    expect(screen.queryByTestId("plan-kept")).toBeNull();
    expect(await deviceText()).not.toContain(token);
  });

  test("a provider's button shows only when the server names it for this platform", async () => {
    const env = { GOOGLE_IOS_CLIENT_ID: "ios-client" };
    const app = await openApp({ server: await startServer({ env }), url: "/sign-in" });
    await app.shows("sign-in-google");
    expect(screen.queryByTestId("sign-in-apple")).toBeNull();
  });

  test("closing Sign-in buys nothing, even on signing in later", async () => {
    const app = await openApp({ server: true, records: [profile], url: "/paywall" });
    for (const id of ["offering-0", "sign-in-close", "paywall-sign-in"]) await app.tap(id);
    await signIn(app);
    await app.shows("signed-in-as");
    expect(see("paywall")).toBeOnTheScreen();
    expect(await storedRecords("Entitlement")).toEqual([]);
  });

  test("Save and sign in comes back to Results with the answers saved", async () => {
    const app = await openApp({ server: true, records: [profile], url: "/results" });
    await app.tap("save-and-sign-in");
    await signIn(app, "  Sam@Example.COM ");
    expect(await app.shows("signed-in-as")).toHaveTextContent(`Signed in as ${EMAIL}`);
    expect(see("results-score")).toBeOnTheScreen();
    await sync();
    expect(await onServer(app, "Profile")).toHaveLength(1);
  });

  test("a new phone goes straight to Today, and a new account to the questionnaire", async () => {
    const app = await openApp({ server: true, at: `${START}T23:30` });
    await accountOn(app.server, withLogs(7));
    await app.tap("welcome-sign-in");
    await signIn(app, "new@example.com");
    for (const id of ["question-back", "welcome-sign-out", "welcome-sign-in"]) await app.tap(id);
    await signIn(app);
    expect(await app.shows("ring-value")).toHaveTextContent("7/20");
    expect(screen.queryByTestId("plan-kept")).toBeNull();
  });

  test("bad input, a wrong code and no connection each name their cause and keep what was typed", async () => {
    const app = await openApp({ server: true, url: "/sign-in" });
    await type("email-input", "sam@example");
    await tap("send-code");
    expect(screen.getByText(/an address such as/)).toBeOnTheScreen();
    await type("email-input", EMAIL);
    await app.setConnected(false);
    await tap("send-code");
    await until(() => screen.getByText(/cannot be reached/));
    await app.setConnected(true);
    await tap("send-code");
    await app.type("code-input", "12");
    await tap("verify-code");
    expect(screen.getByText(/the 6 digits/)).toBeOnTheScreen();
    const code = await app.server.codeFor(EMAIL);
    await type("code-input", code === "000000" ? "000001" : "000000");
    await tap("verify-code");
    await until(() => screen.getByText(/not right/));
    await type("code-input", ` ${code.slice(0, 3)} ${code.slice(3)}`);
    await tap("verify-code");
    await app.shows("question-next");
  });

  test("an account's started plan is kept, it says so, and this phone's logs are added", async () => {
    const own = [...otherPlan(), sampleLog(START, "06:00", { profileId: "other-profile" })];
    const app = await openSubscriber({ records: own, signedIn: false, url: "/settings" });
    await accountOn(app.server, withLogs(3));
    await sync();
    await app.tap("settings-sign-in");
    await signIn(app);
    await app.shows("plan-kept");
    await sync();
    expect(see("ring-value")).toHaveTextContent("4/20");
    for (const kind of ["Plan", "Profile"]) {
      expect(await storedRecords(kind)).toMatchObject([{ baselineDaily: 20 }]);
      expect(await onServer(app, kind)).toMatchObject([{ baselineDaily: 20 }]);
    }
    expect(await onServer(app, "UseLog")).toHaveLength(4);
  });

  test("a purchase is not made again for an account that has one", async () => {
    const app = await openApp({ server: true, records: otherPlan().slice(0, 1), url: "/results" });
    await accountOn(app.server, subscriberRecords());
    const purchase = jest.spyOn(services.billing, "purchase");
    await subscribe(app);
    expect(see("plan-kept")).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
    expect(await storedRecords("Plan")).toHaveLength(1);
  });
});

describe("after a 401", () => {
  test("Sign-in waits for an open sheet to close", async () => {
    const app = await openSubscriber();
    await goTo("/entry");
    await app.server.set({ unauthorized: true });
    await sync();
    await pass();
    expect(services.store.getState().account.expired).toBe(true);
    expect(screen.queryByTestId("sign-in")).toBeNull();
    await tap("sheet-close");
    expect(await app.shows("sign-in")).toBeOnTheScreen();
  });

  test("Sign-in opens once, logging goes on, and signing in again sends what waited", async () => {
    const app = await openSubscriber();
    await endSession(app);
    await tap("back-to-logging");
    await tap("log-button");
    await restartApp();
    await pass(70000);
    expect(see("ring-value")).toHaveTextContent("5/20");
    await tap("tab-settings");
    expect(see("sync-status")).toHaveTextContent(/2 changes waiting/);
    await tap("settings-sign-in");
    expect(see("email-input")).toHaveDisplayValue(EMAIL);
    await signIn(app);
    await until(() => expect(see("sync-status")).toHaveTextContent(/up to date/));
    expect(await onServer(app, "UseLog")).toHaveLength(5);
  });

  test("another account gets none of the records, and they are erased only on a clear yes", async () => {
    const app = await openSubscriber();
    await endSession(app);
    await signIn(app, "kim@example.com");
    expect(await app.shows("other-account")).toHaveTextContent(/1 change has not synced/);
    await tap("keep-account");
    await sync();
    expect(await storedRecords("UseLog")).toHaveLength(4);

    await signIn(app, "kim@example.com");
    await app.tap("switch-account");
    await app.shows("question-next");
    await sync();
    expect(await storedRecords("UseLog")).toEqual([]);
    expect(await (await accountOn(app.server, [], "kim@example.com")).exported()).toEqual([]);
    expect(await onServer(app, "UseLog")).toHaveLength(3);
  });
});

describe("Settings", () => {
  test("sign-out warns of what is unsynced, then revokes the token and clears the device", async () => {
    const app = await openSubscriber();
    await app.setConnected(false);
    for (const id of ["log-button", "log-button", "tab-settings", "sign-out"]) await tap(id);
    expect(see("sign-out-question")).toHaveTextContent(/2 changes have not synced/);
    await app.setConnected(true);
    await until(() => expect(see("sign-out-question")).toHaveTextContent(/Everything has synced/));
    const headers = { authorization: `Bearer ${JSON.parse(mockKeychain.get("session")).token}` };
    await tap("confirm-yes");
    await app.shows("welcome-sign-in");
    await until(async () => expect(await deviceText()).not.toMatch(/cigarette|example|debrief|step:/));
    expect(mockKeychain.size).toBe(0);
    expect((await fetch(`${app.server.url}/sync`, { headers })).status).toBe(401);
    expect(await onServer(app, "UseLog")).toHaveLength(5);
  });

  test("a pull that is under way at sign-out brings nothing back", async () => {
    const app = await openSubscriber({ url: "/settings" });
    await accountOn(app.server, logsByCount(START, [5]));
    await app.server.set({ delayMs: 300 });
    await tap("sign-out");
    await tap("confirm-yes");
    await app.shows("welcome-sign-in");
    await sync();
    expect(await deviceText()).not.toMatch(/cigarette/);
    expect(services.store.getState().account.cursor).toBe("");
  });

  test("without an entitlement, deletion erases nothing offline and everything online", async () => {
    const app = await openSubscriber({ records: [profile], signedIn: true, url: "/settings" });
    await app.setConnected(false);
    for (const id of ["delete-account", "confirm-yes"]) await tap(id);
    await until(() => screen.getByText(/Nothing was deleted/));
    expect(await storedRecords("Profile")).toHaveLength(1);
    await app.setConnected(true);
    for (const id of ["delete-account", "confirm-yes"]) await tap(id);
    await app.shows("welcome-start");
    expect(await onServer(app, "Profile")).toEqual([]);
  });

  test("the export is the account's online and the device's offline, and holds no token", async () => {
    const app = await openSubscriber();
    const elsewhere = await accountOn(app.server, [sampleLog(START, "06:00")]);
    async function exported() {
      saveFile.mockClear();
      await tap("export-data");
      const text = await until(() => saveFile.mock.calls[0][1]);
      await pass();
      expect(text).not.toContain(JSON.parse(mockKeychain.get("session")).token);
      return JSON.parse(text).records;
    }
    for (const id of ["log-button", "tab-settings"]) await tap(id);
    expect(await exported()).toEqual(await elsewhere.exported());
    await app.setConnected(false);
    for (const id of ["tab-today", "log-button", "tab-settings"]) await tap(id);
    expect(ofType(await exported(), "UseLog")).toHaveLength(6);
  });

  test("the legal texts open from the server online, and in the app offline", async () => {
    const app = await openSubscriber({ url: "/settings" });
    await tap("open-privacy");
    expect(openBrowserAsync).toHaveBeenLastCalledWith(`${app.server.url}/legal/privacy`);
    await app.setConnected(false);
    await goTo("/settings");
    await tap("open-terms");
    expect(see("legal-text")).toHaveTextContent(/A habit tool/);
  });
});
