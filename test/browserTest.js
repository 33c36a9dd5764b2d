import assert from "node:assert/strict";
import { after, test } from "node:test";
import { launchChromium, openInBrowser } from "./chromium.js";
import { moveToZone } from "./zone.js";

moveToZone("UTC");
const browser = await launchChromium();
after(() => browser.close());

/** A test that gets `open(options)`, as `openInBrowser`. It fails if a page throws. */
export function browserTest(name, run) {
  test(name, async (t) => {
    const opened = [];
    t.after(() => Promise.all(opened.map((app) => app.close())));
    await run(async (options) => {
      opened.push(await openInBrowser(browser, options));
      return opened.at(-1);
    });
    assert.deepEqual(
      opened.flatMap((app) => app.errors),
      [],
    );
  });
}
