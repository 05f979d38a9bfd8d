import { isEqual, pick } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { getUtcOffsetMinutes } from '../../shared/time/utcOffset';
import { getDoseFacts } from '../doses/projection/loadDoseFacts';
import type { Medication } from '../medications/medication';
import { isSameRegimen, REGIMEN_FIELDS, type RegimenFields } from '../medications/regimen';
import { scheduleSchema, type Schedule } from '../schedules/schedule';
import { continueSchedule, type Change } from './continueSchedule';

const toColumns = (fields: RegimenFields) => ({
  ...pick(fields, REGIMEN_FIELDS),
  schedules: JSON.stringify(fields.schedules.map(schedule => scheduleSchema.parse(schedule))),
});

export const insertRegimen = async (
  transaction: Database,
  medicationId: string,
  fields: RegimenFields,
  { now, effectiveFrom }: Change,
): Promise<void> => {
  await transaction
    .insertInto('regimen')
    .values({
      ...toColumns(fields),
      medicationId,
      savedAt: now,
      effectiveFrom,
      utcOffsetMinutes: getUtcOffsetMinutes(effectiveFrom),
    })
    .execute();
};

const removeComingRegimen = async (transaction: Database, medicationId: string, now: number) => {
  const { medication, outcomeById } = await getDoseFacts(transaction, now, medicationId);
  const regimenId = medication.comingRegimen?.id;
  if (regimenId === undefined) {
    return;
  }
  if ([...outcomeById.values()].some(outcome => outcome.regimenId === regimenId)) {
    // A dose of it was logged in advance, so history keeps it, as a regimen that ends at once.
    await transaction
      .updateTable('regimen')
      .set({ effectiveFrom: now })
      .where('id', '=', regimenId)
      .execute();
    await insertRegimen(transaction, medicationId, medication, { now, effectiveFrom: now });
  } else {
    await transaction
      .deleteFrom('doseEvent')
      .where('state', '=', 'pending')
      .where('regimenId', '=', regimenId)
      .execute();
    await transaction.deleteFrom('regimen').where('id', '=', regimenId).execute();
  }
};

/** Applies an edit to the fields that the coming change of `medication` leaves as they are. */
export const updateComingRegimen = async (
  transaction: Database,
  { comingRegimen, ...current }: Medication,
  fields: RegimenFields,
) => {
  if (comingRegimen) {
    const sharedFields = REGIMEN_FIELDS.filter(name => isEqual(comingRegimen[name], current[name]));
    await transaction
      .updateTable('regimen')
      .set(toColumns({ ...comingRegimen, ...pick(fields, sharedFields) }))
      .where('id', '=', comingRegimen.id)
      .execute();
  }
};

const deleteMissesAfterEnd = async (
  transaction: Database,
  medicationId: string,
  { id, endDate }: Schedule,
) => {
  await transaction
    .deleteFrom('doseEvent')
    .where('medicationId', '=', medicationId)
    .where('state', '=', 'missed')
    .where('scheduleId', '=', id)
    .where('date', '>', endDate)
    .execute();
};

/**
 * Adds a regimen when `editedFields` differ from the current one. A medication has at most one
 * coming change, which another change for a later day or a new unit replaces.
 */
export const changeRegimen = async (
  transaction: Database,
  medicationId: string,
  editedFields: RegimenFields,
  change: Change,
): Promise<void> => {
  const { now, effectiveFrom } = change;
  const { medication: stored } = await getDoseFacts(transaction, now, medicationId);
  if (effectiveFrom > now || editedFields.doseUnit !== stored.doseUnit) {
    await removeComingRegimen(transaction, medicationId, now);
  }

  const facts = await getDoseFacts(transaction, now, medicationId);
  const schedules = await Promise.all(
    editedFields.schedules.map(schedule => continueSchedule(transaction, facts, schedule, change)),
  );
  const fields = { ...editedFields, schedules };
  if (isSameRegimen(fields, stored)) {
    return;
  }
  await insertRegimen(transaction, medicationId, fields, change);
  await updateComingRegimen(transaction, facts.medication, fields);
  for (const schedule of schedules) {
    const previous = stored.schedules.find(({ id }) => id === schedule.id);
    if (schedule.endDate !== null && schedule.endDate !== previous?.endDate) {
      await deleteMissesAfterEnd(transaction, medicationId, schedule);
    }
  }
};

/** Cancels the change that is saved for a later day. The current regimen goes on. */
export const cancelComingChange = (
  { clock, database }: DataServices,
  medicationId: string,
): Promise<void> =>
  database
    .transaction()
    .execute(transaction => removeComingRegimen(transaction, medicationId, clock.getNow()));
