// Classifies the times that an edit or a journey adds. Where the product's rules leave a choice, a dose
// is `allowed`, and only the properties about spacing and gaps restrict it.
import { hoursToMilliseconds } from 'date-fns';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { minBy, uniq } from 'es-toolkit';

import { getDueTime, MISSED_TIMEOUT_MS } from './dueTimes';
import { getDayPeriod, getUtcOffsetMs } from './localTime';
import { countsFromLastDose, getLatestTime, isInPeriod, isLogged } from './model';
import type { ObservedMedication, Period, ScheduledDose, Segment } from './model';
import { listOccurrences, type Occurrence } from './occurrences';
import { pairByInstant } from './pairByInstant';
import { isHourInterval } from './recurrence';
import { getVersionAt } from './timeline';
import { getDailyCount, getGapBounds } from './usualGaps';

export type DoseStatus = 'required' | 'allowed' | 'forbidden';

export type ClassifiedDose = Omit<Occurrence, 'amount'> & {
  /** Null for a dose whose time is gone: it can have the old amount or a new one. */
  amount: number | null;
  status: DoseStatus;
  reason: 'regimen' | 'continuation' | 'course' | 'pause';
};

export type Change = { medication: ObservedMedication; previous: Segment; segment: Segment };

/**
 * Returns the doses that were answered, or due and not missed, at the start of a change. The change
 * itself can alter the wait for the minimum gap, so `waitMs` can replace that wait with a bound.
 */
export const listAskedDoses = (
  medication: ObservedMedication,
  { savedAt, start }: Pick<Segment, 'savedAt' | 'start'>,
  waitMs?: number,
) => {
  const isMissed = (dose: ScheduledDose) => {
    const segment = getVersionAt(medication.segments, dose.scheduledAt);
    const dueAt =
      waitMs === undefined
        ? getDueTime(medication, { at: dose.scheduledAt, segment }, dose).dueAt
        : Math.max(dose.scheduledAt + waitMs, dose.snoozedUntil ?? 0);
    return dueAt + MISSED_TIMEOUT_MS <= savedAt;
  };
  const isLoggedAhead = ({ isMisdated, scheduledAt }: ScheduledDose) =>
    isMisdated && scheduledAt > start + millisecondsInDay;
  // The doses of a change for a later day are announced before it is known which will be missed.
  return medication.doses.filter(
    dose =>
      (isLogged(dose) && Number(dose.actedAt) <= start && !isLoggedAhead(dose)) ||
      ((dose.scheduledAt < start || dose.scheduledAt === savedAt) &&
        !dose.wasOptional &&
        !isMissed(dose)),
  );
};

/** An interval from the last dose continues from the intake, also from an early one. */
export const getContinuationTime = (
  { regimen }: Pick<Segment, 'regimen'>,
  dose: ScheduledDose,
  changedAt: number,
) => {
  const countsFromIntake =
    dose.state === 'taken' &&
    Number(dose.actedAt) <= changedAt &&
    regimen.schedules.some(
      schedule => schedule.id === dose.scheduleId && countsFromLastDose(schedule),
    );
  return countsFromIntake ? Number(dose.actedAt) : getLatestTime(dose, changedAt);
};

/** Returns false for an old time that lay beyond the count of its course. */
export const wasInCourse = (
  { medication, previous, segment }: Change,
  { at, schedule }: Pick<Occurrence, 'at' | 'schedule'>,
) => {
  if (schedule.totalDoseCount === null) {
    return true;
  }
  const pastDoses = medication.doses.filter(
    dose => dose.scheduleId === schedule.id && dose.scheduledAt < Math.min(at, segment.start),
  );
  const comingTimes = listOccurrences(medication, previous, {
    start: segment.start,
    end: at,
  }).filter(time => time.schedule.id === schedule.id);
  return pastDoses.length + comingTimes.length < schedule.totalDoseCount;
};

/** Compares the old and the new times on the day of an edit. */
const compareDay = (change: Change, askedDoses: ScheduledDose[]) => {
  const { medication, previous, segment } = change;
  const day = getDayPeriod(segment.start, segment.zone);
  const newTimes = listOccurrences(medication, segment, day);
  const oldTimes = listOccurrences(medication, previous, day);
  const { onlyFirst: goneTimes, onlySecond: addedTimes } = pairByInstant(
    oldTimes,
    newTimes,
    (oldTime, { schedule }) => oldTime.schedule === schedule || wasInCourse(change, oldTime),
  );
  const { onlyFirst: dosesWithoutTime } = pairByInstant(
    askedDoses
      .map(dose => ({ at: dose.scheduledAt, schedule: { id: dose.scheduleId } }))
      .filter(({ at }) => isInPeriod(at, day)),
    newTimes,
    dose =>
      !goneTimes.some(({ at, schedule }) => at === dose.at && schedule.id === dose.schedule.id),
  );
  const isEdit = segment.cause !== 'journey';
  const isFirstChangeOfDay = previous.start < day.start || previous === medication.segments[0];
  const coveredTimes = addedTimes
    .filter(({ schedule }) => isEdit && isFirstChangeOfDay && !isHourInterval(schedule))
    .slice(0, pairByInstant(dosesWithoutTime, oldTimes).pairs.length);
  const hasMovedDose = askedDoses.some(
    ({ scheduleId, scheduledAt }) =>
      isInPeriod(scheduledAt, day) &&
      !newTimes.some(({ at, schedule }) => at === scheduledAt && schedule.id === scheduleId),
  );
  return {
    /** Logged doses whose time is gone stand for the earliest new times. */
    isCovered: ({ at, schedule }: Occurrence) =>
      coveredTimes.some(time => time.at === at && time.schedule === schedule),
    mayBeCovered: ({ at }: Occurrence) => isEdit && at < day.end && hasMovedDose,
  };
};

/** Returns the time by which `change` delays the local time of `instant`. */
const getZoneShiftMs = ({ previous, segment }: Change, instant: number) =>
  getUtcOffsetMs(instant, previous.zone) - getUtcOffsetMs(instant, segment.zone);

/** Returns the time of `schedule` before the change that is nearest to `at`, within `radiusMs`. */
export const findNearestOldTime = (
  { medication, previous }: Change,
  { at, schedule }: Pick<Occurrence, 'at' | 'schedule'>,
  radiusMs: number,
) =>
  minBy(
    listOccurrences(medication, previous, { start: at - radiusMs, end: at + radiusMs }).filter(
      time => time.schedule === schedule,
    ),
    time => Math.abs(time.at - at),
  );

/** Returns true when travel west brings back a local time whose dose is still the nearest one. */
const repeatsDose = (change: Change, { at, schedule }: Occurrence, lastDoseAt: number) => {
  const { medication, previous } = change;
  const shiftMs = getZoneShiftMs(change, at);
  if (
    at - shiftMs > lastDoseAt ||
    shiftMs <= 0 ||
    isHourInterval(schedule) ||
    countsFromLastDose(schedule)
  ) {
    return false;
  }
  const nearest = findNearestOldTime(change, { at, schedule }, shiftMs);
  return (
    Number(nearest?.at) <= lastDoseAt &&
    medication.doses.some(
      dose =>
        dose.scheduledAt === at - shiftMs &&
        dose.scheduleId === schedule.id &&
        getVersionAt(medication.segments, dose.listedSince).zone === previous.zone,
    )
  );
};

/** Returns the function that classifies a time which `change` adds or moves. */
export const createClassifier = (change: Change, askedDoses: ScheduledDose[]) => {
  const { medication, previous, segment } = change;
  const { shortestMs, longestMs } = getGapBounds(segment);
  const { isCovered } = compareDay(change, askedDoses);
  const { minGapHours } = previous.regimen;
  const maxWaitMs = minGapHours ? hoursToMilliseconds(minGapHours) + MISSED_TIMEOUT_MS : 0;
  const possiblyAskedDoses = listAskedDoses(medication, segment, maxWaitMs);
  const { mayBeCovered } = compareDay(change, possiblyAskedDoses);
  const lastDose = askedDoses.at(-1);
  const lastDoseAt = lastDose
    ? Math.min(
        ...[previous, getVersionAt(medication.segments, Number(lastDose.actedAt))].map(each =>
          getContinuationTime(each, lastDose, segment.start),
        ),
      )
    : -Infinity;
  const lastIntakeAt = Math.max(
    ...possiblyAskedDoses.map(dose => getLatestTime(dose, segment.start)),
  );
  const isLongSkipped =
    lastDose?.state === 'skipped' && lastDoseAt < segment.start - millisecondsInDay;
  // A later pause can have removed the dose from which the change continued.
  const mayLackLastDose = medication.pauses.some(({ savedAt }) => savedAt > segment.start);
  const recentSegments = medication.segments.slice(
    medication.segments.indexOf(
      getVersionAt(medication.segments, segment.start - 2 * millisecondsInDay),
    ),
  );
  // Daylight saving can have changed the offset by an hour since that intake.
  const mayRepeatLocalTime = (at: number) =>
    recentSegments.some(
      each =>
        at - getZoneShiftMs({ ...change, previous: each }, at) <= lastIntakeAt + millisecondsInHour,
    );
  const countTimes = (doses: ScheduledDose[], period: Period) =>
    uniq(doses.map(dose => dose.scheduledAt).filter(at => isInPeriod(at, period))).length;

  return (time: Occurrence): DoseStatus => {
    const { at, schedule } = time;
    if (at > Math.max(segment.start, lastIntakeAt) + longestMs + 3 * millisecondsInDay) {
      return 'required';
    }

    const lastDay = { start: at - millisecondsInDay + 1, end: at };
    const dailyCount = Math.max(
      1,
      ...[previous, segment].flatMap(each =>
        [lastDay.start, at, at + millisecondsInDay].map(instant => getDailyCount(each, instant)),
      ),
    );
    const newTimes = listOccurrences(medication, segment, {
      ...lastDay,
      start: Math.max(lastDay.start, segment.start),
    });
    const unmissedDoses = [
      ...askedDoses,
      ...medication.doses.filter(
        dose => dose.state !== 'missed' && newTimes.some(each => each.at === dose.scheduledAt),
      ),
    ];
    const isExcess =
      !countsFromLastDose(schedule) &&
      lastDay.start < segment.start &&
      countTimes(unmissedDoses, lastDay) > Math.ceil(dailyCount);
    const isTooClose =
      at - lastDoseAt < shortestMs / 2 && !countsFromLastDose(schedule) && !isLongSkipped;
    if (
      isTooClose ||
      isCovered(time) ||
      repeatsDose(change, time, lastDose?.scheduledAt ?? -Infinity) ||
      isExcess
    ) {
      return 'forbidden';
    }
    const mayBeExcess = medication.doses.some(({ scheduledAt }) => {
      const window = { start: scheduledAt, end: scheduledAt + millisecondsInDay };
      return isInPeriod(at, window) && countTimes(medication.doses, window) > dailyCount;
    });
    return at - lastIntakeAt < longestMs / 2 ||
      mayBeCovered(time) ||
      mayLackLastDose ||
      mayRepeatLocalTime(at) ||
      mayBeExcess
      ? 'allowed'
      : 'required';
  };
};
