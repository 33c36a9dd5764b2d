// Runs the whole app, from app/_layout.js down, on a fake clock and an in-memory device store.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanupAsync, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { AppState } from "react-native";
import { ServiceOverrides } from "../context/services";
import * as starter from "../services/startApp";
import { START } from "./samples";
import { storedEntries } from "./storedData";
import { moveToZone } from "./zone";

export { screen };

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
  await AsyncStorage.clear();
});

afterEach(async () => {
  if (services) await closeApp();
});

/** Moves the fake clock on, running the timers and promises that fall due. */
export const pass = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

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

/** Without `records` it is a new install. `swap` replaces services. */
export async function openApp({ at = `${START}T12:00`, records, url = "/", swap = {} } = {}) {
  setClock(at);
  if (records) await AsyncStorage.multiSet(storedEntries(records));
  overrides = swap;
  await launch(url);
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
