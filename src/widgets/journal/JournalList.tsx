import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { JournalCriteria, JournalEntry } from '../../features/journal/journalEntry';
import { useFutureIntake, useJournalPages } from '../../features/journal/journalHooks';
import { useIsForeground } from '../../shared/services/useIsForeground';
import { ADD_BUTTON_INSET } from '../../shared/ui/controls/AddButton';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { DayGroupHeader } from '../../shared/ui/lists/DayGroupHeader';
import { buildJournalItems, type JournalItem } from './buildJournalItems';
import { FutureIntakeBanner } from './FutureIntakeBanner';
import { JournalEmptyState } from './JournalEmptyState';
import { JournalRow } from './JournalRow';
import { useScrollTarget, type ScrollTarget } from './useScrollTarget';

type JournalListProps = {
  criteria: JournalCriteria;
  scrollTarget?: ScrollTarget;
  onOpen: (entry: JournalEntry) => void;
  onCorrectDose: (doseId: string) => void;
  onResetCriteria: () => void;
};

export const JournalList = ({
  criteria,
  scrollTarget,
  onOpen,
  onCorrectDose,
  onResetCriteria,
}: JournalListProps) => {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground;
  const listRef = useRef<FlashListRef<JournalItem>>(null);
  const { data: futureIntake } = useFutureIntake(isVisible);
  const pagesQuery = useJournalPages(criteria, isVisible);
  const { data, hasNextPage, isRefetching } = pagesQuery;
  const items = useMemo(
    () => buildJournalItems(data?.pages.flatMap(page => page.entries) ?? []),
    [data],
  );

  useLayoutEffect(() => {
    listRef.current?.scrollToTop();
  }, [criteria]);
  useScrollTarget(scrollTarget, listRef, items, pagesQuery);

  const loadNextPage = async () => {
    // A query runs one fetch at a time, and cancelling a refetch would leave its pages stale.
    if (isRefetching) {
      await pagesQuery.refetch({ cancelRefetch: false });
    }
    await pagesQuery.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <QueryContent query={pagesQuery}>
      {({ pages }) => (
        <FlashList
          ref={listRef}
          testID="journal-list"
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.kind}
          renderItem={({ item }) =>
            item.kind === 'dateHeader' ? (
              <DayGroupHeader date={item.date} />
            ) : (
              <JournalRow
                entry={item.entry}
                isFirst={item.isFirst}
                isLast={item.isLast}
                futureIntakeAt={futureIntake?.actedAt}
                onOpen={onOpen}
              />
            )
          }
          ListHeaderComponent={
            futureIntake && (
              <FutureIntakeBanner
                dose={futureIntake}
                onCorrect={() => onCorrectDose(futureIntake.id)}
              />
            )
          }
          ListEmptyComponent={
            <JournalEmptyState
              criteria={pages[0]?.criteria ?? criteria}
              onResetCriteria={onResetCriteria}
            />
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          // Scroll anchoring would leave a new entry hidden above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={hasNextPage ? () => void loadNextPage() : undefined}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryContent>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_INSET },
});
