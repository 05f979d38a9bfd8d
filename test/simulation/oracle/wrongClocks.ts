// Neither the app nor the oracle knows which of two clock readings is right. Both trust the later
// reading, until the clock jumps over most of the time that it had gone back.
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { clone, uniq } from 'es-toolkit';

import type { Observation, SimulationState } from '../simulationState';
import { isInPeriod, type DoseRow, type MedicationModel, type RegimenVersion } from './model';
import { updateTimeline } from './timeline';

/** The clock went back from `fromAt` to `toAt`. `before` and `models` hold the state until then. */
export type Rollback = {
  before: Observation;
  models: MedicationModel[];
  fromAt: number;
  toAt: number;
};

const listEntryInstants = ({ regimens, zones, pauses }: MedicationModel) => [
  ...regimens.map(({ savedAt }) => savedAt),
  ...zones.map(({ start }) => start),
  ...pauses.flatMap(({ savedAt, resumedAt }) => [savedAt, resumedAt]),
];

/** Dates the entries of the time that `rollback` repeats just before `target`, in their order. */
const redateEntries = (
  medications: MedicationModel[],
  { fromAt, toAt }: Rollback,
  target: number,
) => {
  // A change that was saved earlier for a later day keeps that day, unless an edit followed it.
  const keepsDay = (version: RegimenVersion, { regimens }: MedicationModel) =>
    version.savedAt < toAt && version === regimens.at(-1);
  const instants = medications.flatMap(medication => [
    ...listEntryInstants(medication),
    ...medication.regimens
      .filter(version => !keepsDay(version, medication))
      .map(({ start }) => start),
  ]);
  const latestFirst = uniq(instants)
    .filter(instant => instant >= toAt && instant <= fromAt)
    .sort((first, second) => second - first);
  const redate = (instant: number) =>
    latestFirst.includes(instant) ? target - latestFirst.indexOf(instant) : instant;

  for (const medication of medications) {
    medication.pauses = medication.pauses.map(pause => ({
      ...pause,
      savedAt: redate(pause.savedAt),
      resumedAt: redate(pause.resumedAt),
    }));
    updateTimeline(medication, {
      zones: medication.zones.map(version => ({ ...version, start: redate(version.start) })),
      regimens: medication.regimens.map(version =>
        keepsDay(version, medication)
          ? version
          : { ...version, start: redate(version.start), savedAt: redate(version.savedAt) },
      ),
    });
  }
};

/** Gives the entries of `medication` that `original` also has their dates there. */
const restoreDates = (medication: MedicationModel, original: MedicationModel, fromAt: number) => {
  const findById = <Entry extends { id: unknown }>(entries: readonly Entry[], entry: Entry) =>
    entries.find(({ id }) => id === entry.id) ?? entry;
  medication.pauses = medication.pauses.map(pause => {
    const { savedAt, resumedAt } = findById(original.pauses, pause);
    return { ...pause, savedAt, resumedAt: Math.min(resumedAt, pause.resumedAt) };
  });
  updateTimeline(medication, {
    zones: medication.zones.map(version => ({
      ...version,
      start: findById(original.zones, version).start,
    })),
    regimens: medication.regimens.map(version => {
      const { start, savedAt } = findById(original.regimens, version);
      // A journey can have moved the start of a coming change since.
      return { ...version, savedAt, start: start <= fromAt ? start : version.start };
    }),
  });
};

const hasEntryAfter = (
  medications: MedicationModel[],
  rows: DoseRow[],
  { fromAt, toAt }: Rollback,
) =>
  [
    ...medications.flatMap(listEntryInstants).filter(instant => instant <= fromAt),
    ...rows.map(({ actedAt }) => Number(actedAt)),
  ].some(instant => instant > toAt);

/** Updates the model for the current clock reading. Returns the rollback that it undoes, if any. */
export const recordClockChange = (state: SimulationState, rows: DoseRow[]) => {
  const { clock, rollbacks } = state;
  const medications = state.medications.filter(({ isDeleted }) => !isDeleted);
  const now = clock.getNow();
  let before = state.observation;
  let voidFrom = Infinity;
  let undoneRollback: Rollback | undefined;
  for (const rollback of rollbacks.toReversed()) {
    const { fromAt } = rollback;
    const isUndone =
      rollback.toAt < voidFrom &&
      now >= fromAt - millisecondsInHour &&
      Math.min(now, fromAt) - before.at > (fromAt - rollback.toAt) / 2;
    if (isUndone) {
      undoneRollback = rollback;
      before = { ...rollback.before, at: fromAt + millisecondsInSecond };
      for (const medication of medications) {
        const period = { start: rollback.toAt - millisecondsInSecond, end: before.at };
        if (medication.segments.slice(1).some(({ start }) => isInPeriod(start, period))) {
          medication.redatedPeriods = [...medication.redatedPeriods, period];
        }
      }
      redateEntries(medications, rollback, before.at);
      for (const medication of medications) {
        restoreDates(
          medication,
          rollback.models.find(({ id }) => id === medication.id) ?? medication,
          fromAt,
        );
      }
    }
    if (!isUndone && now >= fromAt) {
      voidFrom = Math.min(voidFrom, rollback.toAt);
    }
    if (isUndone || rollback.toAt >= voidFrom) {
      rollbacks.splice(rollbacks.indexOf(rollback), 1);
    }
  }
  if (now < before.at) {
    // After a crash, an entry can be later than the last observation.
    const fromAt = Math.max(
      before.at,
      ...medications.flatMap(listEntryInstants).filter(Number.isFinite),
    );
    const rollback = { before, models: medications.map(clone), fromAt, toAt: now };
    // Without an entry of the user, nothing shows that the time after `now` has really passed.
    if (hasEntryAfter(medications, rows, rollback)) {
      rollbacks.push(rollback);
    }
    redateEntries(medications, rollback, now);
  }
  return undoneRollback;
};
