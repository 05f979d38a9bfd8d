import type { DataServices } from '../../shared/services/services';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { getAge, getProfile } from '../profile/profile';
import { countDoses, getAdherencePercent } from './adherence';
import { ADHERENCE_DAY_COUNT, type BiologicalAgeInputs } from './biologicalAge';
import { getTrailingRange } from './periods';
import { getRestingAverage } from './restingAverage';
import { getStreak } from './streak';
import { findUnevenStatistics, getTrend } from './trend';

/** Returns every figure of the Insights screen for the last `dayCount` days. */
export const getInsights = async ({ clock, database }: DataServices, dayCount: number) => {
  const now = clock.getNow();
  const today = toCalendarDate(now);
  const range = getTrailingRange(today, dayCount);
  const restingAverage = await getRestingAverage(database);
  const biologicalAgeInputs: BiologicalAgeInputs = {
    age: getAge(await getProfile(database), now),
    restingBpm: restingAverage.bpm,
    adherencePercent: getAdherencePercent(
      await countDoses(database, getTrailingRange(today, ADHERENCE_DAY_COUNT)),
    ),
  };
  return {
    doseCounts: await countDoses(database, range),
    streak: await getStreak(database),
    bpmTrend: await getTrend(database, 'bpm', range),
    hrvTrend: await getTrend(database, 'rmssdMs', range),
    unevenReadingCount: (await findUnevenStatistics(database, range))?.readingCount ?? 0,
    restingAverage,
    biologicalAgeInputs,
  };
};
