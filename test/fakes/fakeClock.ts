import { minBy, noop } from 'es-toolkit';

import type { Clock } from '../../src/shared/services/clock';

type Timer = { at: number; callback: () => void };

export type FakeClock = Clock & {
  /** Moves the clock to `target`. Due timers fire in order, each at its own instant. */
  setNow: (target: number) => void;
  advanceBy: (durationMs: number) => void;
  /** Like `setNow`, but awaits `afterTimer` after each timer, before the clock moves on. */
  stepTo: (target: number, afterTimer: () => Promise<unknown>) => Promise<void>;
};

/** Creates a clock that moves only on request. A timer set in the past fires on the next move. */
export const createFakeClock = (initialNow: number): FakeClock => {
  const timers = new Set<Timer>();
  let now = initialNow;

  /** Returns false when no timer is due at `target`. */
  const fireNextTimer = (target: number): boolean => {
    const timer = minBy([...timers], ({ at }) => at);
    if (!timer || timer.at > target) {
      return false;
    }
    timers.delete(timer);
    now = Math.min(Math.max(now, timer.at), target);
    timer.callback();
    return true;
  };

  const setNow = (target: number) => {
    while (fireNextTimer(target)) {
      // A callback can set a further timer that is also due.
    }
    now = target;
  };

  return {
    getNow: () => now,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    refreshTimeZone: noop,
    setTimer: (at, callback) => {
      const timer = { at, callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    setNow,
    advanceBy: durationMs => setNow(now + durationMs),
    stepTo: async (target, afterTimer) => {
      while (fireNextTimer(target)) {
        await afterTimer();
      }
      now = target;
    },
  };
};
