import { useTranslation } from 'react-i18next';

import { useProfile } from '../features/profile/useProfile';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { QueryContent } from '../shared/ui/QueryContent';
import { Screen } from '../shared/ui/Screen';
import { DataSection } from '../widgets/data/DataSection';
import { AboutSection } from '../widgets/settings/AboutSection';
import { AppearanceSection } from '../widgets/settings/AppearanceSection';
import { PrivacySection } from '../widgets/settings/PrivacySection';
import { ProfileSection } from '../widgets/settings/ProfileSection';
import { RemindersSection } from '../widgets/settings/RemindersSection';
import { ReminderStatusSection } from '../widgets/settings/ReminderStatusSection';

export const SettingsScreen = () => {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const profileQuery = useProfile();

  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()}>
      <QueryContent query={profileQuery}>
        {profile => (
          <>
            <RemindersSection profile={profile} />
            <ReminderStatusSection />
            <ProfileSection profile={profile} />
            <AppearanceSection />
            <PrivacySection profile={profile} />
            <AboutSection />
            <DataSection />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
