import axios from "axios";

const PATIENCE_MS = 30000;
// For a full page of records on a weak signal, or a language model's reply.
const LONG_PATIENCE_MS = 120000;

const UNREACHABLE = "The server cannot be reached. Check your connection and try again.";
const UNEXPLAINED = "The server could not complete that. Try again in a moment.";

/** `status` is 0 when the server was not reached. The message is fit to show. */
export class ApiError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

export const isOffline = (error) => error.status === 0;
export const isUnauthorized = (error) => error.status === 401;

/** The server's routes, called with `token`. Without an address, every call fails as if offline. */
export function apiAt(baseURL, { token, signal } = {}) {
  /** `expects` names a field of the reply: a Wi-Fi network's own log-in page can answer 200 to anything. */
  async function call(method, url, { expects, ...options } = {}) {
    if (!baseURL) throw new ApiError(0, UNREACHABLE);
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const reply = await axios
      .request({ baseURL, method, url, headers, signal, timeout: PATIENCE_MS, ...options })
      .catch(({ response }) => {
        if (!(response?.status >= 400)) throw new ApiError(0, UNREACHABLE);
        throw new ApiError(response.status, response.data?.error ?? UNEXPLAINED);
      });
    if (expects ? reply.data?.[expects] === undefined : reply.status !== 204) throw new ApiError(0, UNREACHABLE);
    return reply.data;
  }

  const openSession = (route, data) => call("post", `/auth/${route}`, { data, expects: "token" });

  return {
    registerGuest: () => openSession("anonymous", {}),
    sendCode: (email) => call("post", "/auth/code", { data: { email } }),
    /** `route` is "verify" with `{ email, code }`, or a provider with `{ identityToken, nonce }`. */
    signIn: openSession,
    providers: () => call("get", "/auth/providers", { expects: "apple" }),
    signOut: () => call("post", "/auth/sign-out", { data: {}, timeout: 5000 }),
    push: (records) => call("post", "/sync", { data: { records }, expects: "rejected", timeout: LONG_PATIENCE_MS }),
    pull: (since) => call("get", "/sync", { params: { since }, expects: "cursor" }),
    askCoach: (data) => call("post", "/coach", { data, expects: "reply", timeout: LONG_PATIENCE_MS }),
    exportAll: () => call("get", "/export", { expects: "records", timeout: LONG_PATIENCE_MS }),
    deleteAccount: () => call("delete", "/account"),
  };
}
