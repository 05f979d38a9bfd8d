import type { Services } from '../../shared/services/services';
import { getProfile } from './profile';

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

export const completeOnboarding = ({ flagStorage }: Services): Promise<void> =>
  flagStorage.setFlag('isOnboardingComplete', 'true');
