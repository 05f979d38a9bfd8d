import { screen } from '@testing-library/react-native';
import { noop, range, uniq } from 'es-toolkit';

import { buildMedication } from '../../test/support/builders';
import { pressControl, renderApp, runAndRender } from '../../test/support/renderApp';
import { saveMedication } from '../features/prescriptions/saveMedication';
import { RowTitle } from '../shared/ui/lists/RowTitle';

jest.mock('../shared/ui/lists/RowTitle', () => ({ RowTitle: jest.fn(() => null) }));

const listRenderedTitles = () => uniq(RowTitle.mock.calls.map(([props]) => props.title));

const renderMedications = async (count: number) => {
  const app = await renderApp({ now: '07:00' });
  for (const index of range(count)) {
    await saveMedication(app.services, buildMedication({ name: `Medication ${index}` }));
  }
  RowTitle.mockClear();
  await runAndRender(() => app.advanceClock('08:00'));
  return app;
};

it('re-renders only the row of the dose that is taken', async () => {
  await renderMedications(20);
  const mountedTitles = listRenderedTitles();
  RowTitle.mockClear();

  await pressControl('Take Medication 0, 8:00 AM');

  expect(mountedTitles.length).toBeGreaterThan(3);
  expect(listRenderedTitles().filter(title => mountedTitles.includes(title))).toEqual([
    'Medication 0',
  ]);
});

it.each(['Take Medication 0, 8:00 AM', /^Take all/])(
  'shows the intake of "%s" before the queries are refreshed',
  async buttonName => {
    const app = await renderMedications(2);
    jest.spyOn(app.runtime.queryClient, 'invalidateQueries').mockReturnValue(new Promise(noop));

    await pressControl(buttonName);

    expect(screen.getByLabelText(/^Medication 0.*Taken at 8:00 AM/)).toBeOnTheScreen();
  },
);

it('renders only the first rows of 200 medications', async () => {
  await renderMedications(200);

  expect(listRenderedTitles()).toContain('Medication 0');
  expect(listRenderedTitles().length).toBeLessThan(30);
});
