import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { LabelSuggestion } from '../../shared/services/labelLookup';
import { useServices } from '../../shared/services/ServicesContext';

const DEBOUNCE_MS = 400;
const MIN_QUERY_LENGTH = 2;

type LookupReply = { query: string; suggestions: LabelSuggestion[] };

/**
 * Sends `typedText` to the label lookup, so mount it only while the profile allows that.
 * A failed search returns no suggestions.
 */
export const useLabelSuggestions = (typedText: string): LabelSuggestion[] => {
  const { labelLookup } = useServices();
  const [query] = useDebounce(typedText.trim(), DEBOUNCE_MS);
  const [reply, setReply] = useState<LookupReply | null>(null);

  // With useQuery, Save would wait for the network: every write refetches and awaits the active
  // queries, including a static one that has no data yet.
  useEffect(() => {
    let isCurrent = true;
    if (query.length >= MIN_QUERY_LENGTH) {
      void labelLookup
        .search(query)
        .catch(() => [])
        .then(suggestions => {
          if (isCurrent) {
            setReply({ query, suggestions });
          }
        });
    }
    return () => {
      isCurrent = false;
    };
  }, [labelLookup, query]);

  return typedText !== '' && reply?.query === query ? reply.suggestions : [];
};
