import { useDeferredValue } from 'react';

import type { Insights } from '../../features/insights/getInsights';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { AdherenceCard } from './AdherenceCard';
import { BiologicalAgeCard } from './BiologicalAgeCard';
import { MeasureButton } from './MeasureButton';
import { MedicationAdherenceCard } from './MedicationAdherenceCard';
import { RestingAverageCard } from './RestingAverageCard';
import { StreakCard } from './StreakCard';
import { TrendCard } from './TrendCard';

type InsightCardsProps = {
  insights: Insights;
};

export const InsightCards = ({ insights }: InsightCardsProps) => {
  const navigation = useAppNavigation();
  // The pulse cards are below the viewport, so the first frame does not wait for them.
  const shouldRenderPulseCards = useDeferredValue(true, false);
  const { adherenceByMedication, needsStreakReading, restingAverage, unevenReadingCount } =
    insights;

  return (
    <>
      <AdherenceCard
        range={insights.range}
        doseCounts={insights.doseCounts}
        days={insights.adherenceByDay}
      />
      {adherenceByMedication.length > 0 && (
        <MedicationAdherenceCard medications={adherenceByMedication} />
      )}
      <StreakCard streak={insights.streak} needsReading={needsStreakReading} />
      {shouldRenderPulseCards && (
        <>
          <TrendCard
            trend={insights.bpmTrend}
            unevenReadingCount={unevenReadingCount}
            emptyAction={!needsStreakReading && <MeasureButton />}
          />
          <RestingAverageCard restingAverage={restingAverage} />
          <TrendCard trend={insights.hrvTrend} unevenReadingCount={unevenReadingCount} />
          <BiologicalAgeCard
            inputs={insights.biologicalAgeInputs}
            missingReadingCount={restingAverage.missingReadingCount}
            onAddBirthYear={() => navigation.navigate('Settings')}
          />
        </>
      )}
    </>
  );
};
