import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import { countBy, sortBy } from 'es-toolkit';

import type { DoseStatus, ClassifiedDose } from './classifyNewTimes';
import { applyChange } from './continuation';
import { getDueTime, MISSED_TIMEOUT_MS, type DueTime } from './dueTimes';
import { getDayNumber, getStartOfMinute } from './localTime';
import { countsFromLastDose, isInPeriod, isLogged } from './model';
import type { ObservedMedication, Period, ScheduledDose } from './model';
import { isDisplaced, listOccurrences } from './occurrences';
import { pairByInstant } from './pairByInstant';
import { getVersionAt } from './timeline';
import { getGapBounds } from './usualGaps';

/** A dose of the oracle, with the dose that the app lists at its instant. */
export type ExpectedDose = ClassifiedDose & DueTime & { listedDose?: ScheduledDose };

const STATUS_ORDER: DoseStatus[] = ['required', 'allowed', 'forbidden'];

/** Returns the segments whose start can still affect a dose in `period`, and the one before. */
const listRecentSegments = ({ segments }: ObservedMedication, period: Period) => {
  const longestGapMs = Math.max(...segments.map(segment => getGapBounds(segment).longestMs));
  const index = segments.findIndex(
    ({ start }) => start + 2 * (longestGapMs + millisecondsInDay) > period.start,
  );
  return segments.slice(index === -1 ? -1 : Math.max(0, index - 1));
};

const listRegimenDoses = (medication: ObservedMedication, period: Period) => {
  const segments = listRecentSegments(medication, period);
  const createdAt = getStartOfMinute(medication.segments[0].start);
  let doses = listOccurrences(medication, segments[0], period).map((time): ClassifiedDose => ({
    ...time,
    status: time.at < createdAt ? 'forbidden' : 'required',
    reason: 'regimen',
  }));
  for (const [index, segment] of segments.slice(1).entries()) {
    doses = applyChange(doses, { medication, previous: segments[index], segment }, period);
  }
  return doses;
};

/** Returns `allowed` when the result depends on the zone of the date, or on a wait for the gap. */
export const getPauseStatus = (
  { pauses, segments, deviceZone }: ObservedMedication,
  { at, dueAt, listedDose, schedule }: Pick<ExpectedDose, 'at' | 'dueAt'> & Partial<ExpectedDose>,
): DoseStatus => {
  if (pauses.length === 0) {
    return 'required';
  }
  const isPaused = (dayNumber: number, missedAt: number) =>
    pauses.some(
      ({ isArchive, savedAt, firstDay, lastDay, resumedAt }) =>
        missedAt <= resumedAt &&
        (isArchive
          ? dueAt + MISSED_TIMEOUT_MS > savedAt
          : dayNumber >= firstDay && dayNumber <= lastDay),
    );
  const recentSegments = segments.filter(
    ({ start }, index) =>
      start <= at + millisecondsInMinute &&
      (segments[index + 1]?.start ?? Infinity) > at - millisecondsInDay,
  );
  const days = [...recentSegments.map(({ zone }) => zone), deviceZone].map(zone =>
    getDayNumber(at, zone),
  );
  const results = days
    .flatMap(day => [day, Math.max(day, schedule?.firstDay ?? day)])
    .flatMap(day =>
      [dueAt, listedDose?.snoozedUntil ?? at].map(instant =>
        isPaused(day, instant + MISSED_TIMEOUT_MS),
      ),
    );
  if (results.every(Boolean)) {
    return 'forbidden';
  }
  return results.some(Boolean) ? 'allowed' : 'required';
};

const applyPauses = (medication: ObservedMedication, dose: ExpectedDose): ExpectedDose => {
  const status = getPauseStatus(medication, dose);
  return status === 'required' || dose.status === 'forbidden'
    ? dose
    : { ...dose, status, reason: 'pause' };
};

/**
 * Hours that a clock change repeats can hold two sets of entries, and the rules do not say from
 * which one an edit or a journey continues. Returns true when `at` is near such hours.
 */
const isNearRepeatedHours = (medication: ObservedMedication, at: number) => {
  const { doses, segments, redatedPeriods } = medication;
  if (segments.length === 1 && !doses.some(dose => isDisplaced(medication, dose))) {
    return false;
  }
  const marginMs =
    Math.max(...segments.map(segment => getGapBounds(segment).longestMs)) + millisecondsInDay;
  const periods = [
    ...redatedPeriods,
    ...doses
      .filter(dose => dose.isMisdated)
      .map(({ scheduledAt }) => ({ start: scheduledAt, end: scheduledAt })),
  ];
  return periods.some(({ start, end }) => at > start - marginMs && at < end + marginMs);
};

/** Near repeated hours, any time of the old or the new regimen is allowed. */
const applyWrongClocks = (medication: ObservedMedication, dose: ExpectedDose): ExpectedDose => {
  const isDisputed = dose.listedDose
    ? dose.status === 'forbidden' && dose.reason === 'continuation'
    : dose.status === 'required';
  return isDisputed && isNearRepeatedHours(medication, dose.at)
    ? { ...dose, status: 'allowed' }
    : dose;
};

/** Near repeated hours, an interval from the last dose can count from either set of entries. */
const hasAmbiguousSeries = (
  medication: ObservedMedication,
  { scheduleId, scheduledAt }: ScheduledDose,
) =>
  getVersionAt(medication.segments, scheduledAt).regimen.schedules.some(
    schedule => schedule.id === scheduleId && countsFromLastDose(schedule),
  ) && isNearRepeatedHours(medication, scheduledAt);

/** Forbids the doses after the count of their course. */
const limitCourses = (medication: ObservedMedication, doses: ExpectedDose[], period: Period) => {
  const usedCounts: Record<string, number | undefined> = countBy(
    medication.doses.filter(dose => isLogged(dose) || dose.scheduledAt < period.start),
    dose => String(dose.scheduleId),
  );
  // Beyond the listed doses, it is not known which of the allowed ones the app has chosen.
  const lastListedAt = medication.doses.at(-1)?.scheduledAt ?? Infinity;
  return doses.map((dose): ExpectedDose => {
    const { schedule, listedDose, status } = dose;
    const usedCount = usedCounts[schedule.id] ?? 0;
    if (status === 'forbidden' || (listedDose && isLogged(listedDose))) {
      return dose;
    }
    if (usedCount >= (schedule.totalDoseCount ?? Infinity)) {
      return { ...dose, status: 'forbidden', reason: 'course' };
    }
    if (
      listedDose ||
      status === 'required' ||
      dose.at > Math.max(lastListedAt, period.start + millisecondsInWeek)
    ) {
      usedCounts[schedule.id] = usedCount + 1;
    }
    return schedule.totalDoseCount ? { ...dose, reason: 'course' } : dose;
  });
};

/**
 * Compares the doses that the app lists with those that the user's entries ask for in `period`.
 * Pending doses before `period` are compared too, but none is required there.
 */
export const matchDoses = (medication: ObservedMedication, period: Period) => {
  const firstPendingAt = medication.doses.find(({ state }) => state === 'pending')?.scheduledAt;
  const fullPeriod = { ...period, start: Math.min(period.start, firstPendingAt ?? Infinity) };
  const { pairs, onlyFirst, onlySecond } = pairByInstant(
    sortBy(listRegimenDoses(medication, fullPeriod), [
      ({ status }) => STATUS_ORDER.indexOf(status),
    ]),
    sortBy(
      medication.doses.filter(dose => isInPeriod(dose.scheduledAt, fullPeriod)),
      ['isMisdated'],
    ).map(listedDose => ({
      at: listedDose.scheduledAt,
      schedule: { id: listedDose.scheduleId },
      listedDose,
    })),
  );
  // A dose that was logged at home time keeps its instant when daylight saving moves its time.
  const wasLoggedAtOtherOffset = ({ at, schedule }: ClassifiedDose) =>
    onlySecond.some(
      ({ listedDose }) =>
        isLogged(listedDose) &&
        listedDose.scheduleId === schedule.id &&
        Math.abs(listedDose.scheduledAt - at) <= millisecondsInHour,
    );
  const doses = [
    ...pairs.map(([dose, { listedDose }]) => ({ ...dose, listedDose })),
    ...onlyFirst
      .filter(dose => dose.at >= period.start && !wasLoggedAtOtherOffset(dose))
      .map(dose => ({ ...dose, listedDose: undefined })),
  ]
    .map(dose =>
      applyPauses(medication, { ...dose, ...getDueTime(medication, dose, dose.listedDose) }),
    )
    .map(dose => applyWrongClocks(medication, dose));
  return {
    expectedDoses: limitCourses(medication, sortBy(doses, ['at']), fullPeriod),
    unexpectedDoses: onlySecond
      .map(({ listedDose }) => listedDose)
      .filter(dose => !hasAmbiguousSeries(medication, dose)),
  };
};
