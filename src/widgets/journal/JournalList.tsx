import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { JournalEntry, JournalFilter } from '../../features/journal/journalEntry';
import { useJournalPages } from '../../features/journal/journalHooks';
import { useIsForeground } from '../../shared/services/useIsForeground';
import { ADD_BUTTON_INSET } from '../../shared/ui/controls/AddButton';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { DayGroupHeader } from '../../shared/ui/lists/DayGroupHeader';
import { buildJournalItems } from './buildJournalItems';
import { JournalEmptyState } from './JournalEmptyState';
import { JournalRow } from './JournalRow';

type JournalListProps = {
  filter: JournalFilter;
  onOpen: (entry: JournalEntry) => void;
};

export const JournalList = ({ filter, onOpen }: JournalListProps) => {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const pagesQuery = useJournalPages(filter, isFocused && isForeground);
  const { data, hasNextPage, isRefetching } = pagesQuery;
  const items = useMemo(
    () => buildJournalItems(data?.pages.flatMap(page => page.entries) ?? []),
    [data],
  );

  const loadNextPage = async () => {
    // A query runs one fetch at a time, and cancelling a refetch would leave its pages stale.
    if (isRefetching) {
      await pagesQuery.refetch({ cancelRefetch: false });
    }
    await pagesQuery.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <QueryContent query={pagesQuery}>
      {() => (
        <FlashList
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
                onOpen={onOpen}
              />
            )
          }
          ListEmptyComponent={<JournalEmptyState filter={filter} />}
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
