import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { sortBy, windowed } from 'es-toolkit';

import { MISSED_TIMEOUT_MS } from './dueTimes';
import {
  getDayNumber,
  getStartOfMinute,
  getUtcOffsetMs,
  parseTime,
  toInstant,
  type Zone,
} from './localTime';
import { countsFromLastDose, isInPeriod, isLogged } from './model';
import type {
  IntervalSchedule,
  ObservedMedication,
  Period,
  ScheduleModel,
  Segment,
  ScheduledDose,
} from './model';
import { getDosage, isHourInterval, isRunningAt, listRecurringInstants } from './recurrence';
import { getVersionAt } from './timeline';

export type Occurrence = {
  schedule: ScheduleModel;
  segment: Segment;
  at: number;
  /** The passed time of a dose that a change has made due at `at`. */
  passedAt?: number;
  amount: number;
};

/** Returns the day of the occurrence of `time` that is nearest to `instant`. */
export const getNearestDay = (time: string, instant: number, zone: Zone) =>
  Math.round((instant + getUtcOffsetMs(instant, zone) - parseTime(time)) / millisecondsInDay);

const addInterval = (schedule: IntervalSchedule, instant: number, zone: Zone) => {
  const { intervalHours, times } = schedule;
  return isHourInterval(schedule)
    ? instant + intervalHours * millisecondsInHour
    : toInstant(getNearestDay(times[0], instant, zone) + intervalHours / 24, times[0], zone);
};

/**
 * Returns the next time of an interval in days, given the time `at` that follows from its last
 * listed dose. A change can have replaced a recent miss with the nearest new time of day.
 */
const selectNextTime = (
  { doses, segments }: ObservedMedication,
  { id, intervalHours, times: [time] }: IntervalSchedule,
  {
    at,
    lastDoseAt,
    start,
    zone,
  }: Pick<Segment, 'start' | 'zone'> & { at: number; lastDoseAt: number },
) => {
  const canReplaceMiss = ([previous, segment]: Segment[]) => {
    const old = previous.regimen.schedules.find(schedule => schedule.id === id);
    return (
      old?.type === 'interval' &&
      isInPeriod(segment.start, { start: lastDoseAt, end: start + 1 }) &&
      (segment.cause === 'journey' || old.times[0] !== time) &&
      (Math.abs(segment.start - at) < 2 * millisecondsInDay ||
        old.intervalHours !== intervalHours ||
        !old.countsFromLastDose)
    );
  };
  const changedAt = windowed(segments, 2).findLast(canReplaceMiss)?.[1].start;
  const nextDose = doses.find(dose => dose.scheduleId === id && dose.scheduledAt > start);
  if (!changedAt || !nextDose) {
    return at;
  }
  const nearestDay = getNearestDay(time, changedAt, zone);
  const day = [getDayNumber(at, zone), nearestDay, nearestDay - 1].find(
    each =>
      toInstant(each, time, zone) > lastDoseAt &&
      (getDayNumber(nextDose.scheduledAt, zone) - each) % (intervalHours / 24) === 0,
  );
  return day ? toInstant(day, time, zone) : at;
};

/** Each dose follows the intake of the one before, or its time when it was not taken. */
const listInstantsFromLastDose = (
  medication: ObservedMedication,
  schedule: IntervalSchedule,
  { savedAt, start, zone }: Segment,
  period: Period,
) => {
  const { doses, intakes } = medication;
  const { id, firstDay, firstDoseAt, intervalHours, times } = schedule;
  const fixedBefore = Math.max(period.start, start, savedAt + 1);
  const halfIntervalMs = (intervalHours * millisecondsInHour) / 2;
  const firstAt = isHourInterval(schedule) ? firstDoseAt : toInstant(firstDay, times[0], zone);
  const fixedDoses = doses
    .filter(dose => dose.scheduleId === id && dose.scheduledAt >= firstAt - halfIntervalMs)
    .filter(dose => isLogged(dose) || dose.scheduledAt >= firstDoseAt)
    .filter(dose => isLogged(dose) || dose.scheduledAt < fixedBefore);
  const ownIntakes = intakes.filter(intake => intake.scheduleId === id);
  const instants = [];
  let nextAt = firstAt;
  let lastDoseAt = -Infinity;
  while (nextAt < period.end || fixedDoses.length > 0) {
    const [dose] = fixedDoses;

    if (dose && dose.scheduledAt < Math.max(fixedBefore, nextAt + halfIntervalMs)) {
      const intakeAt = intakes.findLast(intake => intake.id === dose.id)?.actedAt;
      lastDoseAt = Math.max(
        lastDoseAt,
        getStartOfMinute(Math.min(intakeAt ?? Infinity, dose.scheduledAt)),
      );
      instants.push(dose.scheduledAt);
      fixedDoses.shift();
    } else {
      lastDoseAt =
        isHourInterval(schedule) || lastDoseAt >= start
          ? nextAt
          : selectNextTime(medication, schedule, { at: nextAt, lastDoseAt, start, zone });
      instants.push(lastDoseAt);
    }
    nextAt = addInterval(schedule, lastDoseAt, zone);
    for (const { actedAt } of ownIntakes) {
      if (actedAt > lastDoseAt && actedAt < nextAt + MISSED_TIMEOUT_MS) {
        lastDoseAt = getStartOfMinute(actedAt);
        nextAt = addInterval(schedule, lastDoseAt, zone);
      }
    }
    // A dose that was taken a whole interval early is not asked for again.
    if (nextAt <= instants[instants.length - 1]) {
      nextAt = addInterval(schedule, nextAt, zone);
    }
  }
  return instants.filter(at => isInPeriod(at, period));
};

/** Returns the doses of the regimen of `segment` in `period`, as if no change had started it. */
export const listOccurrences = (
  medication: ObservedMedication,
  segment: Segment,
  period: Period,
): Occurrence[] => {
  const { regimen, zone } = segment;
  const occurrences = regimen.schedules.flatMap(schedule => {
    const instants = countsFromLastDose(schedule)
      ? listInstantsFromLastDose(medication, schedule, segment, period)
      : listRecurringInstants(schedule, zone, period);
    return instants
      .filter(at => isRunningAt(schedule, at, zone))
      .map(at => {
        const amount = getDosage(schedule, getDayNumber(at, zone)).amount ?? regimen.doseAmount;
        return { schedule, segment, at, amount };
      });
  });
  return sortBy(occurrences, ['at']);
};

/** Returns true for a dose that was logged under a wrong clock, at a time that no longer exists. */
export const isDisplaced = (medication: ObservedMedication, dose: ScheduledDose) => {
  const { isMisdated, scheduleId, scheduledAt } = dose;
  const period = { start: scheduledAt, end: scheduledAt + 1 };
  return (
    isMisdated &&
    !listOccurrences(medication, getVersionAt(medication.segments, scheduledAt), period).some(
      ({ schedule }) => schedule.id === scheduleId,
    )
  );
};
