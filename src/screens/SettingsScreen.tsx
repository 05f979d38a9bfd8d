import { useTranslation } from 'react-i18next';

import { useProfile } from '../features/profile/profileHooks';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { QueryContent } from '../shared/ui/feedback/QueryContent';
import { Screen } from '../shared/ui/layout/Screen';
import { DataSection } from '../widgets/data/DataSection';
import { GeneralSection } from '../widgets/settings/GeneralSection';
import { PrivacySection } from '../widgets/settings/PrivacySection';
import { RemindersSection } from '../widgets/settings/RemindersSection';
import { ReminderStatusSection } from '../widgets/settings/ReminderStatusSection';

export const SettingsScreen = () => {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const profileQuery = useProfile();

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <QueryContent query={profileQuery}>
        {profile => (
          <>
            <GeneralSection profile={profile} />
            <RemindersSection profile={profile} />
            <ReminderStatusSection />
            <PrivacySection profile={profile} />
            <DataSection />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
