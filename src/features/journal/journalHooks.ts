import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useEnabledWhileVisible } from '../../shared/navigation/useEnabledWhileVisible';
import { useServices } from '../../shared/services/ServicesContext';
import { getJournalPage } from './getJournalPage';
import { isSearch, type JournalCriteria, type JournalCursor } from './journalEntry';
import { findFutureIntake } from './journalQueries';
import { findMatches, loadSearchIndex } from './journalSearch';

export type JournalPagesQuery = ReturnType<typeof useJournalPages>;

export const useJournalPages = (criteria: JournalCriteria) => {
  const { database } = useServices();
  // The index is cached until the next sync, so typing does not load it again.
  const indexQuery = {
    queryKey: ['journalSearchIndex'],
    queryFn: () => loadSearchIndex(database),
    structuralSharing: false,
  };
  return useInfiniteQuery({
    queryKey: ['journal', criteria],
    queryFn: async ({ client, pageParam }) => {
      const matches = isSearch(criteria)
        ? findMatches(await client.fetchQuery(indexQuery), criteria)
        : undefined;
      // The previous pages stay on screen while others load, so each names its own criteria.
      return { ...(await getJournalPage(database, criteria.filter, pageParam, matches)), criteria };
    },
    initialPageParam: null as JournalCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useEnabledWhileVisible(),
  });
};

export const useFutureIntake = () => {
  const { clock, database } = useServices();
  return useQuery({
    queryKey: ['futureIntake'],
    queryFn: async () => (await findFutureIntake(database, clock.getNow())) ?? null,
    enabled: useEnabledWhileVisible(),
  });
};
