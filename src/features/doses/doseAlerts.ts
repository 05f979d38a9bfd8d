import { millisecondsInDay } from 'date-fns/constants';
import { uniqBy } from 'es-toolkit';

import type { MedicationRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { listLowStockMedications } from '../medications/medicationQueries';
import type { NamedDose } from './dose';
import { selectNamedDoses } from './doseQueries';

export type DoseAlerts = {
  /** For each medication, the latest dose of the last 24 hours that was taken despite a warning. */
  flaggedDoses: (NamedDose & { actedAt: number })[];
  lowStockMedications: MedicationRow[];
  hasTimeZoneNotice: boolean;
};

export const getDoseAlerts = async ({ clock, database }: DataServices): Promise<DoseAlerts> => {
  const flaggedDoses = await selectNamedDoses(database)
    .where('overdoseFlag', '=', 1)
    .where('actedAt', '>', clock.getNow() - millisecondsInDay)
    .orderBy('actedAt', 'desc')
    .$narrowType<{ actedAt: number }>()
    .execute();
  const syncState = await database.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
  return {
    flaggedDoses: uniqBy(flaggedDoses, dose => dose.medicationId),
    lowStockMedications: await listLowStockMedications(database),
    hasTimeZoneNotice: syncState.hasTimeZoneNotice === 1,
  };
};

export const dismissTimeZoneNotice = async ({ database }: DataServices): Promise<void> => {
  await database.updateTable('syncState').set({ hasTimeZoneNotice: 0 }).execute();
};
