import type { DataServices } from '../../shared/services/services';
import type { DoseFacts } from '../doses/projection/doseFacts';
import { getDoseFacts } from '../doses/projection/loadDoseFacts';
import { writeMedication, type MedicationInput } from './saveMedication';

/**
 * Returns the facts that saving `input` now would leave. It runs the save itself and rolls it
 * back, so that what the editor announces cannot differ from what Save produces.
 */
export const previewSave = async (
  { clock, database }: DataServices,
  input: MedicationInput,
): Promise<DoseFacts> => {
  const transaction = await database.startTransaction().execute();
  try {
    const now = clock.getNow();
    await writeMedication(transaction, input, now);
    return await getDoseFacts(transaction, now, input.id);
  } finally {
    await transaction.rollback().execute();
  }
};
