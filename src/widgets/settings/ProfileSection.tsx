import Cake from 'lucide-react-native/icons/cake';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../features/profile/profile';
import { Card } from '../../shared/ui/Card';
import { BirthYearEditor } from './BirthYearEditor';
import { SheetRow } from './SheetRow';

type ProfileSectionProps = {
  profile: Profile;
};

export const ProfileSection = ({ profile }: ProfileSectionProps) => {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Card variant="list" title={t('profile.title')}>
      <SheetRow
        icon={Cake}
        label={t('birthYear.label')}
        value={profile.birthYear?.toString() ?? t('common:notSet')}
      >
        {closeSheet => <BirthYearEditor initialYear={profile.birthYear} onSaved={closeSheet} />}
      </SheetRow>
    </Card>
  );
};
