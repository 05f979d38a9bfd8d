import { AppState } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import RNRestart from 'react-native-restart';

import type { AppLifecycle } from '../shared/services/appLifecycle';
import type { Clock } from '../shared/services/clock';

// iOS reports `inactive` while the app is still on screen, for example under a permission prompt.
const isForegroundState = (state: string | null | undefined): boolean => state !== 'background';

/**
 * When the app resumes in another time zone, it restarts the JavaScript runtime instead of calling
 * the listeners, because only a new runtime makes `Date` use that zone.
 */
export const createNativeAppLifecycle = (clock: Clock): AppLifecycle => {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = isForegroundState(AppState.currentState);

  AppState.addEventListener('change', state => {
    if (isForegroundState(state) === isForeground) {
      return;
    }
    isForeground = isForegroundState(state);
    if (isForeground && getTimeZone() !== clock.getTimeZone()) {
      RNRestart.restart();
      return;
    }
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
