import { sortBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Medication } from '../../features/medications/medication';
import { createMedicationSearch } from '../../features/medications/searchMedications';
import { sizes, spacing } from '../../shared/theme/tokens';
import { SearchField } from '../../shared/ui/fields/SearchField';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';
import { formatLinkLabel } from './formatLinkLabel';

/** A sheet does not virtualize its content, so further options are reached through the search. */
const MAX_VISIBLE_OPTION_COUNT = 20;
const MIN_SEARCHABLE_OPTION_COUNT = 8;

type MedicationOptionListProps = {
  medications: Medication[];
  selectedId: string | null;
  onSelect: (medicationId: string | null) => void;
};

export const MedicationOptionList = ({
  medications,
  selectedId,
  onSelect,
}: MedicationOptionListProps) => {
  const { t } = useTranslation('notes');
  const [searchText, setSearchText] = useState('');
  const searchMedications = useMemo(() => createMedicationSearch(medications), [medications]);
  // The selected medication comes first and archived ones come last.
  const matches = sortBy(searchMedications(searchText), [
    ({ id }) => id !== selectedId,
    ({ status }) => status === 'archived',
  ]);
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;
  const visibleOptions = [
    { value: null, label: t('medication.none') },
    ...matches
      .slice(0, MAX_VISIBLE_OPTION_COUNT)
      .map(medication => ({ value: medication.id, label: formatLinkLabel(medication) })),
  ];

  return (
    <>
      {medications.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label={t('medication.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View role="radiogroup" aria-label={t('medication.title')}>
        {visibleOptions.map(({ value, label }) => (
          <AppPressable
            key={value ?? 'none'}
            role="radio"
            aria-checked={value === selectedId}
            onPress={() => onSelect(value)}
            style={styles.option}
          >
            <AppText color={value === selectedId ? 'primary' : 'onSurface'} style={styles.label}>
              {label}
            </AppText>
            {value === selectedId && <Icon icon={Check} color="primary" />}
          </AppPressable>
        ))}
      </View>
      {matches.length === 0 && (
        <AppText color="onSurfaceVariant">{t('medication.noMatches')}</AppText>
      )}
      {hiddenCount > 0 && (
        <AppText color="onSurfaceVariant">{t('medication.more', { count: hiddenCount })}</AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
