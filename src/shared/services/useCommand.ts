import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../ui/feedback/useShowToast';
import { COMMAND_META } from './commandMutation';
import type { Services } from './services';
import { useServices } from './ServicesContext';

/**
 * Wraps `command` as a mutation. After a success the app syncs, every query is refreshed, and then
 * `onSuccess` runs, also when the component has unmounted. A failure shows an error toast.
 */
export const useCommand = <Input = void, Result = void>(
  command: (services: Services, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
) => {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: Input) => command(services, input),
    meta: COMMAND_META,
    onSuccess,
    onError: () => showToast({ message: t('saveFailed'), tone: 'error' }),
  });
};

/** Like `useCommand`, for the `command` behind the Undo of a toast. */
export const useUndoCommand = <Input>(
  command: (services: Services, input: Input) => Promise<void>,
) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCommand(command, () => showToast({ message: t('undone'), tone: 'neutral' }));
};
