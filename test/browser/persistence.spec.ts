import { expect } from '@playwright/test';

import {
  addMedication,
  clickButton,
  completeOnboarding,
  getButton,
  openTab,
} from './support/appActions';
import { test } from './support/fixtures';
import { loadSampleData } from './support/toolbarActions';

test('a medication and its taken dose survive a reload', async ({ page }) => {
  const takenDose = getButton(page, /^Lisinopril, 8:00 AM, Taken/);
  await completeOnboarding(page);
  await addMedication(page, 'Lisinopril');
  await openTab(page, 'Today');
  await clickButton(page, 'Take Lisinopril, 8:00 AM');
  await expect(takenDose).toBeVisible();

  await page.reload();

  await clickButton(page, /^Earlier today/);
  await expect(takenDose).toBeVisible();
});

test('the sample readings survive a reload', async ({ page }) => {
  await loadSampleData(page);

  await page.reload();

  await openTab(page, 'Insights');
  await expect(page.getByRole('img', { name: 'Heart rate chart' })).toBeVisible();
});
