import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns the `enabled` option for a query that no command may wait for while its screen is hidden.
 * A hidden screen loads it once, and refetches it on becoming visible if a sync has invalidated it.
 * Unlike `useIsFocused`, this does not re-render the screen at each change of tab.
 */
export const useEnabledWhileVisible = () => {
  const { appLifecycle } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        void queryClient.refetchQueries(
          { type: 'active', predicate: ({ state }) => state.isInvalidated },
          { cancelRefetch: false },
        );
      }),
    [navigation, queryClient],
  );

  return ({ state }: { state: { data: unknown } }): boolean =>
    state.data === undefined || (navigation.isFocused() && appLifecycle.isForeground());
};
