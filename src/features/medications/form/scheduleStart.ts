import {
  addCalendarDays,
  countDaysBetween,
  fromEpochDay,
  getStartOfDate,
  toEpochDay,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { setClockTime, toClockTime, type ClockTime } from '../../../shared/time/clockTime';
import { createDayPattern } from '../../schedules/dayPattern';
import type { Schedule, ScheduleOf } from '../../schedules/schedule';
import { quantitySchema } from '../amountInput';
import { DEFAULT_TIME, getScheduleKind, type ScheduleValues } from './formValues';

/** Returns the first day to which an edit applies. */
export const getChangeDate = (
  effectiveDate: CalendarDate | null,
  today: CalendarDate,
): CalendarDate => (effectiveDate !== null && effectiveDate > today ? effectiveDate : today);

const hasSameCycle = (values: ScheduleValues, stored: ScheduleOf<'cycle'>): boolean =>
  quantitySchema.safeParse(values.cycleOnDays).data === stored.cycleOnDays &&
  quantitySchema.safeParse(values.cycleOffDays).data === stored.cycleOffDays;

const getCycleStartDate = (cycle: ScheduleOf<'cycle'>, date: CalendarDate): CalendarDate => {
  const dayIndex =
    countDaysBetween(cycle.startDate, date) % (cycle.cycleOnDays + cycle.cycleOffDays);
  return addCalendarDays(date, -dayIndex);
};

/** Returns the last date with a dose up to `date`, or the start date when there is none. */
const getLastDoseDate = (schedule: Schedule, date: CalendarDate): CalendarDate => {
  const { firstDay, getDoseDay } = createDayPattern(schedule);
  let day = toEpochDay(date);
  while (day > firstDay && !getDoseDay(day)) {
    day--;
  }
  return fromEpochDay(day);
};

/**
 * Returns the date from which a schedule counts its doses, cycles and steps. Unless the user has
 * chosen one, a new pattern starts on `changeDate` and a running one keeps its position.
 */
export const getStartDate = (values: ScheduleValues, changeDate: CalendarDate): CalendarDate => {
  const { kind, startDate, storedSchedule: stored } = values;
  if (kind === 'prn') {
    return stored?.type === 'prn' ? stored.startDate : changeDate;
  }
  if (startDate !== null || stored === null) {
    return startDate ?? changeDate;
  }
  if (stored.startDate >= changeDate) {
    return stored.startDate;
  }
  if (values.endKind === 'count' && kind !== 'taper') {
    // A counted course keeps its count through every edit.
    return stored.totalDoseCount === null ? changeDate : stored.startDate;
  }
  if (kind !== getScheduleKind(stored)) {
    return changeDate;
  }
  if (stored.type === 'cycle' && !hasSameCycle(values, stored)) {
    return getCycleStartDate(stored, changeDate);
  }
  if (stored.type === 'monthly' && values.intervalMonths !== stored.intervalMonths) {
    return getLastDoseDate(stored, changeDate);
  }
  return stored.startDate;
};

/** Returns the time of day of an interval in days, or of the first dose of an interval in hours. */
export const getIntervalTime = ({
  intervalTime,
  storedSchedule: stored,
  times: [firstTime = DEFAULT_TIME],
}: ScheduleValues): ClockTime =>
  intervalTime ?? (stored?.type === 'hourInterval' ? toClockTime(stored.firstDoseAt) : firstTime);

/**
 * Returns the first dose of an interval in hours. The stored instant is kept until the user edits
 * it, because its date and time of day are others in another time zone.
 */
export const getFirstDoseAt = (values: ScheduleValues, changeDate: CalendarDate): number => {
  const { storedSchedule: stored } = values;
  const startDate = getStartDate(values, changeDate);
  const time = getIntervalTime(values);
  if (startDate !== stored?.startDate) {
    return setClockTime(getStartOfDate(startDate), time);
  }
  return stored.type === 'hourInterval' && time === toClockTime(stored.firstDoseAt)
    ? stored.firstDoseAt
    : setClockTime(getStartOfDate(startDate > changeDate ? startDate : changeDate), time);
};
