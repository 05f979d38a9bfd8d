import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { JournalEntry, JournalFilter } from '../features/journal/journalEntry';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { AddButton } from '../shared/ui/controls/AddButton';
import { Screen } from '../shared/ui/layout/Screen';
import { DoseSheet } from '../widgets/dose/DoseSheet';
import { JournalFilterChips } from '../widgets/journal/JournalFilterChips';
import { JournalList } from '../widgets/journal/JournalList';
import { ReadingSheet } from '../widgets/journal/ReadingSheet';

export const JournalScreen = () => {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<JournalFilter>('all');
  const [openEntry, setOpenEntry] = useState<JournalEntry | null>(null);

  const handleOpen = useCallback(
    (entry: JournalEntry) => {
      if (entry.kind === 'note') {
        navigation.navigate('NoteEditor', { noteId: entry.id });
      } else {
        setOpenEntry(entry);
      }
    },
    [navigation],
  );

  const handleClose = () => setOpenEntry(null);

  return (
    <Screen title={t('title')} isScrollable={false}>
      <JournalFilterChips value={filter} onChange={setFilter} />
      <JournalList key={filter} filter={filter} onOpen={handleOpen} />
      <AddButton
        accessibilityLabel={t('addNote')}
        onPress={() => navigation.navigate('NoteEditor')}
      />
      {openEntry?.kind === 'dose' && <DoseSheet dose={openEntry.dose} onClose={handleClose} />}
      {openEntry?.kind === 'reading' && (
        <ReadingSheet reading={openEntry.reading} onClose={handleClose} />
      )}
    </Screen>
  );
};
