import type { InstantRange } from '../../shared/time/calendarDate';
import { generateOccurrences, type Occurrence } from './generateOccurrences';
import type { Schedule } from './schedule';

/** Returns the first `maxCount` dose times of `schedule` from `start` until `end`. */
export const listOccurrences = (
  schedule: Schedule,
  { start, end }: InstantRange,
  maxCount: number,
): Occurrence[] => {
  const occurrences: Occurrence[] = [];
  for (const occurrence of generateOccurrences(schedule, start)) {
    if (occurrence.scheduledAt >= end || occurrences.length === maxCount) {
      break;
    }
    occurrences.push(occurrence);
  }
  return occurrences;
};
