import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Cake from 'lucide-react-native/icons/cake';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { OnboardingStep } from '../../features/profile/useOnboardingFlow';
import { radii, sizes, spacing } from '../../shared/theme/tokens';
import { IconButton } from '../../shared/ui/controls/IconButton';
import { GradientBackground } from '../../shared/ui/layout/GradientBackground';
import { useAndroidBack } from '../../shared/ui/overlays/useAndroidBack';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';
import { AnimatedBackground } from './AnimatedBackground';
import { Logo } from './Logo';

const LOGO_SIZE = 72;

const STEP_ICONS = { birthYear: Cake, notifications: BellRing, exactAlarms: AlarmClock };

type BackButtonProps = {
  onBack: () => void;
};

const BackButton = ({ onBack }: BackButtonProps) => {
  const { t } = useTranslation();
  useAndroidBack(onBack);
  return (
    <View style={styles.backButton}>
      <IconButton
        icon={ChevronLeft}
        color="onGradient"
        backgroundColor="gradientOverlay"
        accessibilityLabel={t('back')}
        onPress={onBack}
      />
    </View>
  );
};

type OnboardingHeroProps = {
  step: OnboardingStep;
  onBack?: () => void;
};

/** Fills the height that `StepCard` leaves free. */
export const OnboardingHero = ({ step, onBack }: OnboardingHeroProps) => {
  const { t } = useTranslation('onboarding');
  const insets = useSafeAreaInsets();
  const isFirstStep = step === 'disclaimer';

  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <GradientBackground />
      <View style={styles.content}>
        <View style={styles.illustration}>
          <AnimatedBackground />
          <View>
            {isFirstStep ? (
              <Logo size={LOGO_SIZE} />
            ) : (
              <Icon icon={STEP_ICONS[step]} color="onGradient" size={sizes.largeIcon} />
            )}
          </View>
        </View>
        {isFirstStep && (
          <>
            <AppText role="heading" variant="display" color="onGradient" isCentered>
              {t('appName')}
            </AppText>
            <AppText color="onGradient" isCentered>
              {t('tagline')}
            </AppText>
          </>
        )}
        {onBack && <BackButton onBack={onBack} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // StepCard covers the bottom padding.
  hero: { flexGrow: 1, paddingBottom: radii.card, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  backButton: { position: 'absolute', top: spacing.md, left: spacing.md },
});
