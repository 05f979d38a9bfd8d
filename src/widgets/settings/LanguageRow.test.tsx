import { screen } from '@testing-library/react-native';

import {
  pressControl,
  renderApp,
  renderWithMedication,
  runAndRender,
} from '../../../test/support/renderApp';
import { getProfile, updateProfile } from '../../features/profile/profile';

const chooseLanguage = async (name: string) => {
  await pressControl('Settings');
  await pressControl(/^Language/);
  await pressControl(name, 'radio');
};

it('applies the chosen language to Settings and to the tab behind it', async () => {
  await renderWithMedication();

  await chooseLanguage('Deutsch');
  await pressControl('Zurück');

  expect(await screen.findByRole('radio', { name: /^Montag, 1\. März/ })).toBeOnTheScreen();
});

it('removes the override when System is chosen', async () => {
  const app = await renderApp();
  await runAndRender(() => app.runCommand(updateProfile, { language: 'en' }));

  await chooseLanguage('System');

  expect((await getProfile(app.database)).language).toBeNull();
});
