import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { useGuardedPress } from '../primitives/DoubleTapGuard';
import { Icon } from '../primitives/Icon';

const BUTTON_SIZE = 56;

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const ADD_BUTTON_INSET = BUTTON_SIZE + 2 * spacing.lg;

type AddButtonProps = {
  accessibilityLabel: string;
  onPress: () => void;
};

/** Floats over the bottom right corner of its parent. */
export const AddButton = ({ accessibilityLabel, onPress }: AddButtonProps) => {
  const { colors } = useAppTheme();
  return (
    <FAB
      icon={({ size }) => <Icon icon={Plus} color="onPrimary" size={size} />}
      animated={false}
      color={colors.onPrimary}
      customSize={BUTTON_SIZE}
      accessibilityLabel={accessibilityLabel}
      onPress={useGuardedPress(onPress)}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
};

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, borderRadius: radii.full },
});
