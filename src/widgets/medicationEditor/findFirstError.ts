import { range as listIntegers } from 'es-toolkit';
import { get, type FieldErrors, type FieldPath } from 'react-hook-form';

import type { MedicationValues } from '../../features/medications/form/formValues';

// The fields that can be invalid, in the order in which the editor shows them.
const FIELDS_ABOVE_SCHEDULES = ['name', 'strength', 'doseAmount'] as const;
const SCHEDULE_FIELDS = [
  'amount',
  'weekdays',
  'intervalLength',
  'cycleOnDays',
  'cycleOffDays',
  'endDate',
  'totalDoseCount',
] as const;
const FIELDS_BELOW_SCHEDULES = [
  'minGapHours',
  'maxPerDay',
  'stockCount',
  'refillThreshold',
  'notes',
] as const;

type FieldLocation = { name: FieldPath<MedicationValues>; scheduleIndex?: number };

/** Returns the topmost field that has an error. */
export const findFirstError = (
  errors: FieldErrors<MedicationValues>,
): FieldLocation | undefined => {
  const locations: FieldLocation[] = [
    ...FIELDS_ABOVE_SCHEDULES.map(name => ({ name })),
    ...listIntegers(errors.schedules?.length ?? 0).flatMap(scheduleIndex =>
      SCHEDULE_FIELDS.map(name => ({
        name: `schedules.${scheduleIndex}.${name}` as const,
        scheduleIndex,
      })),
    ),
    ...FIELDS_BELOW_SCHEDULES.map(name => ({ name })),
  ];
  return locations.find(({ name }) => get(errors, name));
};
