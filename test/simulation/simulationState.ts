import { setTimeZone } from '../setup/timeZone';
import { updateProfile } from './appAdapter';
import type { Scenario } from './arbitraries/scenarioArbitrary';
import { createDevice } from './createDevice';
import type { ExpectedDose } from './oracle/expectedDoses';
import { toDayNumber, toInstant } from './oracle/localTime';
import type {
  ListedDose,
  MedicationModel,
  ObservedMedication,
  ScheduledDose,
} from './oracle/model';
import type { Rollback } from './oracle/wrongClocks';

export type PropertyName =
  | 'scheduledDoses'
  | 'courseCount'
  | 'intakeSpacing'
  | 'longestGap'
  | 'nextDosePreview'
  | 'history'
  | 'syncIndependence'
  | 'undo'
  | 'reminderDelivery'
  | 'currentNotifications'
  | 'stockBalance';

/** The user's entries, the app's doses and the oracle's doses directly after a sync. */
export type Observation = {
  at: number;
  timeZone: string;
  doses: ListedDose[];
  medications: (ObservedMedication & {
    expectedDoses: ExpectedDose[];
    unexpectedDoses: ScheduledDose[];
  })[];
};

export type SimulationState = Awaited<ReturnType<typeof createSimulationState>>;

/** Creates the record of what the user does between two observations. */
export const createUserActions = () => ({
  loggedDoseIds: new Set<string>(),
  correctedDoseIds: new Set<string>(),
  /** The doses for which Take showed a question or a warning. */
  questionedDoseIds: new Set<string>(),
  snoozeEndByDoseId: new Map<string, number>(),
});

export const formatInstant = (instant: number) => new Date(instant).toISOString();

export const createSimulationState = async (scenario: Scenario) => {
  const { platform, timeZone, startDate, startTime, repeatMinutes } = scenario;
  const startAt = toInstant(toDayNumber(startDate), startTime, timeZone);
  setTimeZone(timeZone);
  const device = await createDevice(platform, startAt);
  await updateProfile(device.services, { repeatMinutes });
  const violations: { property: PropertyName; message: string }[] = [];
  let lastId = 0;
  return {
    ...device.services,
    device,
    platform,
    timeZone: timeZone as string,
    alarmDelayMs: 0,
    repeatMinutes,
    medications: [] as MedicationModel[],
    rollbacks: [] as Rollback[],
    observation: { at: startAt, timeZone, doses: [], medications: [] } as Observation,
    /** Every dose that was ever observed, as it last was. */
    knownDoseByKey: new Map<string, ListedDose>(),
    userActions: createUserActions(),
    /** The end of the last sync; null when it was interrupted or a command has followed it. */
    syncedAt: null as number | null,
    crashesAfterCommand: false,
    /** The button of the toast, and the observation before the command that it would revert. */
    undo: null as { run: () => Promise<unknown>; before: Observation } | null,
    violations,
    createId: () => ++lastId,
    reportViolation: (property: PropertyName, message: string) => {
      const time = formatInstant(device.services.clock.getNow());
      violations.push({ property, message: `${time}: ${message}` });
    },
  };
};

/** Stops expecting the snoozes that the user has asked for since the last observation. */
export const discardRequestedSnoozes = ({ userActions }: SimulationState) =>
  userActions.snoozeEndByDoseId.forEach((_, doseId) => userActions.correctedDoseIds.add(doseId));
