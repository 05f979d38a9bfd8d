import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { getReminderStatus, REMINDER_STATUS_QUERY_KEY } from './reminderStatus';

export const useReminderStatus = () => {
  const services = useServices();
  return useQuery({
    queryKey: REMINDER_STATUS_QUERY_KEY,
    queryFn: () => getReminderStatus(services),
  });
};
