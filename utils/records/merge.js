// Each rule takes the phone's copy of a record, if any, and an arriving one, and returns the copy to keep.
import { outranks, sameContent } from "./stamps.js";

export const withoutMark = ({ unsent: _mark, ...record }) => record;

export const keepEdit = (held, edit) => (!held || outranks(edit, held) ? { ...edit, unsent: true } : held);

/** With nothing queued the server's copy stands, even an older one: the server may have corrected its stamp. */
export const keepPulled = (held, pulled) => (held?.unsent && outranks(held, pulled) ? held : pulled);

/** An edit made while the push was under way must stay in the queue. */
export const keepSent = (held, sent) => (held?.unsent && sameContent(held, sent) ? withoutMark(held) : held);

/** For moving this phone's records to another account. */
export const keepQueued = (held) => held && { ...held, unsent: true };
