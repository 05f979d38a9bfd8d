import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatUnitName } from '../../features/medications/amounts';
import { DEFAULT_UNIT_BY_FORM } from '../../features/medications/form/formValues';
import { DOSE_UNITS, type DoseUnit, type MedicationForm } from '../../shared/database/enums';
import { PickerField } from '../../shared/ui/fields/PickerField';
import { Card } from '../../shared/ui/layout/Card';
import { EditorTextField } from './EditorTextField';
import { FieldPair } from './FieldPair';
import { FormGrid } from './FormGrid';
import { useEditorForm } from './useEditorForm';

type FormAndDoseCardsProps = {
  isNewMedication: boolean;
};

export const FormAndDoseCards = ({ isNewMedication }: FormAndDoseCardsProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const { field: formField } = useController({ control, name: 'form' });
  const { field: unitField } = useController({ control, name: 'doseUnit' });
  // The stock and the limits of a stored medication are in its unit, so only the user changes it.
  const [isUnitAutomatic, setIsUnitAutomatic] = useState(isNewMedication);

  const handleFormChange = (form: MedicationForm) => {
    formField.onChange(form);
    if (isUnitAutomatic) {
      unitField.onChange(DEFAULT_UNIT_BY_FORM[form]);
    }
  };

  const handleUnitChange = (unit: DoseUnit) => {
    setIsUnitAutomatic(false);
    unitField.onChange(unit);
  };

  return (
    <>
      <Card title={t('form.title')}>
        <FormGrid value={formField.value} onChange={handleFormChange} />
      </Card>
      <Card title={t('dose.title')}>
        <FieldPair>
          <EditorTextField
            name="doseAmount"
            kind="amount"
            label={t('dose.amount')}
            hint={t('dose.amountHint')}
          />
          <PickerField
            label={t('dose.unit')}
            options={DOSE_UNITS.map(unit => ({ value: unit, label: formatUnitName(unit) }))}
            value={unitField.value}
            onChange={handleUnitChange}
          />
        </FieldPair>
      </Card>
    </>
  );
};
