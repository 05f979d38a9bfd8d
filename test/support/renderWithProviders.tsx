import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../../src/shared/services/ServicesContext';
import { UiProvider } from '../../src/shared/ui/UiProvider';
import { fakeComponents } from '../fakes/fakeComponents';

/** Renders `element` inside the providers that the UI kit needs, without the app. */
export const renderWithProviders = (element: ReactNode) =>
  render(
    <ServicesContext value={{ components: fakeComponents }}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <UiProvider isDark={false}>{element}</UiProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );

export const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

export const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));
