// The simulation reads and changes the app's data only through this module.
import { sql } from 'kysely';

import { canTakeEarly, isRequired } from '../../src/features/doses/dose';
import { findDoseDetails } from '../../src/features/doses/doseQueries';
import { findIntakeTimeError } from '../../src/features/doses/limits/intakeTime';
import { projectDoses } from '../../src/features/doses/projection/projectDoses';
import { pauseMedication } from '../../src/features/prescriptions/pauseCommands';
import { previewSave } from '../../src/features/prescriptions/previewSave';
import { saveMedication } from '../../src/features/prescriptions/saveMedication';
import { scheduleSchema } from '../../src/features/schedules/schedule';
import { toSqlBoolean } from '../../src/shared/database/schema';
import type { DataServices } from '../../src/shared/services/services';
import { buildMedication } from '../support/builders';
import { toDate } from './oracle/localTime';
import type { DoseRow, MedicationModel, RegimenVersion, ScheduleModel } from './oracle/model';

export { startAppRuntime, type AppRuntime } from '../../src/app/appRuntime';
export { getChangedDose, type DoseChange } from '../../src/features/doses/commands/changeDoses';
export * from '../../src/features/doses/commands/stateCommands';
export * from '../../src/features/doses/commands/takeCommands';
export { followLocalTime, keepHomeTime } from '../../src/features/doses/homeTime';
export { syncDoseEvents } from '../../src/features/doses/sync/syncDoseEvents';
export { deleteMedication, refillStock } from '../../src/features/medications/medicationCommands';
export { cancelComingChange } from '../../src/features/prescriptions/changeRegimen';
export * from '../../src/features/prescriptions/pauseCommands';
export { updateProfile } from '../../src/features/profile/profile';
export {
  createNotificationId,
  getNotificationKind,
} from '../../src/features/reminders/notificationIds';
export { sendTestReminder } from '../../src/features/reminders/reminderStatus';

const toEndDate = (lastDay: number) => (lastDay === Infinity ? null : toDate(lastDay));

const toIntervalFields = (intervalHours: number, time: string) =>
  intervalHours % 24 === 0
    ? { type: 'dayInterval', intervalDays: intervalHours / 24, time }
    : { type: 'hourInterval' };

const toSchedule = (schedule: ScheduleModel) =>
  scheduleSchema.parse({
    ...schedule,
    ...(schedule.type === 'interval' &&
      toIntervalFields(schedule.intervalHours, schedule.times[0])),
    startDate: toDate(schedule.firstDay),
    endDate: toEndDate(schedule.lastDay),
  });

const toInput = (medication: MedicationModel, { regimen, plannedDay }: RegimenVersion) =>
  buildMedication({
    ...regimen,
    id: medication.id,
    stockCount: medication.initialStockCount,
    initialStockCount: medication.initialStockCount,
    refillThreshold: medication.refillThreshold,
    alwaysKeepsHomeTime: toSqlBoolean(medication.alwaysKeepsHomeTime),
    schedules: regimen.schedules.map(toSchedule),
    effectiveDate: plannedDay ? toDate(plannedDay) : null,
  });

/** Saves `version` as the editor does, and returns the dose that it announced as the next one. */
export const saveRegimen = async (
  services: DataServices,
  medication: MedicationModel,
  version: RegimenVersion,
) => {
  const now = services.clock.getNow();
  const input = toInput(medication, version);
  const facts = await previewSave(services, input);
  await saveMedication(services, input);
  return projectDoses(facts, now, { end: now, extraCount: 1 }).find(isRequired);
};

export const pauseDays = (
  services: DataServices,
  medicationId: string,
  { firstDay, lastDay }: { firstDay: number; lastDay: number },
) =>
  pauseMedication(services, {
    medicationId,
    firstDate: toDate(firstDay),
    lastDate: toEndDate(lastDay),
  });

const findScheduledDose = async ({ clock, database }: DataServices, doseId: string) => {
  const dose = (await findDoseDetails(database, doseId, clock.getNow()))?.dose;
  return dose?.scheduledAt === null ? undefined : dose;
};

export const isTakeEarlyOffered = async (services: DataServices, doseId: string) => {
  const dose = await findScheduledDose(services, doseId);
  return dose !== undefined && canTakeEarly(dose, services.clock.getNow());
};

export const isIntakeTimeAccepted = async (
  services: DataServices,
  doseId: string,
  intakeAt: number,
) =>
  !findIntakeTimeError(
    intakeAt,
    services.clock.getNow(),
    await findScheduledDose(services, doseId),
  );

/** Returns the history and the stored pending doses, in time order. */
export const listDoses = async ({ clock, database }: DataServices): Promise<DoseRow[]> => {
  // One text value is much quicker to read than thousands of rows.
  const { rows } = await sql<{ doses: string }>`
    select json_group_array(json_object(
      'id', doseEvent.id, 'medicationId', doseEvent.medicationId, 'scheduleId', scheduleId,
      'state', state, 'scheduledAt', scheduledAt, 'actedAt', actedAt, 'snoozedUntil', snoozedUntil,
      'utcOffsetMinutes', iif(state = 'pending', 0, doseEvent.utcOffsetMinutes), 'name', name,
      'amount', amount, 'deductedStock', deductedStock, 'isOptional', isOptional and state = 'pending'
    ) order by scheduledAt, doseEvent.id) as doses
    from doseEvent
    join regimen on regimen.id = regimenId
    left join snooze on doseId = doseEvent.id and snooze.savedAt <= ${clock.getNow()}
  `.execute(database);
  return JSON.parse(rows[0].doses);
};

export const listStockCounts = ({ database }: DataServices) =>
  database.selectFrom('medication').select(['id', 'stockCount']).execute();

export const deletePendingRows = ({ database }: DataServices) =>
  database.deleteFrom('doseEvent').where('state', '=', 'pending').execute();
