import { screen } from '@testing-library/react-native';

import { getProfile } from '../../src/features/profile/profile';
import { pressControl, renderApp, typeText } from '../support/renderApp';

it('acceptance 1: a fresh install leads through the disclaimer and birth year to an empty Today', async () => {
  const app = await renderApp({ isOnboarded: false });

  await pressControl('I understand and accept');
  await typeText('Birth year', '1980');
  await pressControl('Continue');
  await pressControl('Allow reminders');

  expect(
    await screen.findByRole('button', { name: 'Add your first medication' }),
  ).toBeOnTheScreen();
  expect(await getProfile(app.database)).toMatchObject({
    birthYear: 1980,
    disclaimerAcceptedAt: app.clock.getNow(),
  });
});
