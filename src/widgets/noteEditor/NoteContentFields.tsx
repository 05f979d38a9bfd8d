import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH, type NoteContent } from '../../features/notes/noteSchemas';
import { NOTE_TYPES } from '../../shared/database/enums';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { PickerField } from '../../shared/ui/fields/PickerField';

type NoteContentFieldsProps = {
  autoFocus?: boolean;
};

/** Edits `type` and `text` of the enclosing `FormProvider`. */
export const NoteContentFields = ({ autoFocus }: NoteContentFieldsProps) => {
  const { t } = useTranslation(['notes', 'common']);
  const { control } = useFormContext<NoteContent>();
  const { field: typeField } = useController({ control, name: 'type' });
  const text = useWatch({ control, name: 'text' });

  return (
    <>
      <PickerField
        label={t('type')}
        options={NOTE_TYPES.map(type => ({ value: type, label: t(`types.${type}`) }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('placeholder')}
        // The input has no maxLength, which would silently truncate pasted text.
        counter={t('common:characterCount', { length: text.length, maxLength: MAX_NOTE_LENGTH })}
        multiline
        autoFocus={autoFocus}
      />
    </>
  );
};
