import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStreak } from '../../features/insights/insightsHooks';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/controls/Button';
import { IconButton } from '../../shared/ui/controls/IconButton';
import { GradientHeader } from '../../shared/ui/layout/GradientHeader';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';

type TodayHeaderProps = {
  children: ReactNode;
};

export const TodayHeader = ({ children }: TodayHeaderProps) => {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const { data: streak } = useStreak();

  return (
    <GradientHeader>
      <WrappingRow>
        <View style={styles.streak}>
          <Icon icon={Flame} color="onGradient" />
          <AppText variant="name" color="onGradient" style={styles.streakText}>
            {streak && t('streak', { count: streak.current })}
          </AppText>
        </View>
        <Button
          variant="onGradient"
          isCompact
          icon={HeartPulse}
          label={t('measure')}
          accessibilityLabel={t('measureLabel')}
          onPress={() => navigation.navigate('Measure')}
        />
        <IconButton
          icon={Settings}
          color="onGradient"
          backgroundColor="gradientOverlay"
          accessibilityLabel={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </WrappingRow>
      {children}
    </GradientHeader>
  );
};

const styles = StyleSheet.create({
  streak: {
    flexGrow: 1,
    flexBasis: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  streakText: { flex: 1 },
});
