import { pick } from 'es-toolkit';

import type { Database, MedicationRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { getStartOfDate, type CalendarDate } from '../../shared/time/calendarDate';
import { postponeLimitReminder } from '../doses/commands/limitReminder';
import { findDoseFacts } from '../doses/projection/loadDoseFacts';
import type { Medication } from '../medications/medication';
import { updateMedicationRow } from '../medications/medicationCommands';
import { LIMIT_FIELDS, REGIMEN_FIELDS, type RegimenFields } from '../medications/regimen';
import { changeRegimen, insertRegimen } from './changeRegimen';

const DETAIL_FIELDS = [
  'form',
  'color',
  'purpose',
  'instructions',
  'labelSetId',
  'refillThreshold',
  'ringsAsAlarm',
  'alwaysKeepsHomeTime',
] as const;

export type MedicationInput = RegimenFields &
  Pick<MedicationRow, 'id' | 'stockCount' | (typeof DETAIL_FIELDS)[number]> & {
    /** The `stockCount` that the editor showed when it opened; null for a new medication. */
    initialStockCount: number | null;
    /** The later day from which the `RegimenFields` apply. Null applies them now. */
    effectiveDate: CalendarDate | null;
    /** A changed name or strength also replaces the old one in the history. */
    isCorrection: boolean;
  };

const createMedication = async (transaction: Database, input: MedicationInput, now: number) => {
  await transaction
    .insertInto('medication')
    .values({
      ...pick(input, ['id', 'stockCount', ...DETAIL_FIELDS]),
      stockRevision: 0,
      wasRefillNotified: 0,
      createdAt: now,
    })
    .execute();
  await insertRegimen(transaction, input.id, input, { now, effectiveFrom: now });
};

const correctLabel = async (transaction: Database, stored: Medication, input: MedicationInput) => {
  const regimens = transaction
    .updateTable('regimen')
    .where('medicationId', '=', stored.id)
    .where('name', '=', stored.name);
  await regimens
    .where('strength', 'is', stored.strength)
    .set({ strength: input.strength })
    .execute();
  await regimens.set({ name: input.name }).execute();
};

/** Writes `input` inside the caller's `transaction`. */
export const writeMedication = async (
  transaction: Database,
  input: MedicationInput,
  now: number,
): Promise<void> => {
  const stored = (await findDoseFacts(transaction, now, input.id))?.medication;
  if (!stored) {
    await createMedication(transaction, input, now);
    return;
  }

  const effectiveFrom = Math.max(
    now,
    input.effectiveDate ? getStartOfDate(input.effectiveDate) : now,
  );
  const hasNewUnit = input.doseUnit !== stored.doseUnit;
  if (hasNewUnit && effectiveFrom > now) {
    throw new RangeError(
      'A new doseUnit requires a null effectiveDate, because stock has one unit',
    );
  }
  const isRecount = hasNewUnit || input.stockCount !== input.initialStockCount;
  await updateMedicationRow(transaction, input.id, {
    ...pick(input, DETAIL_FIELDS),
    ...(isRecount && {
      stockCount: input.stockCount,
      stockRevision: stored.stockRevision + 1,
      stockCountedAt: now,
      wasRefillNotified: 0,
    }),
  });
  if (input.isCorrection) {
    await correctLabel(transaction, stored, input);
  }
  await changeRegimen(transaction, input.id, pick(input, REGIMEN_FIELDS), { now, effectiveFrom });

  const hasNewLimits = LIMIT_FIELDS.some(field => input[field] !== stored[field]);
  if (hasNewLimits && stored.limitReminderAt !== null && stored.limitReminderAt > now) {
    await postponeLimitReminder(transaction, input.id, stored.limitReminderAt);
  }
};

/**
 * Creates or updates the medication `input.id`. The stored stock changes only when `stockCount`
 * differs from `initialStockCount`, so a dose taken while the editor was open stays deducted.
 */
export const saveMedication = (
  { clock, database }: DataServices,
  input: MedicationInput,
): Promise<void> =>
  database
    .transaction()
    .execute(transaction => writeMedication(transaction, input, clock.getNow()));
