import compress from "@fastify/compress";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import Fastify, { LogController } from "fastify";
import { codeSender } from "./auth/mail.js";
import { userOf } from "./auth/sessions.js";
import { modelAsker } from "./coach/model.js";
import { BODY_BYTES, RATE_LIMITS } from "./limits.js";
import { Refusal, answerError, signedOut } from "./refusal.js";
import { authRoutes } from "./routes/auth.js";
import { coachRoutes } from "./routes/coach.js";
import { legalRoutes } from "./routes/legal.js";
import { recordRoutes } from "./routes/records.js";
import { webRoutes } from "./routes/web.js";

/** Pages on another port of the same host, as Expo's development page is, and any origins that are listed. */
function corsFor(request, { corsOrigins }) {
  const { origin } = request.headers;
  const sameHost = URL.canParse(origin) && new URL(origin).hostname === request.hostname;
  return { origin: sameHost || corsOrigins.includes(origin), methods: ["GET", "POST", "DELETE"], maxAge: 7200 };
}

async function sessionRoutes(app, services) {
  app.addHook("onRequest", async (request) => {
    request.user = await userOf(services.db, request);
    if (!request.user) throw signedOut();
  });
  app.register(recordRoutes, services);
  app.register(coachRoutes, services);
}

async function apiRoutes(app, services) {
  app.addHook("onRequest", async ({ raw: { headers } }, reply) => {
    reply.header("cache-control", "no-store");
    // Many clients name JSON on every call, and Fastify would refuse one that has no body, such as a deletion.
    if (!Number(headers["content-length"]) && !headers["transfer-encoding"]) delete headers["content-type"];
  });
  app.register(authRoutes, services);
  app.register(sessionRoutes, services);
}

/** The whole server, not yet listening. Closing it closes the database. */
export function buildApp({
  db,
  settings,
  clock = Date.now,
  sendCode = codeSender(settings.mail),
  askModel = modelAsker(settings.model),
  rateLimits = RATE_LIMITS,
}) {
  const app = Fastify({
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_BYTES,
    // Dropped like any unknown field, so that one odd record does not block its push.
    onProtoPoisoning: "remove",
    onConstructorPoisoning: "remove",
    requestTimeout: 120000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: answerError,
  });
  const limited = (kind) => ({ config: { rateLimit: rateLimits[kind] } });
  const services = { db, settings, clock, sendCode, askModel, limited };

  app.decorateRequest("user", null);
  app.setErrorHandler(answerError);
  app.addHook("onRequest", async (_request, reply) => {
    reply.headers({ "x-content-type-options": "nosniff", "x-frame-options": "DENY" });
  });
  // The route's pattern and never the address as sent, which could hold anything.
  app.addHook("onResponse", async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }),
  );
  app.addHook("onClose", () => db.destroy());

  app.register(cors, { delegator: async (request) => corsFor(request, settings) });
  app.register(compress, { globalDecompression: false, encodings: ["br", "gzip"] });
  app.register(rateLimit, {
    global: false,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: (_request, { after }) => new Refusal(429, `Too many requests. Try again in ${after}.`),
  });

  app.register(apiRoutes, services);
  app.register(legalRoutes);
  app.register(webRoutes, services);
  return app;
}
