import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import type { Medication } from '../../../features/medications/medication';
import { createMedicationSearch } from '../../../features/medications/searchMedications';
import { useCourseStates } from '../../../features/prescriptions/prescriptionHooks';
import { MEDICATION_STATUSES, type MedicationStatus } from '../../../shared/database/enums';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useToday } from '../../../shared/time/useNow';
import { SegmentedControl } from '../../../shared/ui/controls/SegmentedControl';
import { Gutter } from '../../../shared/ui/layout/Gutter';
import { CardSegment } from '../../../shared/ui/lists/CardSegment';
import { Divider } from '../../../shared/ui/lists/Divider';
import { MedicationActions } from '../menu/MedicationActions';
import { MedicationListEmptyState } from './MedicationListEmptyState';
import { MedicationListItem } from './MedicationListItem';
import { MedicationListToolbar } from './MedicationListToolbar';

/** FlatList renders these in one pass, where FlashList needs several, each with a layout. */
const INITIAL_ROW_COUNT = 5;
/** The rendered part of the list, in screen heights. */
const WINDOW_SIZE = 5;

type MedicationListProps = {
  medications: Medication[];
};

export const MedicationList = ({ medications }: MedicationListProps) => {
  const { t } = useTranslation('medications');
  const navigation = useAppNavigation();
  const today = useToday();
  const courseStates = useCourseStates();
  const listRef = useRef<FlatList<Medication>>(null);
  const [status, setStatus] = useState<MedicationStatus>('active');
  const [searchText, setSearchText] = useState('');
  const [selectedMedication, setSelectedMedication] = useState<Medication | null>(null);

  const query = useDeferredValue(searchText.trim());
  const searchMedications = useMemo(() => createMedicationSearch(medications), [medications]);
  const matches = useMemo(() => searchMedications(query), [searchMedications, query]);
  const items = useMemo(() => matches.filter(match => match.status === status), [matches, status]);

  const scrollToTop = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });

  const handleStatusChange = (value: MedicationStatus) => {
    setStatus(value);
    scrollToTop();
  };

  const handleSearchTextChange = (text: string) => {
    setSearchText(text);
    scrollToTop();
  };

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
          onChange={handleStatusChange}
        />
      </Gutter>
      <View style={styles.body}>
        <FlatList
          ref={listRef}
          data={items}
          keyExtractor={medication => medication.id}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
              {index > 0 && <Divider />}
              <MedicationListItem
                medication={item}
                course={courseStates?.get(item.id)}
                today={today}
                onEdit={handleEdit}
                onOpenMenu={setSelectedMedication}
              />
            </CardSegment>
          )}
          ListEmptyComponent={
            <MedicationListEmptyState
              status={status}
              isSearching={query !== ''}
              otherMatchCount={matches.length}
              onChangeStatus={handleStatusChange}
            />
          }
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={() => Keyboard.dismiss()}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={WINDOW_SIZE}
        />
        <MedicationListToolbar
          searchText={searchText}
          onChangeSearchText={handleSearchTextChange}
          onAdd={handleAdd}
        />
      </View>
      {selectedMedication && (
        <MedicationActions
          medication={selectedMedication}
          onClose={() => setSelectedMedication(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
});
