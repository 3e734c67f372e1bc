/** Message lengths are in code points, after trimming. */
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_EMAIL_ADDRESS_LENGTH = 254;
export const MAX_DIAGNOSTIC_LENGTH = 100;

/** Includes the first attempt. */
export const MAX_DELIVERY_ATTEMPTS = 5;
export const DELIVERY_TIMEOUT_MS = 10_000;
