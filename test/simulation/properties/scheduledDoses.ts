import { millisecondsInDay } from 'date-fns/constants';

import { MISSED_TIMEOUT_MS } from '../oracle/dueTimes';
import type { ExpectedDose } from '../oracle/expectedDoses';
import { getDayNumber, getDayPeriod, toInstant } from '../oracle/localTime';
import { isInPeriod, isLogged, type ScheduledDose } from '../oracle/model';
import { getVersionAt } from '../oracle/timeline';
import { formatInstant, type Observation, type SimulationState } from '../simulationState';

/** The app stores its pending doses at least this far ahead. */
export const STORED_DURATION_MS = 6.5 * millisecondsInDay;

const findMismatch = (dose: ExpectedDose, listedDose: ScheduledDose, now: number) => {
  const expectedState = now < dose.dueAt + MISSED_TIMEOUT_MS ? 'pending' : 'missed';
  if (dose.status === 'forbidden') {
    return 'must not be listed';
  }
  if (listedDose.state !== expectedState) {
    return `must be ${expectedState}`;
  }
  return undefined;
};

/** Since `previous` and for the stored days, the app lists the doses that the oracle expects. */
export const checkScheduledDoses = (state: SimulationState, previous: Observation) => {
  const { at: now, medications } = state.observation;
  const oldMissIds = new Set(
    previous.doses.filter(dose => dose.state === 'missed').map(dose => dose.id),
  );
  const isAskedFor = (dose: ScheduledDose) =>
    dose.state === 'pending' || (dose.state === 'missed' && !oldMissIds.has(dose.id));
  for (const { expectedDoses, unexpectedDoses, segments } of medications) {
    // A dose that was checked before a change, and was due at it, stays whatever is logged later.
    const wasDueAtChange = ({ listedSince, scheduledAt }: ScheduledDose) =>
      segments.some(({ start }) => listedSince < start && scheduledAt < start && start <= now);
    for (const dose of unexpectedDoses.filter(each => isAskedFor(each) && !wasDueAtChange(each))) {
      state.reportViolation('scheduledDoses', `No schedule asks for dose ${dose.id}`);
    }
    for (const dose of expectedDoses) {
      const { status, reason, listedDose, schedule, at } = dose;
      const reportMismatch = (mismatch?: string) =>
        mismatch &&
        state.reportViolation(
          reason === 'course' ? 'courseCount' : 'scheduledDoses',
          `The dose of ${schedule.id} at ${formatInstant(at)} ${mismatch} (${reason})`,
        );
      if (listedDose && isAskedFor(listedDose)) {
        const staysDue = reason === 'continuation' && wasDueAtChange(listedDose);
        reportMismatch(
          findMismatch(staysDue ? { ...dose, status: 'allowed' } : dose, listedDose, now),
        );
        const isOwnSegment =
          dose.segment === segments.findLast(({ start }) => start <= Math.max(at, now));
        if (
          listedDose.state === 'pending' &&
          isOwnSegment &&
          (status === 'required' || listedDose.scheduleId === schedule.id) &&
          (at >= dose.segment.start || dose.segment.cause === 'edit') &&
          listedDose.amount !== (dose.amount ?? listedDose.amount)
        ) {
          reportMismatch(`must have the amount ${dose.amount}`);
        }
      } else if (!listedDose && status === 'required') {
        reportMismatch('must be listed');
      }
    }
  }
};

/** Moving the `time` of a dose that is logged today, in one save or several, adds no dose today. */
export const checkMovedTime = (
  state: SimulationState,
  before: Observation,
  { scheduleId, time }: { scheduleId: string; time: string },
) => {
  for (const [index, { doses, segments }] of before.medications.entries()) {
    const { start, zone } = getVersionAt(segments, before.at);
    const day = getDayPeriod(before.at, zone);
    const at = toInstant(getDayNumber(before.at, zone), time, zone);
    const countPending = (listedDoses: ScheduledDose[]) =>
      listedDoses.filter(dose => dose.state === 'pending' && isInPeriod(dose.scheduledAt, day))
        .length;
    const wasLogged = doses.some(
      dose =>
        dose.scheduleId === scheduleId &&
        dose.scheduledAt === at &&
        isLogged(dose) &&
        !dose.isMisdated,
    );
    const isFirstChangeOfDay = start < day.start || segments.length === 1;
    if (
      wasLogged &&
      isFirstChangeOfDay &&
      countPending(state.observation.medications[index].doses) > countPending(doses)
    ) {
      state.reportViolation('scheduledDoses', `Moving ${time} of ${scheduleId} has added a dose`);
    }
  }
};
