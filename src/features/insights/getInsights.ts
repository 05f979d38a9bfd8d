import type { DataServices } from '../../shared/services/services';
import { getTrailingRange, toCalendarDate } from '../../shared/time/calendarDate';
import { getAge, getProfile } from '../profile/profile';
import {
  countDoses,
  countDosesByDay,
  countDosesByMedication,
  getAdherencePercent,
} from './adherence';
import { ADHERENCE_DAY_COUNT, type BiologicalAgeInputs } from './biologicalAge';
import { getRestingAverage } from './restingAverage';
import { getStreak, hasStreakDoses } from './streak';
import { findUnevenStatistics, getTrend } from './trend';

export type Insights = Awaited<ReturnType<typeof getInsights>>;

/** Counts the doses of the last `dayCount` days, in total and by day. */
export const getAdherence = async ({ clock, database }: DataServices, dayCount: number) => {
  const range = getTrailingRange(toCalendarDate(clock.getNow()), dayCount);
  return {
    range,
    doseCounts: await countDoses(database, range),
    days: await countDosesByDay(database, range),
  };
};

/** Returns the other figures of the Insights screen for the last `dayCount` days. */
export const getInsights = async ({ clock, database }: DataServices, dayCount: number) => {
  const now = clock.getNow();
  const today = toCalendarDate(now);
  const range = getTrailingRange(today, dayCount);
  const streak = await getStreak(database);
  const restingAverage = await getRestingAverage(database);
  const biologicalAgeInputs: BiologicalAgeInputs = {
    age: getAge(await getProfile(database), now),
    restingBpm: restingAverage.bpm,
    adherencePercent: getAdherencePercent(
      await countDoses(database, getTrailingRange(today, ADHERENCE_DAY_COUNT)),
    ),
  };
  return {
    adherenceByMedication: await countDosesByMedication(database, range),
    streak,
    needsStreakReading:
      streak.lastCompleteDate !== today && !(await hasStreakDoses(database, today)),
    bpmTrend: await getTrend(database, 'bpm', range),
    hrvTrend: await getTrend(database, 'rmssdMs', range),
    unevenReadingCount: (await findUnevenStatistics(database, range))?.readingCount ?? 0,
    restingAverage,
    biologicalAgeInputs,
  };
};
