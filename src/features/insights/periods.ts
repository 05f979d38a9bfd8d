export const PERIOD_DAY_COUNTS = [7, 30, 90];
export const DEFAULT_PERIOD_DAY_COUNT = 30;
