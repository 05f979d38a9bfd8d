import { startTransition, useEffect, useState } from 'react';

import type { TabRoutes } from '../shared/navigation/routes';
import { useIsForeground } from '../shared/services/useIsForeground';

const PRELOAD_ORDER: (keyof TabRoutes)[] = ['Today', 'Medications', 'Journal', 'Insights'];

/**
 * Returns the tabs to render ahead of their first visit: one more each time that the app is idle in
 * the foreground. Each step is a transition, so a tap interrupts it.
 */
export const usePreloadedTabs = (): (keyof TabRoutes)[] => {
  const isForeground = useIsForeground();
  const [count, setCount] = useState(1);

  useEffect(() => {
    if (count >= PRELOAD_ORDER.length || !isForeground) {
      return;
    }
    const callbackId = requestIdleCallback(() => startTransition(() => setCount(count + 1)));
    return () => cancelIdleCallback(callbackId);
  }, [count, isForeground]);

  return PRELOAD_ORDER.slice(0, count);
};
