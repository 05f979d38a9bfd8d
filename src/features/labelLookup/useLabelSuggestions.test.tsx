import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createFakeLabelLookup } from '../../../test/fakes/fakeLabelLookup';
import type { Services } from '../../shared/services/services';
import { ServicesContext } from '../../shared/services/ServicesContext';
import { useLabelSuggestions } from './useLabelSuggestions';

jest.useFakeTimers();

it('searches once, 400 ms after the last keystroke', async () => {
  const labelLookup = createFakeLabelLookup();
  const queryClient = new QueryClient();
  const { rerender } = await renderHook(useLabelSuggestions, {
    initialProps: '',
    wrapper: ({ children }) => (
      <ServicesContext value={{ labelLookup } as unknown as Services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });

  for (const text of ['ib', 'ibu', 'ibup']) {
    await rerender(text);
    await act(() => jest.advanceTimersByTimeAsync(399));
  }
  expect(labelLookup.queries).toEqual([]);
  await act(() => jest.advanceTimersByTimeAsync(1));

  expect(labelLookup.queries).toEqual(['ibup']);
});
