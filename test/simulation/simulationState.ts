import type { DoseChange } from '../../src/features/doses/commands/changeDose';
import type { Dose } from '../../src/features/doses/dose';
import type { MedicationInput } from '../../src/features/medications/medicationCommands';
import { setTimeZone } from '../setup/timeZone';
import { createDevice } from './createDevice';
import { toInstant } from './oracle';
import type { Scenario } from './scenarioArbitrary';

export type PropertyName =
  'reminderDelivery' | 'currentNotifications' | 'doseIntegrity' | 'stockBalance' | 'stableQueue';

/** What the user entered for a medication. It is never read back from the database. */
export type MedicationModel = {
  input: MedicationInput;
  status: 'active' | 'archived' | 'deleted';
  refilledAmount: number;
  /** The local dates on which the user edited the schedules. */
  editDates: string[];
};

export type SimulationState = Awaited<ReturnType<typeof createSimulationState>>;

export const createSimulationState = async (scenario: Scenario) => {
  const { platform, timeZone, startDate, startTime } = scenario;
  setTimeZone(timeZone);
  const device = await createDevice(platform, toInstant(startDate, startTime, timeZone));
  const violations: { property: PropertyName; message: string }[] = [];
  return {
    ...device.services,
    device,
    platform,
    timeZone: timeZone as string,
    alarmDelayMs: 0,
    medications: [] as MedicationModel[],
    /** The end of the last sync; null when it was interrupted or a command has followed it. */
    syncedAt: null as number | null,
    crashesAfterCommand: false,
    /** What the undo button of the toast would revert. */
    undoableChanges: [] as DoseChange[],
    /** The taken and skipped doses before the current step. */
    loggedDoses: [] as Dose[],
    /** The doses that the user logs, and the logged doses that the user corrects, in this step. */
    userChanges: { loggedIds: new Set<string>(), correctedIds: new Set<string>() },
    violations,
    reportViolation: (property: PropertyName, message: string) => {
      const time = new Date(device.services.clock.getNow()).toISOString();
      violations.push({ property, message: `${time}: ${message}` });
    },
  };
};

export const listActiveMedications = ({ medications }: SimulationState): MedicationInput[] =>
  medications.filter(({ status }) => status === 'active').map(({ input }) => input);

export const selectDoses = ({ database }: SimulationState) =>
  database.selectFrom('doseEvent').selectAll();
