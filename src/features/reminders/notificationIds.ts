export const QUEUE_EXHAUSTED_ID = 'queueExhausted';
export const SAVE_FAILURE_ID = 'saveFailure';
export const TEST_REMINDER_ID = 'testReminder';

export const getReminderId = (dueAt: number): string => `reminder:${dueAt}`;

/** Returns true for the first reminder of a dose or a snooze, and false for its repeat. */
export const isReminder = ({ id, at }: { id: string; at: number }): boolean =>
  id === getReminderId(at);

export const getRepeatId = (scheduledAt: number): string => `repeat:${scheduledAt}`;

export const getReviewId = (doseId: string): string => `review:${doseId}`;

export const getRefillId = (medicationId: string): string => `refill:${medicationId}`;

export const getNotificationKind = (id: string): string | undefined => id.split(':')[0];
