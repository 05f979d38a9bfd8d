const HOUR_ONE_PATTERN = /^0?1:/;

/**
 * Prefixes `timeText` with the one of `articleForms` ("singular|plural") that agrees with its hour:
 * "la 1:30 PM", "las 13:30". A list of times takes the article of its first.
 */
export const addTimeArticle = (timeText: string, articleForms: string): string => {
  const [singular, plural] = articleForms.split('|');
  return `${HOUR_ONE_PATTERN.test(timeText) ? singular : plural} ${timeText}`;
};
