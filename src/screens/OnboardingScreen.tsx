import { useTranslation } from 'react-i18next';

import type { Profile } from '../features/profile/profile';
import { useProfile } from '../features/profile/profileHooks';
import { useOnboardingFlow } from '../features/profile/useOnboardingFlow';
import { Button } from '../shared/ui/controls/Button';
import { QueryContent } from '../shared/ui/feedback/QueryContent';
import { Screen } from '../shared/ui/layout/Screen';
import { BirthYearStep } from '../widgets/onboarding/BirthYearStep';
import { NotificationsStep } from '../widgets/onboarding/NotificationsStep';
import { OnboardingHero } from '../widgets/onboarding/OnboardingHero';
import { StepCard } from '../widgets/onboarding/StepCard';
import { Disclaimer } from '../widgets/settings/Disclaimer';

type OnboardingStepsProps = {
  profile: Profile;
};

const OnboardingSteps = ({ profile }: OnboardingStepsProps) => {
  const { t } = useTranslation('onboarding');
  const { step, birthYearForm, submitStep, isSubmitting, skipStep, goBack } = useOnboardingFlow(
    profile.birthYear,
  );

  // The key resets the scroll offset for each step.
  return (
    <Screen
      key={step}
      header={<OnboardingHero step={step} onBack={goBack} />}
      footer={
        <>
          <Button label={t(`${step}.action`)} isLoading={isSubmitting} onPress={submitStep} />
          {skipStep && <Button variant="text" label={t('notNow')} onPress={skipStep} />}
        </>
      }
    >
      <StepCard step={step}>
        {step === 'disclaimer' && <Disclaimer />}
        {step === 'birthYear' && <BirthYearStep form={birthYearForm} />}
        {step === 'notifications' && <NotificationsStep profile={profile} />}
      </StepCard>
    </Screen>
  );
};

export const OnboardingScreen = () => {
  const profileQuery = useProfile();
  return (
    <QueryContent query={profileQuery} skeleton={null}>
      {profile => <OnboardingSteps profile={profile} />}
    </QueryContent>
  );
};
