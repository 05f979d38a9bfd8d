import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteReading, editReading } from '../../features/heartRate/readingCommands';
import type { JournalReading } from '../../features/journal/journalEntry';
import { useReadingNoteForm } from '../../features/notes/noteHooks';
import { EMPTY_NOTE_CONTENT } from '../../features/notes/noteSchemas';
import { useCommand } from '../../shared/services/useCommand';
import { Button } from '../../shared/ui/controls/Button';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { ConfirmDialog } from '../../shared/ui/overlays/ConfirmDialog';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { UnsavedChangesDialog } from '../../shared/ui/overlays/UnsavedChangesDialog';
import { ContextChips } from '../measure/ContextChips';
import { ReadingNoteFields } from '../noteEditor/ReadingNoteFields';
import { ReadingFacts } from './ReadingFacts';

type ReadingSheetProps = {
  reading: JournalReading;
  onSaved: () => void;
  onClose: () => void;
};

/** Shows a reading and edits its context and note. It is open while mounted. */
export const ReadingSheet = ({ reading, onSaved, onClose }: ReadingSheetProps) => {
  const { t } = useTranslation(['journal', 'common']);
  const showToast = useShowToast();
  const [context, setContext] = useState(reading.context);
  const [openDialog, setOpenDialog] = useState<'delete' | 'unsavedChanges' | null>(null);
  const noteForm = useReadingNoteForm(reading.note ?? EMPTY_NOTE_CONTENT);
  const hasChanges = noteForm.formState.isDirty || context !== reading.context;

  const editCommand = useCommand(editReading, () => {
    showToast({ message: t('reading.updated') });
    onSaved();
    onClose();
  });
  const deleteCommand = useCommand(deleteReading, () => {
    showToast({ message: t('reading.deleted'), tone: 'neutral' });
    onClose();
  });
  const submitForm = noteForm.handleSubmit(note =>
    editCommand.mutate({ readingId: reading.id, context, note }),
  );
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <Sheet
        isOpen
        title={t('reading.title')}
        onClose={hasChanges ? () => setOpenDialog('unsavedChanges') : onClose}
      >
        <ReadingFacts reading={reading} />
        <ContextChips value={context} onChange={setContext} />
        <ReadingNoteFields form={noteForm} />
        <Button
          label={t('common:save')}
          isLoading={editCommand.isPending}
          onPress={() => void submitForm()}
        />
        <Button
          variant="destructive"
          icon={Trash}
          label={t('reading.delete')}
          onPress={() => setOpenDialog('delete')}
        />
      </Sheet>
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        title={t('reading.deleteTitle')}
        text={t(reading.note ? 'reading.deleteWithNoteText' : 'reading.deleteText')}
        confirmLabel={t('common:delete')}
        onConfirm={() => deleteCommand.mutate(reading.id)}
        onCancel={closeDialog}
      />
      <UnsavedChangesDialog
        guard={{
          isConfirming: openDialog === 'unsavedChanges',
          confirmLeave: onClose,
          cancelLeave: closeDialog,
        }}
      />
    </>
  );
};
