import { isEqual, partition } from 'es-toolkit';

import type {
  DisplayedNotification,
  Notifier,
  ScheduledNotification,
} from '../../shared/services/notifier';
import { QUEUE_EXHAUSTED_ID, SAVE_FAILURE_ID, TEST_REMINDER_ID } from './notificationIds';
import type { DueNotification, NotificationPlan } from './planReminders';

/** These notifications are not derived from the database, so no plan lists them. */
const UNPLANNED_IDS = [SAVE_FAILURE_ID, TEST_REMINDER_ID];

export type NotifierState = {
  scheduled: ScheduledNotification[];
  displayed: DisplayedNotification[];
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

const applyDueNotification = async (
  notifier: Notifier,
  { id, payload, displayPolicy }: DueNotification,
  state: NotifierState,
): Promise<void> => {
  const displayed = findById(state.displayed, id);
  const isAlarmLate = findById(state.scheduled, id) !== undefined;
  if (displayed) {
    if (!isEqual(displayed.payload, payload)) {
      await notifier.updateDisplayed(id, payload);
    }
  } else if (displayPolicy === 'always' || (displayPolicy === 'ifAlarmIsLate' && isAlarmLate)) {
    await notifier.display(id, payload);
  } else if (isAlarmLate) {
    await notifier.cancel(id);
  }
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
  // When the queue gets shorter, its end is marked before any reminder is cancelled. A failure in
  // between then leaves no dose that has neither a reminder nor the queue-exhausted notification.
  const [earlierQueueEnd, otherNotifications] = partition(
    changedNotifications,
    ({ id, at }) =>
      id === QUEUE_EXHAUSTED_ID &&
      !obsoleteIds.includes(id) &&
      at < (findById(state.scheduled, id)?.at ?? Infinity),
  );

  for (const { id, at, payload } of earlierQueueEnd) {
    await notifier.schedule(id, at, payload);
  }
  for (const id of obsoleteIds) {
    await notifier.cancel(id);
  }
  for (const notification of plan.due) {
    await applyDueNotification(notifier, notification, state);
  }
  for (const { id, at, payload } of otherNotifications) {
    await notifier.schedule(id, at, payload);
  }
};
