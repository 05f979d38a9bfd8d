import { millisecondsInDay } from 'date-fns/constants';

import { getStartOfNextDate, toCalendarDate } from '../../../shared/time/calendarDate';
import { truncateToMinute } from '../../../shared/time/wallTime';
import { getMinGapMs, type Limits } from '../../medications/regimen';
import { checkOverdose } from './checkOverdose';
import type { Intake } from './intake';

/**
 * Returns the first instant from `intake.actedAt` on at which `intake` breaks no limit, or null
 * when its amount alone is above the maximum.
 */
export const findNextAllowedTime = (
  limits: Limits,
  intake: Intake,
  otherIntakes: Intake[],
): number | null => {
  const nextMidnight = getStartOfNextDate(toCalendarDate(intake.actedAt));
  const expiryTimes = otherIntakes
    .map(other => truncateToMinute(other.actedAt))
    .flatMap(actedAt => [actedAt + getMinGapMs(limits), actedAt + millisecondsInDay]);
  return (
    [intake.actedAt, nextMidnight, ...expiryTimes]
      .filter(actedAt => actedAt >= intake.actedAt)
      .sort((first, second) => first - second)
      .find(actedAt => !checkOverdose(limits, { ...intake, actedAt }, otherIntakes)) ?? null
  );
};
