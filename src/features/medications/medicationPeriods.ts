import { groupBy } from 'es-toolkit';

import type { PauseKind } from '../../shared/database/enums';
import type { Database, PauseRow } from '../../shared/database/schema';
import { getDateAtOffset, toCalendarDate, type Period } from '../../shared/time/calendarDate';
import { getEffectiveDate, isSameRegimen, toRegimen, type Regimen } from './regimen';

/** A period that ends during a day shares that day with the next. */
export type RegimenPeriod = Period & {
  regimen: Regimen;
  /** The ids of `regimen` and of the equal regimens that directly follow it. */
  regimenIds: number[];
};

export type PausePeriod = Period & { id: string; kind: PauseKind };

/** Both lists are in date order, and include periods that have not begun. */
export type MedicationPeriods = {
  medicationId: string;
  regimenPeriods: RegimenPeriod[];
  pausePeriods: PausePeriod[];
};

type RegimenVersion = { regimen: Regimen; hasOutcomes: boolean };

/** Returns false for a regimen that was replaced on its first day, before any dose of it. */
const hasTakenEffect = (
  { regimen, hasOutcomes }: RegimenVersion,
  index: number,
  versions: RegimenVersion[],
): boolean => {
  const next = versions[index + 1];
  return hasOutcomes || !next || getEffectiveDate(next.regimen) > getEffectiveDate(regimen);
};

const toRegimenPeriods = (versions: RegimenVersion[]): RegimenPeriod[] => {
  const periods: RegimenPeriod[] = [];
  for (const { regimen } of versions.filter(hasTakenEffect)) {
    const previous = periods.at(-1);
    if (previous && isSameRegimen(previous.regimen, regimen)) {
      previous.regimenIds.push(regimen.id);
      continue;
    }
    if (previous) {
      const lastDate = getDateAtOffset(regimen.effectiveFrom - 1, regimen.utcOffsetMinutes);
      previous.lastDate = lastDate > previous.firstDate ? lastDate : previous.firstDate;
    }
    const firstDate = getEffectiveDate(regimen);
    periods.push({ regimen, regimenIds: [regimen.id], firstDate, lastDate: null });
  }
  return periods;
};

const toPausePeriod = ({ id, kind, firstDate, lastDate, resumedAt }: PauseRow): PausePeriod => ({
  id,
  kind,
  firstDate,
  lastDate: resumedAt === null ? lastDate : toCalendarDate(resumedAt),
});

/** Lists the regimens, pauses and archived periods of `medicationId`, or of every medication. */
export const listMedicationPeriods = async (
  database: Database,
  medicationId?: string,
): Promise<MedicationPeriods[]> => {
  const regimenQuery = database
    .selectFrom('regimen')
    .selectAll()
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('doseEvent')
          .select('regimenId')
          .whereRef('regimenId', '=', 'regimen.id')
          .where('state', '!=', 'pending'),
      ).as('hasOutcomes'),
    )
    .orderBy('effectiveFrom')
    .orderBy('id');
  const pauseQuery = database.selectFrom('pause').selectAll().orderBy('firstDate');
  const [regimenRows, pauses] = await Promise.all([
    (medicationId ? regimenQuery.where('medicationId', '=', medicationId) : regimenQuery).execute(),
    (medicationId ? pauseQuery.where('medicationId', '=', medicationId) : pauseQuery).execute(),
  ]);

  const versions = regimenRows.map(({ hasOutcomes, ...row }) => ({
    regimen: toRegimen(row),
    hasOutcomes: Boolean(hasOutcomes),
  }));
  const pausesByMedicationId = groupBy(pauses, pause => pause.medicationId);
  return Object.entries(groupBy(versions, ({ regimen }) => regimen.medicationId)).map(
    ([id, medicationVersions]) => ({
      medicationId: id,
      regimenPeriods: toRegimenPeriods(medicationVersions),
      pausePeriods: (pausesByMedicationId[id] ?? []).map(toPausePeriod),
    }),
  );
};
