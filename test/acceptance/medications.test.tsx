import { screen } from '@testing-library/react-native';

import {
  expandCard,
  pickTime,
  selectScheduleKind,
  startMedication,
} from '../support/editorActions';
import { pressControl, renderApp, typeText } from '../support/renderApp';

it('acceptance 2: a new daily tablet is listed on Today, and Medications shows its stock', async () => {
  await renderApp();

  await startMedication('Metformin');
  await expandCard('Stock');
  await typeText('Amount you have', '30');
  await typeText('Remind me to refill at', '5');
  await pressControl('Save');

  expect(await screen.findByText('30 tablets left')).toBeOnTheScreen();
  await pressControl('Today', 'tab');
  expect(screen.getByRole('button', { name: 'Take Metformin, 8:00 AM' })).toBeOnTheScreen();
});

it('acceptance 7: a 21/7 cycle lists no dose on day 22 and a dose on day 29', async () => {
  await renderApp();
  await startMedication('Microgynon');
  await selectScheduleKind('Days on, days off');
  await typeText('Days on', '21');
  await typeText('Days off', '7');
  await pressControl('Save');
  await pressControl('Today', 'tab');

  await pickTime('Choose a date', '2027-03-22 12:00');
  expect(screen.getByText('No doses are scheduled on this day.')).toBeOnTheScreen();

  await pickTime('Choose a date', '2027-03-29 12:00');
  expect(screen.getByText('1 dose')).toBeOnTheScreen();
});
