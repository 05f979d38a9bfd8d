import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { opacities } from '../../theme/tokens';

type AppPressableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A pressable that dims while it is pressed or disabled. Its role defaults to `button`. */
export const AppPressable = ({ style, disabled, ...pressableProps }: AppPressableProps) => (
  <Pressable
    role="button"
    {...pressableProps}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
