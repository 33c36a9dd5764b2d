import { CHAT_LENGTH } from "../../constants/limits.js";
import { modelMessages } from "../../utils/coach/modelPrompt.js";

const MOST_TOKENS = 400;

/** The setting may be the server's root, its /v1, or the whole address. */
function endpointOf(url) {
  const endpoint = new URL(url);
  endpoint.pathname = `${endpoint.pathname.replace(/(\/v1)?(\/chat\/completions)?\/*$/, "")}/v1/chat/completions`;
  return endpoint;
}

/** `askModel({ text, situation, thread })` for a self-hosted chat-completions server, or null when none is set. */
export function modelAsker({ url, name, timeoutMs }) {
  if (!url) return null;
  const endpoint = endpointOf(url);
  return async (question) => {
    const response = await fetch(endpoint, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ model: name, messages: modelMessages(question), max_tokens: MOST_TOKENS, stream: false }),
      redirect: "error",
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (!response.ok) throw Object.assign(new Error("The model refused."), { code: response.status });
    // Reasoning models open with their working, which is not for the user.
    const answer = JSON.parse(body)
      .choices[0].message.content.replace(/^\s*<think>.*?(<\/think>|$)/s, "")
      .trim();
    if (!answer) throw Object.assign(new Error("The model said nothing."), { code: "EMPTY" });
    return [...answer].slice(0, CHAT_LENGTH).join("");
  };
}
