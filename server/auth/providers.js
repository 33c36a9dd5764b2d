import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { Refusal } from "../refusal.js";
import { hashOf } from "./sessions.js";

const isVerified = (claims) => String(claims.email_verified) === "true";

export const PROVIDERS = {
  apple: { label: "Apple", issuer: "https://appleid.apple.com", vouchesForEmail: isVerified },
  google: {
    label: "Google",
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    // Any other address was only checked once, and may have changed hands since.
    vouchesForEmail: (claims) => isVerified(claims) && Boolean(claims.hd || claims.email?.endsWith("@gmail.com")),
  },
};

const KEYS_UNAVAILABLE = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

/** The client ids that are set, by platform, or null when the provider is not set up. */
export function clientIdsOf({ clientIds }) {
  const set = Object.entries(clientIds).filter(([, id]) => id);
  return set.length > 0 ? Object.fromEntries(set) : null;
}

/** The nonce can be read from the token, so only spending the token stops a copy of it from signing in. */
async function spendToken(db, identityToken, expiresAt, now) {
  await db.deleteFrom("spent_identity_tokens").where("expires_at", "<", now).execute();
  const signedPart = identityToken.slice(0, identityToken.lastIndexOf("."));
  return db
    .insertInto("spent_identity_tokens")
    .values({ token_hash: hashOf(signedPart), expires_at: expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("expires_at")
    .executeTakeFirst();
}

/** A function from `{ identityToken, nonce }` to the `{ name, email }` that the token proves. */
export function identityChecker(db, provider, settings) {
  const { label, issuer, vouchesForEmail } = PROVIDERS[provider];
  const clientIds = clientIdsOf(settings);
  const keys = createRemoteJWKSet(new URL(settings.keysUrl));
  const refusal = (cause) => new Refusal(400, `That ${label} sign-in was not accepted: ${cause}.`);

  return async ({ identityToken, nonce }, now) => {
    if (!clientIds) throw new Refusal(400, `${label} sign-in is not set up on this server.`);
    const { payload } = await jwtVerify(identityToken, keys, {
      issuer,
      audience: Object.values(clientIds),
      algorithms: ["RS256"],
      requiredClaims: ["sub", "exp"],
      currentDate: new Date(now),
    }).catch((error) => {
      if (error instanceof errors.JOSEError && !KEYS_UNAVAILABLE.includes(error.code)) throw refusal(error.message);
      throw new Refusal(502, `${label} could not be reached to check the sign-in. Try again in a moment.`);
    });
    if (payload.nonce !== nonce) throw refusal("the nonce does not match");
    if (!(await spendToken(db, identityToken, Math.ceil(payload.exp) * 1000, now)))
      throw refusal("it was already used");
    return {
      name: `${provider}:${payload.sub}`,
      email: vouchesForEmail(payload) ? payload.email?.toLowerCase() : null,
    };
  };
}
