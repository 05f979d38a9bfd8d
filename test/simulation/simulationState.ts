import { setTimeZone } from '../setup/timeZone';
import type { DoseChange } from './appAdapter';
import type { Scenario } from './arbitraries/scenarioArbitrary';
import { createDevice } from './device/createDevice';
import { toDayNumber, toInstant } from './oracle/localTime';
import type { ListedDose, MedicationModel, ObservedMedication } from './oracle/model';

export type PropertyName =
  | 'scheduledDoses'
  | 'courseCount'
  | 'intakeSpacing'
  | 'longestGap'
  | 'nextDosePreview'
  | 'history'
  | 'syncIndependence'
  | 'reminderDelivery'
  | 'currentNotifications'
  | 'stockBalance';

/** The user's entries and the app's doses directly after a sync. */
export type Observation = { at: number; doses: ListedDose[]; medications: ObservedMedication[] };

export type SimulationState = Awaited<ReturnType<typeof createSimulationState>>;

/** Creates the record of what the user does between two observations. */
export const createUserActions = () => ({
  loggedDoseIds: new Set<string>(),
  correctedDoseIds: new Set<string>(),
  /** The doses for which Take showed a question or a warning. */
  questionedDoseIds: new Set<string>(),
});

export const formatInstant = (instant: number) => new Date(instant).toISOString();

export const createSimulationState = async (scenario: Scenario) => {
  const { platform, timeZone, startDate, startTime } = scenario;
  const startAt = toInstant(toDayNumber(startDate), startTime, timeZone);
  setTimeZone(timeZone);
  const device = await createDevice(platform, startAt);
  const violations: { property: PropertyName; message: string }[] = [];
  return {
    ...device.services,
    device,
    platform,
    timeZone: timeZone as string,
    alarmDelayMs: 0,
    medications: [] as MedicationModel[],
    snoozeEndByDoseId: new Map<string, number>(),
    observation: { at: startAt, doses: [], medications: [] } as Observation,
    userActions: createUserActions(),
    /** The end of the last sync; null when it was interrupted or a command has followed it. */
    syncedAt: null as number | null,
    crashesAfterCommand: false,
    /** What the undo button of the toast would revert. */
    undoableChanges: [] as DoseChange[],
    violations,
    reportViolation: (property: PropertyName, message: string) => {
      const time = formatInstant(device.services.clock.getNow());
      violations.push({ property, message: `${time}: ${message}` });
    },
  };
};
