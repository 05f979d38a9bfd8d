import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Settings from 'lucide-react-native/icons/settings';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStreak } from '../../../features/insights/insightsHooks';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { useIsLargeText } from '../../../shared/ui/accessibility/useIsLargeText';
import { Button } from '../../../shared/ui/controls/Button';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { Icon } from '../../../shared/ui/primitives/Icon';
import { HeaderIconButton, HeaderRow } from './headerParts';

export const TodayToolbar = memo(() => {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { data: streak } = useStreak();
  const measureProps = {
    icon: HeartPulse,
    accessibilityLabel: t('measureLabel'),
    onPress: () => navigation.navigate('Measure'),
  };

  return (
    <HeaderRow>
      <View style={styles.streak}>
        <Icon icon={Flame} color="onGradient" size={sizes.smallIcon} />
        <AppText variant="label" color="onGradient" style={styles.streakText}>
          {streak && t('streak', { count: streak.current })}
        </AppText>
      </View>
      {isLargeText ? (
        <HeaderIconButton {...measureProps} />
      ) : (
        <Button {...measureProps} variant="onGradient" isCompact label={t('measure')} />
      )}
      <HeaderIconButton
        icon={Settings}
        accessibilityLabel={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderRow>
  );
});

const styles = StyleSheet.create({
  streak: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  streakText: { flex: 1 },
});
