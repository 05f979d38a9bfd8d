import { isEqual, without } from 'es-toolkit';

import type { LocalNotification, Notifier } from '../../shared/services/notifier';
import {
  isReminder,
  QUEUE_EXHAUSTED_ID,
  SAVE_FAILURE_ID,
  TEST_REMINDER_ID,
} from './notificationIds';
import { buildMessagePayload } from './notificationPayloads';
import type { DueNotification, NotificationPlan } from './planReminders';

/** These notifications are not derived from the database, so no plan lists them. */
const UNPLANNED_IDS = [SAVE_FAILURE_ID, TEST_REMINDER_ID];

export type NotifierState = {
  scheduled: LocalNotification[];
  displayed: LocalNotification[];
};

const findById = <Item extends { id: string }>(items: Item[], id: string): Item | undefined =>
  items.find(item => item.id === id);

const listObsoleteIds = (
  { due, upcoming }: NotificationPlan,
  { scheduled, displayed }: NotifierState,
): string[] =>
  [
    ...scheduled.filter(({ id }) => !findById(upcoming, id) && !findById(due, id)),
    ...displayed.filter(({ id }) => !findById(due, id)),
  ]
    .map(({ id }) => id)
    .filter(id => !UNPLANNED_IDS.includes(id));

/** Cancels the notifications that differ from `plan`, and creates none. */
export const cancelOutdatedNotifications = async (
  notifier: Notifier,
  plan: NotificationPlan,
  state: NotifierState,
): Promise<void> => {
  const planned = [...plan.due, ...plan.upcoming];
  for (const { id, payload } of [...state.scheduled, ...state.displayed]) {
    if (!isEqual(findById(planned, id)?.payload, payload)) {
      await notifier.cancel(id);
    }
  }
};

const applyDueNotification = async (
  notifier: Notifier,
  { id, payload, displayPolicy }: DueNotification,
  state: NotifierState,
): Promise<void> => {
  const displayed = findById(state.displayed, id);
  const isAlarmLate = findById(state.scheduled, id) !== undefined;
  if (displayed) {
    if (!isEqual(displayed.payload, payload)) {
      await notifier.displaySilently(id, displayed.at, payload);
    }
  } else if (displayPolicy === 'always' || (displayPolicy === 'ifAlarmIsLate' && isAlarmLate)) {
    await notifier.display(id, payload);
  } else if (isAlarmLate) {
    await notifier.cancel(id);
  }
};

/** Schedules the queue-exhausted notification for `at`, or cancels it when `at` is `Infinity`. */
const moveQueueEnd = (notifier: Notifier, at: number): Promise<unknown> =>
  at === Infinity
    ? notifier.cancel(QUEUE_EXHAUSTED_ID)
    : notifier.schedule(QUEUE_EXHAUSTED_ID, at, buildMessagePayload('queueExhausted'));

/**
 * Moves the queue-exhausted notification to the first changed reminder, and returns its time. A
 * failure or a crash during the changes then leaves no dose without a reminder or that notification.
 */
const endQueueBeforeChanges = async (
  notifier: Notifier,
  {
    changedNotifications,
    state,
    recreatesAlarms,
  }: {
    changedNotifications: LocalNotification[];
    state: NotifierState;
    recreatesAlarms: boolean;
  },
): Promise<number> => {
  let queueEndAt = findById(state.scheduled, QUEUE_EXHAUSTED_ID)?.at ?? Infinity;
  if (findById(state.displayed, QUEUE_EXHAUSTED_ID)) {
    await notifier.cancel(QUEUE_EXHAUSTED_ID);
    queueEndAt = Infinity;
  }
  const firstChange = changedNotifications.find(
    notification => isReminder(notification) || notification.id === QUEUE_EXHAUSTED_ID,
  );
  if (firstChange && (recreatesAlarms || firstChange.at < queueEndAt)) {
    await moveQueueEnd(notifier, firstChange.at);
    return firstChange.at;
  }
  return queueEndAt;
};

/** Makes the calls that turn `state` into `plan`. `recreatesAlarms` also renews unchanged alarms. */
export const applyNotificationPlan = async (
  notifier: Notifier,
  {
    plan,
    state,
    recreatesAlarms,
  }: { plan: NotificationPlan; state: NotifierState; recreatesAlarms: boolean },
): Promise<void> => {
  const obsoleteIds = listObsoleteIds(plan, state);
  const changedNotifications = plan.upcoming.filter(
    notification =>
      recreatesAlarms ||
      obsoleteIds.includes(notification.id) ||
      !isEqual(findById(state.scheduled, notification.id), notification),
  );

  const queueEndAt = await endQueueBeforeChanges(notifier, {
    changedNotifications,
    state,
    recreatesAlarms,
  });
  for (const notification of plan.due) {
    await applyDueNotification(notifier, notification, state);
  }
  for (const id of without(obsoleteIds, QUEUE_EXHAUSTED_ID)) {
    await notifier.cancel(id);
  }
  for (const { id, at, payload } of changedNotifications) {
    if (id !== QUEUE_EXHAUSTED_ID) {
      await notifier.schedule(id, at, payload);
    }
  }

  const plannedEndAt = findById(plan.upcoming, QUEUE_EXHAUSTED_ID)?.at ?? Infinity;
  if (plannedEndAt !== queueEndAt) {
    await moveQueueEnd(notifier, plannedEndAt);
  }
};
