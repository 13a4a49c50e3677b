// firestore.rules repeats the limits of client-written fields; the rules tests keep both equal.
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ABOUT_LENGTH = 300;
export const MAX_GOAL_COUNT = 5;

export const MAX_REQUEST_NOTE_LENGTH = 200;
export const MAX_REAL_NAME_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_CAPACITY = 200;

export const REVEAL_MESSAGE_COUNT = 50;
export const MAX_MATCH_COUNT = 10;
export const SKIP_DURATION_DAYS = 30;
export const REQUEST_LIFETIME_DAYS = 14;
export const INACTIVITY_LIMIT_DAYS = 60;
export const PURGE_DELAY_DAYS = 14;
