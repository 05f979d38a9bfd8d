import { minBy } from 'es-toolkit';

import type { DataServices } from '../../shared/services/services';
import { getStartOfUnstoredDates, type ScheduledDose } from './dose';
import { generateDoses, type Regimen } from './generateDoses';
import { planRegeneration } from './sync/planRegeneration';

/** Returns the next dose that `regimen` would ask for if it were saved now, or null for none. */
export const previewNextDose = async (
  { clock, database }: DataServices,
  regimen: Regimen,
): Promise<ScheduledDose | null> => {
  const now = clock.getNow();
  const { newDoses } = await planRegeneration(database, regimen, now);
  const upcomingDoses = [
    ...newDoses.filter(dose => dose.state === 'pending' && dose.scheduledAt >= now),
    ...generateDoses(regimen, { start: getStartOfUnstoredDates(now), end: Infinity }, 1),
  ];
  return minBy(upcomingDoses, dose => dose.scheduledAt) ?? null;
};
