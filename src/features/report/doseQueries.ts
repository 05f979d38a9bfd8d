import { sql } from 'kysely';

import type { DoseState } from '../../shared/database/enums';
import type { SectionInput } from './reportOptions';

/** The unary plus keeps SQLite on an index of dates. That of `state` covers all history. */
export const DOSE_STATE = sql<DoseState>`+state`;

/** Selects no columns yet from the doses whose date is in `range`, joined to their regimens. */
export const selectDosesInRange = ({ database, range }: SectionInput) =>
  database
    .selectFrom('doseEvent')
    // SQLite does not reorder a cross join, so it reads the doses in date order.
    .crossJoin('regimen')
    .whereRef('regimen.id', '=', 'regimenId')
    .where('date', '>=', range.firstDate)
    .where('date', '<=', range.lastDate);
