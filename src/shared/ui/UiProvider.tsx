import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '../i18n/i18n';
import { darkTheme, lightTheme } from '../theme/themes';
import { ToastProvider } from './feedback/ToastProvider';
import { DoubleTapGuard } from './primitives/DoubleTapGuard';

type UiProviderProps = {
  isDark: boolean;
  children: ReactNode;
};

export const UiProvider = ({ isDark, children }: UiProviderProps) => (
  <I18nextProvider i18n={i18n}>
    <KeyboardProvider>
      <PaperProvider theme={isDark ? darkTheme : lightTheme}>
        <DoubleTapGuard>
          <ToastProvider>{children}</ToastProvider>
        </DoubleTapGuard>
      </PaperProvider>
    </KeyboardProvider>
  </I18nextProvider>
);
