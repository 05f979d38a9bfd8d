import { screen } from '@testing-library/react-native';

import { POPULATED_TIME } from '../../../test/support/addEveryRecordKind';
import { readFixture, type TestApp } from '../../../test/support/backupHelpers';
import { pressControl, renderApp, runAndRender, typeText } from '../../../test/support/renderApp';
import { failStatements } from '../../../test/support/statementHooks';
import { BackupError, MAX_BACKUP_BYTES } from '../../features/backup/backupFormat';
import { listMedications } from '../../features/medications/medicationQueries';

const BACKUP_TEXT = readFixture('backup-v1.json');
/** Each progress step takes one turn of the event loop and one render. */
const PROGRESS_WAIT_OPTIONS = { timeout: 30_000 };

let app: TestApp;

beforeEach(async () => {
  app = await renderApp({ now: POPULATED_TIME });
  await runAndRender(() => app.addMedication({ name: 'Lisinopril' }));
  await pressControl('Settings');
});

const findText = (text: string | RegExp) => screen.findByText(text, {}, PROGRESS_WAIT_OPTIONS);

const listMedicationNames = async () => (await listMedications(app)).map(({ name }) => name);

const pickFile = async (text: string | null, sizeBytes?: number) => {
  app.fileSystem.setPickedFile(text, sizeBytes);
  await pressControl(/^Restore,/);
};

describe('Back up', () => {
  it('says that anyone with the file can read it', () => {
    expect(screen.getByText(/Anyone with the backup file can read it/)).toBeOnTheScreen();
  });

  it('shares a file with the data', async () => {
    await pressControl(/^Back up,/);

    expect(app.fileSystem.sharedFiles).toMatchObject([
      { content: expect.stringContaining('Lisinopril') },
    ]);
  });

  it('says when the last backup was made', async () => {
    await pressControl('Back up, No backup yet');

    expect(await findText('Last backup: Mar 2, 2027')).toBeOnTheScreen();
  });

  it('says when the data exceeds the size limit', async () => {
    jest.spyOn(app.fileSystem, 'shareFile').mockRejectedValue(new BackupError('tooLarge', ''));

    await pressControl(/^Back up,/);

    expect(await findText(/more than the 64 MB that a backup can hold/)).toBeOnTheScreen();
  });

  it('shows progress while the file is written', async () => {
    jest.spyOn(app.fileSystem, 'shareFile').mockReturnValue(new Promise(() => {}));

    await pressControl(/^Back up,/);

    expect(screen.getByRole('progressbar', { name: 'Making your backup' })).toBeOnTheScreen();
  });

  it('says when the file could not be written', async () => {
    jest.spyOn(app.fileSystem, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressControl(/^Back up,/);

    expect(await findText('The backup could not be made')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('shows no dialog when the picker is cancelled', async () => {
    await pickFile(null);

    expect(screen.getByRole('button', { name: /^Restore,/ })).toBeOnTheScreen();
  });

  it.each([
    { title: 'This file is too large', text: BACKUP_TEXT, sizeBytes: MAX_BACKUP_BYTES + 1 },
    { title: 'This file is incomplete', text: BACKUP_TEXT.slice(0, 500) },
    { title: 'This is not a Dosebeat backup', text: 'Shopping list' },
    {
      title: 'This backup is from a newer Dosebeat',
      text: BACKUP_TEXT.replace('"version":1', '"version":999'),
    },
    { title: 'This backup is damaged', text: BACKUP_TEXT.replace('"bpm":72', '"bpm":-1') },
  ])('says "$title" and keeps the data', async ({ title, text, sizeBytes }) => {
    await pickFile(text, sizeBytes);

    expect(await findText(title)).toBeOnTheScreen();
    expect(await listMedicationNames()).toEqual(['Lisinopril']);
  });

  it('says when entries do not match, and keeps the data', async () => {
    await pickFile(BACKUP_TEXT.replace('"id":"warfarin"', '"id":"other"'));
    await findText('Restore this backup?');

    await pressControl('Replace my data');

    expect(await findText('This backup has entries that do not match')).toBeOnTheScreen();
    expect(await listMedicationNames()).toEqual(['Lisinopril']);
  });

  it('shows the restored medications on a tab that was visited before', async () => {
    await pressControl('Back');
    await pressControl('Medications', 'tab');
    await screen.findByRole('button', { name: 'More for Lisinopril' });
    await pressControl('Today', 'tab');
    await pressControl('Settings');
    await pickFile(BACKUP_TEXT);
    await findText('Restore this backup?');

    await pressControl('Replace my data');

    await findText('Your backup was restored.');
    await pressControl('Back');
    await pressControl('Medications', 'tab');
    expect(await screen.findByRole('button', { name: /^More for Warfarin/ })).toBeOnTheScreen();
  });

  it('says when the file could not be opened', async () => {
    jest.spyOn(app.fileSystem, 'pickFile').mockRejectedValue(new Error('EIO'));

    await pressControl(/^Restore,/);

    expect(await findText('This file could not be opened')).toBeOnTheScreen();
  });

  describe('with a valid file', () => {
    beforeEach(async () => {
      await pickFile(BACKUP_TEXT);
      await findText('Restore this backup?');
    });

    it('describes the file and the consequences', () => {
      const dialog = screen.getByLabelText('Restore this backup?');

      expect(dialog).toHaveTextContent(/Made on Mar 2, 2027 at 8:05 AM/);
      expect(dialog).toHaveTextContent(/Medications4Doses6Pulse readings1Notes2/);
      expect(dialog).toHaveTextContent(/This replaces everything.*do not take it again/);
    });

    it('keeps the data on Cancel', async () => {
      await pressControl('Cancel');

      expect(screen.queryByText('Restore this backup?')).not.toBeOnTheScreen();
      expect(await listMedicationNames()).toEqual(['Lisinopril']);
    });

    it('shows the restored medications on Today', async () => {
      await pressControl('Replace my data');
      await findText('Your backup was restored.');
      await pressControl('Back');

      expect(screen.getAllByText(/Warfarin/)).not.toHaveLength(0);
      expect(screen.queryByText(/Lisinopril/)).not.toBeOnTheScreen();
    });

    it('reports a failed write, keeps the data and offers the restore again', async () => {
      failStatements(app, 'create table');

      await pressControl('Replace my data');

      expect(await findText('The backup could not be restored')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Replace my data' })).toBeOnTheScreen();
      expect(await listMedicationNames()).toEqual(['Lisinopril']);
    });
  });
});

describe('Delete all data', () => {
  beforeEach(() => pressControl('Delete all data'));

  const confirmDeletion = async (text: string) => {
    await typeText('Type DELETE to confirm', text);
    await pressControl('Delete everything');
  };

  it.each(['', 'DELET', 'do not delete'])('disables its button when %j is typed', async text => {
    await typeText('Type DELETE to confirm', text);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it.each(['DELETE', ' delete '])(
    'deletes and returns to onboarding when %j is typed',
    async text => {
      await confirmDeletion(text);

      expect(await findText('Before you start')).toBeOnTheScreen();
      expect(screen.queryByText('Delete all data?')).not.toBeOnTheScreen();
      expect(await listMedicationNames()).toEqual([]);
    },
  );

  it('leaves no deleted text in the query cache', async () => {
    const { queryClient } = app.runtime;
    queryClient.setQueryData(['closedScreen'], await listMedications(app));

    await confirmDeletion('DELETE');

    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('Lisinopril');
  });

  it('reports a failed write and keeps the data', async () => {
    failStatements(app, 'create table');

    await confirmDeletion('DELETE');

    expect(await findText('Your data could not be deleted')).toBeOnTheScreen();
    expect(await listMedicationNames()).toEqual(['Lisinopril']);
  });
});
