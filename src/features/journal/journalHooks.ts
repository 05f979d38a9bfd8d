import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { getJournalPage } from './getJournalPage';
import type { JournalCursor, JournalFilter } from './journalEntry';

/**
 * A refetch reads every loaded page, and each command waits for the active queries. This query is
 * therefore active only while `isVisible`, and refetches when it becomes visible again.
 */
export const useJournalPages = (filter: JournalFilter, isVisible: boolean) => {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['journal', filter],
    queryFn: ({ pageParam }) => getJournalPage(database, filter, pageParam),
    initialPageParam: null as JournalCursor | null,
    getNextPageParam: page => page.nextCursor,
    subscribed: isVisible,
  });
};
