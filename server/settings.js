import { fileURLToPath } from "node:url";
import { DEFAULT_API_PORT } from "../constants/api.js";

const listOf = (value) => value?.split(/[\s,]+/).filter(Boolean) ?? [];

function wholeNumber(env, name, fallback, max) {
  const value = Number(env[name] || fallback);
  if (!Number.isInteger(value) || value < 0 || value > max) {
    throw new Error(`${name} must be a whole number from 0 to ${max}.`);
  }
  return value;
}

function address(env, name, schemes) {
  const value = env[name];
  if (value && !(URL.canParse(value) && schemes.some((scheme) => value.startsWith(`${scheme}://`)))) {
    throw new Error(`${name} must be an address that starts with ${schemes.join(":// or ")}://.`);
  }
  return value || undefined;
}

/** Every setting, from environment variables. An empty variable counts as unset. */
export function readSettings(env) {
  if (env.NODE_ENV === "production" && !env.SMTP_URL) {
    throw new Error("SMTP_URL must be set in production: without it, sign-in codes are printed instead of sent.");
  }
  return {
    host: env.HOST || "127.0.0.1",
    port: wholeNumber(env, "PORT", DEFAULT_API_PORT, 65535),
    dataDir: env.DATA_DIR || "data",
    databaseUrl: address(env, "DATABASE_URL", ["postgres", "postgresql"]),
    webDir: env.WEB_DIR || fileURLToPath(new URL("../dist", import.meta.url)),
    logLevel: env.LOG_LEVEL || "info",
    trustedProxies: listOf(env.TRUST_PROXY),
    corsOrigins: listOf(env.CORS_ORIGINS),
    mail: {
      url: address(env, "SMTP_URL", ["smtp", "smtps"]),
      from: env.MAIL_FROM || "Nicotine Quit Planner <no-reply@localhost>",
    },
    model: {
      url: address(env, "COACH_MODEL_URL", ["http", "https"]),
      name: env.COACH_MODEL || "default",
      timeoutMs: wholeNumber(env, "COACH_MODEL_TIMEOUT_MS", 12000, 600000),
    },
    apple: {
      clientIds: { ios: env.APPLE_CLIENT_ID },
      keysUrl: address(env, "APPLE_KEYS_URL", ["http", "https"]) ?? "https://appleid.apple.com/auth/keys",
    },
    google: {
      clientIds: {
        ios: env.GOOGLE_IOS_CLIENT_ID,
        android: env.GOOGLE_ANDROID_CLIENT_ID,
        web: env.GOOGLE_WEB_CLIENT_ID,
      },
      keysUrl: address(env, "GOOGLE_KEYS_URL", ["http", "https"]) ?? "https://www.googleapis.com/oauth2/v3/certs",
    },
  };
}
