import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { opacities } from '../../theme/tokens';
import { useGuardedPress } from './DoubleTapGuard';

type AppPressableProps = Omit<PressableProps, 'style' | 'onPress'> &
  Pick<ViewProps, 'style'> & { onPress: () => void };

/** A pressable that dims while it is pressed or disabled. Its role defaults to `button`. */
export const AppPressable = ({ style, disabled, onPress, ...props }: AppPressableProps) => (
  <Pressable
    role="button"
    {...props}
    disabled={disabled}
    onPress={useGuardedPress(onPress)}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
