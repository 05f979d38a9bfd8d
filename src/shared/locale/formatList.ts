import { compact } from 'es-toolkit';

/** Joins `items` with commas and no conjunction, which is correct in every supported language. */
export const formatList = (items: string[]): string => items.join(', ');

export const DETAIL_SEPARATOR = ' · ';

/** Joins the non-empty `parts`, such as "Pulse · Resting". */
export const joinDetails = (parts: (string | false | null | undefined)[]): string =>
  compact(parts).join(DETAIL_SEPARATOR);
