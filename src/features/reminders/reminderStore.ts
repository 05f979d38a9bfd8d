import { union, without } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ReminderState = {
  /** Doses that Take all or a notification left unlogged until the user answers a question. */
  doseIdsToReview: string[];
  hasSyncFailed: boolean;
  /** Increases each time that a notification is used to open the app. */
  notificationPressCount: number;
};

/** Passes state from the notification handler and the sync, which run outside React, to screens. */
export type ReminderStore = StoreApi<ReminderState>;

export const createReminderStore = (): ReminderStore =>
  createStore<ReminderState>(() => ({
    doseIdsToReview: [],
    hasSyncFailed: false,
    notificationPressCount: 0,
  }));

export const enqueueReviews = (store: ReminderStore, doseIds: string[]): void =>
  store.setState(({ doseIdsToReview }) => ({ doseIdsToReview: union(doseIdsToReview, doseIds) }));

export const dequeueReview = (store: ReminderStore, doseId: string): void =>
  store.setState(({ doseIdsToReview }) => ({ doseIdsToReview: without(doseIdsToReview, doseId) }));

/** Calls `listener` each time that a notification is tapped. Returns the unsubscribe function. */
export const subscribeToPresses = (store: ReminderStore, listener: () => void): (() => void) =>
  store.subscribe((state, previousState) => {
    if (state.notificationPressCount > previousState.notificationPressCount) {
      listener();
    }
  });
