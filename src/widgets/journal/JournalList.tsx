import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import type { JournalCriteria } from '../../features/journal/journalEntry';
import { useFutureIntake, useJournalPages } from '../../features/journal/journalHooks';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { buildJournalItems, type JournalItem } from './buildJournalItems';
import { JournalItemList, type JournalListHandlers } from './JournalItemList';
import { useScrollTarget, type ScrollTarget } from './useScrollTarget';

type JournalListProps = JournalListHandlers & {
  criteria: JournalCriteria;
  scrollTarget?: ScrollTarget;
};

export const JournalList = ({ criteria, scrollTarget, ...handlers }: JournalListProps) => {
  const listRef = useRef<FlashListRef<JournalItem>>(null);
  const { data: futureIntake = null } = useFutureIntake();
  const pagesQuery = useJournalPages(criteria);
  const { data, hasNextPage, isRefetching, refetch, fetchNextPage } = pagesQuery;
  const items = useMemo(
    () => buildJournalItems(data?.pages.flatMap(page => page.entries) ?? []),
    [data],
  );

  useLayoutEffect(() => {
    listRef.current?.scrollToTop();
  }, [criteria]);
  useScrollTarget(scrollTarget, listRef, items, pagesQuery);

  const loadNextPage = useCallback(async () => {
    // A query runs one fetch at a time, and cancelling a refetch would leave its pages stale.
    if (isRefetching) {
      await refetch({ cancelRefetch: false });
    }
    await fetchNextPage({ cancelRefetch: false });
  }, [isRefetching, refetch, fetchNextPage]);

  return (
    <QueryContent query={pagesQuery}>
      {({ pages }) => (
        <JournalItemList
          {...handlers}
          ref={listRef}
          items={items}
          criteria={pages[0]?.criteria ?? criteria}
          futureIntake={futureIntake}
          loadNextPage={hasNextPage ? loadNextPage : undefined}
        />
      )}
    </QueryContent>
  );
};
