import { clamp } from 'es-toolkit';
import { getTimeZone } from 'react-native-localize';

import type { Clock } from '../shared/services/clock';

// setTimeout counts elapsed time. Reading the clock at this interval follows its adjustments.
const MAX_TIMEOUT_MS = 60_000;

const setTimer: Clock['setTimer'] = (at, callback) => {
  let timeout: ReturnType<typeof setTimeout>;
  const startTimeout = () => {
    timeout = setTimeout(
      () => (Date.now() >= at ? callback() : startTimeout()),
      clamp(at - Date.now(), 0, MAX_TIMEOUT_MS),
    );
  };
  startTimeout();
  return () => clearTimeout(timeout);
};

export const createNativeClock = (): Clock => {
  // In Hermes, Date keeps the zone that it first read until the runtime restarts.
  const startupTimeZone = getTimeZone();
  return { getNow: () => Date.now(), getTimeZone: () => startupTimeZone, setTimer };
};
