import type { CalendarDate } from '../../../time/calendarDate';
import type { DoseUnit, MedicationForm } from '../../enums';

export type Version1Medication = {
  id: string;
  name: string;
  form: MedicationForm;
  strength: string | null;
  doseAmount: number;
  doseUnit: DoseUnit;
  labelSetId: string | null;
  minGapHours: number | null;
  maxPerDay: number | null;
  stockCount: number | null;
  refillThreshold: number | null;
  wasRefillNotified: 0 | 1;
  notes: string | null;
  status: 'active' | 'archived';
  createdAt: number;
  /** Seven days after the date of the last sync, or of archiving. */
  dosesGeneratedThrough: CalendarDate | null;
  /** The instant of a change that no sync has followed yet. */
  dosesInvalidatedAt: number | null;
};

export type Version1Schedule = {
  id: string;
  medicationId: string;
  type: string;
  /** A JSON array of `HH:mm` strings. An interval has the time of its first dose. */
  times: string;
  /** A JSON array of ISO weekdays. */
  weekdays: string;
  /** A multiple of 24 counts calendar days. */
  intervalHours: number | null;
  intervalStartAt: number | null;
  cycleOnDays: number | null;
  cycleOffDays: number | null;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  /** Counts the dose times from `startDate` on, whether or not the app asked for them. */
  totalDoseCount: number | null;
  amount: number | null;
};
