import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/palette';
import { radii, sizes } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppPressable } from '../primitives/AppPressable';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';

type IconButtonProps = {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
};

export const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  color,
  backgroundColor,
}: IconButtonProps) => {
  const { colors } = useAppTheme();
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, backgroundColor && { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon icon={icon} color={color} />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
