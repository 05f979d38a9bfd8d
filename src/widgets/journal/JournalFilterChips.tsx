import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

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
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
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
