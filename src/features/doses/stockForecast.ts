import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

import { toCalendarDate, type CalendarDate } from '../../shared/time/calendarDate';
import { roundAmount } from '../medications/amounts';
import { getDoseAmount, type Medication } from '../medications/medication';
import { getEndDate, type Schedule } from '../schedules/schedule';
import { isRequired, type ProjectedDose } from './dose';
import type { DoseFacts } from './projection/doseFacts';
import { projectDoses } from './projection/projectDoses';

/** Most stock runs out within the first ranges, which saves projecting a year. */
const FORECAST_DAY_COUNTS = [45, 120, 366];

export type StockForecast =
  /** `date` is that of the first dose that the stock does not cover. */
  { kind: 'runsOut'; date: CalendarDate } | { kind: 'coversCourse' } | { kind: 'coversYear' };

/** Returns the required doses of the next `dayCount` days, and the first one after them. */
const listRequiredDoses = (facts: DoseFacts, now: number, dayCount: number): ProjectedDose[] =>
  projectDoses(facts, now, { end: now + dayCount * millisecondsInDay, extraCount: 1 }).filter(
    isRequired,
  );

const hasEnded = (schedule: Schedule, now: number): boolean => {
  const endDate = getEndDate(schedule);
  return endDate !== null && endDate < toCalendarDate(now);
};

const listAsNeededSchedules = ({ schedules }: Medication, now: number): Schedule[] =>
  schedules.filter(schedule => schedule.type === 'prn' && !hasEnded(schedule, now));

/** Returns true when every schedule has reached its end, and no dose or change is left. */
export const isCourseFinished = (facts: DoseFacts, now: number): boolean => {
  const { medication } = facts;
  const isPaused = medication.pauses.length > 0;
  const isOngoing = (schedule: Schedule) =>
    isPaused || schedule.type === 'prn'
      ? !hasEnded(schedule, now)
      : getEndDate(schedule) === null && schedule.totalDoseCount === null;
  return (
    medication.comingRegimen === null &&
    !medication.schedules.some(isOngoing) &&
    listRequiredDoses(facts, now, 0).length === 0
  );
};

const findUncoveredDose = (doses: ProjectedDose[], stockCount: number) => {
  let requiredAmount = 0;
  return doses.find(dose => {
    requiredAmount += dose.amount;
    return roundAmount(requiredAmount) > stockCount;
  });
};

/** Returns how long the stock lasts, or null when it is not tracked or no dose is scheduled. */
export const forecastStock = (facts: DoseFacts, now: number): StockForecast | null => {
  const { stockCount } = facts.medication;
  if (stockCount === null) {
    return null;
  }
  for (const dayCount of FORECAST_DAY_COUNTS) {
    const doses = listRequiredDoses(facts, now, dayCount);
    const lastDose = doses.at(-1);
    const uncoveredDose = findUncoveredDose(doses, stockCount);
    if (!lastDose) {
      return null;
    }
    if (uncoveredDose) {
      return { kind: 'runsOut', date: toCalendarDate(Math.max(now, uncoveredDose.scheduledAt)) };
    }
    if (lastDose.nextDoseAt === null) {
      return { kind: 'coversCourse' };
    }
  }
  return { kind: 'coversYear' };
};

/**
 * Returns true when a refill is due: at the refill level or, without one, with less than a week of
 * scheduled doses or no as-needed dose left. A finished course needs none.
 */
export const isStockLow = (facts: DoseFacts, now: number): boolean => {
  const { medication } = facts;
  const { stockCount, refillThreshold } = medication;
  if (
    stockCount === null ||
    medication.status === 'archived' ||
    stockCount > (refillThreshold ?? Infinity)
  ) {
    return false;
  }
  const doses = listRequiredDoses(facts, now, daysInWeek);
  const asNeededSchedules = listAsNeededSchedules(medication, now);
  if (refillThreshold !== null) {
    return doses.length > 0 || asNeededSchedules.length > 0;
  }
  const runOutAt = findUncoveredDose(doses, stockCount)?.scheduledAt ?? Infinity;
  return (
    runOutAt < now + daysInWeek * millisecondsInDay ||
    asNeededSchedules.some(schedule => stockCount < getDoseAmount(medication, schedule))
  );
};
