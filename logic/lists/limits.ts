/** Text lengths are in code points. */
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_MODEL_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 2000;

export const MIN_POINTS_BUDGET = 50;
export const MAX_POINTS_BUDGET = 2000;
export const DEFAULT_POINTS_BUDGET = 350;

export const MAX_ENTRY_COUNT = 200;
