import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/palette';
import { spacing } from '../../theme/tokens';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';

const ROW_HEIGHT = 76;

type SettingRowLayoutProps = ComponentProps<typeof AppPressable> & {
  label: string;
  detail?: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  trailing: ReactNode;
};

export const SettingRowLayout = ({
  label,
  detail,
  icon,
  iconColor = 'primary',
  trailing,
  ...pressableProps
}: SettingRowLayoutProps) => (
  <AppPressable {...pressableProps} style={styles.row}>
    {icon && <Icon icon={icon} color={iconColor} />}
    <View style={styles.texts}>
      <AppText variant="name">{label}</AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {detail}
        </AppText>
      )}
    </View>
    {trailing}
  </AppPressable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
