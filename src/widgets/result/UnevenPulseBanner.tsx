import { useTranslation } from 'react-i18next';

import { Banner } from '../../shared/ui/feedback/Banner';

export const UnevenPulseBanner = () => {
  const { t } = useTranslation('measure');
  return <Banner tone="warning" title={t('unevenPulse.title')} text={t('unevenPulse.text')} />;
};
