// Runs the whole app, from app/_layout.js down, on a fake clock and an in-memory device store.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanupAsync, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { AppState } from "react-native";
import { ServiceOverrides } from "../context/services";
import * as starter from "../services/startApp";
import { keepTrying, realPause, startServer, stopServers } from "./jestServer";
import { START } from "./samples";
import { storedEntries } from "./storedData";
import { hasSubscribed, signedInDevice } from "./testAccount";
import { moveToZone } from "./zone";

export { screen };

const { mockConnected } = jest.requireMock("expo-network");
const { mockKeychain } = jest.requireMock("expo-secure-store");
const starts = jest.spyOn(starter, "startApp");
const appStateListeners = new Set();
let overrides;

/** What `startApp` gave the running app: `store`, `diary`, `billing` and the rest. */
export let services;

beforeEach(async () => {
  moveToZone("UTC");
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  mockConnected(true);
  mockKeychain.clear();
  await AsyncStorage.clear();
});

afterEach(async () => {
  if (services) await closeApp();
  await stopServers();
});

/** Moves the fake clock on, running the timers and promises that fall due. */
export const pass = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Waits for a server's answer: runs `check` until it stops throwing, moving the fake clock on by `step` each time. */
export const until = (check, step = 20) =>
  keepTrying(check, async () => {
    await act(() => realPause(5));
    await pass(step);
  });

/** `time` is local, such as "2027-01-06T12:00". */
export const setClock = (time) => jest.setSystemTime(new Date(time));

async function launch(url) {
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  render(
    <ServiceOverrides value={overrides}>
      <ExpoRoot context={getMockContext("./app")} location={url} />
    </ServiceOverrides>,
  );
  await pass();
  services = await starts.mock.results.at(-1).value;
  await pass();
}

/** For test/journeys.js: each move waits for its element. */
function driverFor(server) {
  const shows = (testID) => until(() => see(testID));
  return {
    server,
    shows,
    tap: async (testID) => tap(await shows(testID)),
    type: (testID, text) => shows(testID).then(() => type(testID, text)),
    /** Airplane mode, off and on. */
    async setConnected(connected) {
      await server.set({ offline: !connected });
      await act(async () => mockConnected(connected));
    },
  };
}

/**
 * Without `records` it is a new install. `swap` replaces services. `server` is a stand-in, or true to start one:
 * without it the app has no address and makes no network call. With `signedIn` the records are on the server too.
 */
export async function openApp({
  at = `${START}T12:00`,
  records,
  url = "/",
  swap = {},
  server,
  signedIn = hasSubscribed(records),
} = {}) {
  setClock(at);
  const backend = server === true ? await startServer({ now: Date.now() }) : server;
  // A server answers when it will, which may be outside any `act`.
  if (backend) globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { account, session } = signedIn ? await signedInDevice(backend, records) : {};
  if (session) mockKeychain.set("session", session);
  if (records) await AsyncStorage.multiSet(storedEntries(records, account));
  overrides = { apiUrl: backend?.url ?? null, ...swap };
  await launch(url);
  return driverFor(backend);
}

/** Stops the app as a kill would: nothing more is written. */
export async function closeApp() {
  await cleanupAsync();
  services = null;
  // Clearing the timers also winds the fake clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export async function restartApp({ at, url = "/" } = {}) {
  await pass();
  await closeApp();
  if (at) setClock(at);
  await launch(url);
}

/** Sends the app to the background and brings it back, at another time if one is given. */
export async function returnToApp(at) {
  await act(async () => appStateListeners.forEach((listener) => listener("background")));
  if (at) setClock(at);
  await act(async () => appStateListeners.forEach((listener) => listener("active")));
  await pass();
}

/** Presses an element, or the one with this test id. */
export async function tap(target) {
  fireEvent.press(typeof target === "string" ? screen.getByTestId(target) : target);
  await pass();
  // For a timer that was set by the render just now.
  await pass(0);
}

export async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await pass();
}

export async function goTo(url) {
  act(() => router.push(url));
  await pass();
}

export const see = (testID) => screen.getByTestId(testID);

/** The live records of a type that the running app holds, from every day. */
export async function storedRecords(recordType) {
  const { records, diary } = services.store.getState();
  const days = await act(() => services.diary.read(Object.keys(diary.summaries)));
  const dated = Object.entries(days).flatMap(([day, own]) => own.filter((record) => (record.day ?? day) === day));
  return [...records.list, ...dated].filter((record) => record.type === recordType && !record.deleted);
}
