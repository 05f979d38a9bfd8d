import { addDays } from 'date-fns/addDays';

import type { DataServices } from '../../shared/services/services';
import { toCalendarDate, type CalendarDate } from '../../shared/time/calendarDate';
import { roundAmount } from '../medications/amounts';
import type { Medication } from '../medications/medication';
import { compareByScheduledAt, findNextOccurrence } from '../schedules/generateOccurrences';
import { getStartOfUnstoredDates, isScheduled, type ScheduledDose } from './dose';
import { generateDoses } from './generateDoses';

const BATCH_DAY_COUNT = 30;
/** Together with the stored days, the batches cover more than a year. */
const BATCH_COUNT = 12;

export type StockForecast =
  /** `date` is that of the first dose that the stock does not cover. */
  { kind: 'runsOut'; date: CalendarDate } | { kind: 'coversCourse' } | { kind: 'coversYear' };

function* iterateUnstoredDoses(medication: Medication, start: number): Iterable<ScheduledDose> {
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
    yield* generateDoses(medication, {
      start: addDays(start, batchIndex * BATCH_DAY_COUNT).getTime(),
      end: addDays(start, (batchIndex + 1) * BATCH_DAY_COUNT).getTime(),
    }).sort(compareByScheduledAt);
  }
}

/** Returns how long the stock lasts, or null when it is not tracked or no dose is scheduled. */
export const forecastStock = async (
  { clock, database }: DataServices,
  medication: Medication,
): Promise<StockForecast | null> => {
  if (medication.stockCount === null || medication.status === 'archived') {
    return null;
  }
  const now = clock.getNow();
  const rows = await database
    .selectFrom('doseEvent')
    .selectAll()
    .where('medicationId', '=', medication.id)
    .where('state', '=', 'pending')
    .where('isOptional', '=', 0)
    .execute();
  const storedDoses = rows.filter(isScheduled).sort(compareByScheduledAt);
  const start = getStartOfUnstoredDates(now);

  let requiredAmount = 0;
  for (const doses of [storedDoses, iterateUnstoredDoses(medication, start)]) {
    for (const dose of doses) {
      requiredAmount += dose.amount;
      if (roundAmount(requiredAmount) > medication.stockCount) {
        return { kind: 'runsOut', date: toCalendarDate(Math.max(now, dose.scheduledAt)) };
      }
    }
  }
  if (
    findNextOccurrence(
      medication.schedules,
      addDays(start, BATCH_COUNT * BATCH_DAY_COUNT).getTime(),
    )
  ) {
    return { kind: 'coversYear' };
  }
  return requiredAmount > 0 ? { kind: 'coversCourse' } : null;
};
