import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';

type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  text?: string;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
};

export const EmptyState = ({ icon, title, text, action }: EmptyStateProps) => {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
        <Icon icon={icon} color="primary" size={sizes.largeIcon} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {text !== undefined && (
        <AppText color="onSurfaceVariant" isCentered>
          {text}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  iconCircle: { marginBottom: spacing.sm, padding: spacing.xl, borderRadius: radii.full },
  action: { marginTop: spacing.md },
});
