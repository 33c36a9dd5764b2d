import { CHAT_LENGTH } from "../../constants/limits.js";
import { REPLIES } from "../../content/coach/replies.js";
import * as figures from "./answers/figures.js";
import * as plan from "./answers/plan.js";
import * as support from "./answers/support.js";
import { endingWith, helpLineFor } from "./safety.js";
import { passesOverPartOf, tellsSomething, understand } from "./understand.js";

const MOST_ANSWERS = 2;
// An intent is answered by the function of its name, or else by its fixed text.
const ANSWERS = { ...figures, ...plan, ...support };

function answer(intent, situation, reading) {
  if (situation.stage === "none") return REPLIES[intent] ?? REPLIES.noPlan;
  return ANSWERS[intent]?.(situation, reading) ?? REPLIES[intent];
}

/** The built-in coach's reply, from the user's own figures. Run `safetyReplyFor` first. */
export function builtInReply(text, situation) {
  const { intents, reading } = understand(text);
  const line = helpLineFor(text);
  if (intents.length === 0) return line || tellsSomething(reading) ? REPLIES.notFollowed : REPLIES.notUnderstood;
  const answers = [...new Set(intents.slice(0, MOST_ANSWERS).map((intent) => answer(intent, situation, reading)))];
  const whole = answers.join("\n\n");
  const partly = !whole.includes(REPLIES.ifUnwell) && passesOverPartOf(text);
  return endingWith(whole.length < CHAT_LENGTH ? whole : answers[0], line ?? (partly && REPLIES.ifUnwell));
}
