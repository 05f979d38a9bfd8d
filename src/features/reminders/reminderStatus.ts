import { addSeconds } from 'date-fns/addSeconds';
import { maxBy } from 'es-toolkit';

import type { NotifierResult, NotifierStatus } from '../../shared/services/notifier';
import type { SystemSettingsPage } from '../../shared/services/permissions';
import type { Services } from '../../shared/services/services';
import { listMedications } from '../medications/medicationQueries';
import { buildMessagePayload } from './messagePayloads';
import { createNotificationId, getNotificationKind } from './notificationIds';
import { LAST_QUEUE_END_ID } from './planReminders';

/** Leaves the user time to lock the screen. */
export const TEST_REMINDER_DELAY_SECONDS = 5;

export type ReminderStatus = NotifierStatus & {
  /** The time of the last scheduled dose reminder, or null when there is none. */
  scheduledUntil: number | null;
  /** True when a medication is set to ring as an alarm and cannot. */
  hasMutedAlarm: boolean;
};

/** The system pages that fix a problem of the reminders, which is named after its page. */
export type ReminderProblem = Exclude<SystemSettingsPage, 'app' | 'batteryOptimization'>;

const hasAlarmMedication = async (services: Services): Promise<boolean> =>
  (await listMedications(services)).some(
    ({ ringsAsAlarm, status }) => ringsAsAlarm && status === 'active',
  );

export const getReminderStatus = async (services: Services): Promise<ReminderStatus> => {
  const status = await services.notifier.getStatus();
  const scheduled = await services.notifier.listScheduled();
  const reminders = scheduled.filter(({ id }) => getNotificationKind(id) === 'reminder');
  return {
    ...status,
    scheduledUntil: maxBy(reminders, ({ at }) => at)?.at ?? null,
    hasMutedAlarm: status.isAlarmMuted && (await hasAlarmMedication(services)),
  };
};

/** Returns the most serious problem in `status`, or null for none. */
export const findReminderProblem = (status: ReminderStatus): ReminderProblem | null => {
  const checks: [ReminderProblem, boolean][] = [
    ['notifications', !status.isPermissionGranted],
    ['reminderChannel', status.isChannelBlocked],
    ['reminderSound', status.isMuted],
    ['alarmChannel', status.hasMutedAlarm],
    ['exactAlarms', status.areExactAlarmsAllowed === false],
  ];
  return checks.find(([, hasProblem]) => hasProblem)?.[0] ?? null;
};

/** Opens a system page, unless a request for the missing notification permission succeeds. */
export const openReminderSettings = async (
  { notifier, permissions }: Services,
  page: SystemSettingsPage,
): Promise<void> => {
  // iOS has no notification page for an app until that app has requested the permission.
  const needsPermission =
    page === 'notifications' && !(await notifier.getStatus()).isPermissionGranted;
  if (needsPermission && (await permissions.requestNotifications())) {
    return;
  }
  await permissions.openSystemSettings(page);
};

/** Schedules a notification through the same alarm path as a real reminder. */
export const sendTestReminder = async (
  { clock, notifier }: Services,
  { isAlarm } = { isAlarm: false },
): Promise<NotifierResult> => {
  const id = createNotificationId('testReminder');
  const at = addSeconds(clock.getNow(), TEST_REMINDER_DELAY_SECONDS).getTime();
  const payload = { ...buildMessagePayload(isAlarm ? 'testAlarm' : 'testReminder'), isAlarm };
  await notifier.cancel(LAST_QUEUE_END_ID);
  return notifier.schedule(id, at, payload);
};
