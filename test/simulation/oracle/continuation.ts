import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';

import {
  createClassifier,
  findNearestOldTime,
  listAskedDoses,
  wasInCourse,
  type Change,
  type ClassifiedDose,
  type DoseStatus,
} from './classifyNewTimes';
import { getStartOfMinute } from './localTime';
import { countsFromLastDose, hasPauseAfter, isInPeriod, type Period } from './model';
import { listOccurrences, type Occurrence } from './occurrences';
import { pairByInstant } from './pairByInstant';
import { isHourInterval } from './recurrence';
import { getGapBounds } from './usualGaps';

/** Returns true when `time`, and the old time nearest to it, are less than a day old and were asked for. */
const continuesRecentDose = (change: Change, { at, schedule }: Occurrence) => {
  const { medication, previous, segment } = change;
  const nearest = findNearestOldTime(change, { at, schedule }, millisecondsInDay);
  // An earlier change may have left the old time out.
  const followsChange =
    previous !== medication.segments[0] && previous.start > at - 2 * millisecondsInDay;
  const isNear =
    nearest !== undefined && Math.abs(nearest.at - at) < getGapBounds(segment).shortestMs / 2;
  return (
    isNear &&
    !followsChange &&
    !hasPauseAfter(medication.pauses, Math.min(at, nearest.at)) &&
    Math.min(at, nearest.at) > Math.max(previous.start, segment.start - millisecondsInDay)
  );
};

/** Of the moved times that have passed, the latest is due at the change. */
const listCatchUpDoses = (change: Change, classifyTime: (time: Occurrence) => DoseStatus) => {
  const { medication, segment } = change;
  const at = getStartOfMinute(segment.start);
  const { longestMs } = getGapBounds(segment);
  const listTimes = (start: number, end: number) =>
    listOccurrences(medication, segment, { start, end });
  const passedTimes = listTimes(at - longestMs - millisecondsInDay, at).filter(
    ({ schedule }) =>
      segment.cause === 'edit' || (segment.cause === 'journey' && !isHourInterval(schedule)),
  );
  const isNextFar = listTimes(at, at + longestMs / 2).length === 0;
  return segment.regimen.schedules.flatMap((schedule): ClassifiedDose[] => {
    const time = passedTimes.findLast(each => each.schedule === schedule);
    if (!time) {
      // Travel west can move the missed first dose of such an interval to before its first day.
      return countsFromLastDose(schedule) && segment.cause === 'journey'
        ? [{ schedule, segment, at, amount: null, status: 'allowed', reason: 'continuation' }]
        : [];
    }
    const isRequired =
      segment.cause === 'journey' &&
      isNextFar &&
      !countsFromLastDose(schedule) &&
      time === passedTimes.at(-1) &&
      continuesRecentDose(change, time) &&
      classifyTime(time) === 'required';
    const status = classifyTime({ ...time, at });
    return [
      {
        ...time,
        at,
        passedAt: time.at,
        status: status === 'required' && !isRequired ? 'allowed' : status,
        reason: 'continuation',
      },
    ];
  });
};

/** Returns the doses in `period` after `change`, given the `oldDoses` without it. */
export const applyChange = (oldDoses: ClassifiedDose[], change: Change, period: Period) => {
  const { medication, previous, segment } = change;
  const changedAt = getStartOfMinute(segment.start);
  const oldTimes = listOccurrences(medication, previous, { start: changedAt, end: changedAt + 1 });
  // The change itself can make a dose due in its minute.
  const askedDoses = listAskedDoses(medication, segment, 0).filter(
    dose =>
      dose.scheduledAt !== changedAt ||
      dose.listedSince < segment.start ||
      oldTimes.some(
        ({ schedule }) => schedule.id === dose.scheduleId && !countsFromLastDose(schedule),
      ),
  );
  const classifyTime = createClassifier(change, askedDoses);
  const { pairs, onlyFirst, onlySecond } = pairByInstant(
    oldDoses,
    listOccurrences(medication, segment, period),
    (oldDose, { schedule }) =>
      oldDose.schedule === schedule
        ? segment.cause !== 'journey' || isHourInterval(schedule)
        : segment.cause !== 'journey' && wasInCourse(change, oldDose),
  );
  const hasSameTimes = segment.regimen.schedules === previous.regimen.schedules;
  const keptDoses = pairs.map(([oldDose, time]): ClassifiedDose => {
    const { status, reason } = oldDose;

    // Several saves have the result of one, so a time that an earlier one moved may be classified anew.
    const isLeftAlone = hasSameTimes || reason === 'regimen';
    if (time.at < segment.start || time.at === segment.savedAt) {
      const passedStatus = isLeftAlone || status === 'forbidden' ? status : 'allowed';
      return segment.cause === 'edit'
        ? { ...oldDose, segment, amount: isLeftAlone ? time.amount : null, status: passedStatus }
        : oldDose;
    }
    return {
      ...time,
      reason,
      status: isLeftAlone || classifyTime(time) === status ? status : 'allowed',
    };
  });
  const lastDoseAt = askedDoses.at(-1)?.scheduledAt ?? -Infinity;
  const replaceableAfter = Math.max(
    askedDoses.findLast(dose => dose.scheduledAt !== changedAt)?.scheduledAt ?? -Infinity,
    segment.start - getGapBounds(segment).longestMs - millisecondsInDay,
  );
  const carriedDoses = onlyFirst
    .filter(
      ({ at }) =>
        at < segment.start || at <= (segment.cause === 'plannedEdit' ? previous.start : lastDoseAt),
    )
    .map(dose => (segment.cause === 'edit' ? { ...dose, segment, amount: null } : dose))
    .map((dose): ClassifiedDose =>
      dose.at > replaceableAfter && dose.status === 'required'
        ? { ...dose, status: 'allowed' }
        : dose,
    );
  // An interval from the last dose lists the doses from before the change again.
  const getPassedStatus = ({ at, schedule }: Occurrence) =>
    countsFromLastDose(schedule) &&
    askedDoses.some(dose => dose.scheduledAt === at && dose.listedSince <= segment.start)
      ? 'allowed'
      : 'forbidden';
  const addedDoses = onlySecond.map((time): ClassifiedDose => ({
    ...time,
    status: time.at < changedAt ? getPassedStatus(time) : classifyTime(time),
    reason: 'continuation',
  }));
  const catchUpDoses = isInPeriod(changedAt, period) ? listCatchUpDoses(change, classifyTime) : [];
  return sortBy([...keptDoses, ...carriedDoses, ...addedDoses, ...catchUpDoses], ['at']);
};
