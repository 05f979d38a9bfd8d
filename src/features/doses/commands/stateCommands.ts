import { millisecondsInSecond } from 'date-fns/constants';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { keyBy, uniq, uniqBy } from 'es-toolkit';

import type { DataServices } from '../../../shared/services/services';
import { updateMedicationRow } from '../../medications/medicationCommands';
import { coversDose } from '../../medications/pause';
import { getProfile } from '../../profile/profile';
import {
  canSnooze,
  getMissedAt,
  isLogged,
  isRequired,
  toUnloggedDose,
  type ProjectedDose,
} from '../dose';
import { findDoseDetails, listDoseDetails } from '../doseQueries';
import { loadDoseFacts } from '../projection/loadDoseFacts';
import { getChangedDose, type DoseChange } from './changeDoses';
import { correctDoses } from './correctDoses';

/** Applies `updateDose` to each scheduled dose of `doseIds`. It returns false to leave one alone. */
const updateDoses = (
  { clock, database }: DataServices,
  doseIds: string[],
  updateDose: (dose: ProjectedDose, now: number) => ProjectedDose | false,
): Promise<DoseChange[]> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const allDetails = await listDoseDetails(transaction, doseIds, now);
    const changes = allDetails.flatMap(({ dose }) => {
      const after = dose.scheduledAt !== null && updateDose(dose, now);
      return after ? [{ before: dose, after }] : [];
    });
    const medications = allDetails.map(details => details.medication);
    return correctDoses(transaction, changes, { medications, now });
  });

const toSkippedDose = (dose: ProjectedDose, now: number): ProjectedDose => ({
  ...toUnloggedDose(dose, 'pending'),
  state: 'skipped',
  actedAt: now,
});

/** Skips each of `doseIds` that is not logged yet. */
export const skipDoses = (services: DataServices, doseIds: string[]): Promise<DoseChange[]> =>
  updateDoses(services, doseIds, (dose, now) => !isLogged(dose) && toSkippedDose(dose, now));

/** Corrects a scheduled dose to skipped, also when it is logged as taken. */
export const correctDoseToSkipped = (
  services: DataServices,
  doseId: string,
): Promise<DoseChange[]> =>
  updateDoses(
    services,
    [doseId],
    (dose, now) => dose.state !== 'skipped' && toSkippedDose(dose, now),
  );

/**
 * Postpones each of `doseIds` that `canSnooze` allows until `snoozedUntil`, which defaults to the
 * end of the profile's snooze length.
 */
export const snoozeDoses = async (
  services: DataServices,
  { doseIds, snoozedUntil }: { doseIds: string[]; snoozedUntil?: number },
): Promise<DoseChange[]> => {
  const { snoozeMinutes } = await getProfile(services.database);
  return updateDoses(services, doseIds, (dose, now) => {
    const requestedEnd = snoozedUntil ?? now + minutesToMilliseconds(snoozeMinutes);
    // iOS delivers on whole seconds. `startOfSecond` is an hour off where daylight saving repeats one.
    const end = requestedEnd - (requestedEnd % millisecondsInSecond);
    // The Snooze button of a reminder works for as long as its dose is due.
    const isDefaultSnooze =
      snoozedUntil === undefined && isRequired(dose) && dose.scheduledAt <= now;
    return (
      (isDefaultSnooze || canSnooze(dose, now, end)) && {
        ...dose,
        state: 'pending',
        snoozedUntil: end,
      }
    );
  });
};

export const cancelSnooze = (services: DataServices, doseId: string): Promise<DoseChange[]> =>
  updateDoses(
    services,
    [doseId],
    (dose, now) =>
      dose.state === 'pending' &&
      dose.snoozedUntil !== null && {
        ...dose,
        snoozedUntil: null,
        // The sync does not record every miss from before its last run.
        state: getMissedAt({ dueAt: dose.scheduledAt }) <= now ? 'missed' : 'pending',
      },
  );

/**
 * Deletes the entry of a logged dose. An unscheduled dose is removed, and a scheduled one becomes
 * pending or missed.
 */
export const deleteDoseEntry = (
  { clock, database }: DataServices,
  doseId: string,
): Promise<DoseChange[]> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const details = await findDoseDetails(transaction, doseId, now);
    if (!details || !isLogged(details.dose)) {
      return [];
    }
    const { dose, medication } = details;
    const context = { medications: [medication], now };
    if (dose.scheduledAt === null) {
      return correctDoses(transaction, [{ before: dose }], context);
    }

    const pauses = await transaction
      .selectFrom('pause')
      .selectAll()
      .where('medicationId', '=', medication.id)
      .execute();
    const missedAt = getMissedAt(dose);
    const isPaused = pauses.some(pause => coversDose(pause, { date: dose.date, missedAt }));
    // The sync removes a pending row that the projection does not list.
    const state = missedAt <= now && !dose.isOptional && !isPaused ? 'missed' : 'pending';
    return correctDoses(
      transaction,
      [{ before: dose, after: toUnloggedDose(dose, state) }],
      context,
    );
  });

/** Reverts `changes`, except for doses that have been logged or cleared again since. */
export const undoDoseChanges = (
  { clock, database }: DataServices,
  changes: DoseChange[],
): Promise<void> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const doses = changes.map(getChangedDose);
    const allDetails = await listDoseDetails(
      transaction,
      doses.map(({ id }) => id),
      now,
    );
    const detailsByDoseId = keyBy(allDetails, ({ dose }) => dose.id);
    const findCurrentDose = (change: DoseChange) =>
      detailsByDoseId[getChangedDose(change).id]?.dose;
    // When a correction has also removed its own dose's flag, the first change holds the original.
    const firstChanges = uniqBy(changes, change => getChangedDose(change).id);
    const revertibleChanges = firstChanges.filter(change => {
      const currentDose = findCurrentDose(change);
      const isUnchanged = (currentDose?.actedAt ?? null) === (change.after?.actedAt ?? null);
      return isUnchanged && (currentDose || change.before);
    });
    const reversals = revertibleChanges.map(change => ({
      before: findCurrentDose(change),
      after: change.before,
    }));
    const allFacts = await loadDoseFacts(
      transaction,
      now,
      uniq(doses.map(dose => dose.medicationId)),
    );
    const medications = allFacts.map(facts => facts.medication);
    await correctDoses(transaction, reversals, { medications, now });
    for (const { limitReminderAt, ...change } of revertibleChanges) {
      if (limitReminderAt && limitReminderAt > now) {
        const { medicationId } = getChangedDose(change);
        await updateMedicationRow(transaction, medicationId, { limitReminderAt });
      }
    }
  });
