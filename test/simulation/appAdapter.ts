// The simulation reads and changes the app's data only through this module.
import { sql } from 'kysely';

import { previewNextDose } from '../../src/features/doses/previewNextDose';
import * as medicationCommands from '../../src/features/medications/medicationCommands';
import type { Schedule } from '../../src/features/schedules/schedule';
import type { DataServices } from '../../src/shared/services/services';
import { buildMedication } from '../support/builders';
import { toDate } from './oracle/localTime';
import type { ListedDose, MedicationModel, RegimenModel, ScheduleModel } from './oracle/model';

export * from '../../src/features/doses/commands/stateCommands';
export * from '../../src/features/doses/commands/takeCommands';
export { getChangedDose, type DoseChange } from '../../src/features/doses/commands/changeDose';
export {
  deleteMedication,
  setMedicationStatus,
} from '../../src/features/medications/medicationCommands';
export { refillStock } from '../../src/features/medications/stock';
export { QUEUE_EXHAUSTED_ID, getRefillId } from '../../src/features/reminders/notificationIds';

const toSchedule = ({ firstDay, lastDay, ...fields }: ScheduleModel): Schedule => ({
  ...fields,
  startDate: toDate(firstDay),
  endDate: lastDay === Infinity ? null : toDate(lastDay),
});

const toInput = (medication: MedicationModel, regimen: RegimenModel) =>
  buildMedication({
    ...regimen,
    id: medication.id,
    stockCount: medication.initialStockCount,
    initialStockCount: medication.initialStockCount,
    refillThreshold: medication.refillThreshold,
    schedules: regimen.schedules.map(toSchedule),
  });

export const saveRegimen = (
  services: DataServices,
  medication: MedicationModel,
  regimen: RegimenModel,
) => medicationCommands.saveMedication(services, toInput(medication, regimen));

/** Returns the instant that the editor announces as the next dose, or undefined for none. */
export const previewRegimen = async (
  services: DataServices,
  medication: MedicationModel,
  regimen: RegimenModel,
) => (await previewNextDose(services, toInput(medication, regimen)))?.scheduledAt;

/** Returns the history and the stored pending doses, in time order. */
export const listDoses = async ({ database }: DataServices): Promise<ListedDose[]> => {
  const { rows } = await sql<ListedDose>`
    select doseEvent.id, medicationId, state, scheduledAt, actedAt, snoozedUntil, name, amount,
      deductedStock, isOptional and state = 'pending' as isOptional,
      substr(doseEvent.id, 1, instr(doseEvent.id, '/') - 1) as scheduleId
    from doseEvent join medication on medication.id = medicationId
    order by scheduledAt, doseEvent.id`.execute(database);
  return rows;
};

export const listStockCounts = ({ database }: DataServices) =>
  database.selectFrom('medication').select(['id', 'stockCount']).execute();

export const deletePendingRows = ({ database }: DataServices) =>
  database.deleteFrom('doseEvent').where('state', '=', 'pending').execute();
