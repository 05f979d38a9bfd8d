import { millisecondsInDay } from 'date-fns/constants';

import type { ExpectedDose } from './expectedDoses';
import { countsFromLastDose } from './model';
import type { ObservedMedication, ScheduledDose } from './model';
import { isDisplaced } from './occurrences';
import { getVersionAt } from './timeline';
import { getGapBounds } from './usualGaps';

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
export const applyWrongClocks = (
  medication: ObservedMedication,
  dose: ExpectedDose,
): ExpectedDose => {
  const isDisputed = dose.listedDose
    ? dose.status === 'forbidden' && dose.reason === 'continuation'
    : dose.status === 'required';
  return isDisputed && isNearRepeatedHours(medication, dose.at)
    ? { ...dose, status: 'allowed' }
    : dose;
};

/** Near repeated hours, an old time can stay, and an interval can count from either set of entries. */
export const isAmbiguous = (
  medication: ObservedMedication,
  { scheduleId, scheduledAt, listedSince }: ScheduledDose,
) => {
  const { start, regimen } = getVersionAt(medication.segments, scheduledAt);
  const isFromLastDose = regimen.schedules.some(
    schedule => schedule.id === scheduleId && countsFromLastDose(schedule),
  );
  return (listedSince < start || isFromLastDose) && isNearRepeatedHours(medication, scheduledAt);
};
