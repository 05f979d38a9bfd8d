import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { useAdherence, useInsights } from '../../features/insights/insightsHooks';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { Skeleton } from '../../shared/ui/feedback/Skeleton';
import { AdherenceCard } from './AdherenceCard';
import { DetailCards } from './DetailCards';

const ADHERENCE_SKELETON = <Skeleton height={370} />;

type InsightCardsProps = {
  dayCount: number;
};

export const InsightCards = ({ dayCount }: InsightCardsProps) => {
  const isFocused = useIsFocused();
  const adherenceQuery = useAdherence(dayCount, isFocused);
  // The first card fills most of the screen, so the first frame does not wait for the others.
  const hasShownAdherence = useDeferredValue(!adherenceQuery.isPending);
  const insightsQuery = useInsights(dayCount, isFocused && hasShownAdherence);

  return (
    <QueryContent query={adherenceQuery} skeleton={ADHERENCE_SKELETON}>
      {adherence => (
        <>
          <AdherenceCard {...adherence} />
          <QueryContent query={insightsQuery}>
            {insights => <DetailCards {...insights} />}
          </QueryContent>
        </>
      )}
    </QueryContent>
  );
};
