import { NavigationContext, useFocusEffect } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { StatusBar } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';

type ScreenStatusBarProps = {
  barStyle: 'light-content' | 'dark-content';
};

// On iOS a native stack takes the style from its top screen's options and ignores `StatusBar`.
const RouteStatusBar = ({ barStyle }: ScreenStatusBarProps) => {
  const navigation = useAppNavigation();
  const statusBarStyle = barStyle === 'light-content' ? 'light' : 'dark';

  useFocusEffect(
    useCallback(() => {
      // Only a tab has a parent navigator.
      const stackNavigation = navigation.getParent() ?? navigation;
      stackNavigation.setOptions({ statusBarStyle });
    }, [navigation, statusBarStyle]),
  );

  return null;
};

/** Routes stay mounted behind the focused one, so a route sets `barStyle` only while focused. */
export const ScreenStatusBar = ({ barStyle }: ScreenStatusBarProps) => {
  const isRoute = use(NavigationContext) !== undefined;
  return isRoute ? <RouteStatusBar barStyle={barStyle} /> : <StatusBar barStyle={barStyle} />;
};
