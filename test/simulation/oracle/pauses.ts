import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { DoseStatus } from './classifyNewTimes';
import { MISSED_TIMEOUT_MS } from './dueTimes';
import type { ExpectedDose } from './expectedDoses';
import { getDayNumber } from './localTime';
import type { ObservedMedication } from './model';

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

export const applyPauses = (medication: ObservedMedication, dose: ExpectedDose): ExpectedDose => {
  const status = getPauseStatus(medication, dose);
  return status === 'required' || dose.status === 'forbidden'
    ? dose
    : { ...dose, status, reason: 'pause' };
};
