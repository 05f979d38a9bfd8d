import { isEqual, pick } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { LOGGED_STATES } from '../doses/dose';
import { UNIT_DEPENDENT_FIELDS, type UnitDependentField } from '../medications/form/formValues';
import type { Medication } from '../medications/medication';
import { listMedications } from '../medications/medicationQueries';
import {
  getEffectiveDate,
  isSameRegimen,
  REGIMEN_FIELDS,
  type RegimenFields,
} from '../medications/regimen';
import { findDuplicateByName } from '../medications/searchMedications';
import type { MedicationInput } from './saveMedication';
import { summarizeSave, type SaveSummary } from './summarizeSave';

export type SaveCaution =
  | SaveSummary['cautions'][number]
  | { kind: 'duplicateName'; duplicate: Medication }
  /** `field` had a value in the old unit and has none in the new one. */
  | { kind: 'clearedField'; field: UnitDependentField }
  | { kind: 'keptChange' | 'replacedChange'; date: CalendarDate };

export type SaveReview = {
  /** What to save once the user has accepted `cautions` and, if asked, set `isCorrection`. */
  input: MedicationInput;
  cautions: SaveCaution[];
  /** The name or strength changes, and logged doses have the old one. */
  needsLabelQuestion: boolean;
};

const hasLoggedDose = async (database: Database, medicationId: string): Promise<boolean> => {
  const dose = await database
    .selectFrom('doseEvent')
    .select('id')
    .where('medicationId', '=', medicationId)
    .where('state', 'in', LOGGED_STATES)
    .limit(1)
    .executeTakeFirst();
  return dose !== undefined;
};

const listClearedFields = (input: MedicationInput, stored: Medication): SaveCaution[] =>
  UNIT_DEPENDENT_FIELDS.filter(
    field => input.doseUnit !== stored.doseUnit && stored[field] !== null && input[field] === null,
  ).map(field => ({ kind: 'clearedField', field }));

/** Reports a coming change that `input` replaces, or that will replace the schedules of `input`. */
const listChangeConflicts = (input: MedicationInput, stored: Medication): SaveCaution[] => {
  const { comingRegimen, schedules } = stored;
  if (!comingRegimen) {
    return [];
  }
  const date = getEffectiveDate(comingRegimen);
  if (input.doseUnit !== stored.doseUnit || input.effectiveDate !== null) {
    return [{ kind: 'replacedChange', date }];
  }
  const changesDoses = (regimen: RegimenFields) =>
    regimen.doseAmount !== stored.doseAmount || !isEqual(regimen.schedules, schedules);
  return changesDoses(input) && changesDoses(comingRegimen) ? [{ kind: 'keptChange', date }] : [];
};

/**
 * Returns what the user must be told or asked before `editedInput` is saved. It reports only on
 * what differs from `snapshot`, the medication that the editor opened with.
 */
export const reviewSave = async (
  services: DataServices,
  editedInput: MedicationInput,
  snapshot: Medication | undefined,
): Promise<SaveReview> => {
  const medications = await listMedications(services);
  const stored = medications.find(({ id }) => id === editedInput.id);
  // A coming change can take effect while the editor is open. An unedited regimen must not undo it.
  const input =
    stored && snapshot && isSameRegimen(editedInput, snapshot)
      ? { ...editedInput, ...pick(stored, REGIMEN_FIELDS), effectiveDate: null }
      : editedInput;

  const cautions = stored
    ? [...listClearedFields(input, stored), ...listChangeConflicts(input, stored)]
    : [];
  if (!stored || !isSameRegimen({ ...input, ...pick(stored, ['name', 'strength']) }, stored)) {
    cautions.push(...(await summarizeSave(services, input, stored)).cautions);
  }
  const duplicate = input.name !== stored?.name && findDuplicateByName(medications, input);
  if (duplicate) {
    cautions.push({ kind: 'duplicateName', duplicate });
  }

  const hasNewLabel =
    stored !== undefined && (input.name !== stored.name || input.strength !== stored.strength);
  const needsLabelQuestion = hasNewLabel && (await hasLoggedDose(services.database, input.id));
  // A correction applies at once, so a label for a later day is none.
  const isCorrection = hasNewLabel && !needsLabelQuestion && input.effectiveDate === null;
  return { input: { ...input, isCorrection }, cautions, needsLabelQuestion };
};
