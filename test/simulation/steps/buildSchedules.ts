import { millisecondsInDay } from 'date-fns/constants';
import { maxBy } from 'es-toolkit';

import type { ScheduleTemplate } from '../arbitraries/medicationArbitraries';
import { getContinuationTime, listAskedDoses } from '../oracle/classifyNewTimes';
import { getDayNumber, getStartOfMinute, toInstant } from '../oracle/localTime';
import type { IntervalSchedule, ObservedMedication, ScheduleModel, Segment } from '../oracle/model';
import { isHourInterval } from '../oracle/recurrence';
import { getVersionAt } from '../oracle/timeline';

/** When and where a save takes effect. */
export type Change = Pick<Segment, 'savedAt' | 'start' | 'zone'>;

/** Sets those of the two fields that apply to `schedule`. `anchor` defaults to the first dose. */
const startInterval = (
  schedule: IntervalSchedule,
  firstDoseAt: number,
  anchor?: number,
): ScheduleModel => {
  const countsHours = schedule.intervalHours % 24 !== 0;
  const firstAnchor = countsHours ? firstDoseAt : schedule.firstDay;
  return {
    ...schedule,
    firstDoseAt: countsHours ? firstDoseAt : 0,
    anchor: schedule.countsFromLastDose ? firstAnchor : (anchor ?? firstAnchor),
  };
};

export const buildSchedule = (id: string, template: ScheduleTemplate, { start, zone }: Change) => {
  const { recurrence, startDayOffset, durationDays, totalDoseCount, amount } = template;
  const firstDay = getDayNumber(start, zone) + startDayOffset;
  const times = template.times.toSorted();
  const fields = {
    id,
    times,
    firstDay,
    lastDay: firstDay + (durationDays ?? Infinity),
    totalDoseCount,
    amount,
  };
  switch (recurrence.type) {
    case 'interval': {
      return startInterval(
        { ...fields, ...recurrence, times: [times[0]] } as IntervalSchedule,
        toInstant(firstDay, times[0], zone),
      );
    }
    case 'taper':
      return {
        ...fields,
        ...recurrence,
        times: [],
        lastDay: Infinity,
        totalDoseCount: null,
      } as ScheduleModel;
    case 'prn':
      return { ...fields, ...recurrence, times: [] };
    default:
      return { ...fields, ...recurrence } as ScheduleModel;
  }
};

/** Returns the anchor from which an interval whose length changes counts: its last dose. */
const findAnchor = (medication: ObservedMedication, schedule: ScheduleModel, change: Change) => {
  const askedDoses = listAskedDoses(medication, change).filter(
    ({ scheduleId }) => scheduleId === schedule.id,
  );
  const lastDose = maxBy(askedDoses, dose => dose.scheduledAt);
  if (!lastDose) {
    return undefined;
  }
  const current = getVersionAt(medication.regimens, change.savedAt);
  const lastDoseAt = getStartOfMinute(getContinuationTime(current, lastDose, change.start));
  const { zone } = getVersionAt(medication.segments, change.savedAt);
  return isHourInterval(schedule)
    ? lastDoseAt
    : getDayNumber(lastDose.scheduledAt, zone) +
        Math.round((lastDoseAt - lastDose.scheduledAt) / millisecondsInDay);
};

/** Gives `previous` the recurrence and the times of `template`. It keeps its id, start and end. */
export const reviseSchedule = (
  medication: ObservedMedication,
  previous: ScheduleModel,
  { template, change }: { template: ScheduleTemplate; change: Change },
): ScheduleModel => {
  const { id, firstDay, lastDay, totalDoseCount } = previous;
  const built = buildSchedule(
    id,
    {
      ...template,
      startDayOffset: Math.max(0, firstDay - getDayNumber(change.start, change.zone)),
    },
    change,
  );
  const schedule = {
    ...built,
    firstDay,
    ...(built.type !== 'taper' && { lastDay, totalDoseCount }),
  };
  if (schedule.type !== 'interval' || (isHourInterval(schedule) && previous.type !== 'interval')) {
    return schedule;
  }

  const { firstDoseAt } = isHourInterval(previous) ? previous : schedule;
  const hasSameLength =
    previous.type === 'interval' &&
    !previous.countsFromLastDose &&
    previous.intervalHours === schedule.intervalHours;
  const anchor = hasSameLength ? previous.anchor : findAnchor(medication, schedule, change);
  // An interval in hours keeps its first dose, so the time of `template` is no change.
  const { times } = isHourInterval(previous) && isHourInterval(schedule) ? previous : schedule;
  return startInterval({ ...schedule, times }, firstDoseAt, anchor);
};
