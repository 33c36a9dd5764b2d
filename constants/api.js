// What the app and the server agree on.
export const DEFAULT_API_PORT = 8787;

export const PUSH_RECORDS = 1000;
export const PUSH_BYTES = 10 * 1024 * 1024;
export const PULL_RECORDS = 1000;
export const PULL_BYTES = 1024 * 1024;

/** A stamp further ahead of the server's clock than this is pulled back. */
export const STAMP_LEAD_MINUTES = 5;

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

export const EMAIL_LENGTH = 254;
export const EMAIL_PATTERN = /^[^\s@,;:<>()[\]"\\]+@([^\s@,;:<>()[\]"\\.]+\.)+[^\s@,;:<>()[\]"\\.]+$/;
