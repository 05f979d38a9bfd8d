import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityProps, type ViewProps } from 'react-native';
import { List } from 'react-native-paper';

import type { ColorName } from '../../theme/palette';
import { spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { useIsLargeText } from '../accessibility/useIsLargeText';
import { useGuardedPress } from '../primitives/DoubleTapGuard';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';

const ROW_HEIGHT = 76;
const UNLIMITED_LINE_COUNT = 0;

export type ListRowProps = AccessibilityProps &
  Pick<ViewProps, 'style' | 'tabIndex'> & {
    label: string;
    labelColor?: ColorName;
    detail?: string;
    /** Hidden at large text sizes, where a long word needs the width. */
    icon?: IconComponent;
    iconColor?: ColorName;
    trailing?: ReactNode;
    onPress: () => void;
  };

export const ListRow = ({
  label,
  labelColor = 'onSurface',
  detail,
  icon,
  iconColor = 'primary',
  trailing,
  onPress,
  style,
  ...props
}: ListRowProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <List.Item
      role="button"
      aria-label={detail ? t('labelWithValue', { label, value: detail }) : label}
      {...props}
      title={label}
      titleNumberOfLines={UNLIMITED_LINE_COUNT}
      titleStyle={[typography.name, { color: colors[labelColor] }]}
      description={detail}
      descriptionNumberOfLines={UNLIMITED_LINE_COUNT}
      descriptionStyle={typography.caption}
      left={() => icon && !isLargeText && <Icon icon={icon} color={iconColor} />}
      right={() => trailing}
      onPress={useGuardedPress(onPress)}
      style={[styles.row, style]}
      containerStyle={styles.container}
      contentStyle={styles.texts}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: ROW_HEIGHT,
    paddingVertical: 0,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xl,
  },
  container: { alignItems: 'center', gap: spacing.lg },
  texts: { paddingLeft: 0 },
});
