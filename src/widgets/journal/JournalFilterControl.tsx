import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { JOURNAL_FILTERS, type JournalFilter } from '../../features/journal/journalEntry';
import { spacing } from '../../shared/theme/tokens';
import { SegmentedControl } from '../../shared/ui/controls/SegmentedControl';

type JournalFilterControlProps = {
  value: JournalFilter;
  onChange: (filter: JournalFilter) => void;
};

/** Scrolls instead of wrapping, so that large text leaves the screen's height to the list. */
export const JournalFilterControl = ({ value, onChange }: JournalFilterControlProps) => {
  const { t } = useTranslation('journal');
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  // Saving a note can select the last segment while it is outside the viewport.
  useEffect(() => {
    if (value === JOURNAL_FILTERS.at(-1)) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [value]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl
        accessibilityLabel={t('filterLabel')}
        options={JOURNAL_FILTERS.map(filter => ({
          value: filter,
          label: t(`filters.${filter}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: spacing.md },
});
