import { useFormContext } from 'react-hook-form';

import type { MedicationValues } from '../../features/medications/form/formValues';
import type { MedicationInput } from '../../features/prescriptions/saveMedication';

/** Returns the form of the enclosing `MedicationEditor`. */
export const useEditorForm = () => useFormContext<MedicationValues, unknown, MedicationInput>();

/** The options of a `setValue` that follows from an edit by the user. */
export const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };
