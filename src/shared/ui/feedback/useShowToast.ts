import { createContext, use } from 'react';

import type { Tone } from '../../theme/tones';

export type ToastOptions = {
  message: string;
  /** Defaults to `success`. */
  tone?: Tone;
  onUndo?: () => void;
};

type ShowToast = (options: ToastOptions) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export const useShowToast = (): ShowToast => {
  const showToast = use(ShowToastContext);
  if (showToast === null) {
    throw new Error('useShowToast requires a UiProvider');
  }
  return showToast;
};
