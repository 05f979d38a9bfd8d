import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../shared/services/ServicesContext';
import { shareBackup } from './shareBackup';

export const useShareBackup = () => {
  const services = useServices();
  const [percent, setPercent] = useState(0);
  const { mutate, isPending, isError, reset } = useMutation({
    mutationFn: () => shareBackup(services, setPercent),
    onMutate: () => setPercent(0),
  });
  return { start: mutate, isPending, percent, isError, reset };
};
