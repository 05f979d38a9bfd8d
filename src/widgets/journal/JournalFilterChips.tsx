import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { JOURNAL_FILTERS, type JournalFilter } from '../../features/journal/journalEntry';
import { ChoiceChips } from '../../shared/ui/controls/ChoiceChips';
import { Gutter } from '../../shared/ui/layout/Gutter';

type JournalFilterChipsProps = {
  value: JournalFilter;
  onChange: (filter: JournalFilter) => void;
};

/** Scrolls instead of wrapping, so that large text leaves the screen's height to the list. */
export const JournalFilterChips = ({ value, onChange }: JournalFilterChipsProps) => {
  const { t } = useTranslation('journal');
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  // Saving a note can select the last chip while it is outside the viewport.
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
    >
      <Gutter>
        <ChoiceChips
          accessibilityLabel={t('filterLabel')}
          options={JOURNAL_FILTERS.map(filter => ({
            value: filter,
            label: t(`filters.${filter}`),
          }))}
          value={value}
          onChange={onChange}
        />
      </Gutter>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
