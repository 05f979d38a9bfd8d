const HOUR_ONE_PATTERN = /^0?1:/;

/**
 * Prefixes a formatted time with the article that agrees with its hour: "la 1:30 PM", "las 13:30".
 * A list of times takes the article of its first.
 */
export const addSpanishTimeArticle = (timeText: string): string =>
  `${HOUR_ONE_PATTERN.test(timeText) ? 'la' : 'las'} ${timeText}`;
