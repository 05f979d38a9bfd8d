import { meanBy } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import type { DateRange } from '../../shared/time/calendarDate';

const MIN_READING_COUNT = 3;
const MAX_READING_COUNT = 7;

export type RestingAverage = {
  /** Null while `missingReadingCount` is above zero. */
  bpm: number | null;
  readingCount: number;
  missingReadingCount: number;
  /** The dates of the oldest and the latest reading. Null without a reading. */
  range: DateRange | null;
};

/** Averages the latest resting readings with an even pulse, whatever their dates. */
export const getRestingAverage = async (database: Database): Promise<RestingAverage> => {
  const readings = await database
    .selectFrom('reading')
    .select(['bpm', 'date'])
    .where('context', '=', 'resting')
    .where('variabilityIssue', 'is not', 'unevenPulse')
    .orderBy('takenAt', 'desc')
    .limit(MAX_READING_COUNT)
    .execute();
  const missingReadingCount = Math.max(0, MIN_READING_COUNT - readings.length);
  const oldest = readings.at(-1);
  const latest = readings.at(0);
  return {
    bpm: missingReadingCount > 0 ? null : meanBy(readings, ({ bpm }) => bpm),
    readingCount: readings.length,
    missingReadingCount,
    range: oldest && latest ? { firstDate: oldest.date, lastDate: latest.date } : null,
  };
};
