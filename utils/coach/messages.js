/** Derived from the message, so the phone's instant safety reply, the server's reply and any retry are one record. */
export const replyIdFor = (id) => `reply:${id}`;

export const isAwaitingReply = ({ role, status, deleted }) => role === "user" && status === "pending" && !deleted;
