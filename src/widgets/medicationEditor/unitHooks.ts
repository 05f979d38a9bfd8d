import { useWatch } from 'react-hook-form';

import {
  DEFAULT_UNIT_BY_FORM,
  UNIT_DEPENDENT_FIELDS,
} from '../../features/medications/form/formValues';
import { type DoseUnit, MEDICATION_FORMS, type MedicationForm } from '../../shared/database/enums';
import { useDraft } from './useDraft';
import { USER_EDIT_OPTIONS, useEditorForm } from './useEditorForm';

/** Returns the handlers for the unit and the form, which affect other fields. */
export const useUnitChange = () => {
  const { getValues, getFieldState, setValue, clearErrors, formState } = useEditorForm();
  const { storedMedication } = useDraft();

  /** In a new medication, the unit and the form follow each other until the user sets them. */
  const isAutomatic = (name: 'doseUnit' | 'form') =>
    !storedMedication && !getFieldState(name).isTouched;

  const changeForm = (form: MedicationForm) => {
    setValue('form', form, { ...USER_EDIT_OPTIONS, shouldTouch: true });
    if (isAutomatic('doseUnit')) {
      setValue('doseUnit', DEFAULT_UNIT_BY_FORM[form], USER_EDIT_OPTIONS);
    }
  };

  const changeUnit = (unit: DoseUnit) => {
    if (unit === getValues('doseUnit')) {
      return;
    }
    setValue('doseUnit', unit, { ...USER_EDIT_OPTIONS, shouldTouch: true });
    const form = MEDICATION_FORMS.find(candidate => DEFAULT_UNIT_BY_FORM[candidate] === unit);
    if (form && isAutomatic('form')) {
      setValue('form', form, USER_EDIT_OPTIONS);
    }
    if (storedMedication) {
      const storedValues = unit === storedMedication.doseUnit ? formState.defaultValues : {};
      for (const name of UNIT_DEPENDENT_FIELDS) {
        setValue(name, storedValues?.[name] ?? '', { shouldDirty: true });
      }
      clearErrors([...UNIT_DEPENDENT_FIELDS, 'effectiveDate']);
    }
  };

  return { changeForm, changeUnit };
};

/** Returns true while the unit differs from that of the stored medication. */
export const useHasNewUnit = (): boolean => {
  const { control } = useEditorForm();
  const { storedMedication } = useDraft();
  const doseUnit = useWatch({ control, name: 'doseUnit' });
  return storedMedication !== undefined && storedMedication.doseUnit !== doseUnit;
};
