import { CODE_LENGTH } from "../../constants/api.js";
import { digitsOf, isCode, isEmail } from "../../utils/input/signInForm.js";
import { plainText } from "../../utils/input/typedText.js";
import { matching, refined, text } from "../../utils/records/checks.js";
import { issueCode, spendCode } from "../auth/codes.js";
import { PROVIDERS, clientIdsOf, identityChecker } from "../auth/providers.js";
import { closeSession, openSession, userOf } from "../auth/sessions.js";
import { signIn } from "../auth/signIn.js";
import { createAnonymousUser } from "../db/users.js";
import { Refusal, checkedBody } from "../refusal.js";

const EMAIL = {
  email: refined(text(1000), "an address such as name@example.com", isEmail),
};
const CODE = { code: refined(text(100), `${CODE_LENGTH} digits, as text`, isCode) };
const IDENTITY = {
  identityToken: matching(/^\S+$/, "the provider's identity token"),
  nonce: matching(/^.+$/, "the nonce that was given to the provider"),
};

export async function authRoutes(app, { db, settings, clock, sendCode, limited }) {
  const signInAs = async (identity, request) => signIn(db, identity, (await userOf(db, request))?.id, clock());

  app.post("/auth/anonymous", limited("anonymous"), async () =>
    db.transaction().execute(async (trx) => openSession(trx, (await createAnonymousUser(trx, clock())).id, clock())),
  );

  app.post("/auth/code", limited("code"), async (request, reply) => {
    const email = plainText(checkedBody(request, EMAIL).email);
    await sendCode(email, await issueCode(db, email, clock())).catch((error) => {
      // A mail server's own words can quote the address.
      request.log.error({ code: error.code, responseCode: error.responseCode }, "sign-in email not sent");
      throw new Refusal(502, "The email could not be sent. Check the address, or try again in a moment.");
    });
    return reply.code(204).send();
  });

  app.post("/auth/verify", limited("signIn"), async (request) => {
    const body = checkedBody(request, { ...EMAIL, ...CODE });
    const email = plainText(body.email);
    await spendCode(db, email, digitsOf(body.code), clock());
    return signInAs({ email }, request);
  });

  for (const provider in PROVIDERS) {
    const checkIdentity = identityChecker(db, provider, settings[provider]);
    app.post(`/auth/${provider}`, limited("signIn"), async (request) =>
      signInAs(await checkIdentity(checkedBody(request, IDENTITY), clock()), request),
    );
  }

  app.get("/auth/providers", limited("general"), async () => ({
    apple: clientIdsOf(settings.apple),
    google: clientIdsOf(settings.google),
  }));

  app.post("/auth/sign-out", limited("general"), async (request, reply) => {
    await closeSession(db, request);
    return reply.code(204).send();
  });
}
