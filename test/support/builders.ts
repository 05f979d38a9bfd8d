import { parseISO } from 'date-fns/parseISO';
import { v4 as generateUuid } from 'uuid';

import type { MedicationInput } from '../../src/features/prescriptions/saveMedication';
import { scheduleSchema, type Schedule } from '../../src/features/schedules/schedule';

/** A Monday. */
export const DEFAULT_DATE = '2027-03-01';

/** Parses a local time such as "2027-03-02 08:00". A time alone is on `DEFAULT_DATE`. */
export const parseLocalTime = (text: string): number =>
  parseISO(text.includes('-') ? text : `${DEFAULT_DATE} ${text}`).getTime();

/** Builds a schedule. The default is daily at 08:00 from `DEFAULT_DATE`. */
export const buildSchedule = (overrides: Partial<Schedule> = {}): Schedule =>
  scheduleSchema.parse({
    id: generateUuid(),
    type: 'daily',
    times: ['08:00'],
    startDate: DEFAULT_DATE,
    ...overrides,
  });

/**
 * Builds an interval whose first dose is at the local time `firstDose`, as "2027-03-01 08:00". A
 * multiple of 24 hours counts days.
 */
export const buildIntervalSchedule = (
  intervalHours: number,
  firstDose: string,
  overrides: Partial<Schedule> = {},
): Schedule =>
  buildSchedule({
    ...overrides,
    startDate: firstDose.slice(0, 10),
    ...(intervalHours % 24 === 0
      ? { type: 'dayInterval', intervalDays: intervalHours / 24, time: firstDose.slice(11) }
      : { type: 'hourInterval', intervalHours, firstDoseAt: parseLocalTime(firstDose) }),
  });

/** Builds the input of `saveMedication`. The default is one tablet daily at 08:00. */
export const buildMedication = (overrides: Partial<MedicationInput> = {}): MedicationInput => ({
  id: generateUuid(),
  name: 'Metformin',
  form: 'tablet',
  color: null,
  strength: null,
  purpose: null,
  instructions: null,
  doseAmount: 1,
  doseUnit: 'tablet',
  labelSetId: null,
  minGapHours: null,
  maxPerDay: null,
  stockCount: null,
  initialStockCount: null,
  refillThreshold: null,
  ringsAsAlarm: 0,
  alwaysKeepsHomeTime: 0,
  schedules: [buildSchedule()],
  effectiveDate: null,
  isCorrection: false,
  ...overrides,
});
