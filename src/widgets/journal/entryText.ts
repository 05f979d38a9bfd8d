import { compact } from 'es-toolkit';

const MAX_EXCERPT_LENGTH = 90;

/** Joins the non-empty `parts`, such as "Resting · Zone 1". */
export const joinDetails = (parts: (string | false | null | undefined)[]): string =>
  compact(parts).join(' · ');

/** Returns the start of `text` without line breaks. It also bounds the accessible name of a row. */
export const formatExcerpt = (text: string): string => {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
};
