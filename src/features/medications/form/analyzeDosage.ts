import { millisecondsInDay } from 'date-fns/constants';
import { groupBy, sortBy } from 'es-toolkit';

import {
  addCalendarDays,
  toInstantRange,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { generateOccurrences } from '../../schedules/generateOccurrences';
import { MAX_PERIOD_DAYS } from '../../schedules/schedule';
import { roundAmount, sumAmounts } from '../amounts';
import type { Dosage } from '../describeDosage';
import { getDoseAmount } from '../medication';

/** Bounds the work per keystroke. It covers more than a week of an hourly schedule. */
const MAX_DOSES_PER_SCHEDULE = 200;

export type DosageAnalysis = {
  /** The first instant at which two schedules both have a dose. */
  firstOverlapAt: number | null;
  /** The shortest time between doses at different instants; `Infinity` without two such doses. */
  shortestGapMs: number;
  /** An as-needed schedule counts as a day with one dose. */
  highestDailyTotal: number;
};

const hasClockChange = (date: CalendarDate): boolean => {
  const { start, end } = toInstantRange({ firstDate: date, lastDate: date });
  return end - start !== millisecondsInDay;
};

const takeFirst = <Item>(items: Iterable<Item>): Item[] => {
  const firstItems: Item[] = [];
  for (const item of items) {
    if (firstItems.push(item) === MAX_DOSES_PER_SCHEDULE) {
      break;
    }
  }
  return firstItems;
};

const listUpcomingDoses = (dosage: Dosage, today: CalendarDate) => {
  const range = toInstantRange({
    firstDate: today,
    lastDate: addCalendarDays(today, MAX_PERIOD_DAYS),
  });
  const doses = dosage.schedules.flatMap(schedule =>
    takeFirst(generateOccurrences(schedule, range.start)).map(occurrence => ({
      ...occurrence,
      scheduleId: schedule.id,
      amount: getDoseAmount(dosage, schedule),
    })),
  );
  return sortBy(doses, ['scheduledAt']);
};

/** Measures the doses from `today` on, for the cautions of the editor. */
export const analyzeDosage = (dosage: Dosage, today: CalendarDate): DosageAnalysis => {
  const doses = listUpcomingDoses(dosage, today);
  const overlappingDose = doses.find((dose, index) => {
    const nextDose = doses[index + 1];
    return nextDose?.scheduledAt === dose.scheduledAt && nextDose.scheduleId !== dose.scheduleId;
  });

  // A day of 23 or 25 hours would raise a caution about a schedule that is correct.
  const regularDays = Object.entries(groupBy(doses, dose => dose.date))
    .filter(([date]) => !hasClockChange(date))
    .map(([, dayDoses]) => dayDoses);
  const instants = [...new Set(regularDays.flat().map(dose => dose.scheduledAt))];
  const gapsMs = instants.map((instant, index) => (instants[index + 1] ?? Infinity) - instant);
  const asNeededAmounts = dosage.schedules
    .filter(schedule => schedule.type === 'prn')
    .map(schedule => getDoseAmount(dosage, schedule));

  return {
    firstOverlapAt: overlappingDose?.scheduledAt ?? null,
    shortestGapMs: Math.min(...gapsMs),
    highestDailyTotal: roundAmount(Math.max(0, ...regularDays.map(sumAmounts), ...asNeededAmounts)),
  };
};
