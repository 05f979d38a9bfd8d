import { useTranslation } from 'react-i18next';

import { getStressLevel } from '../../features/heartRate/stressLevel';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';
import { MetricValue } from './MetricValue';

type VariabilityCardProps = {
  rmssdMs: number | null;
};

export const VariabilityCard = ({ rmssdMs }: VariabilityCardProps) => {
  const { t } = useTranslation('measure');
  return (
    <Card title={t('variability.title')}>
      {rmssdMs === null ? (
        <AppText color="onSurfaceVariant">{t('variability.unavailable')}</AppText>
      ) : (
        <>
          <MetricValue
            value={t('variability.value', { rmssd: Math.round(rmssdMs) })}
            label={t(`variability.stress.${getStressLevel(rmssdMs)}`)}
          />
          <AppText variant="caption" color="onSurfaceVariant">
            {t('variability.explanation')}
          </AppText>
        </>
      )}
    </Card>
  );
};
