import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { HISTORY_STATES } from '../../features/doses/dose';
import {
  formatAdherence,
  sumDoseCounts,
  type DayAdherence,
  type DoseCounts,
} from '../../features/insights/adherence';
import type { DateRange } from '../../shared/time/calendarDate';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { AdherenceChart } from './AdherenceChart';
import { STATE_COLORS } from './DoseCountsBar';
import { InsightCard } from './InsightCard';
import { StatisticTile } from './StatisticTile';

type AdherenceCardProps = {
  range: DateRange;
  doseCounts: DoseCounts;
  days: DayAdherence[];
};

const AdherenceCardContent = ({ range, doseCounts, days }: AdherenceCardProps) => {
  const { t } = useTranslation('insights');
  const count = sumDoseCounts(doseCounts);
  return (
    <InsightCard
      title={t('adherence.title')}
      value={formatAdherence(doseCounts)}
      summary={
        count > 0
          ? t('adherence.summary', { taken: doseCounts.taken, count })
          : t('adherence.empty')
      }
    >
      {count > 0 && (
        <>
          <AdherenceChart range={range} days={days} />
          <WrappingRow>
            {HISTORY_STATES.map(state => (
              <StatisticTile
                key={state}
                label={t(`adherence.${state}`)}
                count={doseCounts[state]}
                markerColor={STATE_COLORS[state]}
              />
            ))}
          </WrappingRow>
        </>
      )}
    </InsightCard>
  );
};

export const AdherenceCard = memo(AdherenceCardContent);
