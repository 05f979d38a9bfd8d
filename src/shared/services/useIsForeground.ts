import { useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';

export const useIsForeground = (): boolean => {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(appLifecycle.onChange, appLifecycle.isForeground);
};
