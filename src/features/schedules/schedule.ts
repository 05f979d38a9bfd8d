import type { CalendarDate } from '../../shared/time/calendarDate';
import type { ClockTime } from '../../shared/time/clockTime';

export const HOURS_PER_DAY = 24;
export const MAX_TIMES_PER_SCHEDULE = 24;
export const MAX_SCHEDULES_PER_MEDICATION = 50;
/** The limit of an interval, and of each of the two phases of a cycle. */
export const MAX_PERIOD_DAYS = 366;
export const MAX_TOTAL_DOSE_COUNT = 5000;

type ScheduleFields = {
  id: string;
  /** In ascending order. An interval has one time, that of its first dose; `prn` has none. */
  times: ClockTime[];
  startDate: CalendarDate;
  /** Inclusive. */
  endDate: CalendarDate | null;
  /** The schedule ends after this many doses, counted from the first time on `startDate`. */
  totalDoseCount: number | null;
  /** Overrides the medication's `doseAmount`. */
  amount: number | null;
};

export type Recurrence =
  | { type: 'daily' }
  | { type: 'weekdays'; weekdays: number[] }
  | { type: 'cycle'; cycleOnDays: number; cycleOffDays: number }
  | { type: 'interval'; intervalHours: number; intervalStartAt: number }
  | { type: 'prn' };

export type Schedule = ScheduleFields & Recurrence;

/** Returns true when an interval counts calendar days, and false when it counts elapsed hours. */
export const isWholeDayInterval = (intervalHours: number): boolean =>
  intervalHours % HOURS_PER_DAY === 0;
