import { screen, waitFor } from '@testing-library/react-native';

import type { TestApp } from '../../../test/support/backupHelpers';
import { buildSchedule } from '../../../test/support/builders';
import { pressControl, renderApp, runAndRender } from '../../../test/support/renderApp';

const TITLE = 'Time for a backup';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
  await runAndRender(() => app.addMedication({ schedules: [buildSchedule({ type: 'prn' })] }));
  await runAndRender(() => app.advanceClock('2027-04-01 12:00'));
  await screen.findByText(TITLE);
});

it.each([
  { label: 'Back up', fileCount: 1 },
  { label: `Dismiss, ${TITLE}`, fileCount: 0 },
])('leaves Today after "$label", with $fileCount files shared', async ({ label, fileCount }) => {
  await pressControl(label);

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
  expect(app.fileSystem.sharedFiles).toHaveLength(fileCount);
});
