import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { openEditor, startMedication } from '../../test/support/editorActions';
import { pressControl, renderApp, runAndRender, typeText } from '../../test/support/renderApp';
import { listMedications } from '../features/medications/medicationQueries';
import { updateProfile } from '../features/profile/profile';
import type { LabelSuggestion } from '../shared/services/labelLookup';

const waitForDebounce = () => runAndRender(() => delay(500));

const renderWithLookup = async () => {
  const app = await renderApp();
  await runAndRender(() => app.runCommand(updateProfile, { onlineLookup: 1 }));
  return app;
};

it('sends nothing until the offer is accepted', async () => {
  const { labelLookup } = await renderApp();
  await startMedication('ibu');
  await waitForDebounce();
  expect(labelLookup.queries).toEqual([]);

  await pressControl('Suggest names as you type?');
  expect(screen.getByText(/is sent to DailyMed/)).toBeOnTheScreen();
  await pressControl('Turn on');
  await waitForDebounce();

  expect(labelLookup.queries).toEqual(['ibu']);
});

it('offers the lookup only once', async () => {
  await renderApp();
  await startMedication('Aspirin');
  expect(screen.getByText('Suggest names as you type?')).toBeOnTheScreen();
  await pressControl('Save');

  await startMedication('Metformin');

  expect(screen.queryByText('Suggest names as you type?')).not.toBeOnTheScreen();
});

it('does not send a stored name', async () => {
  const app = await renderWithLookup();
  await runAndRender(() => app.addMedication());

  await openEditor('Metformin');
  await waitForDebounce();

  expect(app.labelLookup.queries).toEqual([]);
});

it('stores the name, the strength and the label of a selected suggestion', async () => {
  const app = await renderWithLookup();
  await startMedication('ibu');
  await waitForDebounce();

  await pressControl('Use Ibuprofen 200 mg');
  await pressControl('Save');

  expect(await listMedications(app.services)).toMatchObject([
    { name: 'Ibuprofen', strength: '200 mg', labelSetId: 'label-set-5' },
  ]);
});

it('clears labelSetId when the name is retyped', async () => {
  const app = await renderApp();
  await runAndRender(() => app.addMedication({ labelSetId: 'label-set-9' }));
  await openEditor('Metformin');

  await typeText('Name', 'Metoprolol');
  await pressControl('Save');

  expect(await listMedications(app.services)).toMatchObject([{ labelSetId: null }]);
});

it('drops a reply that arrives after a newer search', async () => {
  const { labelLookup } = await renderWithLookup();
  let resolveSearch: (suggestions: LabelSuggestion[]) => void = () => {};
  jest
    .spyOn(labelLookup, 'search')
    .mockReturnValueOnce(new Promise(resolve => (resolveSearch = resolve)));
  await startMedication('ibu');
  await waitForDebounce();
  await typeText('Name', 'warf');
  await waitForDebounce();

  await runAndRender(() => resolveSearch([{ name: 'Ibuprofen' }]));

  expect(screen.getByRole('button', { name: /^Use / })).toHaveTextContent('Warfarin 5 mg');
});

it('shows no error when the search fails', async () => {
  const { labelLookup } = await renderWithLookup();
  const search = jest.spyOn(labelLookup, 'search').mockRejectedValue(new Error('Status 429'));

  await startMedication('ibu');
  await waitForDebounce();

  expect(search).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('saves while a search is unanswered', async () => {
  const { labelLookup } = await renderWithLookup();
  jest.spyOn(labelLookup, 'search').mockReturnValue(new Promise(() => {}));
  await startMedication('Aspirin');
  await waitForDebounce();

  await pressControl('Save');

  expect(screen.getByText('Aspirin saved')).toBeOnTheScreen();
});
