import { screen } from '@testing-library/react-native';

import { pressControl, renderWithMedication, runAndRender } from '../../test/support/renderApp';

const OTHER_TAB_COUNT = 3;

const renderWithPreloadedTabs = async () => {
  const { app } = await renderWithMedication();
  for (let index = 0; index < OTHER_TAB_COUNT; index++) {
    const [handleIdle] = requestIdleCallback.mock.lastCall;
    await runAndRender(handleIdle);
  }
  return app;
};

it('renders a tab with its data before its first visit', async () => {
  await renderWithPreloadedTabs();

  expect(screen.queryByLabelText('More for Metformin')).toBeNull();
  expect(
    screen.getByLabelText('More for Metformin', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('does not refetch a preloaded tab after a Take', async () => {
  const app = await renderWithPreloadedTabs();
  const getFetchCount = (name: string) =>
    app.runtime.queryClient.getQueryCache().find({ queryKey: [name], exact: false })?.state
      .dataUpdateCount;

  await pressControl('Take Metformin, 8:00 AM');

  expect(['medications', 'journal', 'adherence', 'insights'].map(getFetchCount)).toEqual([
    1, 1, 1, 1,
  ]);
});

it('shows on a preloaded tab what was written since it loaded', async () => {
  await renderWithPreloadedTabs();
  await pressControl('Take Metformin, 8:00 AM');

  await pressControl('Journal', 'tab');

  expect(screen.getByLabelText('Metformin, 8:00 AM, Taken at 7:00 AM, 1 tablet')).toBeOnTheScreen();
});
