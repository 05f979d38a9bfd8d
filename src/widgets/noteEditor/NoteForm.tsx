import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { deleteNote, saveNote } from '../../features/notes/noteCommands';
import { useNoteForm } from '../../features/notes/noteHooks';
import type { NoteRow } from '../../shared/database/schema';
import type { SavedEntry } from '../../shared/navigation/routes';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { useCommand } from '../../shared/services/useCommand';
import { Button } from '../../shared/ui/controls/Button';
import { useShowToast, type ToastOptions } from '../../shared/ui/feedback/useShowToast';
import { Card } from '../../shared/ui/layout/Card';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { Screen } from '../../shared/ui/layout/Screen';
import { ConfirmDialog } from '../../shared/ui/overlays/ConfirmDialog';
import { UnsavedChangesDialog } from '../../shared/ui/overlays/UnsavedChangesDialog';
import { useUnsavedChangesGuard } from '../../shared/ui/overlays/useUnsavedChangesGuard';
import { MedicationLinkField } from './MedicationLinkField';
import { MoodField } from './MoodField';
import { NoteContentFields } from './NoteContentFields';
import { NoteTimeFields } from './NoteTimeFields';

type NoteFormProps = {
  /** Without `note` the form creates one. The note of a reading keeps the reading's time. */
  note?: NoteRow & { readingId: string | null };
};

export const NoteForm = ({ note }: NoteFormProps) => {
  const { t } = useTranslation(['notes', 'common']);
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [noteId] = useState(() => note?.id ?? generateUuid());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useNoteForm(note);
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  const closeEditor = (toast: ToastOptions, savedEntry?: SavedEntry) => {
    showToast(toast);
    guard.allowLeave();
    navigation.popTo('Tabs', { screen: 'Journal', params: { savedEntry } });
  };

  const saveCommand = useCommand(saveNote, () =>
    closeEditor({ message: t('saved') }, { id: noteId, filter: 'notes' }),
  );
  const deleteCommand = useCommand(deleteNote, () =>
    closeEditor({ message: t('deleted'), tone: 'neutral' }),
  );
  const submitForm = form.handleSubmit(({ time, ...content }) =>
    saveCommand.mutate({ ...content, ...time, id: noteId }),
  );

  return (
    <Screen
      title={t(note ? 'editTitle' : 'newTitle')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common:save')}
          isLoading={saveCommand.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormProvider {...form}>
        <Card>
          <NoteContentFields />
          <MoodField />
        </Card>
        <Card>
          <MedicationLinkField />
          {!note?.readingId && <NoteTimeFields />}
        </Card>
      </FormProvider>
      {note && (
        <Gutter>
          <Button
            variant="destructive"
            icon={Trash}
            label={t('delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Gutter>
      )}
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={t('deleteTitle')}
        text={t('deleteText')}
        confirmLabel={t('common:delete')}
        onConfirm={() => deleteCommand.mutate(noteId)}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
};
