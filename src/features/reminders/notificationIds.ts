/** The kinds that ask for a dose: when it is due, until it is missed, and on the day after. */
export const REMINDER_KINDS = ['reminder', 'repeat', 'missed'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

export type NotificationKind =
  | ReminderKind
  | 'limit'
  | 'queueExhausted'
  | 'refill'
  | 'review'
  | 'intakeTime'
  | 'saveFailure'
  | 'testReminder';

/** The first of `keys` names the subject: a due instant, a dose or a medication. */
export const createNotificationId = (
  kind: NotificationKind,
  ...keys: (string | number)[]
): string => [kind, ...keys].join(':');

export const getNotificationKind = (id: string): NotificationKind =>
  id.split(':')[0] as NotificationKind;

/** Returns the part of `id` after its kind. */
export const getNotificationKey = (id: string): string => id.slice(id.indexOf(':') + 1);

export const isReminderKind = (kind: NotificationKind): kind is ReminderKind =>
  REMINDER_KINDS.some(reminderKind => reminderKind === kind);
