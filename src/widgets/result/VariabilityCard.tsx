import { useTranslation } from 'react-i18next';

import { getStressLevel } from '../../features/heartRate/stressLevel';
import type { Measurement } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';
import { MetricValue } from './MetricValue';

type VariabilityCardProps = {
  measurement: Measurement;
};

export const VariabilityCard = ({ measurement }: VariabilityCardProps) => {
  const { t } = useTranslation('measure');
  const { rmssdMs, variabilityIssue } = measurement;
  return (
    <Card title={t('variability.title')}>
      {rmssdMs === null ? (
        <AppText color="onSurfaceVariant">
          {t(`variability.unavailable.${variabilityIssue ?? 'tooFewBeats'}`)}
        </AppText>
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
