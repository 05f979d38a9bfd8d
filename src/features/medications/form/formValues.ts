import { v4 as generateUuid } from 'uuid';

import type { DoseUnit, MedicationForm } from '../../../shared/database/enums';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import type { ClockTime } from '../../../shared/time/clockTime';

export const SCHEDULE_TYPES = ['daily', 'weekdays', 'interval', 'cycle', 'prn'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];
export const INTERVAL_UNITS = ['hours', 'days'] as const;
export const END_KINDS = ['never', 'date', 'count'] as const;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_TIME: ClockTime = '08:00';

/** Holds the fields of every schedule type, so that changing `type` loses no input. */
export type ScheduleValues = {
  /** `useFieldArray` reserves the name `id`. */
  scheduleId: string;
  type: ScheduleType;
  /** Never empty. An interval uses only the first time. */
  times: ClockTime[];
  weekdays: number[];
  intervalLength: string;
  intervalUnit: (typeof INTERVAL_UNITS)[number];
  cycleOnDays: string;
  cycleOffDays: string;
  startDate: CalendarDate;
  endKind: (typeof END_KINDS)[number];
  endDate: CalendarDate | null;
  totalDoseCount: string;
  amount: string;
};

/** Numbers are held as the text that the user typed. */
export type MedicationValues = {
  id: string;
  name: string;
  labelSetId: string | null;
  strength: string;
  form: MedicationForm;
  doseAmount: string;
  doseUnit: DoseUnit;
  schedules: ScheduleValues[];
  minGapHours: string;
  maxPerDay: string;
  stockCount: string;
  initialStockCount: number | null;
  refillThreshold: string;
  notes: string;
};

export const DEFAULT_UNIT_BY_FORM: Record<MedicationForm, DoseUnit> = {
  tablet: 'tablet',
  capsule: 'capsule',
  caplet: 'caplet',
  syrup: 'mL',
  suspension: 'mL',
  injection: 'injection',
  drops_eye: 'drop',
  drops_ear: 'drop',
  drops_oral: 'drop',
  inhaler: 'puff',
  spray: 'spray',
  cream: 'application',
  ointment: 'application',
  patch: 'patch',
  suppository: 'suppository',
  powder: 'sachet',
  lozenge: 'lozenge',
  other: 'dose',
};

export const createScheduleValues = (startDate: CalendarDate): ScheduleValues => ({
  scheduleId: generateUuid(),
  type: 'daily',
  times: [DEFAULT_TIME],
  weekdays: [],
  intervalLength: '8',
  intervalUnit: 'hours',
  cycleOnDays: '21',
  cycleOffDays: '7',
  startDate,
  endKind: 'never',
  endDate: null,
  totalDoseCount: '',
  amount: '',
});

export const createMedicationValues = (today: CalendarDate): MedicationValues => ({
  id: generateUuid(),
  name: '',
  labelSetId: null,
  strength: '',
  form: 'tablet',
  doseAmount: '1',
  doseUnit: 'tablet',
  schedules: [createScheduleValues(today)],
  minGapHours: '',
  maxPerDay: '',
  stockCount: '',
  initialStockCount: null,
  refillThreshold: '',
  notes: '',
});
