import { useQueryClient } from '@tanstack/react-query';

import type { Services } from '../../shared/services/services';
import { useCommand } from '../../shared/services/useCommand';

/**
 * Like `useCommand`, for a command that replaces all data. The sync refetches only the queries on
 * screen, so this drops the other cached results and the inputs of earlier commands.
 */
export const useReplaceDataCommand = <Input = void>(
  command: (services: Services, input: Input) => Promise<void>,
  onSuccess: () => void,
) => {
  const queryClient = useQueryClient();
  return useCommand(command, () => {
    queryClient.removeQueries({ type: 'inactive' });
    queryClient.getMutationCache().clear();
    onSuccess();
  });
};
