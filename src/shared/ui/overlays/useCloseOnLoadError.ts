import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../feedback/useShowToast';

/** Reports that the content of a sheet or a dialog failed to load, and calls `onClose`. */
export const useCloseOnLoadError = (isError: boolean, onClose: () => void): void => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const handleError = useEffectEvent(() => {
    showToast({ message: t('loadError.title'), tone: 'error' });
    onClose();
  });

  useEffect(() => {
    if (isError) {
      handleError();
    }
  }, [isError]);
};
