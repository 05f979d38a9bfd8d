import PillBottle from 'lucide-react-native/icons/pill-bottle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '../../features/medications/amounts';
import type { Medication } from '../../features/medications/medication';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { Banner } from '../../shared/ui/feedback/Banner';
import { RefillDialog } from '../medications/RefillDialog';

/** More banners than this would push the doses off the screen. */
const MAX_BANNER_COUNT = 2;

type RefillBannersProps = {
  medications: Medication[];
};

export const RefillBanners = ({ medications }: RefillBannersProps) => {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const [refilledMedication, setRefilledMedication] = useState<Medication | null>(null);

  if (medications.length > MAX_BANNER_COUNT) {
    return (
      <Banner
        tone="warning"
        icon={PillBottle}
        title={t('banners.manyRefillsTitle', { count: medications.length })}
        text={t('banners.manyRefillsText')}
        action={{
          label: t('banners.manyRefillsAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Medications' }),
        }}
      />
    );
  }
  return (
    <>
      {medications.map(medication => (
        <Banner
          key={medication.id}
          tone="warning"
          icon={PillBottle}
          title={t('banners.refillTitle', { name: medication.name })}
          text={t('banners.refillText', {
            amount: formatAmount(medication.stockCount ?? 0, medication.doseUnit),
          })}
          action={{
            label: t('banners.refillAction'),
            accessibilityLabel: t('banners.refillActionLabel', { name: medication.name }),
            onPress: () => setRefilledMedication(medication),
          }}
        />
      ))}
      {refilledMedication && (
        <RefillDialog medication={refilledMedication} onClose={() => setRefilledMedication(null)} />
      )}
    </>
  );
};
