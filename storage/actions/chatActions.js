import { replyIdFor } from "../../utils/coach/messages";
import { safetyReplyFor } from "../../utils/coach/safety";
import { toIso } from "../../utils/time/days";
import { newId } from "../newId";
import { saveDated } from "./saveRecords";

/** Queues a message for the coach. One that calls for a safety reply gets it here and now, and needs no other. */
export const writeToCoach = (text) => (dispatch) => {
  const urgent = safetyReplyFor(text);
  const now = Date.now();
  const message = { type: "ChatMessage", id: newId(), role: "user", text, at: toIso(now), status: "sent" };
  dispatch(saveDated(urgent ? message : { ...message, status: "pending" }));
  if (!urgent) return;
  const reply = { id: replyIdFor(message.id), role: "coach", text: urgent.text, at: toIso(now + 1), safety: true };
  dispatch(saveDated({ ...message, ...reply }));
};

export const retryMessage = (message) => saveDated({ ...message, status: "pending" });
