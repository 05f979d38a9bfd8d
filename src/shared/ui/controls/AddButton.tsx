import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { AppPressable } from '../primitives/AppPressable';
import { Icon } from '../primitives/Icon';
import { PrimaryFill } from './PrimaryFill';

const BUTTON_SIZE = 56;

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const ADD_BUTTON_INSET = BUTTON_SIZE + 2 * spacing.lg;

type AddButtonProps = {
  accessibilityLabel: string;
  onPress: () => void;
};

/** Floats over the bottom right corner of its parent. */
export const AddButton = ({ accessibilityLabel, onPress }: AddButtonProps) => (
  <AppPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
    <PrimaryFill />
    <Icon icon={Plus} color="onPrimary" size={BUTTON_SIZE / 2} />
  </AppPressable>
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
