import { sortBy, uniqBy } from 'es-toolkit';

import type { LabelSuggestion } from '../../shared/services/labelLookup';

const MAX_SUGGESTION_COUNT = 6;

const getMatchRank = (name: string, query: string): number => {
  const index = name.toLowerCase().indexOf(query.toLowerCase());
  if (index === 0) {
    return 0;
  }
  return index > 0 ? 1 : 2;
};

/**
 * Keeps one suggestion per name, because each repackager publishes its own label. Names that start
 * with `query` come first, then those that contain it, and within each group the shortest.
 */
export const rankSuggestions = (
  suggestions: LabelSuggestion[],
  query: string,
): LabelSuggestion[] => {
  const namedSuggestions = suggestions.filter(({ name }) => name !== '');
  return sortBy(
    uniqBy(namedSuggestions, ({ name }) => name),
    [({ name }) => getMatchRank(name, query), ({ name }) => name.length, 'name'],
  ).slice(0, MAX_SUGGESTION_COUNT);
};
