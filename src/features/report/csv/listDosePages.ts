import { sql, type InferResult } from 'kysely';

import { HISTORY_STATES } from '../../doses/dose';
import { DOSE_STATE, selectDosesInRange } from '../doseQueries';
import type { SectionInput } from '../reportOptions';

export const DOSES_PER_PAGE = 1000;

const SORT_TIME = sql<number>`coalesce(scheduledAt, actedAt)`;

const selectHistory = (input: SectionInput) =>
  selectDosesInRange(input).where(DOSE_STATE, 'in', HISTORY_STATES);

const selectPage = (input: SectionInput) =>
  selectHistory(input)
    .select(['doseEvent.id', 'date', 'doseEvent.utcOffsetMinutes', 'scheduledAt', 'actedAt'])
    .select(['name', 'strength', 'doseUnit', 'state', 'amount', 'scheduledAmount', 'overdoseFlag'])
    .select(SORT_TIME.as('sortTime'))
    .orderBy('date')
    .orderBy('sortTime')
    .orderBy('doseEvent.id')
    .limit(DOSES_PER_PAGE)
    .$narrowType<{ state: (typeof HISTORY_STATES)[number] }>();

export type ExportedDose = InferResult<ReturnType<typeof selectPage>>[number];

export const countHistoryDoses = async (input: SectionInput): Promise<number> => {
  const { doseCount } = await selectHistory(input)
    .select(({ fn }) => fn.countAll<number>().as('doseCount'))
    .executeTakeFirstOrThrow();
  return doseCount;
};

/** Yields the taken, skipped and missed doses in `range`, oldest first, one page at a time. */
export async function* listDosePages({ database, range }: SectionInput) {
  let doses = await selectPage({ database, range }).execute();
  for (let lastDose = doses.at(-1); lastDose; lastDose = doses.at(-1)) {
    yield doses;
    const { date, sortTime, id } = lastDose;
    doses = await selectPage({ database, range: { ...range, firstDate: date } })
      .where(sql<boolean>`(date > ${date} or (${SORT_TIME}, doseEvent.id) > (${sortTime}, ${id}))`)
      .execute();
  }
}
