import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';
import { buildSamplePayload } from './buildSamplePayload';
import { Logo } from './Logo';

type SampleNotificationProps = {
  showsNames: boolean;
  isSelected: boolean;
  onSelect: () => void;
};

export const SampleNotification = ({
  showsNames,
  isSelected,
  onSelect,
}: SampleNotificationProps) => {
  const { t } = useTranslation('onboarding');
  const { colors } = useAppTheme();
  const { title, body } = buildSamplePayload({ showsNames });
  const backgroundColor = colors.surfaceContainerHigh;
  const borderColor = isSelected ? colors.primary : backgroundColor;

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.notification, { backgroundColor, borderColor }]}
    >
      <View style={styles.header}>
        <Logo size={sizes.smallIcon} color="onSurfaceVariant" />
        <AppText variant="caption" color="onSurfaceVariant" style={styles.caption}>
          {t(showsNames ? 'sample.shown' : 'sample.hidden')}
        </AppText>
        {isSelected && (
          <>
            <Icon icon={Check} color="primary" size={sizes.smallIcon} />
            <AppText variant="label" color="primary">
              {t('sample.selected')}
            </AppText>
          </>
        )}
      </View>
      <AppText variant="name">{title}</AppText>
      <AppText variant="caption">{body}</AppText>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  notification: { padding: spacing.md, borderWidth: 2, borderRadius: radii.surface },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  caption: { flexGrow: 1 },
});
