import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { useEffect } from 'react';

import { useDoseAlerts } from '../../features/doses/doseHooks';
import { listLowStockMedications } from '../../features/medications/medicationQueries';
import { useServices } from '../../shared/services/ServicesContext';
import { useIsForeground } from '../../shared/services/useIsForeground';

/**
 * Splits the medications with low stock by whether they were low when the screen became visible.
 * A new banner above the doses would move another dose's Take under the second tap of a double tap.
 */
export const useLowStockGroups = () => {
  const { database } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { data: alerts } = useDoseAlerts();
  const { data: snapshot = [], refetch: updateSnapshot } = useQuery({
    queryKey: ['lowStockSnapshot'],
    queryFn: () => listLowStockMedications(database),
    enabled: false,
  });

  useEffect(() => {
    if (isFocused && isForeground) {
      void updateSnapshot();
    }
  }, [isFocused, isForeground, updateSnapshot]);

  const snapshotIds = new Set(snapshot.map(({ id }) => id));
  const [initiallyLow, newlyLow] = partition(alerts?.lowStockMedications ?? [], ({ id }) =>
    snapshotIds.has(id),
  );
  return { initiallyLow, newlyLow };
};
