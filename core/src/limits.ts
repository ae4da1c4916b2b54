export const MAX_RANK = 300_000;
export const MAX_DIRECTORY_COURSES = 5;
export const MIN_COMPARE_ROWS = 2;
export const MAX_COMPARE_ROWS = 4;
export const MAX_SAVED_SEARCHES = 50;
export const MAX_SEARCH_NAME_LENGTH = 40;
/** The most values that one filter of a search may hold. */
export const MAX_FILTER_VALUES = 500;
/** The longest id, code, e-mail address, state or quota name. */
export const MAX_KEY_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
/** Scoring fails when less than this share of the scored questions is answered. */
export const MIN_ANSWERED_SHARE = 0.5;
