import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import type { BirthYearForm } from '../../features/profile/useBirthYearForm';
import { Banner } from '../../shared/ui/feedback/Banner';
import { BirthYearField } from '../settings/BirthYearField';

type BirthYearStepProps = {
  form: BirthYearForm;
};

export const BirthYearStep = ({ form }: BirthYearStepProps) => {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <BirthYearField form={form} />
      <Banner
        tone="primary"
        icon={Smartphone}
        title={t('birthYear.restoreTitle')}
        text={t('birthYear.restoreText')}
      />
    </>
  );
};
