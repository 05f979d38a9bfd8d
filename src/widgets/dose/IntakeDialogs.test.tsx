import { parseLocalTime } from '../../../test/support/builders';
import {
  confirmPicker,
  pressControl,
  renderWithMedication,
  runAndRender,
} from '../../../test/support/renderApp';

const takeMissedDose = async () => {
  const { app } = await renderWithMedication();
  await runAndRender(() => app.advanceClock('15:00'));
  await pressControl('Take Metformin, 8:00 AM');
  return app;
};

it.each([
  ['On time', '08:00'],
  ['Now', '15:00'],
])('records a missed dose with the answer "%s" at %s', async (answer, expectedTime) => {
  const app = await takeMissedDose();

  await pressControl(answer);

  expect((await app.getDose('08:00')).actedAt).toBe(parseLocalTime(expectedTime));
});

it('records a missed dose at a chosen time', async () => {
  const app = await takeMissedDose();
  await pressControl('Another time');
  await pressControl(/^Time taken/);
  await confirmPicker(parseLocalTime('11:15'));

  await pressControl('Save');

  expect((await app.getDose('08:00')).actedAt).toBe(parseLocalTime('11:15'));
});

it('leaves the dose missed when the question is cancelled', async () => {
  const app = await takeMissedDose();

  await pressControl('Cancel');

  expect((await app.getDose('08:00')).state).toBe('missed');
});
