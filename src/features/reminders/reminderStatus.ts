import { addSeconds } from 'date-fns/addSeconds';
import { maxBy } from 'es-toolkit';

import type { NotifierResult, NotifierStatus } from '../../shared/services/notifier';
import type { Services } from '../../shared/services/services';
import { isReminder, TEST_REMINDER_ID } from './notificationIds';
import { buildMessagePayload } from './notificationPayloads';

/** Leaves the user time to lock the screen. */
export const TEST_REMINDER_DELAY_SECONDS = 5;

export type ReminderStatus = NotifierStatus & {
  /** The time of the last scheduled dose reminder, or null when there is none. */
  scheduledUntil: number | null;
};

export const getReminderStatus = async ({ notifier }: Services): Promise<ReminderStatus> => {
  const scheduled = await notifier.listScheduled();
  const reminders = scheduled.filter(isReminder);
  return {
    ...(await notifier.getStatus()),
    scheduledUntil: maxBy(reminders, ({ at }) => at)?.at ?? null,
  };
};

/** Schedules a notification through the same alarm path as a real reminder. */
export const sendTestReminder = ({ clock, notifier }: Services): Promise<NotifierResult> =>
  notifier.schedule(
    TEST_REMINDER_ID,
    addSeconds(clock.getNow(), TEST_REMINDER_DELAY_SECONDS).getTime(),
    buildMessagePayload('testReminder'),
  );
