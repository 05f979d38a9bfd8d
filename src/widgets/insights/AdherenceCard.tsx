import { useTranslation } from 'react-i18next';

import { formatAdherence, sumDoseCounts, type DoseCounts } from '../../features/insights/adherence';
import type { StreakStateRow } from '../../shared/database/schema';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { InsightCard } from './InsightCard';
import { StatisticRow } from './StatisticRow';
import { StatisticTile } from './StatisticTile';

type AdherenceCardProps = {
  doseCounts: DoseCounts;
  streak: StreakStateRow;
};

export const AdherenceCard = ({ doseCounts, streak }: AdherenceCardProps) => {
  const { t } = useTranslation('insights');
  const { taken, skipped, missed } = doseCounts;
  const count = sumDoseCounts(doseCounts);
  return (
    <InsightCard
      title={t('adherence.title')}
      value={formatAdherence(doseCounts)}
      summary={count > 0 ? t('adherence.summary', { taken, count }) : t('adherence.empty')}
    >
      {count > 0 && (
        <WrappingRow>
          <StatisticTile label={t('adherence.taken')} value={taken} tone="success" />
          <StatisticTile label={t('adherence.skipped')} value={skipped} tone="neutral" />
          <StatisticTile
            label={t('adherence.missed')}
            value={missed}
            tone={missed > 0 ? 'error' : 'neutral'}
          />
        </WrappingRow>
      )}
      <StatisticRow
        label={t('adherence.currentStreak')}
        value={t('days', { count: streak.current })}
      />
      <StatisticRow label={t('adherence.bestStreak')} value={t('days', { count: streak.best })} />
    </InsightCard>
  );
};
