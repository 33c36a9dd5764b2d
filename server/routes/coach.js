import { CHAT_LENGTH } from "../../constants/limits.js";
import { replyIdFor } from "../../utils/coach/messages.js";
import { builtInReply } from "../../utils/coach/responder.js";
import { endingWith, helpLineFor, safetyReplyFor } from "../../utils/coach/safety.js";
import { day, identifier, optional, refined, text } from "../../utils/records/checks.js";
import { findEntitlement, isEntitled } from "../../utils/records/entitlement.js";
import { RECORD_TYPES } from "../../utils/records/types.js";
import { findExchange, storeExchange } from "../coach/exchange.js";
import { loadSituation } from "../coach/situation.js";
import { latestMessages, liveRecords } from "../db/records.js";
import { Refusal, checkedBody } from "../refusal.js";

const THREAD_MESSAGES = 20;

const MESSAGE = {
  id: refined(identifier, "a message id, such as a UUID", (id) => identifier.passes(replyIdFor(id))),
  text: refined(text(CHAT_LENGTH), `a message of 1 to ${CHAT_LENGTH} characters`, (typed) => typed.trim() !== ""),
  day: optional(day),
  utcOffset: RECORD_TYPES.UseLog.utcOffset,
};

export async function coachRoutes(app, { db, clock, askModel, limited }) {
  async function modelReply({ user, body, log }, situation) {
    const latest = await latestMessages(db, user.id, THREAD_MESSAGES);
    const thread = latest.filter((message) => message.id !== body.id && message.status === "sent");
    return askModel({ text: body.text, situation, thread }).catch((error) => {
      // Not the message, which can quote what the model wrote.
      log.warn({ kind: error.name, code: error.cause?.code ?? error.code }, "no answer from the coach model");
    });
  }

  async function answerTo(request) {
    const { user, body } = request;
    const urgent = safetyReplyFor(body.text);
    if (urgent) return { text: urgent.text, safety: true };
    if (!isEntitled(findEntitlement(await liveRecords(db, user.id, ["Entitlement"])), clock())) {
      throw new Refusal(403, "The coach needs an active subscription.");
    }
    const situation = await loadSituation(db, user.id, body, clock());
    const fromModel = askModel && (await modelReply(request, situation));
    const reply = fromModel ? endingWith(fromModel, helpLineFor(body.text)) : builtInReply(body.text, situation);
    return { text: reply, safety: false };
  }

  app.post("/coach", limited("coach"), async (request) => {
    const message = checkedBody(request, MESSAGE);
    const earlier = await findExchange(db, request.user.id, message.id);
    const answer = earlier.reply ? null : await answerTo(request);
    const reply = await storeExchange(db, request.user.id, message, answer, clock());
    return { reply: { id: reply.id, text: reply.text, at: reply.at }, safety: reply.safety === true };
  });
}
