import { daysWith } from "../../storage/accountSelectors";
import { saveDated } from "../../storage/actions/saveRecords";
import { isAwaitingReply } from "../../utils/coach/messages";
import { byText } from "../../utils/records/select";
import { dayOf, utcOffsetAt } from "../../utils/time/days";

const ERRORS_TO_FAIL = 3;

// Asking again cannot change these answers.
const REFUSALS = [400, 403, 409, 413];

async function waitingMessages({ store, diary }) {
  const days = daysWith(store.getState(), "awaiting");
  if (days.length === 0) return [];
  return Object.values(await diary.read(days))
    .flat()
    .filter(isAwaitingReply)
    .sort(byText((message) => message.at));
}

/**
 * Asks the coach about each pending message, oldest first. The server keeps one reply for a message however often it
 * is asked, and `pull` brings that reply and the message's new status like any other records.
 */
export async function deliverMessages(run, pull) {
  // One that is still queued was written during this round, and goes in the next, after the records before it.
  for (const message of (await waitingMessages(run)).filter(({ unsent }) => !unsent)) {
    const { id, text } = message;
    let status = "sent";
    try {
      await run.api.askCoach({ id, text, day: dayOf(Date.now()), utcOffset: utcOffsetAt(Date.now()) });
    } catch (error) {
      if (!REFUSALS.includes(error.status)) throw error;
      status = "failed";
    }
    await pull();
    const unsettled = (await waitingMessages(run)).find((waiting) => waiting.id === id);
    run.checkWanted();
    if (unsettled) run.store.dispatch(saveDated({ ...unsettled, status }));
  }
}

/** Counts an error from the server against every pending message. `errors` holds the counts by id. */
export async function countServerError(services, errors) {
  for (const message of await waitingMessages(services)) {
    errors.set(message.id, (errors.get(message.id) ?? 0) + 1);
    if (errors.get(message.id) < ERRORS_TO_FAIL) continue;
    errors.delete(message.id);
    services.store.dispatch(saveDated({ ...message, status: "failed" }));
  }
}
