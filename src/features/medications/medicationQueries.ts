import { sql, type RawBuilder } from 'kysely';

import type { Database, MedicationRow, PauseRow, RegimenRow } from '../../shared/database/schema';
import { selectJsonArray } from '../../shared/database/selectJsonArray';
import type { DataServices } from '../../shared/services/services';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { toMedication, type Medication } from './medication';
import { PAUSE_COLUMNS } from './pause';
import { REGIMEN_COLUMNS, toRegimen } from './regimen';

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export const compareByName = (first: { name: string }, second: { name: string }): number =>
  nameCollator.compare(first.name, second.name);

/** Selects the regimen of the outer query's `medication` at `instant`, and all later ones. */
export const selectRegimensFrom = (instant: number | RawBuilder<unknown>) => sql`
  select * from regimen
  where medicationId = medication.id and effectiveFrom >= coalesce(
    (select max(effectiveFrom) from regimen
     where medicationId = medication.id and effectiveFrom <= ${instant}),
    ${instant})
  order by effectiveFrom, id`;

const loadMedications = async (
  { clock, database }: DataServices,
  medicationId?: string,
): Promise<Medication[]> => {
  const now = clock.getNow();
  const openPauses = sql`
    select * from pause
    where medicationId = medication.id and resumedAt is null
      and (lastDate is null or lastDate >= ${toCalendarDate(now)})
    order by firstDate`;
  const query = database
    .selectFrom('medication')
    .selectAll()
    .select([
      selectJsonArray<RegimenRow>(REGIMEN_COLUMNS, selectRegimensFrom(now)).as('regimens'),
      selectJsonArray<PauseRow>(PAUSE_COLUMNS, openPauses).as('pauses'),
    ]);
  const rows = await (medicationId ? query.where('id', '=', medicationId) : query).execute();
  return rows.map(({ regimens, pauses, ...row }) =>
    toMedication(
      row,
      {
        regimens: (JSON.parse(regimens) as RegimenRow[]).map(toRegimen),
        pauses: JSON.parse(pauses) as PauseRow[],
      },
      now,
    ),
  );
};

/** Returns all medications, active and archived, sorted by name. */
export const listMedications = async (services: DataServices): Promise<Medication[]> =>
  (await loadMedications(services)).sort(compareByName);

export const findMedication = async (
  services: DataServices,
  medicationId: string,
): Promise<Medication | undefined> => (await loadMedications(services, medicationId))[0];

export const getMedicationRow = (
  database: Database,
  medicationId: string,
): Promise<MedicationRow> =>
  database
    .selectFrom('medication')
    .selectAll()
    .where('id', '=', medicationId)
    .executeTakeFirstOrThrow();
