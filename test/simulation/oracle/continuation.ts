// Decides which doses follow an edit or a journey. Where the product rules leave a choice, a dose
// is `allowed`, and only the properties about spacing and gaps restrict it.
import { millisecondsInDay } from 'date-fns/constants';
import { sortBy, sumBy, uniq } from 'es-toolkit';

import { MISSED_TIMEOUT_MS } from './dueTimes';
import { getDayNumber, getStartOfDay } from './localTime';
import { getLatestTime, isInPeriod, isLogged } from './model';
import type { Period, ScheduledDose, Segment } from './model';
import { isHourInterval, listOccurrences, type Occurrence } from './occurrences';
import { pairByInstant } from './pairByInstant';
import { getGapBounds } from './usualGaps';

export type Verdict = {
  status: 'required' | 'allowed' | 'forbidden';
  reason: 'regimen' | 'continuation' | 'course' | 'pause';
};

export type ExpectedDose = Occurrence & Verdict;

type Change = { previous: Segment; segment: Segment; doses: ScheduledDose[] };

const toVerdict = (status: Verdict['status']): Verdict => ({ status, reason: 'continuation' });

/** Returns the last dose that was answered, or due and not missed, at the instant of the change. */
const findLastDose = ({ segment: { start }, doses }: Change) =>
  doses.findLast(
    dose =>
      (isLogged(dose) && Number(dose.actedAt) < start) ||
      (dose.scheduledAt < start &&
        start < (dose.snoozedUntil ?? dose.scheduledAt) + MISSED_TIMEOUT_MS),
  );

const getMaxDailyCount = ({ regimen }: Segment) =>
  sumBy(regimen.schedules, schedule =>
    isHourInterval(schedule) ? Math.ceil(24 / schedule.intervalHours) : schedule.times.length,
  );

/** Compares the old and the new times on the day of the change. */
const compareDay = ({ previous, segment, doses }: Change) => {
  const dayNumber = getDayNumber(segment.start, segment.zone);
  const day = {
    start: getStartOfDay(dayNumber, segment.zone),
    end: getStartOfDay(dayNumber + 1, segment.zone),
  };
  const newTimes = listOccurrences(segment, day);
  const { onlyFirst: removedTimes, onlySecond: addedTimes } = pairByInstant(
    listOccurrences(previous, day),
    newTimes,
  );
  const dosesWithoutTime = doses.filter(
    dose =>
      isInPeriod(dose.scheduledAt, day) && !newTimes.some(({ at }) => at === dose.scheduledAt),
  );
  const loggedCount = dosesWithoutTime.filter(
    dose => isLogged(dose) && removedTimes.some(({ at }) => at === dose.scheduledAt),
  ).length;
  const isEdit = segment.cause === 'edit';
  return {
    /** Logged doses whose time is gone stand for the earliest new times. */
    isCovered: (at: number) =>
      isEdit && addedTimes.slice(0, loggedCount).some(time => time.at === at),
    mayBeCovered: (at: number) =>
      isEdit && at < day.end && dosesWithoutTime.some(dose => dose.state !== 'missed'),
  };
};

const createAddedTimeJudge = (change: Change, lastDoseAt: number) => {
  const { previous, segment, doses } = change;
  const { shortestMs, longestMs } = getGapBounds(segment);
  const { isCovered, mayBeCovered } = compareDay(change);
  const maxDailyCount = Math.max(getMaxDailyCount(previous), getMaxDailyCount(segment));
  return (at: number): Verdict => {
    const lastDay = { start: at - millisecondsInDay + 1, end: at };
    const earlierCount = uniq(
      doses.map(dose => dose.scheduledAt).filter(instant => isInPeriod(instant, lastDay)),
    ).length;
    if (at - lastDoseAt < shortestMs / 2 || isCovered(at) || earlierCount > maxDailyCount) {
      return toVerdict('forbidden');
    }
    const usualCount = uniq(listOccurrences(segment, lastDay).map(time => time.at)).length;
    const mayBeLeftOut =
      at - lastDoseAt < longestMs / 2 || mayBeCovered(at) || earlierCount > usualCount + 1;
    return toVerdict(mayBeLeftOut ? 'allowed' : 'required');
  };
};

/** Of the moved times that have passed, the latest is due at the change. */
const findCatchUpDose = (change: Change, judgeAddedTime: (at: number) => Verdict) => {
  const { previous, segment } = change;
  const { start, cause } = segment;
  const { longestMs } = getGapBounds(segment);
  const past = { start: start - longestMs, end: start };
  const { onlySecond: passedTimes } = pairByInstant(
    listOccurrences(previous, past),
    listOccurrences(segment, past),
  );
  const isNextFar = listOccurrences(segment, { start, end: start + longestMs / 2 }).length === 0;
  return passedTimes
    .filter(({ at }) => at === passedTimes.at(-1)?.at)
    .map((time): ExpectedDose => {
      const { status } = judgeAddedTime(time.at);
      const isCertain = cause === 'journey' && isNextFar && time.at > previous.start;
      return {
        ...time,
        at: start,
        ...toVerdict(status === 'required' && !isCertain ? 'allowed' : status),
      };
    });
};

/** Returns the expected doses in `period` after `change`, given the `oldDoses` without it. */
export const applyChange = (oldDoses: ExpectedDose[], change: Change, period: Period) => {
  const { start } = change.segment;
  const lastDose = findLastDose(change);
  const judgeAddedTime = createAddedTimeJudge(
    change,
    lastDose ? getLatestTime(lastDose) : -Infinity,
  );
  const { pairs, onlyFirst, onlySecond } = pairByInstant(
    oldDoses,
    listOccurrences(change.segment, period),
  );
  const keptDoses = pairs.map(([oldDose, occurrence]) => ({ ...oldDose, ...occurrence }));
  const carriedDoses = onlyFirst.filter(
    ({ at }) => at < start || at <= (lastDose?.scheduledAt ?? -Infinity),
  );
  const addedDoses = onlySecond.map(time => ({
    ...time,
    ...(time.at < start ? toVerdict('forbidden') : judgeAddedTime(time.at)),
  }));
  const catchUpDoses = isInPeriod(start, period) ? findCatchUpDose(change, judgeAddedTime) : [];
  return sortBy([...keptDoses, ...carriedDoses, ...addedDoses, ...catchUpDoses], ['at']);
};
