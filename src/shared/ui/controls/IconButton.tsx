import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import type { ColorName } from '../../theme/palette';
import { radii, sizes } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { useGuardedPress } from '../primitives/DoubleTapGuard';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';

type IconButtonProps = {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  /** Accepts both taps of a double tap, as the arrow of a pager must. */
  isRepeatable?: boolean;
};

export const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  color,
  backgroundColor,
  isRepeatable,
}: IconButtonProps) => {
  const { colors } = useAppTheme();
  const handleGuardedPress = useGuardedPress(onPress);
  return (
    <PaperIconButton
      icon={() => <Icon icon={icon} color={color} />}
      iconColor={color && colors[color]}
      containerColor={backgroundColor && colors[backgroundColor]}
      accessibilityLabel={accessibilityLabel}
      onPress={isRepeatable ? () => onPress() : handleGuardedPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: 0,
    borderRadius: radii.full,
  },
});
