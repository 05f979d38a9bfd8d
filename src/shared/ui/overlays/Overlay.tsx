import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { fadeIn, fadeOut } from '../../theme/motion';
import { useAppTheme } from '../../theme/useAppTheme';
import { useGuardedPress } from '../primitives/DoubleTapGuard';
import { getCoveredViewProps, OverlayStackContext } from './OverlayHost';
import { useAndroidBack } from './useAndroidBack';

type OverlayProps = {
  /** Called for the backdrop, Android's Back button, VoiceOver's escape and a change of route. */
  onClose: () => void;
  children: ReactNode;
};

/**
 * The modal layer of a sheet or a dialog. `children` render in a portal, which has two effects:
 * of the screen's contexts only navigation reaches them, and props arrive one render late. Keep
 * the state of a text input in a component inside the overlay, or its caret jumps.
 *
 * `children` must have no `entering` animation: in a browser, Reanimated takes its end for the end
 * of the overlay's `exiting` one and removes the overlay twice.
 */
export const Overlay = ({ onClose, children }: OverlayProps) => {
  const { colors } = useAppTheme();
  const navigation = use(NavigationContext);
  const { coveredIds, pushOverlay } = use(OverlayStackContext);
  const id = useId();

  useEffect(() => pushOverlay(id), [id, pushOverlay]);

  // A layout effect runs before the portal mounts `children`, so `autoFocus` in them still works.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useAndroidBack(onClose);

  // A tap on a notification changes the route, and the portal would stay above the new one.
  const handleBlur = useEffectEvent(onClose);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  return (
    <Portal>
      <Animated.View
        {...getCoveredViewProps(coveredIds.includes(id))}
        entering={fadeIn}
        exiting={fadeOut}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={useGuardedPress(onClose)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </Animated.View>
    </Portal>
  );
};
