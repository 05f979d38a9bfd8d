import { noop } from 'es-toolkit';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewInstance } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 500;
/** How far the second tap of a double tap can be from the first, on each axis. */
const MAX_TAP_OFFSET = 32;

const GuardPressContext = createContext<(event?: GestureResponderEvent) => void>(noop);

/** Returns a press handler that turns the `DoubleTapGuard` on and calls `onPress`. */
export const useGuardedPress = (onPress: () => void) => {
  const guardPress = use(GuardPressContext);
  return (event?: GestureResponderEvent) => {
    guardPress(event);
    onPress();
  };
};

type DoubleTapGuardProps = {
  children: ReactNode;
};

/**
 * Briefly covers the point of each press, above every screen and overlay, so that the second tap of
 * a double tap cannot press whatever the first one has put there.
 */
export const DoubleTapGuard = ({ children }: DoubleTapGuardProps) => {
  const rootRef = useRef<ViewInstance>(null);
  const [coverPosition, setCoverPosition] = useState<{ left: number; top: number } | null>(null);

  const guardPress = useCallback((event?: GestureResponderEvent) => {
    // A press by a screen reader or a keyboard has no point.
    if (!event?.nativeEvent?.pageX || !rootRef.current) {
      return;
    }
    const { left, top } = rootRef.current.getBoundingClientRect();
    setCoverPosition({
      left: event.nativeEvent.pageX - left - MAX_TAP_OFFSET,
      top: event.nativeEvent.pageY - top - MAX_TAP_OFFSET,
    });
  }, []);

  useEffect(() => {
    if (coverPosition === null) {
      return;
    }
    const timeoutId = setTimeout(() => setCoverPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [coverPosition]);

  return (
    <View ref={rootRef} style={styles.root}>
      <GuardPressContext value={guardPress}>{children}</GuardPressContext>
      {coverPosition && <View collapsable={false} style={[styles.cover, coverPosition]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
  cover: { position: 'absolute', width: 2 * MAX_TAP_OFFSET, height: 2 * MAX_TAP_OFFSET },
});
