import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';

type FieldButtonProps = {
  label: string;
  valueText: string;
  icon: IconComponent;
  onPress: () => void;
};

/** Shows the value of a field inside an `InputFrame` and opens its picker. */
export const FieldButton = ({ label, valueText, icon, onPress }: FieldButtonProps) => {
  const { t } = useTranslation();

  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <AppPressable
      aria-label={t('labelWithValue', { label, value: valueText })}
      onPress={handlePress}
      style={styles.button}
    >
      <AppText style={styles.value}>{valueText}</AppText>
      <Icon icon={icon} color="primary" size={sizes.smallIcon} />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
