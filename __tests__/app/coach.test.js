import { act } from "@testing-library/react-native";
import axios from "axios";
import * as chatHook from "../../hooks/useChat";
import { openApp, pass, restartApp, screen, see, services, tap, type, until } from "../../test/renderApp";
import { START, subscriberRecords } from "../../test/samples";
import { startServer } from "../../test/jestServer";
import { range } from "../../utils/numbers";
import { addDays } from "../../utils/time/days";

const PENDING = "Coach will reply when you're back online";
const openCoach = (options) => openApp({ records: subscriberRecords(), url: "/coach", ...options });
const sync = () => act(() => services.sync.now());

async function say(text) {
  await type("chat-input", text);
  await tap("chat-send");
}

test("check 10: a message waits offline, however long, and gets one reply on reconnecting", async () => {
  const app = await openCoach({ server: true });
  await app.setConnected(false);
  await say("Hello");
  for (let tries = 0; tries < 5; tries += 1) await sync();
  await restartApp({ url: "/coach" });
  await sync();
  expect(see("chat-pending")).toHaveTextContent(PENDING);
  await app.setConnected(true);
  expect(await app.shows("chat-reply")).toHaveTextContent(/Canned reply to: Hello.*no medical advice/);
  expect(screen.queryByTestId("chat-pending")).toBeNull();
});

test("the coach sees logs that were still queued, on a server whose clock is on another day", async () => {
  const server = await startServer({ cannedCoach: false, now: "2027-01-07T00:30Z" });
  const app = await openCoach({ server, url: "/", at: `${START}T23:00` });
  for (const id of ["log-button", "log-button", "log-button", "tab-coach", "prompt-0"]) await tap(id);
  expect(await app.shows("chat-reply")).toHaveTextContent(/limit is 20 cigarettes and you have logged 3/);
  await sync();
  expect(screen.getAllByTestId(/^chat-(message|reply)$/)).toHaveLength(2);
});

test("repeated errors end in a retry, which gets one reply though the server had answered each time", async () => {
  const app = await openCoach({ server: true });
  const breaking = axios.interceptors.response.use((reply) =>
    reply.config.url === "/coach" || (reply.data.records ?? []).some(({ role }) => role === "coach")
      ? Promise.reject({ response: { status: 500 } })
      : reply,
  );
  await say("Hello");
  await until(() => see("chat-failed"), 500);
  axios.interceptors.response.eject(breaking);
  await tap("chat-retry");
  await app.shows("chat-reply");
  await sync();
  expect(screen.getAllByTestId(/^chat-(message|reply|failed|pending)$/)).toHaveLength(2);
});

test("a safety reply comes at once with no server, and an over-long message is refused and kept", async () => {
  await openCoach();
  await say("I have chest pain");
  expect(see("chat-reply")).toHaveTextContent(/emergency/i);
  await say("x".repeat(2001));
  expect(screen.getByText(/Take out 1/)).toBeOnTheScreen();
  expect(see("chat-input").props.value).toHaveLength(2001);
});

test("a message that only hints at distress gets a pointer to help while it waits", async () => {
  await openCoach();
  await say("What is my next step?");
  expect(screen.queryByTestId("chat-help")).toBeNull();
  await say("I feel so alone");
  expect(see("chat-help")).toHaveTextContent(/crisis line/);
});

test("earlier days load on demand, and a hidden chat is not drawn again by a tap on Log", async () => {
  const chat = range(40).map((back) => {
    const at = `${addDays(START, -back)}T08:00:00.000Z`;
    return { type: "ChatMessage", id: `m${back}`, role: "user", text: "Hi", at, status: "sent", editedAt: at };
  });
  const draws = jest.spyOn(chatHook, "useChat");
  await openCoach({ records: [...subscriberRecords(), ...chat] });
  expect(screen.getAllByTestId("chat-message")).toHaveLength(30);
  await tap("chat-earlier");
  expect(screen.getAllByTestId("chat-message")).toHaveLength(40);
  await pass(3000);
  await tap("tab-today");
  expect(draws).toHaveBeenCalled();
  draws.mockClear();
  await tap("log-button");
  expect(draws).not.toHaveBeenCalled();
});
