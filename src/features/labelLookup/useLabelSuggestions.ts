import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { LabelSuggestion } from '../../shared/services/labelLookup';
import { useServices } from '../../shared/services/ServicesContext';

const DEBOUNCE_MS = 400;
const MIN_QUERY_LENGTH = 2;

/**
 * Sends `typedText` to the label lookup, so mount it only while the profile allows that.
 * A failed search returns no suggestions.
 */
export const useLabelSuggestions = (typedText: string): LabelSuggestion[] => {
  const { labelLookup } = useServices();
  const text = typedText.trim();
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const { data: suggestions = [] } = useQuery({
    queryKey: ['labelSuggestions', debouncedText],
    queryFn: () => labelLookup.search(debouncedText),
    enabled: debouncedText.length >= MIN_QUERY_LENGTH,
    // A write waits for the refetch of every other query, and must never wait for the network.
    staleTime: 'static',
    gcTime: 0,
  });
  return text.length >= MIN_QUERY_LENGTH ? suggestions : [];
};
