import { range as listIntegers } from 'es-toolkit';
import { get, type FieldErrors, type FieldPath } from 'react-hook-form';

import type { MedicationValues } from '../../features/medications/form/formValues';

// The fields that can be invalid, in the order in which the editor shows them.
const FIELDS_ABOVE_SCHEDULES = ['name', 'strength'] as const;
const SCHEDULE_FIELDS = [
  'amount',
  'steps',
  'weekdays',
  'monthDays',
  'intervalLength',
  'cycleOnDays',
  'cycleOffDays',
  'startDate',
  'endDate',
  'totalDoseCount',
] as const;
const FIELDS_BELOW_SCHEDULES = [
  'effectiveDate',
  'instructions',
  'purpose',
  'stockCount',
  'refillThreshold',
  'minGap',
  'maxPerDay',
] as const;

/** Returns the name of the topmost field that has an error. */
export const findFirstError = (
  errors: FieldErrors<MedicationValues>,
): FieldPath<MedicationValues> | null =>
  [
    ...FIELDS_ABOVE_SCHEDULES,
    ...listIntegers(errors.schedules?.length ?? 0).flatMap(index =>
      SCHEDULE_FIELDS.map(name => `schedules.${index}.${name}` as const),
    ),
    ...FIELDS_BELOW_SCHEDULES,
  ].find(name => get(errors, name)) ?? null;
