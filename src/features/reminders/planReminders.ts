import { addDays } from 'date-fns/addDays';
import { partition, range, sortBy } from 'es-toolkit';

import type { LocalNotification } from '../../shared/services/notifier';
import type { DueNotification, NotificationPlan } from './applyNotificationPlan';
import { buildMedicationPayload, buildMessagePayload } from './messagePayloads';
import { MAX_SCHEDULED_COUNT, type NotificationContext } from './notificationContext';
import { createNotificationId } from './notificationIds';
import { canDisplay, findById, isExpired, selectKinds } from './notifierState';
import { planDueReminders, type RestoreMode } from './planDueReminders';
import { planQueue } from './planQueue';
import { listReminderGroups } from './reminderGroups';
import { createReminderPayloadBuilder } from './reminderPayloads';

/** The request to open the app sounds at the first uncovered dose and on the next two days. */
const QUEUE_END_COUNT = 3;
const MAX_LIMIT_REMINDER_COUNT = 8;

/** The notification that gives its slot to a test reminder when the queue is full. */
export const LAST_QUEUE_END_ID = createNotificationId('queueExhausted', QUEUE_END_COUNT - 1);

const planQueueEnd = (firstUncoveredAt: number): LocalNotification[] =>
  range(QUEUE_END_COUNT).map(dayIndex => ({
    id: createNotificationId('queueExhausted', dayIndex),
    at: addDays(firstUncoveredAt, dayIndex).getTime(),
    payload: buildMessagePayload(dayIndex === 0 ? 'queueExhausted' : 'queueStillExhausted'),
  }));

/** Returns the notifications that the user asked for at the time when the limits allow a dose. */
const listLimitReminders = ({ allFacts, now, showsNames }: NotificationContext) => {
  const reminders = allFacts.flatMap(({ medication }): LocalNotification[] => {
    const { id, limitReminderAt: at, status } = medication;
    if (at === null || status === 'archived' || isExpired({ at }, now)) {
      return [];
    }
    const payload = buildMedicationPayload('limit', medication, showsNames);
    return [{ id: createNotificationId('limit', id), at, payload }];
  });
  return sortBy(reminders, ['at']);
};

const planDueLimitReminder = (
  reminder: LocalNotification,
  { state }: NotificationContext,
): DueNotification[] => {
  const isDisplayed = findById(state.displayed, reminder.id) !== undefined;
  const isAlarmLate = findById(state.scheduled, reminder.id) !== undefined;
  return isDisplayed || isAlarmLate ? [{ ...reminder, shouldSound: !isDisplayed }] : [];
};

/** Returns the reminders that must be displayed and scheduled in `context`. It is pure. */
export const planReminders = (
  context: NotificationContext,
  restoreMode: RestoreMode,
): NotificationPlan => {
  const { now, repeatMinutes, showsNames, state, timeline } = context;
  // An alarm on a muted channel would not be heard, so it becomes an ordinary reminder.
  const buildPayload = createReminderPayloadBuilder({
    showsNames,
    allowsAlarms: !state.status.isAlarmMuted,
  });
  const groups = listReminderGroups(timeline);
  const [dueLimits, upcomingLimits] = partition(listLimitReminders(context), ({ at }) => at <= now);

  const queuedLimits = upcomingLimits.slice(0, MAX_LIMIT_REMINDER_COUNT);
  const slotCount = MAX_SCHEDULED_COUNT - QUEUE_END_COUNT - queuedLimits.length;
  const { alerts, firstUncoveredAt } = planQueue(groups, { now, repeatMinutes, slotCount });
  const testReminderCount = selectKinds(state, ['testReminder']).scheduled.length;
  const upcoming = [
    ...queuedLimits,
    ...alerts.map(({ id, at, kind, doses }) => ({ id, at, payload: buildPayload(kind, doses) })),
    ...(firstUncoveredAt === null ? [] : planQueueEnd(firstUncoveredAt)),
  ].slice(0, MAX_SCHEDULED_COUNT - testReminderCount);

  const due = [
    ...dueLimits.flatMap(reminder => planDueLimitReminder(reminder, context)),
    ...planDueReminders(groups, { ...context, restoreMode, buildPayload }),
  ];
  return {
    due: due.filter(({ payload }) => canDisplay(state.status, payload)),
    upcoming: sortBy(upcoming, ['at']),
  };
};
