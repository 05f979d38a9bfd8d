import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { Medication } from '../../features/medications/medication';
import { createMedicationSearch } from '../../features/medications/searchMedications';
import { MEDICATION_STATUSES, type MedicationStatus } from '../../shared/database/enums';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { ADD_BUTTON_INSET, AddButton } from '../../shared/ui/controls/AddButton';
import { SegmentedControl } from '../../shared/ui/controls/SegmentedControl';
import { SearchField } from '../../shared/ui/fields/SearchField';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { CardSegment } from '../../shared/ui/lists/CardSegment';
import { Divider } from '../../shared/ui/lists/Divider';
import { MedicationActions } from './MedicationActions';
import { MedicationListEmptyState } from './MedicationListEmptyState';
import { MedicationListItem } from './MedicationListItem';

type MedicationListProps = {
  medications: Medication[];
};

export const MedicationList = ({ medications }: MedicationListProps) => {
  const { t } = useTranslation('medications');
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<Medication>>(null);
  const [status, setStatus] = useState<MedicationStatus>('active');
  const [searchText, setSearchText] = useState('');
  const [selectedMedication, setSelectedMedication] = useState<Medication | null>(null);

  const query = useDeferredValue(searchText.trim());
  const searchMedications = useMemo(() => createMedicationSearch(medications), [medications]);
  const matches = useMemo(() => searchMedications(query), [searchMedications, query]);
  const items = useMemo(() => matches.filter(match => match.status === status), [matches, status]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, status]);

  const handleEdit = useCallback(
    ({ id }: Medication) => navigation.navigate('MedicationEditor', { medicationId: id }),
    [navigation],
  );

  // The filters are reset so that the list shows the new medication after Save.
  const handleAdd = () => {
    setStatus('active');
    setSearchText('');
    navigation.navigate('MedicationEditor');
  };

  return (
    <>
      <Gutter>
        <SegmentedControl
          accessibilityLabel={t('statusFilter')}
          options={MEDICATION_STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </Gutter>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={medication => medication.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {index > 0 && <Divider />}
            <MedicationListItem
              medication={item}
              onEdit={handleEdit}
              onOpenActions={setSelectedMedication}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <MedicationListEmptyState
            status={status}
            isSearching={query !== ''}
            otherMatchCount={matches.length}
            onChangeStatus={setStatus}
          />
        }
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.listContent}
      />
      <AddButton accessibilityLabel={t('add')} onPress={handleAdd} />
      {selectedMedication && (
        <MedicationActions
          medication={selectedMedication}
          onEdit={handleEdit}
          onClose={() => setSelectedMedication(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  listContent: { paddingBottom: ADD_BUTTON_INSET },
});
