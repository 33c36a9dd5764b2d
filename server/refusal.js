import { firstProblem } from "../utils/records/checks.js";

/** An answer of `{ error: message }`. The message is written for the person using the app. */
export class Refusal extends Error {
  constructor(statusCode, message) {
    super(message);
    this.statusCode = statusCode;
  }
}

export const signedOut = () => new Refusal(401, "Your session has ended. Sign in again.");

/** The request's body, once each of `fields` has passed its check. */
export function checkedBody({ body }, fields) {
  const problem = body && typeof body === "object" ? firstProblem(fields, body) : "the body must be a JSON object";
  if (problem) throw new Refusal(400, problem);
  return body;
}

export function answerError(error, request, reply) {
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return reply.code(413).send({ error: `the body must be at most ${request.routeOptions.bodyLimit} bytes` });
  }
  if (error instanceof Refusal || error.statusCode < 500) {
    return reply.code(error.statusCode).send({ error: error.message });
  }
  // Only the stack: a database error's other fields can quote the row.
  request.log.error({ stack: error.stack }, "request not completed");
  return reply.code(500).send({ error: "The server could not complete that. Try again in a moment." });
}
