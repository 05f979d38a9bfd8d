import { memo } from 'react';

import type { Insights } from '../../features/insights/getInsights';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { BiologicalAgeCard } from './BiologicalAgeCard';
import { MeasureButton } from './MeasureButton';
import { MedicationAdherenceCard } from './MedicationAdherenceCard';
import { RestingAverageCard } from './RestingAverageCard';
import { StreakCard } from './StreakCard';
import { TrendCard } from './TrendCard';

const DetailCardsContent = ({
  adherenceByMedication,
  streak,
  needsStreakReading,
  bpmTrend,
  hrvTrend,
  unevenReadingCount,
  restingAverage,
  biologicalAgeInputs,
}: Insights) => {
  const navigation = useAppNavigation();
  return (
    <>
      {adherenceByMedication.length > 0 && (
        <MedicationAdherenceCard medications={adherenceByMedication} />
      )}
      <StreakCard streak={streak} needsReading={needsStreakReading} />
      <TrendCard
        trend={bpmTrend}
        unevenReadingCount={unevenReadingCount}
        emptyAction={!needsStreakReading && <MeasureButton />}
      />
      <RestingAverageCard restingAverage={restingAverage} />
      <TrendCard trend={hrvTrend} unevenReadingCount={unevenReadingCount} />
      <BiologicalAgeCard
        inputs={biologicalAgeInputs}
        missingReadingCount={restingAverage.missingReadingCount}
        onAddBirthYear={() => navigation.navigate('Settings')}
      />
    </>
  );
};

/** The cards that follow `AdherenceCard`. */
export const DetailCards = memo(DetailCardsContent);
