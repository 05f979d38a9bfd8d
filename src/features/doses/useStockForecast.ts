import { useQuery } from '@tanstack/react-query';

import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import { useServices } from '../../shared/services/ServicesContext';
import { findMedication } from '../medications/medicationQueries';
import { forecastStock } from './forecastStock';

export const useStockForecast = (medicationId: string) => {
  const services = useServices();
  return useQuery({
    queryKey: ['stockForecast', medicationId],
    queryFn: async () => {
      const medication = await findMedication(services.database, medicationId);
      return medication ? forecastStock(services, medication) : null;
    },
    meta: DEFERRED_QUERY_META,
  });
};
