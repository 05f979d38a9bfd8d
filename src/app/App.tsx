import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ReminderStoreContext } from '../features/reminders/reminderHooks';
import { RenderErrorScreen } from '../screens/RenderErrorScreen';
import { ServicesContext } from '../shared/services/ServicesContext';
import type { AppRuntime } from './appRuntime';
import { AppStartup } from './AppStartup';
import { AppThemeProvider } from './AppThemeProvider';

type AppProps = {
  runtime: AppRuntime;
};

export const App = ({ runtime }: AppProps) => (
  <ServicesContext value={runtime.services}>
    <ReminderStoreContext value={runtime.reminderStore}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <AppThemeProvider>
              <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                <AppStartup runtime={runtime} />
              </ErrorBoundary>
            </AppThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ReminderStoreContext>
  </ServicesContext>
);
