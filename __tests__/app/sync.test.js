import fc from "fast-check";
import { startServer, stopServers } from "../../test/jestServer";
import { bootPhone, stopClocks, stopPhones } from "../../test/phones";
import { START, logsByCount, subscriberRecords } from "../../test/samples";
import { EMAIL, accountOn } from "../../test/testAccount";
import { moveToZone } from "../../test/zone";
import { placeInTime } from "../../utils/logs/entries";
import { ofType } from "../../utils/records/select";
import { DAY_MS, HOUR_MS } from "../../utils/time/days";

const NOW = Date.parse("2027-01-11T12:00Z");
const clear = (config, send) => send(config);
const cut = () => Promise.reject(new Error("cut"));
const outline = (logs) => logs.map(({ id, day, quantity }) => `${id} ${day} ${quantity}`).sort();
let server;

beforeEach(async () => {
  moveToZone("UTC");
  stopClocks(NOW);
  server = await startServer({ now: NOW });
});

afterEach(async () => {
  stopPhones();
  await stopServers();
});

async function joinedPhone(email = EMAIL) {
  const phone = await bootPhone(server);
  await phone.signIn(email);
  expect(await phone.sync()).toBe(true);
  return phone;
}

test("a log undone while it is being pushed ends up deleted on both phones", async () => {
  await accountOn(server, subscriberRecords());
  const [one, two] = [await joinedPhone(), await joinedPhone()];
  const { log } = one.dispatch(one.actions.logUse());
  one.network = async (config, send) => {
    const reply = await send(config);
    one.network = clear;
    await two.sync();
    expect(await two.logs()).toHaveLength(1);
    await one.dispatch(one.actions.deleteUse(log));
    return reply;
  };
  expect([await one.sync(), await two.sync()]).toEqual([true, true]);
  expect([await one.logs(), await two.logs()]).toEqual([[], []]);
});

test("a first sync that is cut off shows no plan, resumes after a restart, and later mends a damaged day", async () => {
  await accountOn(server, [...subscriberRecords(), ...logsByCount(START, [700, 700, 700, 700, 700])]);
  const phone = await bootPhone(server);
  let pages = 0;
  phone.network = (config, send) => (config.params && (pages += 1) > 2 ? cut() : send(config));
  await phone.signIn(EMAIL);
  expect(await phone.sync()).toBe(false);
  expect(phone.state().records.list).toEqual([]);
  await phone.services.flush();
  await phone.restart();
  phone.network = clear;
  expect(await phone.sync()).toBe(true);
  expect(phone.state().sync.received).toBeLessThan(1600);
  expect(phone.state().device.onboarded).toBe(true);
  expect(await phone.logs()).toHaveLength(3500);

  await phone.device.setItem(`day:${START}`, "{broken");
  expect(await phone.logs()).toHaveLength(2800);
  await phone.sync();
  expect(await phone.logs()).toHaveLength(3500);
});

test("a refused record stays on the phone, blocks nothing and is not sent again", async () => {
  const account = await accountOn(server, subscriberRecords());
  const phone = await joinedPhone();
  const [{ log }] = [1, 2].map((quantity) => phone.dispatch(phone.actions.logUse(quantity)));
  let sent = 0;
  const spoil = (record) => (record.id === log.id && (sent += 1) ? { ...record, quantity: 0 } : record);
  phone.network = (config, send) =>
    send({ ...config, data: config.data && { records: config.data.records.map(spoil) } });
  expect([await phone.sync(), await phone.sync(), sent]).toEqual([true, true, 1]);
  expect(await phone.logs()).toHaveLength(2);
  expect(ofType(await account.exported(), "UseLog")).toMatchObject([{ quantity: 2 }]);
});

const pick = fc.nat(20);
const move = fc.record({
  kind: fc.constantFrom("log", "log", "move", "move", "delete", "sync", "sync", "sync", "restart"),
  phone: fc.nat(1),
  which: pick,
  daysBack: fc.nat(4),
  faults: fc.array(fc.constantFrom("none", "none", "lost", "repeated", "late", "401"), { maxLength: 3 }),
});
const skew = fc.constantFrom(0, 240000, -HOUR_MS, 3 * HOUR_MS, DAY_MS);

test("two phones converge under lost, repeated and late calls, skewed clocks and a 401", async () => {
  let run = 0;
  const converges = async (moves, skews) => {
    const email = `run${(run += 1)}@example.com`;
    await server.set({ now: Date.now() });
    const account = await accountOn(server, subscriberRecords(), email);
    const phones = [await joinedPhone(email), await joinedPhone(email)];
    phones.forEach((phone, index) => (phone.skewMs = skews[index]));
    const [made, deleted, late] = [new Set(), new Set(), []];
    const deliverLate = async () => {
      for (const call of late.splice(0).reverse()) await call();
    };
    const FAULTS = {
      none: clear,
      lost: (config, send) => send(config).then(cut),
      repeated: (config, send) => send(config).then(() => send(config)),
      late: (config, send) => late.push(() => send({ ...config, signal: undefined })) && cut(),
      401: (config, send) => send({ ...config, headers: { Authorization: "Bearer revoked" } }),
    };
    async function sync(phone, faults) {
      phone.network = (config, send) => FAULTS[faults.shift() ?? "none"](config, send);
      const finished = await phone.sync();
      phone.network = clear;
      if (phone.state().account.expired) await phone.signIn(email).then(phone.sync);
      return finished;
    }

    for (const { kind, phone: index, which, daysBack, faults } of moves) {
      jest.setSystemTime(Date.now() + 1000);
      await server.set({ now: Date.now() });
      const phone = phones[index];
      const logs = await phone.logs();
      const log = logs[which % logs.length];
      const entry = { quantity: which + 1, when: placeInTime(NOW - HOUR_MS * 2 - daysBack * DAY_MS) };
      if (kind === "log") made.add(phone.dispatch(phone.actions.logUse()).log.id);
      if (kind === "move" && log) await phone.dispatch(phone.actions.editUse(log, entry));
      if (kind === "delete" && log) deleted.add((await phone.dispatch(phone.actions.deleteUse(log))).log.id);
      if (kind === "restart") await phone.services.flush().then(phone.restart);
      if (kind === "sync") await sync(phone, [...faults]);
      if (which % 5 === 0) await deliverLate();
    }
    for (const phone of phones) await sync(phone, []);
    await deliverLate();
    for (const phone of [...phones, ...phones]) expect(await sync(phone, [])).toBe(true);

    const { records, cursor } = await account.pull();
    const stored = ofType(records, "UseLog");
    for (const phone of phones) expect(outline(await phone.logs())).toEqual(outline(stored));
    expect(stored.filter(({ id }) => !deleted.has(id))).toHaveLength(made.size - deleted.size);
    for (const phone of phones) await phone.sync();
    expect((await account.pull(cursor)).records).toEqual([]);
    stopPhones();
  };
  const scripts = fc.array(move, { minLength: 25, maxLength: 40 });
  await fc.assert(fc.asyncProperty(scripts, fc.tuple(skew, skew), converges), {
    seed: 5,
    numRuns: 12,
    endOnFailure: true,
  });
}, 180000);
