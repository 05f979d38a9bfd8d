import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { isEqual } from 'es-toolkit';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DEFAULT_CRITERIA,
  type JournalCriteria,
  type JournalEntry,
  type JournalReading,
} from '../features/journal/journalEntry';
import type { SavedEntry, TabRoutes } from '../shared/navigation/routes';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { AddButton } from '../shared/ui/controls/AddButton';
import { IconButton } from '../shared/ui/controls/IconButton';
import { SearchField } from '../shared/ui/fields/SearchField';
import { Gutter } from '../shared/ui/layout/Gutter';
import { Screen } from '../shared/ui/layout/Screen';
import { DoseSheet } from '../widgets/dose/DoseSheet';
import { JournalFilterControl } from '../widgets/journal/JournalFilterControl';
import { JournalList } from '../widgets/journal/JournalList';
import { MedicationFilter } from '../widgets/journal/MedicationFilter';
import { ReadingSheet } from '../widgets/journal/ReadingSheet';
import type { ScrollTarget } from '../widgets/journal/useScrollTarget';

export const JournalScreen = ({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Journal'>) => {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isMedicationSheetOpen, setIsMedicationSheetOpen] = useState(false);
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const [openReading, setOpenReading] = useState<JournalReading | null>(null);
  const savedEntry = route.params?.savedEntry;

  const updateCriteria = (changes: Partial<JournalCriteria>) =>
    setCriteria(current => ({ ...current, ...changes }));

  const resetCriteria = (filter = DEFAULT_CRITERIA.filter) => {
    setCriteria({ ...DEFAULT_CRITERIA, filter });
    setIsSearchOpen(false);
  };

  const toggleSearch = () => {
    setIsSearchOpen(!isSearchOpen);
    updateCriteria({ searchText: '' });
  };

  /** When the current list lacks the entry, the list of all entries of its kind replaces it. */
  const createScrollTarget = ({ id, filter }: SavedEntry): ScrollTarget => {
    const isCompleteList = isEqual(criteria, { ...DEFAULT_CRITERIA, filter });
    return {
      entryId: id,
      shouldLoadPages: isCompleteList,
      onSettled: wasFound =>
        wasFound || isCompleteList
          ? tabNavigation.setParams({ savedEntry: undefined })
          : resetCriteria(filter),
    };
  };

  const handleOpen = useCallback(
    (entry: JournalEntry) => {
      if (entry.kind === 'dose') {
        setOpenDoseId(entry.id);
      } else if (entry.kind === 'reading') {
        setOpenReading(entry.reading);
      } else {
        navigation.navigate('NoteEditor', { noteId: entry.id });
      }
    },
    [navigation],
  );

  const actions = (
    <>
      <IconButton
        icon={ListFilter}
        accessibilityLabel={t('medication.filter')}
        onPress={() => setIsMedicationSheetOpen(true)}
      />
      <IconButton
        icon={isSearchOpen ? SearchX : Search}
        accessibilityLabel={t(isSearchOpen ? 'search.close' : 'search.open')}
        onPress={toggleSearch}
      />
    </>
  );

  return (
    <Screen title={t('title')} action={actions} isScrollable={false}>
      {isSearchOpen && (
        <Gutter>
          <SearchField
            autoFocus
            label={t('search.label')}
            value={criteria.searchText}
            onChangeText={searchText => updateCriteria({ searchText })}
          />
        </Gutter>
      )}
      <JournalFilterControl
        value={criteria.filter}
        onChange={filter => updateCriteria({ filter })}
      />
      {(isMedicationSheetOpen || criteria.medicationId !== null) && (
        <MedicationFilter
          medicationId={criteria.medicationId}
          onChange={medicationId => updateCriteria({ medicationId })}
          isSheetOpen={isMedicationSheetOpen}
          onSheetOpenChange={setIsMedicationSheetOpen}
        />
      )}
      <JournalList
        criteria={criteria}
        scrollTarget={savedEntry && createScrollTarget(savedEntry)}
        onOpen={handleOpen}
        onCorrectDose={setOpenDoseId}
        onResetCriteria={() => resetCriteria()}
      />
      <AddButton
        accessibilityLabel={t('addNote')}
        onPress={() => navigation.navigate('NoteEditor')}
      />
      {openDoseId !== null && <DoseSheet doseId={openDoseId} onClose={() => setOpenDoseId(null)} />}
      {openReading && (
        <ReadingSheet
          reading={openReading}
          onSaved={() =>
            tabNavigation.setParams({ savedEntry: { id: openReading.id, filter: 'readings' } })
          }
          onClose={() => setOpenReading(null)}
        />
      )}
    </Screen>
  );
};
