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

const hasHistory = async (transaction: Database, regimenId: number): Promise<boolean> => {
  const dose = await transaction
    .selectFrom('doseEvent')
    .select('id')
    .where('regimenId', '=', regimenId)
    .where('state', '!=', 'pending')
    .limit(1)
    .executeTakeFirst();
  return dose !== undefined;
};

/** History keeps a coming regimen with a dose that was logged in advance, as one that ends at once. */
const endComingRegimen = (transaction: Database, regimenId: number, now: number) =>
  transaction
    .updateTable('regimen')
    .set({ effectiveFrom: now })
    .where('id', '=', regimenId)
    .execute();

const removeComingRegimen = async (transaction: Database, medicationId: string, now: number) => {
  const { medication } = await getDoseFacts(transaction, now, medicationId);
  const regimenId = medication.comingRegimen?.id;
  if (regimenId === undefined) {
    return;
  }
  if (await hasHistory(transaction, regimenId)) {
    await endComingRegimen(transaction, regimenId, now);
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

/** Applies the regimen saved at `now` to the fields that the coming change leaves as they are. */
export const updateComingRegimen = async (
  transaction: Database,
  { comingRegimen, ...current }: Medication,
  fields: RegimenFields,
  now: number,
) => {
  if (!comingRegimen) {
    return;
  }
  const { id, effectiveFrom } = comingRegimen;
  const sharedFields = REGIMEN_FIELDS.filter(name => isEqual(comingRegimen[name], current[name]));
  const updated = { ...comingRegimen, ...pick(fields, sharedFields) };
  const hasNewLabel =
    updated.name !== comingRegimen.name || updated.strength !== comingRegimen.strength;
  if (hasNewLabel && (await hasHistory(transaction, id))) {
    await endComingRegimen(transaction, id, now);
    await insertRegimen(transaction, current.id, updated, { now, effectiveFrom });
  } else {
    await transaction.updateTable('regimen').set(toColumns(updated)).where('id', '=', id).execute();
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
  await updateComingRegimen(transaction, facts.medication, fields, now);
  for (const schedule of schedules) {
    const previous = stored.schedules.find(({ id }) => id === schedule.id);
    const hasNewEnd = schedule.endDate !== null && schedule.endDate !== previous?.endDate;
    if (hasNewEnd && effectiveFrom === now) {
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
