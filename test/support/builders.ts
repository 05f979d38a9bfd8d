import { parseISO } from 'date-fns/parseISO';
import { v4 as generateUuid } from 'uuid';

import type { MedicationInput } from '../../src/features/medications/medicationCommands';
import type { Schedule } from '../../src/features/schedules/schedule';

/** A Monday. */
export const DEFAULT_DATE = '2027-03-01';

/** Parses a local time such as "2027-03-02 08:00". A time alone is on `DEFAULT_DATE`. */
export const parseLocalTime = (text: string): number =>
  parseISO(text.includes('-') ? text : `${DEFAULT_DATE} ${text}`).getTime();

/** Builds a schedule. The default is daily at 08:00 from `DEFAULT_DATE`. */
export const buildSchedule = (overrides: Partial<Schedule> = {}): Schedule =>
  ({
    id: generateUuid(),
    type: 'daily',
    times: overrides.type === 'prn' ? [] : ['08:00'],
    startDate: DEFAULT_DATE,
    endDate: null,
    totalDoseCount: null,
    amount: null,
    ...overrides,
  }) as Schedule;

/** Builds an interval whose first dose is at the local time `firstDose`, as "2027-03-01 08:00". */
export const buildIntervalSchedule = (
  intervalHours: number,
  firstDose: string,
  overrides: Partial<Schedule> = {},
): Schedule =>
  buildSchedule({
    ...overrides,
    type: 'interval',
    intervalHours,
    intervalStartAt: parseLocalTime(firstDose),
    startDate: firstDose.slice(0, 10),
    times: [firstDose.slice(11)],
  });

/** Builds the input of `saveMedication`. The default is one tablet daily at 08:00. */
export const buildMedication = (overrides: Partial<MedicationInput> = {}): MedicationInput => ({
  id: generateUuid(),
  name: 'Metformin',
  form: 'tablet',
  strength: null,
  doseAmount: 1,
  doseUnit: 'tablet',
  labelSetId: null,
  minGapHours: null,
  maxPerDay: null,
  stockCount: null,
  initialStockCount: null,
  refillThreshold: null,
  notes: null,
  schedules: [buildSchedule()],
  ...overrides,
});
