/** The longest range that the server accepts for scores and reports. */
export const MAX_RANGE_DAY_COUNT = 366;

export const DEFAULT_SCORE_DAY_COUNT = 7;
