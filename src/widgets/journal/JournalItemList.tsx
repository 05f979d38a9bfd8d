import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, startTransition, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import type {
  FutureIntake,
  JournalCriteria,
  JournalEntry,
} from '../../features/journal/journalEntry';
import { ADD_BUTTON_INSET } from '../../shared/ui/controls/AddButton';
import { DayGroupHeader } from '../../shared/ui/lists/DayGroup';
import type { JournalItem } from './buildJournalItems';
import { FutureIntakeBanner } from './FutureIntakeBanner';
import { JournalEmptyState } from './JournalEmptyState';
import { JournalRow } from './JournalRow';

/** About one screen of items. With the default of 2, the first frame takes several layout passes. */
const INITIAL_DRAW_BATCH_SIZE = 8;
/** How far beyond the viewport items are rendered, once the first frame is painted. */
const DRAW_DISTANCE = 250;

export type JournalListHandlers = {
  onOpen: (entry: JournalEntry) => void;
  onCorrectDose: (doseId: string) => void;
  onResetCriteria: () => void;
};

type JournalItemListProps = JournalListHandlers & {
  ref: Ref<FlashListRef<JournalItem>>;
  items: JournalItem[];
  /** The criteria that `items` meet. */
  criteria: JournalCriteria;
  futureIntake: FutureIntake | null;
  /** Undefined on the last page. */
  loadNextPage?: () => Promise<void>;
};

const JournalItemListContent = ({
  ref,
  items,
  criteria,
  futureIntake,
  loadNextPage,
  onOpen,
  onCorrectDose,
  onResetCriteria,
}: JournalItemListProps) => {
  const [drawDistance, setDrawDistance] = useState(0);

  return (
    <FlashList
      ref={ref}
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
        <JournalEmptyState criteria={criteria} onResetCriteria={onResetCriteria} />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Scroll anchoring would leave a new entry hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={{ initialDrawBatchSize: INITIAL_DRAW_BATCH_SIZE }}
      drawDistance={drawDistance}
      onLoad={() => startTransition(() => setDrawDistance(DRAW_DISTANCE))}
      onEndReached={() => void loadNextPage?.()}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  );
};

/** Each render of a FlashList forces a layout, so a change of tab must not cause one. */
export const JournalItemList = memo(JournalItemListContent);

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_INSET },
});
