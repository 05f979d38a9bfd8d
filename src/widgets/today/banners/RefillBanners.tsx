import PillBottle from 'lucide-react-native/icons/pill-bottle';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '../../../features/medications/amounts';
import { formatMedicationLabel, type Medication } from '../../../features/medications/medication';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { CollapsibleBanner } from './CollapsibleBanner';

/** More banners than this would push the later doses off the screen. */
const MAX_BANNER_COUNT = 2;

type RefillBannersProps = {
  medications: Medication[];
  isCollapsed: boolean;
  onRefill: (medicationId: string) => void;
};

export const RefillBanners = ({ medications, isCollapsed, onRefill }: RefillBannersProps) => {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const bannerProps = { tone: 'warning', icon: PillBottle, isCollapsed } as const;

  if (medications.length > MAX_BANNER_COUNT) {
    return (
      <CollapsibleBanner
        {...bannerProps}
        title={t('banners.manyRefillsTitle', { count: medications.length })}
        text={t('banners.manyRefillsText')}
        action={{
          label: t('banners.manyRefillsAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Medications' }),
        }}
      />
    );
  }
  return medications.map(({ id, stockCount, doseUnit, ...medication }) => {
    const name = formatMedicationLabel(medication.name, medication.strength);
    return (
      <CollapsibleBanner
        key={id}
        {...bannerProps}
        title={t('banners.refillTitle', { name })}
        text={t('banners.refillText', { amount: formatAmount(stockCount ?? 0, doseUnit) })}
        action={{
          label: t('banners.refillAction'),
          accessibilityLabel: t('banners.refillActionLabel', { name }),
          onPress: () => onRefill(id),
        }}
      />
    );
  });
};
