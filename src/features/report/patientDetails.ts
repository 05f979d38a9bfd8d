import { mapValues, omitBy } from 'es-toolkit';

import { i18n } from '../../shared/i18n/i18n';
import type { DataServices } from '../../shared/services/services';
import { updateProfile } from '../profile/profile';

const MAX_LENGTHS = { patientName: 80, allergies: 300 };

export type PatientField = keyof typeof MAX_LENGTHS;

/** The text of the fields that the user has edited. */
export type PatientDraft = Partial<Record<PatientField, string>>;

export const findFieldError = (field: PatientField, text = ''): string | undefined => {
  const count = text.trim().length - MAX_LENGTHS[field];
  return count > 0 ? i18n.t('report:patient.tooLong', { count }) : undefined;
};

/** Stores the valid fields of `draft` in the profile. Blank text is stored as null. */
export const savePatientDraft = async (
  services: DataServices,
  draft: PatientDraft,
): Promise<void> => {
  const validDraft = omitBy(draft, (text, field) => findFieldError(field, text) !== undefined);
  if (Object.keys(validDraft).length > 0) {
    await updateProfile(
      services,
      mapValues(validDraft, text => text?.trim() || null),
    );
  }
};
