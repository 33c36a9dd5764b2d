// Drives a web export in Chromium, at phone size, against the stand-in server.
import { execFileSync } from "node:child_process";
import { resolve } from "node:path";
import { chromium } from "playwright-core";
import { START } from "./samples.js";
import { startStandIn } from "./standIn.js";
import { storedEntries } from "./storedData.js";
import { hasSubscribed, signedInDevice } from "./testAccount.js";

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const WEB_DIR = resolve(process.env.WEB_DIR ?? "dist");

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execFileSync("sh", ["-c", "command -v chromium || command -v chromium-browser"], { encoding: "utf8" }).trim();

export const launchChromium = () =>
  chromium.launch({ executablePath: findChromium(), args: ["--disable-background-networking"] });

/** Writes keys into the app's IndexedDB store, from a page that does not run the app. */
export async function seedDevice(context, url, entries) {
  const page = await context.newPage();
  await page.goto(`${url}/legal/terms`);
  await page.evaluate(async (stored) => {
    const opening = indexedDB.open("nicotine-quit-planner", 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore("entries");
    await new Promise((opened) => (opening.onsuccess = opened));
    const transaction = opening.result.transaction("entries", "readwrite");
    for (const [key, value] of JSON.parse(stored)) transaction.objectStore("entries").put(value, key);
    await new Promise((written) => (transaction.oncomplete = written));
  }, JSON.stringify(entries));
  await page.close();
}

/** Test ids on screens further down the stack are hidden, so these act on the visible one. */
export function drive(page) {
  const see = (testID) => page.getByTestId(testID).filter({ visible: true });
  return {
    page,
    see,
    shows: (testID) => see(testID).waitFor(),
    tap: (testID) => see(testID).click(),
    type: (testID, text) => see(testID).fill(text),
    /** Waits until the element's whole text is `text`, or matches it. */
    reads: (testID, text) =>
      see(testID)
        .and(page.getByText(text, { exact: true }))
        .waitFor(),
  };
}

/**
 * Opens the app at `at`, with the clock running on from there, in UTC. Without `records` it is a new install. With
 * `signedIn` they are on the server too, under `email`. Other options go to Playwright's context.
 * `errors` collects what the page throws.
 */
export async function openInBrowser(
  browser,
  {
    records,
    at = `${START}T12:00Z`,
    path = "/",
    server,
    standIn,
    signedIn = hasSubscribed(records),
    email,
    ...options
  } = {},
) {
  const backend = server ?? (await startStandIn({ webDir: WEB_DIR, now: at, ...standIn }));
  const context = await browser.newContext({ viewport: PHONE, timezoneId: "UTC", locale: "en-GB", ...options });
  context.setDefaultTimeout(20000);
  if (records) {
    const { account, session } = signedIn ? await signedInDevice(backend, records, email) : {};
    const secrets = session ? [["secret:session", session]] : [];
    await seedDevice(context, backend.url, [...storedEntries(records, account), ...secrets]);
  }
  await context.clock.install({ time: new Date(at) });
  const page = await context.newPage();
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.message));
  await page.goto(backend.url + path);
  return {
    ...drive(page),
    context,
    errors,
    server: backend,
    async close() {
      await context.close();
      if (!server) await backend.stop();
    },
  };
}
