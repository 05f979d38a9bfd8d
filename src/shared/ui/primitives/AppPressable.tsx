import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { opacities } from '../../theme/tokens';
import { useGuardedPress } from './DoubleTapGuard';

type AppPressableProps = Omit<PressableProps, 'style' | 'onPress'> &
  Pick<ViewProps, 'style'> & {
    onPress: () => void;
    /** Leaves the next tap possible at once, for a press that moves nothing. */
    isRepeatable?: boolean;
  };

/** A pressable that dims while it is pressed or disabled. Its role defaults to `button`. */
export const AppPressable = ({
  style,
  disabled,
  onPress,
  isRepeatable,
  ...props
}: AppPressableProps) => {
  const handleGuardedPress = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={isRepeatable ? () => onPress() : handleGuardedPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
