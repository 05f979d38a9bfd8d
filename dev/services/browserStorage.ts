import { clear } from 'idb-keyval';

export const readStoredValue = <Value>(key: string): Value | null =>
  JSON.parse(localStorage.getItem(key) ?? 'null');

export const writeStoredValue = (key: string, value: unknown): void =>
  localStorage.setItem(key, JSON.stringify(value));

/** Deletes everything that the preview has stored and reloads the page. */
export const resetPreview = async (): Promise<void> => {
  await clear();
  // The app can write until the page unloads.
  window.addEventListener('pagehide', () => localStorage.clear());
  location.reload();
};
