import { useTranslation } from 'react-i18next';

import { useNote } from '../features/notes/noteHooks';
import type { StackScreenProps } from '../shared/navigation/routes';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { QueryContent } from '../shared/ui/feedback/QueryContent';
import { Screen } from '../shared/ui/layout/Screen';
import { NoteForm } from '../widgets/noteEditor/NoteForm';

const StoredNoteEditor = ({ noteId }: { noteId: string }) => {
  const { t } = useTranslation('notes');
  const navigation = useAppNavigation();
  const noteQuery = useNote(noteId);

  return noteQuery.data ? (
    <NoteForm note={noteQuery.data} />
  ) : (
    <Screen title={t('editTitle')} onBack={navigation.goBack}>
      <QueryContent query={noteQuery}>{() => null}</QueryContent>
    </Screen>
  );
};

export const NoteEditorScreen = ({ route }: StackScreenProps<'NoteEditor'>) =>
  route.params ? <StoredNoteEditor noteId={route.params.noteId} /> : <NoteForm />;
