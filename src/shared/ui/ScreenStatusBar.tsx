import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { StatusBar } from 'react-native';

type ScreenStatusBarProps = {
  barStyle: 'light-content' | 'dark-content';
};

const RouteStatusBar = ({ barStyle }: ScreenStatusBarProps) =>
  useIsFocused() && <StatusBar barStyle={barStyle} />;

/** Routes stay mounted behind the focused one, so a route sets `barStyle` only while focused. */
export const ScreenStatusBar = ({ barStyle }: ScreenStatusBarProps) => {
  const isRoute = use(NavigationContext) !== undefined;
  return isRoute ? <RouteStatusBar barStyle={barStyle} /> : <StatusBar barStyle={barStyle} />;
};
