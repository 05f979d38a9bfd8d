import { sortBy } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMedicationLabel, type Medication } from '../../features/medications/medication';
import type { NoteValues } from '../../features/notes/noteSchemas';
import { i18n } from '../../shared/i18n/i18n';
import { Field } from '../../shared/ui/Field';
import { FieldButton } from '../../shared/ui/FieldButton';
import { InputFrame } from '../../shared/ui/InputFrame';
import { Sheet } from '../../shared/ui/Sheet';
import type { Option } from '../../shared/ui/types';
import { MedicationOptionList } from './MedicationOptionList';

/** Lists the selected medication first and archived ones last, and otherwise keeps the order. */
const buildOptions = (medications: Medication[], selectedId: string | null): Option<string>[] =>
  sortBy(medications, [({ id }) => id !== selectedId, ({ status }) => status === 'archived']).map(
    ({ id, name, strength, status }) => {
      const label = formatMedicationLabel(name, strength);
      return {
        value: id,
        label: status === 'archived' ? i18n.t('notes:medication.archived', { label }) : label,
      };
    },
  );

type MedicationLinkFieldProps = {
  medications: Medication[];
};

export const MedicationLinkField = ({ medications }: MedicationLinkFieldProps) => {
  const { t } = useTranslation('notes');
  const { field } = useController<NoteValues, 'medicationId'>({ name: 'medicationId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = buildOptions(medications, field.value);
  const selectedOption = options.find(option => option.value === field.value);

  const handleSelect = (medicationId: string | null) => {
    field.onChange(medicationId);
    setIsSheetOpen(false);
  };

  return (
    <Field label={t('medication.label')}>
      <InputFrame isFocused={isSheetOpen}>
        <FieldButton
          label={t('medication.label')}
          valueText={selectedOption?.label ?? t('medication.none')}
          icon={ChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      </InputFrame>
      <Sheet
        isOpen={isSheetOpen}
        title={t('medication.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <MedicationOptionList options={options} selectedId={field.value} onSelect={handleSelect} />
      </Sheet>
    </Field>
  );
};
