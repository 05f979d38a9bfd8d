import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { COMMAND_META } from '../../shared/services/commandMutation';
import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import type { Services } from '../../shared/services/services';
import { useServices } from '../../shared/services/ServicesContext';
import { shouldSuggestBackup } from './backupSuggestion';
import { readBackup } from './readBackup';
import { shareBackup } from './shareBackup';

export const useBackupSuggestion = () => {
  const services = useServices();
  return useQuery({
    queryKey: ['backupSuggestion'],
    queryFn: () => shouldSuggestBackup(services),
    meta: DEFERRED_QUERY_META,
  });
};

export type BackupExport = ReturnType<typeof useBackupExport>;

export const useBackupExport = () => {
  const services = useServices();
  const [percent, setPercent] = useState(0);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => shareBackup(services, setPercent),
    meta: COMMAND_META,
    onMutate: () => setPercent(0),
  });
  return { exportBackup: mutate, isPending, percent, error, reset };
};

/** Lets the user pick a file and validates it. `percent` is null unless a file is being read. */
export const useBackupPicker = () => {
  const { fileSystem } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: async () => {
      const file = await fileSystem.pickFile();
      if (!file) {
        return null;
      }
      setPercent(0);
      return readBackup(file, setPercent);
    },
    onSettled: () => setPercent(null),
  });
  const pickBackup = () => {
    if (!isPending) {
      mutate();
    }
  };
  return { pickBackup, percent, backup: data, error, reset };
};

/** A hidden screen would keep the data of a removed query for good, so its queries are reset. */
const clearInactiveQueries = (queryClient: QueryClient): void => {
  queryClient.removeQueries({ predicate: query => query.getObserversCount() === 0 });
  const hiddenQueries = queryClient.getQueryCache().findAll({ type: 'inactive' });
  void queryClient.resetQueries({ predicate: query => hiddenQueries.includes(query) });
};

/**
 * Wraps a command that replaces all data; the caller shows its error. The sync refetches only the
 * queries on screen, so this drops the other cached results and the inputs of earlier commands.
 */
export const useReplaceDataCommand = <Input = void>(
  command: (services: Services, input: Input) => Promise<void>,
  onSuccess: () => void,
) => {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => command(services, input),
    meta: COMMAND_META,
    onSuccess: () => {
      clearInactiveQueries(queryClient);
      queryClient.getMutationCache().clear();
      onSuccess();
    },
  });
};
