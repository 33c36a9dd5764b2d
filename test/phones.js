// Phones without screens: each has the app's real storage and sync, a device store of its own, and its own clock.
import { AsyncLocalStorage } from "node:async_hooks";

const onPhone = new AsyncLocalStorage();
const booted = [];

/** Stops every phone's timers, so that only the test starts a sync, and gives each its own `Date.now`. */
export function stopClocks(at) {
  jest.useFakeTimers({ now: new Date(at), doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  const sharedNow = Date.now;
  Date.now = () => sharedNow() + (onPhone.getStore()?.skewMs ?? 0);
}

export const stopPhones = () => booted.splice(0).forEach((phone) => phone.services.stop());

/** `phone.network(config, send)` carries each request, and a test may replace it. `phone.run` acts on its clock. */
export async function bootPhone(server) {
  jest.resetModules();
  const axios = require("axios");
  const { startApp } = require("../services/startApp");
  const request = axios.request;
  const phone = {
    skewMs: 0,
    network: (config, send) => send(config),
    device: require("@react-native-async-storage/async-storage"),
    actions: require("../storage/actions/logActions"),
    run: (work) => onPhone.run(phone, work),
    state: () => phone.services.store.getState(),
    dispatch: (action) => phone.run(() => phone.services.store.dispatch(action)),
    sync: () => phone.run(() => phone.services.sync.now()),
    async restart() {
      phone.services?.stop();
      phone.services = await phone.run(() => startApp({ apiUrl: server.url }));
    },
    signIn: (email) =>
      phone.run(async () => {
        await phone.services.account.sendCode(email);
        await phone.services.account.signIn("verify", { email, code: await server.codeFor(email) });
      }),
    /** Every live log, once for each day that counts it. */
    async logs() {
      const days = await phone.services.diary.read(Object.keys(phone.state().diary.summaries));
      return Object.entries(days).flatMap(([day, own]) => own.filter((log) => log.day === day && !log.deleted));
    },
  };
  axios.request = (config) => phone.network(config, request);
  await phone.restart();
  booted.push(phone);
  return phone;
}
