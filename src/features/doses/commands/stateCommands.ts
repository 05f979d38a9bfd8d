import { addMinutes } from 'date-fns/addMinutes';
import { startOfSecond } from 'date-fns/startOfSecond';

import type { DataServices } from '../../../shared/services/services';
import { getProfile } from '../../profile/profile';
import { isLogged, isScheduled, type Dose } from '../dose';
import { findDose, listDoses } from '../doseRows';
import { changeDose, getChangedDose, type DoseChange } from './changeDose';

type DoseUpdate = {
  appliesTo: (dose: Dose) => boolean;
  /** Returns the changed dose, or undefined to delete it. */
  updateDose: (dose: Dose, now: number) => Dose | undefined;
};

const updateDoses = (
  { clock, database }: DataServices,
  doseIds: string[],
  { appliesTo, updateDose }: DoseUpdate,
): Promise<DoseChange[]> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const doses = await listDoses(transaction, doseIds);
    const changes = doses
      .filter(appliesTo)
      .map(dose => ({ before: dose, after: updateDose(dose, now) }));
    for (const change of changes) {
      await changeDose(transaction, change, now);
    }
    return changes;
  });

const toPendingDose = (dose: Dose): Dose => ({
  ...dose,
  state: 'pending',
  actedAt: null,
  amount: dose.scheduledAmount ?? dose.amount,
  overdoseFlag: 0,
});

const toSkippedDose = (dose: Dose, now: number): Dose => ({
  ...toPendingDose(dose),
  state: 'skipped',
  actedAt: now,
});

/** Skips each of `doseIds` that is not logged yet. */
export const skipDoses = (services: DataServices, doseIds: string[]): Promise<DoseChange[]> =>
  updateDoses(services, doseIds, { appliesTo: dose => !isLogged(dose), updateDose: toSkippedDose });

/** Corrects a scheduled dose to skipped, also when it is logged as taken. */
export const correctDoseToSkipped = (
  services: DataServices,
  doseId: string,
): Promise<DoseChange[]> =>
  updateDoses(services, [doseId], {
    appliesTo: dose => isScheduled(dose) && dose.state !== 'skipped',
    updateDose: toSkippedDose,
  });

/** Postpones each of `doseIds` that is not logged yet by the profile's snooze length. */
export const snoozeDoses = async (
  services: DataServices,
  doseIds: string[],
): Promise<DoseChange[]> => {
  const { snoozeMinutes } = await getProfile(services.database);
  return updateDoses(services, doseIds, {
    appliesTo: dose => !isLogged(dose),
    updateDose: (dose, now) => ({
      ...dose,
      state: 'pending',
      isOptional: 0,
      // iOS delivers on whole seconds.
      snoozedUntil: startOfSecond(addMinutes(now, snoozeMinutes)).getTime(),
    }),
  });
};

export const cancelSnooze = (services: DataServices, doseId: string): Promise<DoseChange[]> =>
  updateDoses(services, [doseId], {
    appliesTo: dose => dose.state === 'pending' && dose.snoozedUntil !== null,
    updateDose: dose => ({ ...dose, snoozedUntil: null }),
  });

/**
 * Deletes the entry of a logged dose. An unscheduled dose is removed. A scheduled one becomes
 * pending, and the next sync marks it missed when its time has passed.
 */
export const deleteDoseEntry = (services: DataServices, doseId: string): Promise<DoseChange[]> =>
  updateDoses(services, [doseId], {
    appliesTo: isLogged,
    updateDose: dose => (isScheduled(dose) ? toPendingDose(dose) : undefined),
  });

/** Reverts `changes`, except for doses that have been logged or cleared again since. */
export const undoDoseChanges = (
  { clock, database }: DataServices,
  changes: DoseChange[],
): Promise<void> =>
  database.transaction().execute(async transaction => {
    for (const change of changes) {
      const currentDose = await findDose(transaction, getChangedDose(change).id);
      if ((currentDose?.actedAt ?? null) === (change.after?.actedAt ?? null)) {
        await changeDose(
          transaction,
          { before: currentDose, after: change.before },
          clock.getNow(),
        );
      }
    }
  });
