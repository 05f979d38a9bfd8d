import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmount, formatUnitName } from '../../../features/medications/amounts';
import type { UnitDependentField } from '../../../features/medications/form/formValues';
import type { TextFieldProps } from '../../../shared/ui/fields/TextField';
import { EditorTextField } from '../EditorTextField';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';

type QuantityFieldProps = Pick<TextFieldProps, 'label' | 'hint' | 'onChangeText'> & {
  name: UnitDependentField;
};

/** An optional amount in the medication's unit. After a change of unit it shows the old value. */
export const QuantityField = ({ name, hint, ...textFieldProps }: QuantityFieldProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const { storedMedication: stored } = useDraft();
  const doseUnit = useWatch({ control, name: 'doseUnit' });
  const previousAmount =
    stored && stored.doseUnit !== doseUnit && stored[name] !== null
      ? formatAmount(stored[name], stored.doseUnit)
      : null;
  return (
    <EditorTextField
      {...textFieldProps}
      name={name}
      kind="amount"
      hint={previousAmount ? t('dose.previousValue', { amount: previousAmount }) : hint}
      suffix={formatUnitName(doseUnit)}
    />
  );
};
