import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, runAndRender } from '../../test/support/renderApp';

it('records a dose as taken', async () => {
  const app = await renderApp({ now: '07:00' });
  await runAndRender(() => app.addMedication());

  await pressControl('Take Metformin, 8:00 AM');

  expect(screen.getByText('Taken at 7:00 AM')).toBeOnTheScreen();
});
