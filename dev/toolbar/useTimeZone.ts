import { useEffect, useState } from 'react';

import type { PreviewServices } from '../services/previewServices';
import { changeSystemSetting } from './deviceActions';

// The browser has no event for a change of its time zone.
const POLL_INTERVAL_MS = 500;

/** Returns the browser's time zone, and reports its change to the app as a phone would. */
export const useTimeZone = (services: PreviewServices): string => {
  const [timeZone, setTimeZone] = useState(services.clock.getTimeZone);

  useEffect(() => {
    const interval = setInterval(() => {
      const browserTimeZone = services.clock.getTimeZone();
      if (browserTimeZone !== timeZone) {
        changeSystemSetting(services, () => setTimeZone(browserTimeZone));
        void services.notifier.emitSystemEvent('timeZoneChange');
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [services, timeZone]);

  return timeZone;
};
