import { browserTest } from "../test/browserTest.js";
import { answerQuestions, signIn } from "../test/journeys.js";

browserTest("a reload during sign-in returns to the Paywall, which a subscriber cannot reopen", async (open) => {
  const app = await open();
  await answerQuestions(app);
  await app.tap("start-full-plan");
  await app.tap("offering-0");
  await app.shows("email-input");
  await app.page.reload();
  await signIn(app);
  await app.tap("offering-0");
  await app.tap("log-button");
  await app.reads("ring-value", "1/20");
  await app.page.goto(`${app.server.url}/paywall`);
  await app.page.waitForURL(`${app.server.url}/`);
});

browserTest("a double click does not press what the first click uncovers", async (open) => {
  const app = await open();
  await answerQuestions(app);
  await app.see("start-full-plan").dblclick({ delay: 50 });
  await app.tap("paywall-close");
  await app.shows("log-button");
});
