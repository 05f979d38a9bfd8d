import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '../i18n/i18n';
import { darkTheme, lightTheme } from '../theme/themes';
import { OverlayHost } from './OverlayHost';
import { ToastProvider } from './ToastProvider';

type UiProviderProps = {
  isDark: boolean;
  children: ReactNode;
};

/** `ToastProvider` wraps `OverlayHost`, so toasts are drawn above sheets and dialogs. */
export const UiProvider = ({ isDark, children }: UiProviderProps) => (
  <I18nextProvider i18n={i18n}>
    <KeyboardProvider>
      <PaperProvider theme={isDark ? darkTheme : lightTheme}>
        <ToastProvider>
          <OverlayHost>{children}</OverlayHost>
        </ToastProvider>
      </PaperProvider>
    </KeyboardProvider>
  </I18nextProvider>
);
