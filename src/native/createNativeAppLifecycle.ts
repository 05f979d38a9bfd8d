import { AppState } from 'react-native';

import type { AppLifecycle } from '../shared/services/appLifecycle';

// iOS reports `inactive` while the app is still on screen, for example under a permission prompt.
const isForegroundState = (state: string | null | undefined): boolean => state !== 'background';

export const createNativeAppLifecycle = (): AppLifecycle => {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = isForegroundState(AppState.currentState);

  AppState.addEventListener('change', state => {
    if (isForegroundState(state) === isForeground) {
      return;
    }
    isForeground = isForegroundState(state);
    listeners.forEach(listener => listener(isForeground));
  });

  return {
    isForeground: () => isForeground,
    onChange: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
