import type { Services } from '../../shared/services/services';
import { getProfile, updateProfile } from './profile';

/** A system backup can restore the flag without the database, so both must agree. */
export const isOnboardingComplete = async ({
  database,
  flagStorage,
}: Services): Promise<boolean> => {
  const { disclaimerAcceptedAt } = await getProfile(database);
  return (
    disclaimerAcceptedAt !== null && (await flagStorage.getFlag('isOnboardingComplete')) !== null
  );
};

export const acceptDisclaimer = (services: Services): Promise<void> =>
  updateProfile(services, { disclaimerAcceptedAt: services.clock.getNow() });

export const completeOnboarding = ({ flagStorage }: Services): Promise<void> =>
  flagStorage.setFlag('isOnboardingComplete', 'true');

/** Requests notifications, then completes onboarding unless exact alarms remain to be allowed. */
export const requestReminders = async (
  services: Services,
): Promise<'completed' | 'needsExactAlarms'> => {
  const isGranted = await services.permissions.requestNotifications();
  const { areExactAlarmsAllowed } = await services.notifier.getStatus();
  if (isGranted && areExactAlarmsAllowed === false) {
    return 'needsExactAlarms';
  }
  await completeOnboarding(services);
  return 'completed';
};

/** Completes onboarding first, because Android can end the process while its page is open. */
export const requestExactAlarms = async (services: Services): Promise<void> => {
  await completeOnboarding(services);
  await services.permissions.openSystemSettings('exactAlarms');
};
