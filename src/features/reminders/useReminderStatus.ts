import { useQuery } from '@tanstack/react-query';

import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import { useServices } from '../../shared/services/ServicesContext';
import { getReminderStatus } from './reminderStatus';

export const useReminderStatus = () => {
  const services = useServices();
  return useQuery({
    queryKey: ['reminderStatus'],
    queryFn: () => getReminderStatus(services),
    meta: DEFERRED_QUERY_META,
  });
};
