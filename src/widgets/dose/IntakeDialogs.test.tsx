import { screen } from '@testing-library/react-native';

import { buildSchedule, parseLocalTime } from '../../../test/support/builders';
import {
  confirmPicker,
  pressControl,
  renderApp,
  renderWithMedication,
  runAndRender,
} from '../../../test/support/renderApp';

const pickValue = async (label: RegExp, time: string) => {
  await pressControl(label);
  await confirmPicker(parseLocalTime(time));
};

describe("Take on last night's 23:00 dose", () => {
  const takeMissedDose = async () => {
    const { app } = await renderWithMedication({
      schedules: [buildSchedule({ times: ['23:00'] })],
    });
    await runAndRender(() => app.advanceClock('2027-03-02 07:00'));
    await pressControl('Take Metformin, Yesterday, 11:00 PM');
    return app;
  };

  it.each([
    ['On time', parseLocalTime('23:00')],
    ['Now', parseLocalTime('2027-03-02 07:00')],
    ['Cancel', null],
  ])('records the answer "%s"', async (answer, expectedAt) => {
    const app = await takeMissedDose();

    await pressControl(answer);

    expect((await app.getDose('23:00')).actedAt).toBe(expectedAt);
  });

  it('records 00:30 as today', async () => {
    const app = await takeMissedDose();
    await pressControl('Another time');
    await pickValue(/^Time taken/, '00:30');

    await pressControl('Save');

    expect((await app.getDose('23:00')).actedAt).toBe(parseLocalTime('2027-03-02 00:30'));
  });

  it('keeps a date that the user chose', async () => {
    const app = await takeMissedDose();
    await pressControl('Another time');
    await pickValue(/^Date taken/, '2027-03-01 00:00');
    await pickValue(/^Time taken/, '15:00');

    await pressControl('Save');

    expect((await app.getDose('23:00')).actedAt).toBe(parseLocalTime('15:00'));
  });

  it.each([
    ['2027-03-02', /This time is still ahead/],
    ['2027-02-27', /too long before the dose/],
  ])('refuses 23:00 on %s', async (date, expectedError) => {
    await takeMissedDose();
    await pressControl('Another time');
    await pickValue(/^Date taken/, `${date} 00:00`);

    await pressControl('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

it('asks for the time of the 08:00 dose of a medication that was added at 15:00', async () => {
  const app = await renderApp({ now: '15:00' });
  await runAndRender(() => app.addMedication({ strength: '500 mg' }));

  await pressControl('Take Metformin 500 mg, 8:00 AM');

  expect(screen.getByText('When did you take Metformin 500 mg?')).toBeOnTheScreen();
});

describe('Take on the 20:00 dose after the morning one was logged at 19:50', () => {
  const takeEveningDose = async () => {
    const { app } = await renderWithMedication({
      schedules: [buildSchedule({ times: ['08:00', '20:00'] })],
    });
    await runAndRender(() => app.advanceClock('19:50'));
    await runAndRender(() => app.takeDose('08:00'));
    await pressControl('Take Metformin, 8:00 PM');
    return app;
  };

  it('says when the last one was taken', async () => {
    await takeEveningDose();

    expect(screen.getByText(/today at 7:50 PM\. This one follows it sooner/)).toBeOnTheScreen();
  });

  it('records it without a flag once confirmed', async () => {
    const app = await takeEveningDose();

    await pressControl('Take this dose too');

    expect(await app.getDose('20:00')).toMatchObject({ state: 'taken', overdoseFlag: 0 });
  });
});

describe('a second as-needed dose', () => {
  const takeFirstDose = async limits => {
    const { app, medication } = await renderWithMedication({
      ...limits,
      schedules: [buildSchedule({ type: 'prn' })],
    });
    await pressControl('Take now, Metformin');
    await runAndRender(() => app.advanceClock('08:00'));
    return { app, medication };
  };

  it('gets the time at which the limits allow it', async () => {
    await takeFirstDose({ minGapHours: 4 });

    await pressControl('Take now, Metformin');

    expect(screen.getByText('Your limits allow this dose today at 11:00 AM.')).toBeOnTheScreen();
  });

  it('is reminded at that time after Remind me then', async () => {
    const { app } = await takeFirstDose({ minGapHours: 4 });
    await pressControl('Take now, Metformin');

    await pressControl('Remind me then');
    await runAndRender(() => app.advanceClock('12:00'));

    expect(app.listDeliveryTimes()).toEqual(['2027-03-01 11:00']);
  });

  it('shows the first one when the unit has changed since', async () => {
    const { app, medication } = await takeFirstDose({ maxPerDay: 4 });
    await runAndRender(() => app.editMedication(medication, { doseUnit: 'mL', maxPerDay: 40 }));

    await pressControl('Take now, Metformin');

    expect(screen.getByText(/^You took 1 tablet today at 7:00 AM/)).toBeOnTheScreen();
  });

  it('is kept when it is typed with the time of the first', async () => {
    const { app } = await takeFirstDose({});
    await pressControl(/^Log a dose of Metformin/);
    await pickValue(/^Time taken/, '07:00');

    await pressControl('Save');

    expect(await app.listDoses('taken')).toHaveLength(2);
  });

  it('is offered no reminder when it is back-dated', async () => {
    await takeFirstDose({ minGapHours: 4 });
    await pressControl(/^Log a dose of Metformin/);
    await pickValue(/^Time taken/, '07:30');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Take anyway' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remind me then' })).toBeNull();
  });
});
