import { useTranslation } from 'react-i18next';

import type { Services } from '../../shared/services/services';
import { useCommand } from '../../shared/services/useCommand';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';

/** Like `useCommand`, for the `command` behind the Undo of a toast. */
export const useUndoCommand = <Input>(
  command: (services: Services, input: Input) => Promise<void>,
) => {
  const { t } = useTranslation('medications');
  const showToast = useShowToast();
  return useCommand(command, () => showToast({ message: t('toasts.undone'), tone: 'neutral' }));
};
