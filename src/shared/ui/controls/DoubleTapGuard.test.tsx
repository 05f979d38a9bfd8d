import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { DoubleTapGuard } from './DoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const renderGuardAfter = async (elapsedMs: number) => {
  await render(
    <View testID="parent">
      <DoubleTapGuard />
    </View>,
  );
  await act(() => jest.advanceTimersByTime(elapsedMs));
  return screen.getByTestId('parent');
};

it('covers its parent until the timeout', async () => {
  expect(await renderGuardAfter(499)).not.toBeEmptyElement();
});

it('renders nothing after the timeout', async () => {
  expect(await renderGuardAfter(500)).toBeEmptyElement();
});
