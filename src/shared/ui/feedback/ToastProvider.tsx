import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { OverlayHost } from '../overlays/OverlayHost';
import { Toast } from './Toast';
import { ShowToastContext, type ToastOptions } from './useShowToast';

export const TOAST_TIMEOUT_MS = 6000;

type ToastProviderProps = {
  children: ReactNode;
};

/**
 * An error stays above every sheet and dialog. Any other toast is stacked with them in the order of
 * opening, so that an earlier success never covers a warning.
 */
export const ToastProvider = ({ children }: ToastProviderProps) => {
  // Each toast has its own key, so that a repeated message is announced again.
  const [toast, setToast] = useState<{ key: number; options: ToastOptions } | null>(null);

  const showToast = useCallback((options: ToastOptions) => {
    setToast(previous => ({ key: (previous?.key ?? 0) + 1, options }));
  }, []);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const isError = toast?.options.tone === 'error';
  const toastElement = toast && (
    <Toast key={toast.key} {...toast.options} onClose={() => setToast(null)} />
  );

  return (
    <ShowToastContext value={showToast}>
      <OverlayHost>
        {children}
        {toast && !isError && <Portal key={toast.key}>{toastElement}</Portal>}
      </OverlayHost>
      {isError && toastElement}
    </ShowToastContext>
  );
};
