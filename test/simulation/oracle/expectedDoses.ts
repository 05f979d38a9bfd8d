import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { countBy, sortBy } from 'es-toolkit';

import type { DoseStatus, ClassifiedDose } from './classifyNewTimes';
import { applyChange } from './continuation';
import { getDueTime, type DueTime } from './dueTimes';
import { getStartOfMinute } from './localTime';
import { isInPeriod, isLogged } from './model';
import type { ObservedMedication, Period, ScheduledDose } from './model';
import { listOccurrences } from './occurrences';
import { pairByInstant } from './pairByInstant';
import { applyPauses } from './pauses';
import { applyWrongClocks, isAmbiguous } from './repeatedHours';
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
      .filter(dose => !isAmbiguous(medication, dose)),
  };
};
