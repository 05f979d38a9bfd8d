import { millisecondsInDay } from 'date-fns/constants';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import {
  toCalendarDate,
  toInstantRange,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { createDoseFrequency, hasSlack } from '../../schedules/doseFrequency';
import { listOccurrences } from '../../schedules/listOccurrences';
import { countsFromLastDose, MAX_PERIOD_DAYS, type Schedule } from '../../schedules/schedule';
import { roundAmount, sumAmounts } from '../amounts';
import { getDoseAmount } from '../medication';
import { getMinGapMs, type RegimenFields } from '../regimen';

/** Bounds the work per keystroke, for all schedules together. */
const MAX_DOSE_COUNT = 4 * MAX_PERIOD_DAYS;

export type DosageCaution =
  /** `scheduledAt` is the first instant at which two schedules both have a dose. */
  | { kind: 'overlap'; scheduledAt: number }
  | { kind: 'shortGap'; gapMs: number }
  | { kind: 'noSlack' }
  | { kind: 'highTotal'; total: number };

export type AnalysisRange = {
  start: number;
  /** Returns the exclusive end of `schedule`, also of a counted one. `Infinity` without one. */
  getEndAt: (schedule: Schedule) => number;
};

const hasClockChange = (date: CalendarDate): boolean => {
  const { start, end } = toInstantRange({ firstDate: date, lastDate: date });
  return end - start !== millisecondsInDay;
};

const listDoses = (regimen: RegimenFields, { start, getEndAt }: AnalysisRange) => {
  const maxCount = Math.ceil(MAX_DOSE_COUNT / regimen.schedules.length);
  const doses = regimen.schedules.flatMap(schedule => {
    const end = Math.min(getEndAt(schedule), start + MAX_PERIOD_DAYS * millisecondsInDay);
    return listOccurrences(schedule, { start, end }, maxCount).map(occurrence => ({
      ...occurrence,
      schedule,
      amount: occurrence.amount ?? regimen.doseAmount,
    }));
  });
  return sortBy(doses, ['scheduledAt']);
};

type Doses = ReturnType<typeof listDoses>;

const findOverlap = (doses: Doses): DosageCaution | undefined => {
  const overlappingDose = doses.find((dose, index) => {
    const nextDose = doses[index + 1];
    return nextDose?.scheduledAt === dose.scheduledAt && nextDose.schedule !== dose.schedule;
  });
  return overlappingDose && { kind: 'overlap', scheduledAt: overlappingDose.scheduledAt };
};

const findGapConflict = (regimen: RegimenFields, doses: Doses): DosageCaution | undefined => {
  const minGapMs = getMinGapMs(regimen);
  if (minGapMs === 0) {
    return undefined;
  }
  const instants = [...new Set(doses.map(dose => dose.scheduledAt))];
  const gapMs = instants.reduce(
    (shortestMs, instant, index) =>
      Math.min(shortestMs, (instants[index + 1] ?? Infinity) - instant),
    Infinity,
  );
  if (gapMs < minGapMs) {
    return { kind: 'shortGap', gapMs };
  }
  const { getDailyCount, getUsualGapMs } = createDoseFrequency(regimen.schedules, null);
  const fixedDoses = doses.filter(dose => !countsFromLastDose(dose.schedule));
  const canAllWait = uniqBy(fixedDoses, dose => dose.scheduledAt).every(({ schedule, wallTime }) =>
    hasSlack(minGapMs, {
      dailyCount: getDailyCount(wallTime),
      usualGapMs: getUsualGapMs(schedule, wallTime),
    }),
  );
  return canAllWait ? undefined : { kind: 'noSlack' };
};

/** An as-needed schedule counts as a day with one dose. */
const findHighTotal = (regimen: RegimenFields, days: Doses[]): DosageCaution | undefined => {
  const asNeededAmounts = regimen.schedules
    .filter(schedule => schedule.type === 'prn')
    .map(schedule => getDoseAmount(regimen, schedule));
  const total = roundAmount(Math.max(0, ...days.map(sumAmounts), ...asNeededAmounts));
  return total > (regimen.maxPerDay ?? Infinity) ? { kind: 'highTotal', total } : undefined;
};

/** Finds the conflicts of the schedules of `regimen` with each other and with its limits. */
export const analyzeDosage = (regimen: RegimenFields, range: AnalysisRange): DosageCaution[] => {
  const doses = listDoses(regimen, range);
  // A day of 23 or 25 hours would raise a caution about a schedule that is correct.
  const regularDays = Object.entries(groupBy(doses, dose => toCalendarDate(dose.scheduledAt)))
    .filter(([date]) => !hasClockChange(date))
    .map(([, dayDoses]) => dayDoses);
  return [
    findOverlap(doses),
    findGapConflict(regimen, regularDays.flat()),
    findHighTotal(regimen, regularDays),
  ].filter(caution => caution !== undefined);
};
