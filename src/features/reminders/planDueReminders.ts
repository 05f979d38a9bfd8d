import { maxBy, partition } from 'es-toolkit';

import type { LocalNotification } from '../../shared/services/notifier';
import { isSuperseded, type ProjectedDose } from '../doses/dose';
import type { DueNotification } from './applyNotificationPlan';
import { getNotificationKind, type ReminderKind } from './notificationIds';
import { isExpired, type NotifierState } from './notifierState';
import {
  belongsToGroup,
  getFirstAlert,
  isPendingGroup,
  type ReminderGroup,
} from './reminderGroups';
import type { ReminderPayloadBuilder } from './reminderPayloads';

/** Android displays at most 50 notifications of an app, and drops a further one. */
const MAX_MISSED_REMINDER_COUNT = 8;

/** Says how a reminder that has sounded, and is no longer displayed, is displayed again. */
export type RestoreMode = 'none' | 'silent' | 'audible';

type DueOptions = {
  now: number;
  state: NotifierState;
  deliveredDueAtByDoseId: Map<string, number>;
  restoreMode: RestoreMode;
  buildPayload: ReminderPayloadBuilder;
};

const listsDose = (notification: LocalNotification, dose: ProjectedDose): boolean =>
  notification.payload.doseIds.includes(dose.id);

/** Returns the latest displayed notification of `group`, and a later one whose alarm is late. */
const findNotifications = (group: ReminderGroup, { now, state }: DueOptions) => {
  const findLatest = (notifications: LocalNotification[]) =>
    maxBy(
      notifications.filter(({ id }) => belongsToGroup(id, group)),
      ({ at }) => at,
    );
  // After the clock has gone back, a displayed repeat or mention of a miss is scheduled again.
  const displayed = findLatest(
    state.displayed.filter(({ id, at }) => at <= now || getNotificationKind(id) === 'reminder'),
  );
  const scheduled = isPendingGroup(group)
    ? state.scheduled
    : state.scheduled.filter(({ id }) => getNotificationKind(id) !== 'repeat');
  const overdue = findLatest(
    scheduled.filter(({ at }) => at <= now && at > (displayed?.at ?? -Infinity)),
  );
  return { displayed, overdue };
};

const buildNotification = (
  { id, at }: { id: string; at: number },
  doses: ProjectedDose[],
  { buildPayload }: DueOptions,
): LocalNotification => ({
  id,
  at,
  payload: buildPayload(getNotificationKind(id) as ReminderKind, doses),
});

const planPendingGroup = (group: ReminderGroup, options: DueOptions): DueNotification[] => {
  const { deliveredDueAtByDoseId, restoreMode } = options;
  const { displayed, overdue } = findNotifications(group, options);
  const hasUndeliveredReminder = group.doses.some(dose =>
    displayed ? !listsDose(displayed, dose) : deliveredDueAtByDoseId.get(dose.id) !== dose.dueAt,
  );
  const shouldSound =
    hasUndeliveredReminder || overdue !== undefined || (!displayed && restoreMode === 'audible');
  if (!shouldSound && !displayed && restoreMode === 'none') {
    return [];
  }
  const source = overdue ?? displayed ?? getFirstAlert(group);
  return [{ ...buildNotification(source, group.doses, options), shouldSound }];
};

/** The reminder of a missed dose stays displayed. It sounds only if its alarm never fired. */
const planMissedGroup = (group: ReminderGroup, options: DueOptions): DueNotification[] => {
  const { now } = options;
  const { displayed, overdue } = findNotifications(group, options);
  const shouldSound = overdue !== undefined;
  const source = overdue ?? displayed;
  if (!source || isExpired(source, now)) {
    return [];
  }
  const doses = group.doses.filter(
    dose => listsDose(source, dose) && !(shouldSound && isSuperseded(dose, now)),
  );
  return doses.length > 0 ? [{ ...buildNotification(source, doses, options), shouldSound }] : [];
};

/** Returns at most one notification for each of `groups` whose time has come. */
export const planDueReminders = (
  groups: ReminderGroup[],
  options: DueOptions,
): DueNotification[] => {
  const [pendingGroups, missedGroups] = partition(
    groups.filter(({ dueAt }) => dueAt <= options.now),
    isPendingGroup,
  );
  return [
    ...missedGroups
      .flatMap(group => planMissedGroup(group, options))
      .slice(-MAX_MISSED_REMINDER_COUNT),
    ...pendingGroups.flatMap(group => planPendingGroup(group, options)),
  ];
};
