import { createMedicationSchema } from '../../src/features/medications/form/createMedicationSchema';
import {
  type MedicationValues,
  type ScheduleValues,
  createScheduleValues,
} from '../../src/features/medications/form/formValues';
import { toMedicationValues } from '../../src/features/medications/form/toFormValues';
import type { Medication } from '../../src/features/medications/medication';
import { findMedication } from '../../src/features/medications/medicationQueries';
import { reviewSave } from '../../src/features/prescriptions/reviewSave';
import type { DataServices } from '../../src/shared/services/services';
import { toCalendarDate } from '../../src/shared/time/calendarDate';

export type FormEdit = Partial<MedicationValues> & {
  /** Changes to the first schedule. */
  schedule?: Partial<ScheduleValues>;
  addedSchedule?: Partial<ScheduleValues>;
};

/** Applies `edit` to the editor's form of a medication, without screens, and reviews the result. */
export const editMedicationForm = async (
  services: DataServices,
  medicationId: string,
  { schedule, addedSchedule, ...fields }: FormEdit = {},
) => {
  const stored = (await findMedication(services, medicationId)) as Medication;
  const values = toMedicationValues(stored);
  const schedules = [
    ...values.schedules.map((item, index) => (index === 0 ? { ...item, ...schedule } : item)),
    ...(addedSchedule ? [{ ...createScheduleValues(), amount: '1', ...addedSchedule }] : []),
  ];
  const schema = createMedicationSchema(toCalendarDate(services.clock.getNow()), stored);
  const input = schema.parse({ ...values, schedules, ...fields });
  return { stored, ...(await reviewSave(services, input, stored)) };
};
