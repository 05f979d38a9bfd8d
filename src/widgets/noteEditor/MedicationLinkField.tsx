import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMedications } from '../../features/medications/medicationHooks';
import type { NoteContent } from '../../features/notes/noteSchemas';
import { Field } from '../../shared/ui/fields/Field';
import { FieldButton } from '../../shared/ui/fields/FieldButton';
import { InputFrame } from '../../shared/ui/fields/InputFrame';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { formatLinkLabel } from './formatLinkLabel';
import { MedicationChoiceList } from './MedicationChoiceList';

/** Edits `medicationId` of the enclosing `FormProvider`. It is hidden without any medication. */
export const MedicationLinkField = () => {
  const { t } = useTranslation('notes');
  const { field } = useController<NoteContent, 'medicationId'>({ name: 'medicationId' });
  const { data: medications = [] } = useMedications();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedMedication = medications.find(({ id }) => id === field.value);

  if (medications.length === 0) {
    return null;
  }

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
        variant="list"
        title={t('medication.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <MedicationChoiceList
          accessibilityLabel={t('medication.title')}
          medications={medications}
          nullLabel={t('medication.none')}
          selectedId={field.value}
          onSelect={handleSelect}
        />
      </Sheet>
    </Field>
  );
};
