import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Card } from '../../shared/ui/Card';
import { Disclaimer } from './Disclaimer';
import { SheetRow } from './SheetRow';

export const AboutSection = () => {
  const { t } = useTranslation(['settings', 'onboarding']);
  return (
    <Card variant="list" title={t('about.title')}>
      <SheetRow
        icon={Info}
        label={t('about.disclaimer')}
        value={t('onboarding:disclaimer.purpose.title')}
      >
        {() => <Disclaimer />}
      </SheetRow>
    </Card>
  );
};
