import { hoursToMilliseconds } from 'date-fns';

import { startTestApp } from '../../../test/support/startTestApp';
import { deleteExpiredFiles } from './deleteExpiredFiles';
import { shareBackup } from './shareBackup';

it.each([
  { elapsedHours: 23, expectedCount: 1 },
  { elapsedHours: 24, expectedCount: 0 },
  { elapsedHours: -24, expectedCount: 0 },
])(
  'leaves $expectedCount cached files $elapsedHours hours after one was shared',
  async ({ elapsedHours, expectedCount }) => {
    const app = await startTestApp();
    await shareBackup(app);
    app.clock.setNow(app.clock.getNow() + hoursToMilliseconds(elapsedHours));

    await deleteExpiredFiles(app);

    expect(app.fileSystem.getCachedFileCount()).toBe(expectedCount);
  },
);
