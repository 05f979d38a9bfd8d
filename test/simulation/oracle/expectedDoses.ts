import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';

import { applyChange, type ExpectedDose } from './continuation';
import { getSegmentAt, isInPeriod, isLogged } from './model';
import type { ObservedMedication, Period, ScheduledDose } from './model';
import { listOccurrences } from './occurrences';
import { pairByInstant } from './pairByInstant';
import { getGapBounds } from './usualGaps';

/** An expected dose, with the dose that the app lists at its instant. */
export type MatchedDose = ExpectedDose & { listedDose?: ScheduledDose };

const STATUS_ORDER = ['required', 'allowed', 'forbidden'];

/** Returns the segments whose start can still affect a dose in `period`, and the one before. */
const listRecentSegments = ({ segments }: ObservedMedication, period: Period) => {
  const index = segments.findIndex(
    segment =>
      segment.start + getGapBounds(segment).longestMs + 2 * millisecondsInDay > period.start,
  );
  return segments.slice(index === -1 ? -1 : Math.max(0, index - 1));
};

const listRegimenDoses = (medication: ObservedMedication, period: Period) => {
  const segments = listRecentSegments(medication, period);
  let expectedDoses = listOccurrences(segments[0], period).map((time): ExpectedDose => ({
    ...time,
    status: time.at < segments[0].start ? 'forbidden' : 'required',
    reason: 'regimen',
  }));
  for (const [index, segment] of segments.slice(1).entries()) {
    const change = { previous: segments[index], segment, doses: medication.doses };
    expectedDoses = applyChange(expectedDoses, change, period);
  }
  return expectedDoses.map((dose): ExpectedDose =>
    medication.pauses.some(pause => isInPeriod(dose.at, pause))
      ? { ...dose, status: 'forbidden', reason: 'pause' }
      : dose,
  );
};

/** Forbids the doses after the count of their course. */
const limitCourses = (medication: ObservedMedication, doses: MatchedDose[], period: Period) => {
  const countedIds = medication.doses
    .filter(dose => isLogged(dose) || dose.scheduledAt < period.start)
    .map(dose => dose.scheduleId);
  return doses.map((dose): MatchedDose => {
    const { scheduleId, listedDose, status } = dose;
    const { schedules } = getSegmentAt(medication, dose.at).regimen;
    const totalDoseCount = schedules.find(({ id }) => id === scheduleId)?.totalDoseCount;
    if (!totalDoseCount || status === 'forbidden' || (listedDose && isLogged(listedDose))) {
      return dose;
    }
    if (countedIds.filter(id => id === scheduleId).length >= totalDoseCount) {
      return { ...dose, status: 'forbidden', reason: 'course' };
    }
    if (listedDose || status === 'required') {
      countedIds.push(scheduleId);
    }
    return { ...dose, reason: 'course' };
  });
};

/** Compares the doses that the app lists in `period` with those that the user's entries ask for. */
export const matchDoses = (medication: ObservedMedication, period: Period) => {
  const { pairs, onlyFirst, onlySecond } = pairByInstant(
    sortBy(listRegimenDoses(medication, period), [({ status }) => STATUS_ORDER.indexOf(status)]),
    medication.doses
      .filter(dose => isInPeriod(dose.scheduledAt, period))
      .map(listedDose => ({ at: listedDose.scheduledAt, listedDose })),
  );
  const doses = [...pairs.map(([dose, { listedDose }]) => ({ ...dose, listedDose })), ...onlyFirst];
  return {
    expectedDoses: limitCourses(medication, sortBy(doses, ['at']), period),
    unexpectedDoses: onlySecond.map(({ listedDose }) => listedDose),
  };
};
