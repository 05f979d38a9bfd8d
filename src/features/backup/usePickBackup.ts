import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../shared/services/ServicesContext';
import { readBackup } from './readBackup';

/** Lets the user pick a file and validates it. `percent` is null unless a file is being read. */
export const usePickBackup = () => {
  const { clock, fileSystem } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: async () => {
      const file = await fileSystem.pickFile();
      if (!file) {
        return null;
      }
      setPercent(0);
      return readBackup(file, clock.getNow(), setPercent);
    },
    onSettled: () => setPercent(null),
  });

  const start = () => {
    if (!isPending) {
      mutate();
    }
  };

  return { start, percent, backup: data, error, reset };
};
