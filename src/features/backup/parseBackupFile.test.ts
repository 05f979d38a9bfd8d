import { range } from 'es-toolkit';

import { createPickedFile } from '../../../test/fakes/fakeFileSystem';
import { readFixture } from '../../../test/support/backupHelpers';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { parseBackupFile } from './parseBackupFile';

const VALID_TEXT = readFixture('backup-v2.json');

it.each([
  { reason: 'tooLarge', text: VALID_TEXT, sizeBytes: MAX_BACKUP_BYTES + 1 },
  { reason: 'unknownFormat', text: '{"locations":[]}', sizeBytes: MAX_BACKUP_BYTES },
  { reason: 'unknownFormat', text: '[{"version":1}]', sizeBytes: MAX_BACKUP_BYTES },
])(
  'rejects a large file as $reason without reading it whole',
  async ({ reason, text, sizeBytes }) => {
    const file = { ...createPickedFile(text, sizeBytes), readText: jest.fn() };

    await expect(parseBackupFile(file)).rejects.toMatchObject({ reason });

    expect(file.readText).not.toHaveBeenCalled();
  },
);

it('rejects an unrelated file that starts like a backup before it parses it', async () => {
  const file = createPickedFile('{"version":1, invalid JSON', MAX_BACKUP_BYTES);

  await expect(parseBackupFile(file)).rejects.toMatchObject({ reason: 'unknownFormat' });
});

it.each(['backup-v1.json', 'backup-v2.json'])(
  'reads a large %s whichever key comes first',
  async fileName => {
    const content = JSON.parse(readFixture(fileName));
    for (const [key, value] of Object.entries(content)) {
      const reordered = { [key]: value, padding: 'x'.repeat(5000), ...content };
      const file = createPickedFile(
        `\uFEFF${JSON.stringify(reordered, null, 2)}`,
        MAX_BACKUP_BYTES,
      );

      expect(await parseBackupFile(file)).toEqual(reordered);
    }
  },
);

it('rejects a file that is empty, or cut off anywhere after its format, as truncated', async () => {
  for (const length of [0, ...range(30, VALID_TEXT.trimEnd().length, 37)]) {
    const file = createPickedFile(VALID_TEXT.slice(0, length));

    await expect(parseBackupFile(file)).rejects.toMatchObject({ reason: 'truncated' });
  }
});
