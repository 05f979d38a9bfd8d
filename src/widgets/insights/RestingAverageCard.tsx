import { useTranslation } from 'react-i18next';

import type { RestingAverage } from '../../features/insights/restingAverage';
import { InsightCard } from './InsightCard';

type RestingAverageCardProps = {
  restingAverage: RestingAverage;
};

export const RestingAverageCard = ({ restingAverage }: RestingAverageCardProps) => {
  const { t } = useTranslation('insights');
  const { bpm, readingCount, missingReadingCount } = restingAverage;
  return (
    <InsightCard
      title={t('resting.title')}
      value={bpm === null ? null : Math.round(bpm)}
      unit={t('metrics.bpm.unit')}
      summary={
        bpm === null
          ? t('resting.missing', { count: missingReadingCount })
          : t('resting.summary', { count: readingCount })
      }
    />
  );
};
