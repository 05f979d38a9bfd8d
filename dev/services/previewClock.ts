import type { Clock } from '../../src/shared/services/clock';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { getSettings, updateSettings } from '../previewSettings';

type PreviewClock = Clock & { setNow: (now: number) => void };

const TIMER_RESOLUTION_MS = 250;

/** Creates a clock that runs in real time plus the stored offset. */
export const createPreviewClock = (): PreviewClock => {
  const getNow = () => Date.now() + getSettings().clockOffsetMs;
  const timerClock = createFakeClock(getNow());
  setInterval(() => timerClock.setNow(getNow()), TIMER_RESOLUTION_MS);

  return {
    getNow,
    getTimeZone: timerClock.getTimeZone,
    refreshTimeZone: timerClock.refreshTimeZone,
    setTimer: timerClock.setTimer,
    setNow: now => {
      updateSettings({ clockOffsetMs: now - Date.now() });
      timerClock.setNow(now);
    },
  };
};
