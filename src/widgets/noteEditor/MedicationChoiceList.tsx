import { sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Medication } from '../../features/medications/medication';
import { createMedicationSearch } from '../../features/medications/searchMedications';
import { spacing } from '../../shared/theme/tokens';
import { SearchField } from '../../shared/ui/fields/SearchField';
import { ChoiceList } from '../../shared/ui/lists/ChoiceList';
import { AppText } from '../../shared/ui/primitives/AppText';
import { formatLinkLabel } from './formatLinkLabel';

/** A sheet does not virtualize its content, so further options are reached through the search. */
const MAX_VISIBLE_OPTION_COUNT = 20;
const MIN_SEARCHABLE_OPTION_COUNT = 8;

type MedicationChoiceListProps = {
  accessibilityLabel: string;
  medications: Medication[];
  /** The label of the first option, whose value is null. */
  nullLabel: string;
  selectedId: string | null;
  onSelect: (medicationId: string | null) => void;
};

/** The content of a `Sheet` whose `variant` is `list`. */
export const MedicationChoiceList = ({
  accessibilityLabel,
  medications,
  nullLabel,
  selectedId,
  onSelect,
}: MedicationChoiceListProps) => {
  const { t } = useTranslation('notes');
  const [searchText, setSearchText] = useState('');
  const searchMedications = useMemo(() => createMedicationSearch(medications), [medications]);
  // The selected medication comes first and archived ones come last.
  const matches = sortBy(searchMedications(searchText), [
    ({ id }) => id !== selectedId,
    ({ status }) => status === 'archived',
  ]);
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;
  const medicationOptions = matches
    .slice(0, MAX_VISIBLE_OPTION_COUNT)
    .map(medication => ({ value: medication.id, label: formatLinkLabel(medication) }));

  return (
    <>
      {medications.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <View style={styles.inset}>
          <SearchField
            label={t('medication.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <ChoiceList
        accessibilityLabel={accessibilityLabel}
        options={[{ value: null, label: nullLabel }, ...medicationOptions]}
        value={selectedId}
        onChange={onSelect}
      />
      {(matches.length === 0 || hiddenCount > 0) && (
        <AppText color="onSurfaceVariant" style={styles.inset}>
          {hiddenCount > 0
            ? t('medication.more', { count: hiddenCount })
            : t('medication.noMatches')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
