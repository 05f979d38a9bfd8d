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
  const adherenceQuery = useAdherence(dayCount);
  const insightsQuery = useInsights(dayCount);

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
