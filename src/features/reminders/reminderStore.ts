import { union, without } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationAction } from '../../shared/services/notifier';
import type { DoseChange } from '../doses/commands/changeDoses';

export type NotificationSubject =
  /** `intakeTime` offers to correct the time at which the doses were logged as taken. */
  | { kind: 'doses' | 'intakeTime'; doseIds: string[] }
  | { kind: 'refill' | 'limit'; medicationId: string }
  | { kind: 'today' };

export type NotificationResult = { action: NotificationAction; changes: DoseChange[] };

export type ReminderState = {
  /** Doses that Take all or a notification left unlogged until the user answers a question. */
  doseIdsToReview: string[];
  hasSyncFailed: boolean;
  /** The last tap on a notification's body. */
  lastPress: { subject: NotificationSubject; at: number } | null;
  /** The last tap on a notification's button that changed a dose. */
  lastResult: (NotificationResult & { at: number }) | null;
};

/** Passes state from the notification handler and the sync, which run outside React, to screens. */
export type ReminderStore = StoreApi<ReminderState>;

export const createReminderStore = (): ReminderStore =>
  createStore<ReminderState>(() => ({
    doseIdsToReview: [],
    hasSyncFailed: false,
    lastPress: null,
    lastResult: null,
  }));

export const enqueueReviews = (store: ReminderStore, doseIds: string[]): void =>
  store.setState(({ doseIdsToReview }) => ({ doseIdsToReview: union(doseIdsToReview, doseIds) }));

export const dequeueReview = (store: ReminderStore, doseId: string): void =>
  store.setState(({ doseIdsToReview }) => ({ doseIdsToReview: without(doseIdsToReview, doseId) }));
