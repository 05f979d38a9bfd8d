import Cake from 'lucide-react-native/icons/cake';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../features/profile/profile';
import { Card } from '../../shared/ui/layout/Card';
import { Divider } from '../../shared/ui/lists/Divider';
import { SheetRow } from '../../shared/ui/lists/SheetRow';
import { BirthYearEditor } from './BirthYearEditor';
import { Disclaimer } from './Disclaimer';
import { LanguageRow } from './LanguageRow';
import { ThemeRow } from './ThemeRow';

type GeneralSectionProps = {
  profile: Profile;
};

export const GeneralSection = ({ profile }: GeneralSectionProps) => {
  const { t } = useTranslation(['settings', 'onboarding', 'common']);
  return (
    <Card variant="list" title={t('general.title')}>
      <SheetRow
        icon={Cake}
        label={t('birthYear.label')}
        value={profile.birthYear?.toString() ?? t('common:notSet')}
      >
        {closeSheet => <BirthYearEditor initialYear={profile.birthYear} onSaved={closeSheet} />}
      </SheetRow>
      <Divider />
      <LanguageRow language={profile.language} />
      <Divider />
      <ThemeRow />
      <Divider />
      <SheetRow
        icon={Info}
        label={t('general.disclaimer')}
        value={t('onboarding:disclaimer.purpose.title')}
      >
        {() => <Disclaimer />}
      </SheetRow>
    </Card>
  );
};
