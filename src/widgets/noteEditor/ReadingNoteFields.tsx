import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isEmptyNote, type NoteContent } from '../../features/notes/noteSchemas';
import { Button } from '../../shared/ui/controls/Button';
import { MedicationLinkField } from './MedicationLinkField';
import { MoodField } from './MoodField';
import { NoteContentFields } from './NoteContentFields';

type ReadingNoteFieldsProps = {
  form: UseFormReturn<NoteContent>;
};

/** Edits the note of a reading. Without a stored note, a button reveals the fields. */
export const ReadingNoteFields = ({ form }: ReadingNoteFieldsProps) => {
  const { t } = useTranslation('measure');
  const [hasStoredNote] = useState(() => !isEmptyNote(form.getValues()));
  const [isOpen, setIsOpen] = useState(hasStoredNote);

  return isOpen ? (
    <FormProvider {...form}>
      <NoteContentFields autoFocus={!hasStoredNote} />
      <MoodField />
      <MedicationLinkField />
    </FormProvider>
  ) : (
    <Button
      variant="tonal"
      icon={NotebookPen}
      label={t('result.addNote')}
      onPress={() => setIsOpen(true)}
    />
  );
};
