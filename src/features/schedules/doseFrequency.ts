import { millisecondsInDay } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import { fromWallTime, type WallTime } from '../../shared/time/wallTime';
import { createDayPattern, getModulus, type DayPattern } from './dayPattern';
import { countsFromLastDose, getPeriodMs, HOURS_PER_DAY, type Schedule } from './schedule';

/** Measures a medication's schedules together, as if they had always applied. */
export type DoseFrequency = {
  /** Returns the time from the preceding dose time to the dose of `schedule` at `wallTime`. */
  getUsualGapMs: (schedule: Schedule, wallTime: WallTime) => number;
  /** Returns the number of dose times on the day of `wallTime`. It is 4.8 for every 5 hours. */
  getDailyCount: (wallTime: WallTime) => number;
};

/** The days off do not count in a cycle with several days on. */
const removeDaysOff = (schedule: Schedule): Schedule =>
  schedule.type === 'cycle' && schedule.cycleOnDays > 1 ? { ...schedule, type: 'daily' } : schedule;

/** Returns the time since the last clock time before `wallTime`, or `maxGapMs` if that is less. */
const getClockTimeGapMs = (pattern: DayPattern, wallTime: WallTime, maxGapMs: number): number => {
  const earliestDay = Math.floor((wallTime - maxGapMs) / millisecondsInDay);
  for (let day = Math.floor(wallTime / millisecondsInDay); day >= earliestDay; day--) {
    const elapsedMs = wallTime - day * millisecondsInDay;
    const timeOfDay = pattern.getDoseDay(day)?.timesOfDay.findLast(time => time < elapsedMs);
    if (timeOfDay !== undefined) {
      return Math.min(maxGapMs, elapsedMs - timeOfDay);
    }
  }
  return maxGapMs;
};

export const createDoseFrequency = (
  schedules: Schedule[],
  utcOffsetMinutes: number | null,
): DoseFrequency => {
  const patterns = schedules.map(schedule => ({
    schedule,
    ...createDayPattern(removeDaysOff(schedule)),
  }));

  const listActivePatterns = (day: number) =>
    patterns.filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

  return {
    getUsualGapMs: (ownSchedule, wallTime) => {
      let gapMs = getPeriodMs(ownSchedule);
      for (const pattern of listActivePatterns(Math.floor(wallTime / millisecondsInDay))) {
        const { schedule } = pattern;
        if (countsFromLastDose(schedule)) {
          gapMs = Math.min(gapMs, getPeriodMs(schedule));
        } else if (schedule.type !== 'hourInterval') {
          gapMs = getClockTimeGapMs(pattern, wallTime, gapMs);
        } else if (schedule !== ownSchedule) {
          const elapsedMs =
            fromWallTime(wallTime, utcOffsetMinutes) - (schedule.anchorAt ?? schedule.firstDoseAt);
          const periodMs = getPeriodMs(schedule);
          gapMs = Math.min(gapMs, getModulus(elapsedMs, periodMs) || periodMs);
        }
      }
      return gapMs;
    },

    getDailyCount: wallTime => {
      const day = Math.floor(wallTime / millisecondsInDay);
      const activePatterns = listActivePatterns(day);
      const times = activePatterns.flatMap(pattern => pattern.getDoseDay(day)?.timesOfDay ?? []);
      const intervalDoseCount = sumBy(activePatterns, ({ schedule }) =>
        schedule.type === 'hourInterval' ? HOURS_PER_DAY / schedule.intervalHours : 0,
      );
      return Math.max(1, new Set(times).size + intervalDoseCount);
    },
  };
};

/**
 * Returns true when doses can wait for `minGapMs` and still return to their times. Without slack,
 * one late dose would delay every later one.
 */
export const hasSlack = (
  minGapMs: number,
  { dailyCount, usualGapMs }: { dailyCount: number; usualGapMs: number },
): boolean =>
  minGapMs * dailyCount < millisecondsInDay || (dailyCount <= 1 && minGapMs < usualGapMs);
