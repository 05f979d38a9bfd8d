import { millisecondsInWeek } from 'date-fns/constants';
import { partition, sortBy } from 'es-toolkit';

import {
  getFirstAlert,
  isPendingGroup,
  listMissedAlerts,
  listRepeats,
  type Alert,
  type ReminderGroup,
} from './reminderGroups';

/** The repeats of this many pending groups have priority, and always those of one coming group. */
const REPEATED_GROUP_COUNT = 2;
/** This many repeats are queued even when a week of reminders does not fit. */
const GUARANTEED_REPEAT_COUNT = 6;

type QueueOptions = { now: number; repeatMinutes: number | null; slotCount: number };

type Queue = {
  alerts: Alert[];
  /** The time of the first reminder that has no slot. Null when every dose is covered. */
  firstUncoveredAt: number | null;
};

/** Selects the `slotCount` coming alerts of `groups` that matter most. */
export const planQueue = (
  groups: ReminderGroup[],
  { now, repeatMinutes, slotCount }: QueueOptions,
): Queue => {
  const listUpcoming = (alerts: Alert[]) =>
    sortBy(
      alerts.filter(({ at }) => at > now),
      ['at'],
    );
  const listUpcomingRepeats = (repeatedGroups: ReminderGroup[]) =>
    listUpcoming(repeatedGroups.flatMap(group => listRepeats(group, repeatMinutes)));

  const pastGroups = groups.filter(({ dueAt }) => dueAt <= now);
  const comingGroupCount = Math.max(
    1,
    REPEATED_GROUP_COUNT - pastGroups.filter(isPendingGroup).length,
  );
  const nearGroupCount = pastGroups.length + comingGroupCount;
  const reachableGroups = groups.slice(0, nearGroupCount + slotCount);
  const nearRepeats = listUpcomingRepeats(reachableGroups.slice(0, nearGroupCount));
  const [weekReminders, laterReminders] = partition(
    listUpcoming(
      reachableGroups.flatMap(group => [getFirstAlert(group), ...listMissedAlerts(group)]),
    ),
    ({ at }) => at <= now + millisecondsInWeek,
  );
  const rankedAlerts = [
    ...nearRepeats.slice(0, GUARANTEED_REPEAT_COUNT),
    ...weekReminders,
    ...nearRepeats.slice(GUARANTEED_REPEAT_COUNT),
    ...laterReminders,
    ...listUpcomingRepeats(reachableGroups.slice(nearGroupCount)),
  ];
  const firstUncovered = rankedAlerts.slice(slotCount).find(({ kind }) => kind === 'reminder');
  return { alerts: rankedAlerts.slice(0, slotCount), firstUncoveredAt: firstUncovered?.at ?? null };
};
