import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of Android's default Back action while the component is mounted. */
export const useAndroidBack = (onBack: () => void): void => {
  const handleBack = useEffectEvent(onBack);

  // The newest listener runs first, so subscribing once gives priority to the last one mounted.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
};
