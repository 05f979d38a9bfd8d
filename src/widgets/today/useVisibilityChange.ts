import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { useServices } from '../../shared/services/ServicesContext';

/**
 * Calls `onChange` when the user leaves or returns to the screen or the app. Unlike `useIsFocused`,
 * it does not re-render the screen at each change of tab.
 */
export const useVisibilityChange = (onChange: (isVisible: boolean) => void): void => {
  const { appLifecycle } = useServices();
  const navigation = useAppNavigation();
  const handleChange = useEffectEvent(() =>
    onChange(navigation.isFocused() && appLifecycle.isForeground()),
  );

  useEffect(() => navigation.addListener('focus', () => handleChange()), [navigation]);
  useEffect(() => navigation.addListener('blur', () => handleChange()), [navigation]);
  useEffect(() => appLifecycle.onChange(() => handleChange()), [appLifecycle]);
};
