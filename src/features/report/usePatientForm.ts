import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../shared/services/ServicesContext';
import { useProfile } from '../profile/profileHooks';
import {
  findFieldError,
  savePatientDraft,
  type PatientDraft,
  type PatientField,
} from './patientDetails';

export type PatientForm = ReturnType<typeof usePatientForm>;

/**
 * Holds the patient's name and allergies, and saves each edit, so that leaving loses no text. No
 * reminder depends on them, so a save is not a command and triggers no sync.
 */
export const usePatientForm = () => {
  const { t } = useTranslation();
  const services = useServices();
  const profileQuery = useProfile();
  const [draft, setDraft] = useState<PatientDraft>({});
  const saveMutation = useMutation({
    mutationFn: (values: PatientDraft) => savePatientDraft(services, values),
    onSuccess: () => profileQuery.refetch(),
  });
  const findError = (field: PatientField) => findFieldError(field, draft[field]);

  return {
    isValid: !findError('patientName') && !findError('allergies'),
    getFieldProps: (field: PatientField) => ({
      value: draft[field] ?? profileQuery.data?.[field] ?? '',
      editable: profileQuery.data !== undefined,
      error:
        findError(field) ?? (saveMutation.isError && field in draft ? t('saveFailed') : undefined),
      onChangeText: (text: string) => {
        const nextDraft = { ...draft, [field]: text };
        setDraft(nextDraft);
        saveMutation.mutate(nextDraft);
      },
    }),
    /** Rejects when the text cannot be stored. A document awaits this to print what the form shows. */
    saveDraft: () => saveMutation.mutateAsync(draft),
  };
};
