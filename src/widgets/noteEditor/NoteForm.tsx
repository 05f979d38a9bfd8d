import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useMedications } from '../../features/medications/medicationHooks';
import { deleteNote, saveNote } from '../../features/notes/noteCommands';
import { EMPTY_NOTE_CONTENT, noteSchema, type NoteValues } from '../../features/notes/noteSchemas';
import type { NoteRow } from '../../shared/database/schema';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { useCommand } from '../../shared/services/useCommand';
import { Button } from '../../shared/ui/controls/Button';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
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

const EMPTY_VALUES: NoteValues = { ...EMPTY_NOTE_CONTENT, mood: null, medicationId: null };

type NoteFormProps = {
  /** Without `note` the form creates one. */
  note?: NoteRow;
};

export const NoteForm = ({ note }: NoteFormProps) => {
  const { t } = useTranslation(['notes', 'common']);
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const medicationsQuery = useMedications();
  const [noteId] = useState(() => note?.id ?? generateUuid());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useForm({
    defaultValues: note ? pick(note, ['type', 'text', 'mood', 'medicationId']) : EMPTY_VALUES,
    mode: 'onChange',
    resolver: zodResolver(noteSchema),
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  const closeEditor = (toast: ToastOptions) => {
    showToast(toast);
    guard.allowLeave();
    navigation.popTo('Tabs');
  };

  const saveCommand = useCommand(saveNote, () => closeEditor({ message: t('saved') }));
  const deleteCommand = useCommand(deleteNote, () =>
    closeEditor({ message: t('deleted'), tone: 'neutral' }),
  );
  const submitForm = form.handleSubmit(values => saveCommand.mutate({ ...values, id: noteId }));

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
        </Card>
        <Card>
          <MoodField />
          <QueryContent query={medicationsQuery}>
            {medications =>
              medications.length > 0 && <MedicationLinkField medications={medications} />
            }
          </QueryContent>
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
