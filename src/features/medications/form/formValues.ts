import { v4 as generateUuid } from 'uuid';

import type { DoseUnit, MedicationColor, MedicationForm } from '../../../shared/database/enums';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import type { ClockTime } from '../../../shared/time/clockTime';
import { isInterval, type Schedule } from '../../schedules/schedule';

/** The choices of "How often". `interval` stands for both types of interval. */
export const SCHEDULE_KINDS = [
  'daily',
  'weekdays',
  'interval',
  'monthly',
  'cycle',
  'taper',
  'prn',
] as const;
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

export const INTERVAL_UNITS = ['hours', 'days', 'weeks'] as const;
export const GAP_UNITS = ['hours', 'minutes'] as const;
export const END_KINDS = ['never', 'date', 'count'] as const;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_TIME: ClockTime = '08:00';

/** The fields whose values lose their meaning when the unit changes, in the editor's order. */
export const UNIT_DEPENDENT_FIELDS = ['stockCount', 'refillThreshold', 'maxPerDay'] as const;
export type UnitDependentField = (typeof UNIT_DEPENDENT_FIELDS)[number];

export type StepValues = { amount: string; times: ClockTime[]; dayCount: string };

/** Holds the fields of every kind of schedule, so that changing `kind` loses no input. */
export type ScheduleValues = {
  /** `useFieldArray` reserves the name `id`. */
  scheduleId: string;
  /** The schedule when the editor opened. Null for a new one. */
  storedSchedule: Schedule | null;
  kind: ScheduleKind;
  amount: string;
  /** Never empty. */
  times: ClockTime[];
  weekdays: number[];
  monthDays: number[];
  intervalMonths: number;
  intervalLength: string;
  intervalUnit: (typeof INTERVAL_UNITS)[number];
  /** Null until the user sets it. See `getIntervalTime`. */
  intervalTime: ClockTime | null;
  /** Null until the user sets it. It is then true when the minimum gap leaves no slack. */
  countsFromLastDose: boolean | null;
  cycleOnDays: string;
  cycleOffDays: string;
  /** Empty until the schedule becomes a taper. */
  steps: StepValues[];
  continuesLastStep: boolean;
  /** Null until the user sets it. See `getStartDate`. */
  startDate: CalendarDate | null;
  endKind: (typeof END_KINDS)[number];
  endDate: CalendarDate | null;
  totalDoseCount: string;
};

/** Numbers are held as the text that the user typed. */
export type MedicationValues = {
  id: string;
  name: string;
  labelSetId: string | null;
  strength: string;
  purpose: string;
  doseUnit: DoseUnit;
  schedules: ScheduleValues[];
  /** Null applies the edit now. */
  effectiveDate: CalendarDate | null;
  instructions: string;
  form: MedicationForm;
  color: MedicationColor | null;
  stockCount: string;
  refillThreshold: string;
  minGap: string;
  minGapUnit: (typeof GAP_UNITS)[number];
  maxPerDay: string;
  ringsAsAlarm: boolean;
  alwaysKeepsHomeTime: boolean;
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

export const getScheduleKind = (schedule: Schedule): ScheduleKind =>
  isInterval(schedule) ? 'interval' : schedule.type;

export const createScheduleValues = (): ScheduleValues => ({
  scheduleId: generateUuid(),
  storedSchedule: null,
  kind: 'daily',
  amount: '',
  times: [DEFAULT_TIME],
  weekdays: [],
  monthDays: [],
  intervalMonths: 1,
  intervalLength: '',
  intervalUnit: 'hours',
  intervalTime: null,
  countsFromLastDose: null,
  cycleOnDays: '21',
  cycleOffDays: '7',
  steps: [],
  continuesLastStep: false,
  startDate: null,
  endKind: 'never',
  endDate: null,
  totalDoseCount: '',
});

export const createMedicationValues = (): MedicationValues => ({
  id: generateUuid(),
  name: '',
  labelSetId: null,
  strength: '',
  purpose: '',
  doseUnit: 'tablet',
  schedules: [{ ...createScheduleValues(), amount: '1' }],
  effectiveDate: null,
  instructions: '',
  form: 'tablet',
  color: null,
  stockCount: '',
  refillThreshold: '',
  minGap: '',
  minGapUnit: 'hours',
  maxPerDay: '',
  ringsAsAlarm: false,
  alwaysKeepsHomeTime: false,
});
