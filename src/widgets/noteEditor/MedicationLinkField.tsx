import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../features/medications/medication';
import type { NoteValues } from '../../features/notes/noteSchemas';
import { Field } from '../../shared/ui/fields/Field';
import { FieldButton } from '../../shared/ui/fields/FieldButton';
import { InputFrame } from '../../shared/ui/fields/InputFrame';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { formatLinkLabel } from './formatLinkLabel';
import { MedicationOptionList } from './MedicationOptionList';

type MedicationLinkFieldProps = {
  medications: Medication[];
};

export const MedicationLinkField = ({ medications }: MedicationLinkFieldProps) => {
  const { t } = useTranslation('notes');
  const { field } = useController<NoteValues, 'medicationId'>({ name: 'medicationId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedMedication = medications.find(({ id }) => id === field.value);

  const handleSelect = (medicationId: string | null) => {
    field.onChange(medicationId);
    setIsSheetOpen(false);
  };

  return (
    <Field label={t('medication.label')}>
      <InputFrame isFocused={isSheetOpen}>
        <FieldButton
          label={t('medication.label')}
          valueText={
            selectedMedication ? formatLinkLabel(selectedMedication) : t('medication.none')
          }
          icon={ChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      </InputFrame>
      <Sheet
        isOpen={isSheetOpen}
        title={t('medication.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <MedicationOptionList
          medications={medications}
          selectedId={field.value}
          onSelect={handleSelect}
        />
      </Sheet>
    </Field>
  );
};
