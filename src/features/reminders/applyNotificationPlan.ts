import { millisecondsInMinute } from 'date-fns/constants';
import { isEqual, partition, sortBy, takeWhile } from 'es-toolkit';

import type { LocalNotification, Notifier } from '../../shared/services/notifier';
import type { Services } from '../../shared/services/services';
import { findById, type NotifierState } from './notifierState';

/** A notification that must be displayed. With `shouldSound` it is displayed anew. */
export type DueNotification = LocalNotification & { shouldSound: boolean };

export type NotificationPlan = {
  due: DueNotification[];
  /** Nearest first. */
  upcoming: LocalNotification[];
  /** Selects the alarms to renew although they are listed as unchanged. */
  shouldRecreateAlarm?: (id: string) => boolean;
};

type NotifierCall = (notifier: Notifier) => Promise<unknown>;

/** The clock has moved on since the plan was made, because the task was frozen or the clock set. */
export class OutdatedPlanError extends Error {}

const MAX_PLAN_AGE_MS = millisecondsInMinute;

const toCancelCall =
  ({ id }: LocalNotification): NotifierCall =>
  notifier =>
    notifier.cancel(id);

const listDisplayCalls = (due: DueNotification[], displayed: LocalNotification[]) =>
  due.flatMap(({ id, at, payload, shouldSound }): NotifierCall[] => {
    if (shouldSound) {
      return [notifier => notifier.display(id, payload)];
    }
    return isEqual(findById(displayed, id)?.payload, payload)
      ? []
      : [notifier => notifier.displaySilently(id, at, payload)];
  });

/**
 * Orders the changes by time, so that an interrupted sync leaves the near part of the queue right
 * and the far part as it was. A cancellation precedes each addition, so the queue never overflows.
 */
const listQueueCalls = (changed: LocalNotification[], obsolete: LocalNotification[]) => {
  const remaining = sortBy(obsolete, ['at']);
  const calls = changed.flatMap(({ id, at, payload }): NotifierCall[] => {
    const earlierCount = takeWhile(remaining, notification => notification.at <= at).length;
    const cancelled = remaining.splice(0, Math.max(1, earlierCount));
    return [...cancelled.map(toCancelCall), notifier => notifier.schedule(id, at, payload)];
  });
  return [...calls, ...remaining.map(toCancelCall)];
};

const listCalls = (
  { due, upcoming, shouldRecreateAlarm }: NotificationPlan,
  { scheduled, displayed }: NotifierState,
): NotifierCall[] => {
  const obsoleteDisplayed = displayed.filter(({ id }) => !findById(due, id));
  // Removing a displayed notification also removes a scheduled one with its id.
  const remainingScheduled = scheduled.filter(({ id }) => !findById(obsoleteDisplayed, id));
  const changed = upcoming.filter(
    notification =>
      shouldRecreateAlarm?.(notification.id) ||
      !isEqual(findById(remainingScheduled, notification.id), notification),
  );
  const obsolete = remainingScheduled.filter(({ id }) => !findById([...due, ...upcoming], id));
  // The request to open the app moves forward before the reminders behind it lose their slots.
  const [advanced, otherChanged] = partition(
    changed,
    ({ id, at }) => at < (findById(remainingScheduled, id)?.at ?? at),
  );
  return [
    ...listDisplayCalls(due, displayed),
    ...obsoleteDisplayed.map(toCancelCall),
    ...listQueueCalls(advanced, []),
    ...listQueueCalls(otherChanged, obsolete),
  ];
};

/** The permission can return while the app is closed, so the alarms that are still right stay. */
const listCallsWithoutPermission = ({ upcoming }: NotificationPlan, state: NotifierState) =>
  [...state.scheduled, ...state.displayed]
    .filter(notification => !isEqual(findById(upcoming, notification.id), notification))
    .map(toCancelCall);

/** Makes the fewest calls that turn `state` into `plan`, which was made at `now`. */
export const applyNotificationPlan = async (
  { clock, notifier }: Pick<Services, 'clock' | 'notifier'>,
  plan: NotificationPlan,
  { state, now }: { state: NotifierState; now: number },
): Promise<void> => {
  const calls = state.status.isPermissionGranted
    ? listCalls(plan, state)
    : listCallsWithoutPermission(plan, state);
  for (const call of calls) {
    if (Math.abs(clock.getNow() - now) > MAX_PLAN_AGE_MS) {
      throw new OutdatedPlanError(`The plan of ${now} is outdated at ${clock.getNow()}`);
    }
    await call(notifier);
  }
};
