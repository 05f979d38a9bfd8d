import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';

import type { JournalPagesQuery } from '../../features/journal/journalHooks';
import type { JournalItem } from './buildJournalItems';

/** A request to bring an entry into view. */
export type ScrollTarget = {
  entryId: string;
  /** False looks for the entry only in the pages that are loaded. */
  shouldLoadPages: boolean;
  onSettled: (wasFound: boolean) => void;
};

const CENTER_VIEW_POSITION = 0.5;

const scrollIntoView = (list: FlashListRef<JournalItem>, index: number): void => {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // The first and the last visible item can be cut off.
  if (index <= startIndex || index >= endIndex) {
    void list.scrollToIndex({ index, viewPosition: CENTER_VIEW_POSITION });
  }
};

/** Scrolls to `target` once `pagesQuery` is up to date. */
export const useScrollTarget = (
  target: ScrollTarget | undefined,
  listRef: RefObject<FlashListRef<JournalItem> | null>,
  items: JournalItem[],
  pagesQuery: JournalPagesQuery,
): void => {
  const isUpToDate = !pagesQuery.isStale && !pagesQuery.isFetching && !pagesQuery.isError;
  const entryId = isUpToDate ? target?.entryId : undefined;

  const handleIndex = useEffectEvent((index: number) => {
    if (index < 0 && target?.shouldLoadPages && pagesQuery.hasNextPage) {
      void pagesQuery.fetchNextPage();
      return;
    }
    if (index >= 0) {
      // The list has measured new items by the next frame.
      requestAnimationFrame(() => listRef.current && scrollIntoView(listRef.current, index));
    }
    target?.onSettled(index >= 0);
  });

  useEffect(() => {
    if (entryId !== undefined) {
      handleIndex(items.findIndex(item => 'entry' in item && item.entry.id === entryId));
    }
  }, [entryId, items]);
};
