import { sql } from 'kysely';

import type { SqlBoolean } from '../../../shared/database/schema';
import type { DateRange } from '../../../shared/time/calendarDate';
import { HISTORY_STATES } from '../../doses/dose';
import type { DoseCounts } from '../../insights/adherence';
import { DOSE_STATE, selectDosesInRange } from '../doseQueries';
import type { SectionInput } from '../reportOptions';

/** The dates are those of the first and the last dose; the amounts are the scheduled ones. */
export type RegimenCounts = DoseCounts &
  DateRange & {
    regimenId: number;
    /** Zero for the doses before the regimen's `trackedFrom`. */
    isTracked: SqlBoolean;
    minAmount: number;
    maxAmount: number;
  };

const SCHEDULED_AMOUNT = sql<number>`coalesce(scheduledAmount, amount)`;

/** Counts the scheduled doses in `range`, with one row for each side of a regimen's `trackedFrom`. */
export const countDosesByRegimen = (input: SectionInput): Promise<RegimenCounts[]> =>
  selectDosesInRange(input)
    .select(HISTORY_STATES.map(state => sql<number>`total(state = ${state})`.as(state)))
    .select(({ fn }) => [
      'regimenId',
      sql<SqlBoolean>`schedules != '[]' and scheduledAt >= coalesce(trackedFrom, scheduledAt)`.as(
        'isTracked',
      ),
      fn.min('date').as('firstDate'),
      fn.max('date').as('lastDate'),
      fn.min(SCHEDULED_AMOUNT).as('minAmount'),
      fn.max(SCHEDULED_AMOUNT).as('maxAmount'),
    ])
    .where('scheduledAt', 'is not', null)
    .where(DOSE_STATE, 'in', HISTORY_STATES)
    .groupBy(['regimenId', 'isTracked'])
    .execute();
