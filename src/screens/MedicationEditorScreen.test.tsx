import { fireEvent, screen } from '@testing-library/react-native';

import {
  expandCard,
  selectUnit,
  openEditor,
  selectOption,
  startMedication,
} from '../../test/support/editorActions';
import { pressControl, renderApp, runAndRender, typeText } from '../../test/support/renderApp';
import { selectNamedDoses } from '../features/doses/doseRows';
import { listMedications } from '../features/medications/medicationQueries';

const renderStoredMedication = async () => {
  const app = await renderApp();
  const medication = await runAndRender(() =>
    app.addMedication({ strength: '500 mg', stockCount: 30, maxPerDay: 4 }),
  );
  await openEditor('Metformin');
  return { app, medication };
};

describe('saving', () => {
  it('shows an error beside an invalid amount and saves nothing', async () => {
    const app = await renderApp();
    await startMedication('Aspirin');
    await typeText('Amount per dose', '1,000');

    await pressControl('Save');

    expect(screen.getByText(/could mean 1000 or 1/)).toBeOnTheScreen();
    expect(await listMedications(app.services)).toEqual([]);
  });

  it('keeps the form when the write fails', async () => {
    const app = await renderApp();
    await startMedication('Aspirin');
    app.setStatementHook(sql => {
      if (sql.startsWith('insert into "regimen"')) {
        throw new Error('SQLITE_FULL');
      }
    });

    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aspirin');
  });

  it('creates one medication when Save is pressed twice', async () => {
    const app = await renderApp();
    await startMedication('Aspirin');
    const blockingTransaction = await app.database.startTransaction().execute();

    await pressControl('Save');
    await pressControl('Save');
    await runAndRender(() => blockingTransaction.commit().execute());

    expect(await listMedications(app.services)).toHaveLength(1);
  });

  it('keeps a stock deduction made while the editor was open', async () => {
    const { app, medication } = await renderStoredMedication();
    await runAndRender(() => app.takeDose('08:00'));

    await pressControl('Save');

    expect(await app.getStockCount(medication)).toBe(29);
  });

  it('shows the saved values when the editor is opened again', async () => {
    await renderStoredMedication();
    await expandCard('Stock');
    await typeText('Amount you have', '12');
    await pressControl('Save');

    await openEditor('Metformin');

    expect(screen.getByLabelText('Stock, 12 tablets')).toBeOnTheScreen();
  });

  it('stores the purpose, the color and the reminder style', async () => {
    const { app } = await renderStoredMedication();
    await typeText('What it’s for (optional)', 'Diabetes');
    await expandCard('Form and color');
    await selectOption('White');
    await expandCard('Reminder style');
    await fireEvent.press(screen.getByText('Ring as an alarm'));
    await fireEvent.press(screen.getByText('Always keep home time'));

    await pressControl('Save');

    expect(await listMedications(app.services)).toMatchObject([
      { purpose: 'Diabetes', color: 'white', ringsAsAlarm: 1, alwaysKeepsHomeTime: 1 },
    ]);
  });

  it.each([
    ['New prescription', '500 mg'],
    ['Correction', '850 mg'],
  ])('gives a logged dose its strength after the answer "%s"', async (answer, strength) => {
    const { app } = await renderStoredMedication();
    await runAndRender(() => app.takeDose('08:00'));
    await typeText('Strength', '850 mg');
    await pressControl('Save');

    await pressControl(answer);

    expect(
      await selectNamedDoses(app.database).where('state', '=', 'taken').execute(),
    ).toMatchObject([{ strength }]);
  });

  it('shows a caution for the name of another active medication', async () => {
    const app = await renderApp();
    await runAndRender(() => app.addMedication());

    await startMedication(' met FORMIN');

    expect(screen.getByText(/Limits are counted separately/)).toBeOnTheScreen();
  });
});

describe('the unit', () => {
  it('follows the form of a new medication', async () => {
    await renderApp();
    await startMedication('Ventolin');
    await expandCard('Form and color');

    await selectOption('Inhaler');

    expect(screen.getByLabelText('Unit, puffs')).toBeOnTheScreen();
  });

  it('stops following the form once it is picked', async () => {
    await renderApp();
    await startMedication('Insulin');
    await selectUnit('unit');
    await expandCard('Form and color');

    await selectOption('Injection');

    expect(screen.getByLabelText('Unit, units')).toBeOnTheScreen();
  });

  it('does not follow the form of a stored medication', async () => {
    await renderStoredMedication();
    await expandCard('Form and color');

    await selectOption('Syrup');

    expect(screen.getByLabelText('Unit, tablets')).toBeOnTheScreen();
  });

  it.each(['Amount you have', 'Maximum per day'])(
    'asks for "%s" again when it changes',
    async label => {
      await renderStoredMedication();

      await selectUnit('mg');

      expect(screen.getByLabelText(label)).toHaveDisplayValue('');
    },
  );

  it('restores the stock when it is changed back', async () => {
    await renderStoredMedication();
    await selectUnit('mg');

    await selectUnit('tablet');

    expect(screen.getByLabelText('Stock, 30 tablets')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('keeps typed input after a visit to History', async () => {
    await renderStoredMedication();
    await typeText('Amount per dose', '3');

    await selectOption('History');
    await selectOption('Details');

    expect(screen.getByLabelText('Amount per dose')).toHaveDisplayValue('3');
  });

  it('asks before discarding a change', async () => {
    await renderStoredMedication();
    await selectOption('Twice');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes an untouched editor without a question', async () => {
    await renderStoredMedication();

    await pressControl('Back');

    expect(screen.getByLabelText('Search medications')).toBeOnTheScreen();
  });
});

describe('archiving and deleting', () => {
  it('restores an archived medication with Undo after the editor has closed', async () => {
    const { app } = await renderStoredMedication();
    await pressControl('Archive');
    expect(screen.getByText('No active medications')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(await listMedications(app.services)).toMatchObject([{ status: 'active' }]);
  });

  it('keeps unsaved text when the medication is archived', async () => {
    await renderStoredMedication();
    await typeText('Instructions (optional)', 'Stopped by Dr. Lee');

    await pressControl('Archive');

    expect(await screen.findByText(/^Archived\./)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Stopped by Dr. Lee')).toBeOnTheScreen();
  });

  it('names the strength before deleting', async () => {
    await renderStoredMedication();

    await pressControl('Delete medication');

    expect(screen.getByText('Delete Metformin 500 mg?')).toBeOnTheScreen();
  });

  it.each([
    ['Keep history', [{ status: 'archived' }], 1],
    ['Delete with history', [], 0],
  ])('applies "%s" to the medication and its doses', async (label, expected, expectedDoseCount) => {
    const { app } = await renderStoredMedication();
    await runAndRender(() => app.takeDose('08:00'));

    await pressControl('Delete medication');
    await pressControl(label);

    expect(await listMedications(app.services)).toMatchObject(expected);
    expect(await app.listDoses('taken')).toHaveLength(expectedDoseCount);
  });
});
