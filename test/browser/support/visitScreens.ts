import { expect, type Locator, type Page } from '@playwright/test';

import { clickButton, getButton, getHeading, openTab, selectScheduleKind } from './appActions';
import { loadSampleData, speedUpCamera } from './toolbarActions';

/** Opens all eleven screens from a fresh install, and yields the name of each once it has loaded. */
export async function* visitScreens(page: Page): AsyncGenerator<string> {
  const waitForScreen = async (name: string, content: Locator) => {
    await expect(content).toBeVisible();
    return name;
  };

  yield waitForScreen('Onboarding', getHeading(page, 'Before you start'));
  await clickButton(page, 'I understand and accept');
  yield waitForScreen('Onboarding', getHeading(page, 'What year were you born?'));
  await clickButton(page, 'Continue');
  yield waitForScreen('Onboarding', getHeading(page, 'Turn on reminders'));

  await loadSampleData(page);
  yield waitForScreen('Today', getButton(page, 'Take Metformin 500 mg, 8:00 AM'));
  await clickButton(page, 'Settings');
  yield waitForScreen('Settings', getButton(page, 'Send a test reminder'));
  await clickButton(page, 'Back');

  await openTab(page, 'Medications');
  yield waitForScreen('Medications', getButton(page, 'More for Bisoprolol 2.5 mg'));
  await clickButton(page, /^Bisoprolol 2.5 mg/);
  for (const title of ['Form and color', 'Stock', 'Safe limits', 'Reminder style']) {
    await clickButton(page, new RegExp(`^${title}`));
  }
  yield waitForScreen('Medication Editor', page.getByRole('switch', { name: 'Ring as an alarm' }));
  await page.getByRole('radio', { name: 'History' }).click();
  yield waitForScreen('Medication Editor', getHeading(page, 'Changes and pauses'));
  await clickButton(page, 'Back');

  await clickButton(page, 'Add medication');
  await page.getByRole('textbox', { name: 'Name' }).fill('Amlodipine');
  yield waitForScreen('Medication Editor', page.getByText(/^Next dose: 1 tablet/));
  await selectScheduleKind(page, 'Monthly');
  yield waitForScreen('Medication Editor', page.getByText('On these days of the month'));
  await selectScheduleKind(page, 'Taper in steps');
  yield waitForScreen('Medication Editor', getButton(page, 'Add a step'));
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');

  await openTab(page, 'Journal');
  yield waitForScreen('Journal', getButton(page, /^Paracetamol.*, 9:15 PM/).first());
  await clickButton(page, 'Add note');
  yield waitForScreen('Note Editor', page.getByRole('textbox', { name: 'Note' }));
  await clickButton(page, 'Back');

  await openTab(page, 'Insights');
  yield waitForScreen('Insights', page.getByRole('img', { name: 'Heart rate chart' }));
  await clickButton(page, 'Report for your doctor');
  yield waitForScreen('Report', getButton(page, 'Create PDF'));
  await clickButton(page, 'Back');

  await openTab(page, 'Today');
  await clickButton(page, 'Measure your pulse');
  yield waitForScreen('Measure', getButton(page, 'Start'));
  await clickButton(page, 'Start');
  yield waitForScreen('Measure', page.getByText(/^Signal:/));
  await speedUpCamera(page);
  yield waitForScreen('Result', getHeading(page, 'Your pulse'));
}
