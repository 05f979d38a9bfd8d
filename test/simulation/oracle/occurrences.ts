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
import { countsFromLastDose, isInPeriod, isLogged, type ScheduledDose } from './model';
import type { IntervalSchedule, ObservedMedication, Period, ScheduleModel, Segment } from './model';
import { getDosage, isHourInterval, isRunningAt, listRecurringInstants } from './recurrence';
import { getVersionAt } from './timeline';

export type Occurrence = {
  schedule: ScheduleModel;
  segment: Segment;
  at: number;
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

/** Returns the last time of an interval in days before `start`. */
const findLastPassedAt = (
  { segments }: ObservedMedication,
  { id }: IntervalSchedule,
  start: number,
) =>
  windowed(segments, 2)
    .filter(([, next]) => next.start <= start)
    .flatMap(([{ regimen, zone, ...segment }, next]) =>
      regimen.schedules
        .filter(
          schedule =>
            schedule.id === id && schedule.type === 'interval' && !isHourInterval(schedule),
        )
        .flatMap(schedule =>
          listRecurringInstants(schedule, zone, {
            start: getStartOfMinute(segment.start),
            end: next.start,
          }).filter(at => isRunningAt(schedule, at, zone)),
        ),
    )
    .at(-1);

/** With no earlier dose listed, a series can count from its first day or from a replaced miss. */
const getSeriesDay = (
  medication: ObservedMedication,
  schedule: IntervalSchedule,
  { start, zone }: Pick<Segment, 'start' | 'zone'>,
) => {
  const { id, firstDay, intervalHours, times } = schedule;
  const missedAt = findLastPassedAt(medication, schedule, start);
  const nextDose = medication.doses.find(
    dose => dose.scheduleId === id && dose.scheduledAt >= start,
  );
  if (!missedAt || !nextDose) {
    return firstDay;
  }
  const missedDay = getNearestDay(times[0], missedAt, zone);
  return (getDayNumber(nextDose.scheduledAt, zone) - missedDay) % (intervalHours / 24) === 0
    ? missedDay
    : firstDay;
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
  let nextAt =
    isHourInterval(schedule) || fixedDoses.some(dose => dose.scheduledAt <= start)
      ? firstAt
      : toInstant(getSeriesDay(medication, schedule, { start, zone }), times[0], zone);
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
      lastDoseAt = nextAt;
      instants.push(nextAt);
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
