import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { SignJWT, UnsecuredJWT, exportJWK, generateKeyPair } from "jose";
import { apiClient } from "../../test/apiClient.js";
import { logAt } from "../../test/samples.js";
import { NOW, startMock, startServer } from "../../test/testServer.js";
import { range } from "../../utils/numbers.js";

const [published, unpublished] = await Promise.all(range(2).map(() => generateKeyPair("RS256")));
const KEY_SET = { keys: [{ ...(await exportJWK(published.publicKey)), kid: "one" }] };
const CLIENT_IDS = { APPLE_CLIENT_ID: "app.ios", GOOGLE_ANDROID_CLIENT_ID: "g.android", GOOGLE_WEB_CLIENT_ID: "g.web" };
const ISSUED = {
  apple: { iss: "https://appleid.apple.com", aud: "app.ios" },
  google: { iss: "https://accounts.google.com", aud: "g.web" },
};

const claimsOf = (provider, changes) => ({
  ...ISSUED[provider],
  sub: "subject",
  nonce: "nonce",
  exp: NOW / 1000 + 600,
  jti: randomUUID(),
  ...changes,
});

const tokenOf = (provider, changes, { privateKey } = published) =>
  new SignJWT(claimsOf(provider, changes)).setProtectedHeader({ alg: "RS256", kid: "one" }).sign(privateKey);

async function setUp(t, { clientIds = CLIENT_IDS, keys = { json: KEY_SET } } = {}) {
  const keysUrl = await startMock(t, () => keys);
  const server = await startServer(t, { env: { ...clientIds, APPLE_KEYS_URL: keysUrl, GOOGLE_KEYS_URL: keysUrl } });
  const present = async (provider, token, caller = server.visitor) =>
    caller.call("POST", `/auth/${provider}`, { identityToken: await token, nonce: "nonce" });
  const userIdOf = async (provider, claims) => (await present(provider, tokenOf(provider, claims))).body.userId;
  return { server, present, userIdOf };
}

for (const provider in ISSUED) {
  test(`${provider}: a token signs in once and attaches anonymous records`, async (t) => {
    const { server, present, userIdOf } = await setUp(t);
    const [guest, log, token] = [await server.visitor.anonymous(), logAt(NOW), await tokenOf(provider)];
    await guest.push([log]);
    const phone = apiClient(server.url, (await present(provider, token, guest)).body);
    assert.deepEqual(await phone.exported(), [log]);
    assert.match((await present(provider, token)).body.error, /already used/);
    assert.equal(await userIdOf(provider), phone.userId);
    assert.notEqual(await userIdOf(provider, { sub: "someone else" }), phone.userId);
  });

  test(`${provider}: signature, issuer, audience, expiry and nonce are each checked`, async (t) => {
    const { present } = await setUp(t);
    for (const [token, cause] of [
      [tokenOf(provider, {}, unpublished), /signature/],
      [new UnsecuredJWT(claimsOf(provider)).encode(), /"alg"/],
      [tokenOf(provider, { iss: "https://example.com" }), /"iss"/],
      [tokenOf(provider, { aud: "another.app" }), /"aud"/],
      [tokenOf(provider, { exp: NOW / 1000 - 1 }), /"exp"/],
      [tokenOf(provider, { exp: undefined }), /"exp"/],
      [tokenOf(provider, { sub: undefined }), /"sub"/],
      [tokenOf(provider, { nonce: "other" }), /nonce/],
      [tokenOf(provider, { nonce: undefined }), /nonce/],
      ["nonsense", /not accepted/],
    ]) {
      const { status, body } = await present(provider, token);
      assert.equal(status, 400);
      assert.match(body.error, cause);
    }
  });
}

test("only an address that the provider vouches for joins that address's account", async (t) => {
  const { server, userIdOf } = await setUp(t);
  const email = "ada@example.com";
  const { userId } = await server.signIn(email);
  assert.notEqual(await userIdOf("apple", { sub: "1", email, email_verified: "false" }), userId);
  assert.notEqual(await userIdOf("google", { sub: "2", email, email_verified: true }), userId);
  assert.equal(await userIdOf("apple", { sub: "3", email, email_verified: "true" }), userId);
  assert.equal(await userIdOf("google", { sub: "4", email, email_verified: true, hd: "example.com" }), userId);
  assert.equal(await userIdOf("apple", { sub: "3" }), userId);
});

test("first sign-ins at the same moment share one account", async (t) => {
  const { server, userIdOf } = await setUp(t);
  const userIds = await Promise.all(range(6).map(() => userIdOf("apple")));
  const users = await server.db.selectFrom("users").select("id").execute();
  assert.deepEqual(
    [...new Set(userIds)],
    users.map(({ id }) => id),
  );
});

test("a provider with no client id is refused, and not offered to the app", async (t) => {
  const { server, present } = await setUp(t, { clientIds: { ...CLIENT_IDS, APPLE_CLIENT_ID: "" } });
  assert.deepEqual(await server.visitor.succeed("GET", "/auth/providers"), {
    apple: null,
    google: { android: "g.android", web: "g.web" },
  });
  assert.match((await present("apple", tokenOf("apple"))).body.error, /not set up/);
});

test("keys that cannot be fetched are not blamed on the user", async (t) => {
  const { present } = await setUp(t, { keys: { status: 503, json: {} } });
  assert.equal((await present("google", tokenOf("google"))).status, 502);
});
