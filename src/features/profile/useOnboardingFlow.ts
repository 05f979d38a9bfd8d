import { useState } from 'react';

import { useCommand } from '../../shared/services/useCommand';
import {
  acceptDisclaimer,
  completeOnboarding,
  requestExactAlarms,
  requestReminders,
} from './onboarding';
import { useBirthYearForm } from './useBirthYearForm';

export type OnboardingStep = 'disclaimer' | 'birthYear' | 'notifications' | 'exactAlarms';

type StepActions = {
  submitStep: () => void;
  isSubmitting: boolean;
  skipStep?: () => void;
  goBack?: () => void;
};

/** Returns the current step of onboarding with the actions that it offers. */
export const useOnboardingFlow = (initialBirthYear: number | null) => {
  const [step, setStep] = useState<OnboardingStep>('disclaimer');
  const acceptCommand = useCommand(acceptDisclaimer, () => setStep('birthYear'));
  const birthYearForm = useBirthYearForm(initialBirthYear, () => setStep('notifications'));
  const remindersCommand = useCommand(requestReminders, result => {
    if (result === 'needsExactAlarms') {
      setStep('exactAlarms');
    }
  });
  const alarmsCommand = useCommand(requestExactAlarms);
  const completeCommand = useCommand(completeOnboarding);

  const actionsByStep: Record<OnboardingStep, StepActions> = {
    disclaimer: { submitStep: acceptCommand.mutate, isSubmitting: acceptCommand.isPending },
    birthYear: {
      submitStep: birthYearForm.submitYear,
      isSubmitting: birthYearForm.isSaving,
      goBack: () => setStep('disclaimer'),
    },
    notifications: {
      submitStep: remindersCommand.mutate,
      isSubmitting: remindersCommand.isPending,
      skipStep: completeCommand.mutate,
      goBack: () => setStep('birthYear'),
    },
    exactAlarms: {
      submitStep: alarmsCommand.mutate,
      isSubmitting: alarmsCommand.isPending,
      skipStep: completeCommand.mutate,
      goBack: () => setStep('notifications'),
    },
  };

  return { step, birthYearForm, ...actionsByStep[step] };
};
