import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { readPdfText } from '../support/readPdfText';
import {
  clickButton,
  completeOnboarding,
  dismissToast,
  downloadFile,
  getButton,
  openTab,
  pickBackup,
  restoreBackup,
} from './support/appActions';
import { test } from './support/fixtures';
import { loadSampleData } from './support/toolbarActions';

test.beforeEach(({ page }) => loadSampleData(page));

test('the report downloads as a PDF that lists the medications', async ({ page }) => {
  await openTab(page, 'Insights');
  await clickButton(page, 'Report for your doctor');

  const report = await downloadFile(page, 'Create PDF');

  const [firstPageText] = await readPdfText(await readFile(await report.path(), 'base64'));
  expect(report.suggestedFilename()).toMatch(/\.pdf$/);
  expect(firstPageText).toContain('Metformin');
});

test('the dose history downloads as a CSV file with a byte order mark', async ({ page }) => {
  await openTab(page, 'Insights');
  await clickButton(page, 'Report for your doctor');

  const file = await downloadFile(page, 'Export CSV');

  expect(await readFile(await file.path(), 'utf8')).toMatch(/^\ufeffDate,Medication,.*Metformin/s);
});

test('a downloaded backup restores the data after Delete all data', async ({ page }) => {
  await clickButton(page, 'Settings');
  const backup = await downloadFile(page, /^Back up/);

  await clickButton(page, /^Delete all data/);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await clickButton(page, 'Delete everything');
  await dismissToast(page, 'All your data was deleted.');
  await completeOnboarding(page);
  await expect(page.getByText('No medications yet')).toBeVisible();

  await restoreBackup(page, await backup.path());
  await clickButton(page, 'Back');
  await expect(getButton(page, 'Take Metformin 500 mg, 8:00 AM')).toBeVisible();
});

test('the restore dialog closes without an error', async ({ page }) => {
  await clickButton(page, 'Settings');
  const backup = await downloadFile(page, /^Back up/);
  await pickBackup(page, await backup.path());

  await clickButton(page, 'Cancel');

  await expect(page.getByText('Restore this backup?')).toHaveCount(0);
});
