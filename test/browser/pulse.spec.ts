import { expect } from '@playwright/test';

import { clickButton, completeOnboarding, getButton, openTab } from './support/appActions';
import { test } from './support/fixtures';
import { speedUpCamera } from './support/toolbarActions';

test("a measurement saves the camera's pulse rate, within 1 BPM, to the Journal", async ({
  page,
}) => {
  await completeOnboarding(page);
  await page.getByRole('slider', { name: 'Pulse rate' }).fill('84');
  await speedUpCamera(page);

  await clickButton(page, 'Measure your pulse');
  await clickButton(page, 'Start');
  await clickButton(page, 'Save');

  await openTab(page, 'Journal');
  await expect(getButton(page, /^8[345] BPM/)).toBeVisible();
});
