import { screen } from '@testing-library/react-native';
import { range as listIntegers } from 'es-toolkit';

import { buildSchedule } from '../../test/support/builders';
import {
  expandCard,
  selectScheduleKind,
  addScheduleWithAmount,
  openEditor,
  pickTime,
  selectOption,
  startMedication,
} from '../../test/support/editorActions';
import { pressControl, renderApp, runAndRender, typeText } from '../../test/support/renderApp';
import { listMedications } from '../features/medications/medicationQueries';

const listShownTimes = () =>
  screen.getAllByText(/^\d+:\d\d [AP]M$/).map(text => text.props.children);

it('keeps times sorted as they are added, changed and removed', async () => {
  await renderApp();
  await startMedication('Aspirin');

  await selectOption('3 times');
  await pickTime('Add time', '06:30');
  await pickTime('Change 8:00 AM', '22:00');
  await pressControl('Remove 2:00 PM');

  expect(listShownTimes()).toEqual(['6:30 AM', '8:00 PM', '10:00 PM']);
});

it('keeps a chosen time through Twice and Once', async () => {
  await renderApp();
  await startMedication('Aspirin');
  await pickTime('Change 8:00 AM', '06:30');

  await selectOption('Twice');
  await selectOption('Once');

  expect(listShownTimes()).toEqual(['6:30 AM']);
});

it('rejects a time that is already in the list', async () => {
  await renderApp();
  await startMedication('Aspirin');
  await selectOption('Twice');

  await pickTime('Change 8:00 PM', '08:00');

  expect(screen.getByText('8:00 AM is already in the list.')).toBeOnTheScreen();
  expect(listShownTimes()).toEqual(['8:00 AM', '8:00 PM']);
});

it('states the limit in place of Add time at 24 times', async () => {
  const app = await renderApp();
  const times = listIntegers(10, 34).map(minute => `08:${minute}`);
  await runAndRender(() => app.addMedication({ schedules: [buildSchedule({ times })] }));

  await openEditor('Metformin');

  expect(screen.getByText('A schedule can have up to 24 times.')).toBeOnTheScreen();
  expect(screen.queryByText('Add time')).not.toBeOnTheScreen();
});

it('disables Add another schedule at 50 schedules', async () => {
  const app = await renderApp();
  const schedules = listIntegers(50).map(() => buildSchedule({ startDate: '2029-01-01' }));
  await runAndRender(() => app.addMedication({ schedules }));

  await openEditor('Metformin');

  expect(screen.getByRole('button', { name: 'Add another schedule' })).toBeDisabled();
});

it('expands a collapsed schedule whose error fails Save', async () => {
  await renderApp();
  await startMedication('Warfarin');
  await selectScheduleKind('Certain weekdays');
  await pressControl('Add another schedule');

  await pressControl('Save');

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

it('keeps the other schedules and their ids when one is removed', async () => {
  const app = await renderApp();
  const schedules = ['08:00', '12:00', '20:00'].map((time, index) =>
    buildSchedule({ times: [time], amount: index + 1 }),
  );
  await runAndRender(() => app.addMedication({ schedules }));
  await openEditor('Metformin');

  await pressControl(/^Schedule 2/);
  await pressControl('Remove schedule 2');
  await pressControl('Save');

  expect(await listMedications(app.services)).toMatchObject([
    { doseAmount: 1, schedules: [{ ...schedules[0], amount: null }, schedules[2]] },
  ]);
});

it.each(['Every day', 'Every few hours', 'Monthly', 'Taper'])(
  'removes a second schedule of the kind "%s"',
  async kind => {
    const app = await renderApp();
    await startMedication('Aspirin');
    await addScheduleWithAmount('x');
    await selectScheduleKind(kind);

    await pressControl('Remove schedule 2');
    await pressControl('Save');

    expect(await listMedications(app.services)).toMatchObject([
      { schedules: [{ times: ['08:00'] }] },
    ]);
  },
);

it('asks on Save when two schedules share an instant', async () => {
  await renderApp();
  await startMedication('Aspirin');
  await addScheduleWithAmount('2');
  await pickTime('Change 8:00 PM', '08:00');

  await pressControl('Save');

  expect(screen.getByText(/Two schedules both have a dose today at 8:00 AM/)).toBeOnTheScreen();
});

it.each([
  ['Minimum gap', '6', /has doses 4 h apart/],
  ['Maximum per day', '3', /comes to 4 tablets in a day/],
])('shows a caution when the schedule breaks "%s"', async (label, text, expected) => {
  await renderApp();
  await startMedication('Aspirin');
  await expandCard('Safe limits');
  await typeText(label, text);

  await selectOption('4 times');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('previews tomorrow as the next dose when the time of a taken dose is moved', async () => {
  const app = await renderApp({ now: '08:30' });
  await runAndRender(() => app.addMedication());
  await runAndRender(() => app.takeDose('08:00'));
  await openEditor('Metformin');

  await pickTime('Change 8:00 AM', '09:00');

  expect(await screen.findByText('Next dose: 1 tablet, tomorrow at 9:00 AM')).toBeOnTheScreen();
});

it('expands a collapsed card whose error fails Save', async () => {
  await renderApp();
  await startMedication('Aspirin');
  await expandCard('Stock');
  await typeText('Amount you have', '10²');
  await pressControl('Stock');

  await pressControl('Save');

  expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
});

it('shows the error of a step of a taper below its row', async () => {
  await renderApp();
  await startMedication('Prednisone');
  await selectScheduleKind('Taper');

  await pressControl('Save');

  expect(screen.getByText('Enter a whole number from 1 to 366.')).toBeOnTheScreen();
});
