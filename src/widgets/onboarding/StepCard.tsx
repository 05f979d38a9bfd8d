import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { OnboardingStep } from '../../features/profile/useOnboardingFlow';
import { fadeIn } from '../../shared/theme/motion';
import { radii, spacing } from '../../shared/theme/tokens';
import { useAnnouncement } from '../../shared/ui/accessibility/useAnnouncement';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';

const STEP_COUNT = 3;

/** Only some phones need `exactAlarms`, so it counts as part of the last step. */
const STEP_NUMBERS: Record<OnboardingStep, number> = {
  disclaimer: 1,
  birthYear: 2,
  notifications: 3,
  exactAlarms: 3,
};

type StepCardProps = {
  step: OnboardingStep;
  children: ReactNode;
};

export const StepCard = ({ step, children }: StepCardProps) => {
  const { t } = useTranslation('onboarding');
  const title = t(`${step}.title`);
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <Animated.View entering={fadeIn} style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="label" color="primary">
            {t('progress', { stepNumber: STEP_NUMBERS[step], stepCount: STEP_COUNT })}
          </AppText>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          {step !== 'disclaimer' && <AppText color="onSurfaceVariant">{t(`${step}.text`)}</AppText>}
        </View>
        {children}
      </Animated.View>
    </Card>
  );
};

const styles = StyleSheet.create({
  // The margins cancel the gaps of Screen, and the top one overlaps the hero by the card's radius.
  card: {
    marginTop: -(spacing.lg + radii.card),
    marginBottom: -spacing.lg,
  },
  content: { gap: spacing.lg },
  heading: { gap: spacing.xs },
});
