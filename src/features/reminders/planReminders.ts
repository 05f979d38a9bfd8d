import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { groupBy, partition, sortBy } from 'es-toolkit';

import type { LocalNotification } from '../../shared/services/notifier';
import { getDueAt, type NamedScheduledDose } from '../doses/dose';
import { compareDoses } from '../doses/doseQueries';
import { getReminderId, getRepeatId, QUEUE_EXHAUSTED_ID } from './notificationIds';
import {
  buildMessagePayload,
  buildReminderPayload,
  type TextSettings,
} from './notificationPayloads';

/** The number of pending notifications that iOS keeps. */
const MAX_SCHEDULED_COUNT = 64;
const MAX_REPEAT_COUNT = 4;
/** One for the queue-exhausted notification and one for a test reminder. */
const RESERVED_SLOT_COUNT = 2;
export const MAX_REMINDER_COUNT = MAX_SCHEDULED_COUNT - MAX_REPEAT_COUNT - RESERVED_SLOT_COUNT;

const REPEAT_DELAY_MS = minutesToMilliseconds(30);

// The reminder of a missed dose is removed before it can be mistaken for the next day's, and
// before Android, which displays at most 50 notifications of an app, would drop a new one.
export const MISSED_REMINDER_LIFETIME_MS = hoursToMilliseconds(12);
const MAX_MISSED_REMINDER_COUNT = 8;

/** A notification whose time has come. While it is displayed, its content is kept up to date. */
export type DueNotification = Omit<LocalNotification, 'at'> & {
  /** Says whether to display the notification when it is not displayed. */
  displayPolicy: 'always' | 'ifAlarmIsLate' | 'never';
};

export type NotificationPlan = {
  due: DueNotification[];
  /** Nearest first. */
  upcoming: LocalNotification[];
};

export type ReminderSettings = TextSettings & { repeatsReminders: boolean };

/** `isUnreminded` marks a missed dose whose alarm has not fired. */
export type ReminderDose = NamedScheduledDose & { isUnreminded?: boolean };

type DoseGroup = {
  kind: 'reminder' | 'repeat';
  id: string;
  at: number;
  doses: ReminderDose[];
};

const groupByDueAt = (doses: ReminderDose[]): DoseGroup[] => {
  const groups = Object.entries(groupBy(doses, getDueAt)).map(([dueAt, groupDoses]): DoseGroup => {
    const at = Number(dueAt);
    return { kind: 'reminder', id: getReminderId(at), at, doses: groupDoses };
  });
  return sortBy(groups, ['at']);
};

const listRepeats = (reminders: DoseGroup[]): DoseGroup[] =>
  reminders
    .map(({ at, doses }): DoseGroup => ({
      kind: 'repeat',
      id: getRepeatId(at),
      at: at + REPEAT_DELAY_MS,
      doses: doses.filter(dose => dose.snoozedUntil === null),
    }))
    .filter(repeat => repeat.doses.length > 0);

const hasPendingDose = (group: DoseGroup): boolean =>
  group.doses.some(dose => dose.state === 'pending');

const getDisplayPolicy = (group: DoseGroup): DueNotification['displayPolicy'] => {
  if (group.kind === 'reminder' && group.doses.some(dose => dose.isUnreminded)) {
    return 'always';
  }
  if (!hasPendingDose(group)) {
    return 'never';
  }
  const wasNeverScheduled =
    group.kind === 'reminder' &&
    group.doses.some(dose => dose.state === 'pending' && dose.notificationId !== group.id);
  return wasNeverScheduled ? 'always' : 'ifAlarmIsLate';
};

const dropOldReminders = (dueReminders: DoseGroup[], now: number): DoseGroup[] => {
  const [pendingReminders, missedReminders] = partition(dueReminders, hasPendingDose);
  const recentMissedReminders = missedReminders
    .filter(reminder => reminder.at > now - MISSED_REMINDER_LIFETIME_MS)
    .slice(-MAX_MISSED_REMINDER_COUNT);
  return sortBy([...recentMissedReminders, ...pendingReminders], ['at']);
};

/** Returns the reminders that the pending and missed `doses` need at `now`. */
export const planReminders = (
  doses: ReminderDose[],
  settings: ReminderSettings,
  now: number,
): NotificationPlan => {
  const isDue = (group: DoseGroup) => group.at <= now;
  const buildPayload = (group: DoseGroup) =>
    buildReminderPayload(group.kind, [...group.doses].sort(compareDoses), settings);

  const [pastReminders, futureReminders] = partition(groupByDueAt(doses), isDue);
  const dueReminders = dropOldReminders(pastReminders, now);
  const queuedReminders = futureReminders.slice(0, MAX_REMINDER_COUNT);
  const repeats = settings.repeatsReminders
    ? listRepeats([...dueReminders, ...queuedReminders])
    : [];
  const [dueRepeats, futureRepeats] = partition(repeats, isDue);
  const queuedRepeats = futureRepeats.filter(hasPendingDose).slice(0, MAX_REPEAT_COUNT);

  const upcoming = [...queuedReminders, ...queuedRepeats].map(group => ({
    id: group.id,
    at: group.at,
    payload: buildPayload(group),
  }));
  const firstUncoveredReminder = futureReminders[MAX_REMINDER_COUNT];
  if (firstUncoveredReminder) {
    upcoming.push({
      id: QUEUE_EXHAUSTED_ID,
      at: firstUncoveredReminder.at,
      payload: buildMessagePayload('queueExhausted'),
    });
  }
  return {
    due: [...dueReminders, ...dueRepeats].map(group => ({
      id: group.id,
      payload: buildPayload(group),
      displayPolicy: getDisplayPolicy(group),
    })),
    upcoming: sortBy(upcoming, ['at']),
  };
};
