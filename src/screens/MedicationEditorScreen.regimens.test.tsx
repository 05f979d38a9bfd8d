import { screen } from '@testing-library/react-native';

import { DEFAULT_DATE } from '../../test/support/builders';
import {
  addScheduleWithAmount,
  endAfterDoses,
  pickTime,
  selectOption,
  startMedication,
} from '../../test/support/editorActions';
import { pressControl, renderApp, typeText } from '../../test/support/renderApp';
import { generateDoses } from '../features/doses/generateDoses';
import { sumAmounts } from '../features/medications/amounts';
import { listMedications } from '../features/medications/medicationQueries';
import type { Database } from '../shared/database/schema';
import { listDates, toInstantRange } from '../shared/time/calendarDate';

/** Returns the scheduled total of each day from `DEFAULT_DATE` through `lastDate`. */
const listDailyTotals = async (database: Database, lastDate: string) => {
  const medications = await listMedications(database);
  return listDates({ firstDate: DEFAULT_DATE, lastDate }).map(date => {
    const range = toInstantRange({ firstDate: date, lastDate: date });
    return sumAmounts(medications.flatMap(medication => generateDoses(medication, range)));
  });
};

it('saves a taper of 4, 3, 2 and 1 tablets for three days each', async () => {
  const { database } = await renderApp();

  await startMedication('Prednisone');
  await typeText('Amount per dose', '4');
  await endAfterDoses(3);
  for (const amount of ['3', '2', '1']) {
    await addScheduleWithAmount(amount);
  }
  await pressControl('Save');

  expect(await listDailyTotals(database, '2027-03-13')).toEqual([
    4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1, 0,
  ]);
});

it('saves whole and half tablets by weekday', async () => {
  const { database } = await renderApp();

  await startMedication('Warfarin');
  await selectOption('Certain weekdays');
  for (const weekday of ['Friday', 'Monday', 'Wednesday']) {
    await pressControl(weekday, 'checkbox');
  }
  await addScheduleWithAmount('1/2');
  await pressControl('Save');

  expect(await listDailyTotals(database, '2027-03-07')).toEqual([1, 0.5, 1, 0.5, 1, 0.5, 0.5]);
});

it('saves a 21/7 cycle for a pack that was begun earlier', async () => {
  const { database } = await renderApp();

  await startMedication('Microgynon');
  await selectOption('Days on, days off');
  await pickTime(/^First day/, '2027-02-10 12:00');
  await pressControl('Save');

  expect(await listDailyTotals(database, '2027-03-10')).toEqual([1, 1, 0, 0, 0, 0, 0, 0, 0, 1]);
});

it('saves a course of 21 doses every 8 hours', async () => {
  const { database } = await renderApp();

  await startMedication('Amoxicillin');
  await selectOption('Every few hours or days');
  await pickTime(/^Time of the first dose/, '22:00');
  await endAfterDoses(21);
  expect(screen.getByText(/The last dose is Mon, Mar 8 at 2:00 PM/)).toBeOnTheScreen();
  await pressControl('Save');

  expect(await listDailyTotals(database, '2027-03-09')).toEqual([1, 3, 3, 3, 3, 3, 3, 2, 0]);
});

it('saves an as-needed medication with limits', async () => {
  const { database } = await renderApp();

  await startMedication('Paracetamol');
  await typeText('Amount per dose', '2');
  await selectOption('As needed');
  await typeText('Minimum gap between doses', '4');
  await typeText('Maximum per day', '8');
  await pressControl('Save');

  expect(await listMedications(database)).toMatchObject([
    { doseAmount: 2, minGapHours: 4, maxPerDay: 8, schedules: [{ type: 'prn' }] },
  ]);
});
