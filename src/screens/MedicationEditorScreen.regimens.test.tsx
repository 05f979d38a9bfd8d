import { screen } from '@testing-library/react-native';

import { DEFAULT_DATE } from '../../test/support/builders';
import {
  expandCard,
  openMedications,
  selectScheduleKind,
  addScheduleWithAmount,
  endAfterDoses,
  pickTime,
  selectOption,
  startMedication,
} from '../../test/support/editorActions';
import {
  renderWithMedication,
  pressControl,
  renderApp,
  typeText,
} from '../../test/support/renderApp';
import { loadDoseFacts } from '../features/doses/projection/loadDoseFacts';
import { projectDoses } from '../features/doses/projection/projectDoses';
import { sumAmounts } from '../features/medications/amounts';
import { listMedications } from '../features/medications/medicationQueries';
import type { DataServices } from '../shared/services/services';
import { listDates, toInstantRange } from '../shared/time/calendarDate';

/** Returns the scheduled total of each day from `DEFAULT_DATE` through `lastDate`. */
const listDailyTotals = async ({ clock, database }: DataServices, lastDate: string) => {
  const now = clock.getNow();
  const range = { firstDate: DEFAULT_DATE, lastDate };
  const doses = (await loadDoseFacts(database, now)).flatMap(facts =>
    projectDoses(facts, now, toInstantRange(range)),
  );
  return listDates(range).map(date => sumAmounts(doses.filter(dose => dose.date === date)));
};

/** Enters 4, 3, 2 and 1 tablets for three days each. */
const enterTaper = async () => {
  await startMedication('Prednisone');
  await selectScheduleKind('Taper');
  await typeText('Step 1: amount per dose', '4');
  await typeText('Step 1: days', '3');
  for (const number of [2, 3, 4]) {
    await pressControl('Add a step');
    await typeText(`Step ${number}: amount per dose`, String(5 - number));
  }
};

it('saves a taper of 4, 3, 2 and 1 tablets for three days each', async () => {
  const { services } = await renderApp();

  await enterTaper();
  await pressControl('Save');

  expect(await listDailyTotals(services, '2027-03-13')).toEqual([
    4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1, 0,
  ]);
});

it('keeps the steps of a taper consecutive when its start moves and a step is removed', async () => {
  const { services } = await renderApp();
  await enterTaper();

  await pickTime(/^First day/, '2027-03-02 12:00');
  await pressControl('Remove step 2');
  await pressControl('Save');

  expect(await listDailyTotals(services, '2027-03-11')).toEqual([0, 4, 4, 4, 2, 2, 2, 1, 1, 1, 0]);
});

it('applies the times of a step to the later steps', async () => {
  const { services } = await renderApp();
  await enterTaper();

  await pressControl(/^Step 3: times/);
  await selectOption('Twice');
  await pressControl('Done');
  await pressControl('Save');

  expect(await listDailyTotals(services, '2027-03-10')).toEqual([4, 4, 4, 3, 3, 3, 4, 4, 4, 2]);
});

it('saves two tablets from Monday through the menu of a medication', async () => {
  const { app } = await renderWithMedication();

  await openMedications();
  await pressControl('More for Metformin');
  await pressControl(/^Change the dose/);
  await selectOption('Mon, Mar 8');
  await typeText('Amount per dose', '2');
  await pressControl('Save');

  expect(await listDailyTotals(app.services, '2027-03-09')).toEqual([1, 1, 1, 1, 1, 1, 1, 2, 2]);
});

it('saves a dose on the 3rd of each month', async () => {
  const { services } = await renderApp();

  await startMedication('Ibandronate');
  await selectScheduleKind('Monthly');
  await pressControl('3', 'checkbox');
  await pressControl('Save');

  expect(await listMedications(services)).toMatchObject([
    { schedules: [{ type: 'monthly', monthDays: [3], intervalMonths: 1 }] },
  ]);
});

it('saves whole and half tablets by weekday', async () => {
  const { services } = await renderApp();

  await startMedication('Warfarin');
  await selectScheduleKind('Certain weekdays');
  for (const weekday of ['Friday', 'Monday', 'Wednesday']) {
    await pressControl(weekday, 'checkbox');
  }
  await addScheduleWithAmount('1/2');
  await pressControl('Save');

  expect(await listDailyTotals(services, '2027-03-07')).toEqual([1, 0.5, 1, 0.5, 1, 0.5, 0.5]);
});

it('saves a 21/7 cycle for a pack that was begun earlier', async () => {
  const { services } = await renderApp();

  await startMedication('Microgynon');
  await selectScheduleKind('Days on, days off');
  await pickTime(/^First day/, '2027-02-10 12:00');
  await pressControl('Save');

  expect(await listDailyTotals(services, '2027-03-10')).toEqual([1, 1, 0, 0, 0, 0, 0, 0, 0, 1]);
});

it('saves a course of 21 doses every 8 hours', async () => {
  const { services } = await renderApp();

  await startMedication('Amoxicillin');
  await selectScheduleKind('Every few hours');
  await typeText('Time between doses', '8');
  await pickTime(/^First dose at/, '22:00');
  await endAfterDoses(21);
  expect(
    await screen.findByText(/21 doses to go. The last is Mon, Mar 8 at 2:00 PM/),
  ).toBeOnTheScreen();
  await pressControl('Save');

  expect(await listDailyTotals(services, '2027-03-09')).toEqual([1, 3, 3, 3, 3, 3, 3, 2, 0]);
});

it('saves an as-needed medication with limits', async () => {
  const { services } = await renderApp();

  await startMedication('Paracetamol');
  await typeText('Amount per dose', '2');
  await selectScheduleKind('As needed');
  await expandCard('Safe limits');
  await typeText('Minimum gap', '4');
  await typeText('Maximum per day', '8');
  await pressControl('Save');

  expect(await listMedications(services)).toMatchObject([
    { doseAmount: 2, minGapHours: 4, maxPerDay: 8, schedules: [{ type: 'prn' }] },
  ]);
});
