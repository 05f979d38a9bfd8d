import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { groupBy, range, sortBy } from 'es-toolkit';

import { getHalfwayAt, getMissedAt, type ProjectedDose } from '../doses/dose';
import {
  createNotificationId,
  getNotificationKey,
  getNotificationKind,
  isReminderKind,
  type ReminderKind,
} from './notificationIds';

/** The doses that are due at one instant. They are all pending or all missed. */
export type ReminderGroup = { dueAt: number; doses: ProjectedDose[] };

/** One notification of a group, before its text is built. */
export type Alert = { id: string; kind: ReminderKind; at: number; doses: ProjectedDose[] };

/** Returns the groups of the unanswered doses of `timeline` in time order. */
export const listReminderGroups = (timeline: ProjectedDose[]): ReminderGroup[] => {
  const doses = timeline.filter(
    ({ isReminded, state }) => isReminded && (state === 'pending' || state === 'missed'),
  );
  const groups = Object.entries(groupBy(doses, dose => dose.dueAt)).map(([dueAt, groupDoses]) => ({
    dueAt: Number(dueAt),
    doses: groupDoses,
  }));
  return sortBy(groups, ['dueAt']);
};

export const isPendingGroup = ({ doses }: ReminderGroup): boolean =>
  doses.some(dose => dose.state === 'pending');

export const belongsToGroup = (id: string, { dueAt }: { dueAt: number }): boolean =>
  isReminderKind(getNotificationKind(id)) && Number.parseInt(getNotificationKey(id), 10) === dueAt;

export const getFirstAlert = ({ dueAt, doses }: ReminderGroup): Alert => ({
  id: createNotificationId('reminder', dueAt),
  kind: 'reminder',
  at: dueAt,
  doses,
});

/** One id allows one scheduled notification, so each repeat has its own. */
export const listRepeats = (group: ReminderGroup, repeatMinutes: number | null): Alert[] => {
  if (repeatMinutes === null || !isPendingGroup(group)) {
    return [];
  }
  const { dueAt, doses } = group;
  const intervalMs = minutesToMilliseconds(repeatMinutes);
  return range(dueAt + intervalMs, getMissedAt(group), intervalMs).map(at => ({
    id: createNotificationId('repeat', dueAt, at),
    kind: 'repeat',
    at,
    doses,
  }));
};

/** Returns the next day's alert for doses less frequent than daily that Today then still lists. */
export const listMissedAlerts = ({ dueAt, doses }: ReminderGroup): Alert[] => {
  const at = addDays(dueAt, 1).getTime();
  const listedDoses = doses.filter(
    dose => dose.usualGapMs > millisecondsInDay && at < getHalfwayAt(dose),
  );
  return listedDoses.length > 0
    ? [{ id: createNotificationId('missed', dueAt), kind: 'missed', at, doses: listedDoses }]
    : [];
};
