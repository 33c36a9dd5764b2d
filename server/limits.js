import { MINUTE_MS } from "../utils/time/days.js";

const within = (minutes, max) => ({ max, timeWindow: minutes * MINUTE_MS });

/** Counted for each user, or for each caller's address on routes that need no session. */
export const RATE_LIMITS = {
  // A first sync of 1.1 million logs is 1,100 requests each way.
  general: within(1, 6000),
  anonymous: within(10, 600),
  code: within(10, 60),
  signIn: within(10, 300),
  coach: within(1, 120),
  export: within(1, 30),
};

/** Kept in the database, so that it holds across instances. */
export const CODES_AN_ADDRESS = within(30, 5);

/** For every body but a push. */
export const BODY_BYTES = 64 * 1024;
