import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { GradientBackground } from '../../shared/ui/GradientBackground';
import { IconButton } from '../../shared/ui/IconButton';
import { Logo } from '../../shared/ui/Logo';
import { useAndroidBack } from '../../shared/ui/useAndroidBack';
import { DriftingGlows } from './DriftingGlows';

const LARGE_LOGO_SIZE = 80;
const SMALL_LOGO_SIZE = 32;

const WelcomeTitle = () => {
  const { t } = useTranslation('onboarding');
  return (
    <View style={styles.welcome}>
      <View style={styles.logo}>
        <DriftingGlows />
        <View>
          <Logo size={LARGE_LOGO_SIZE} />
        </View>
      </View>
      <AppText role="heading" variant="display" color="onGradient" isCentered>
        {t('appName')}
      </AppText>
      <AppText color="onGradient" isCentered>
        {t('tagline')}
      </AppText>
    </View>
  );
};

type BackBarProps = {
  onBack: () => void;
};

const BackBar = ({ onBack }: BackBarProps) => {
  const { t } = useTranslation(['onboarding', 'common']);
  useAndroidBack(onBack);
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        color="onGradient"
        accessibilityLabel={t('common:back')}
        onPress={onBack}
      />
      <View style={styles.barTitle}>
        <Logo size={SMALL_LOGO_SIZE} />
        <AppText variant="title" color="onGradient">
          {t('appName')}
        </AppText>
      </View>
    </View>
  );
};

type OnboardingHeroProps = {
  /** Collapses the hero to a bar with a Back button. */
  onBack?: () => void;
};

export const OnboardingHero = ({ onBack }: OnboardingHeroProps) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, !onBack && styles.expanded, { paddingTop: insets.top }]}>
      <GradientBackground />
      {onBack ? <BackBar onBack={onBack} /> : <WelcomeTitle />}
    </View>
  );
};

const styles = StyleSheet.create({
  // StepCard covers the bottom padding.
  hero: { justifyContent: 'center', paddingBottom: radii.card, overflow: 'hidden' },
  // Takes nearly all the free height from StepCard, whose flexGrow is 1.
  expanded: { flexGrow: 20 },
  welcome: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  logo: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.sm },
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  barTitle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginRight: sizes.touchTarget,
  },
});
