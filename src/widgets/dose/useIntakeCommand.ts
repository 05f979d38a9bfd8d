import { difference } from 'es-toolkit';
import { useState } from 'react';

import type { DoseChange } from '../../features/doses/commands/changeDoses';
import type { GroupTakeResult, IntakeResult } from '../../features/doses/commands/takeCommands';
import type { Services } from '../../shared/services/services';
import { useCommand } from '../../shared/services/useCommand';

const getChanges = (result: IntakeResult | GroupTakeResult): DoseChange[] =>
  'changes' in result ? result.changes : [];

/**
 * Like `useCommand`. `unsyncedChanges` are the changes that are stored and that the queries do not
 * have yet, so that a screen can show an intake without waiting for the sync.
 */
export const useIntakeCommand = <Input, Result extends IntakeResult | GroupTakeResult>(
  command: (services: Services, input: Input) => Promise<Result>,
  onSuccess: (result: Result, input: Input) => void,
) => {
  const [unsyncedChanges, setUnsyncedChanges] = useState<DoseChange[]>([]);
  const { mutate, isPending } = useCommand(
    async (services, input: Input) => {
      const result = await command(services, input);
      setUnsyncedChanges(changes => [...changes, ...getChanges(result)]);
      return result;
    },
    (result, input) => {
      setUnsyncedChanges(changes => difference(changes, getChanges(result)));
      onSuccess(result, input);
    },
  );
  return { mutate, isPending, unsyncedChanges };
};
