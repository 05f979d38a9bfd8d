import { expect } from '@playwright/test';

import { clickButton, getButton, openTab } from './support/appActions';
import { test } from './support/fixtures';
import { loadSampleData } from './support/toolbarActions';

test('the doses keep their positions after a visit to the editor', async ({ page }) => {
  await loadSampleData(page);
  const secondTakeButton = getButton(page, 'Take Metformin, 8:00 AM');
  await secondTakeButton.hover();
  const expectedBox = await secondTakeButton.boundingBox();

  await openTab(page, 'Medications');
  await clickButton(page, 'Add medication');
  await clickButton(page, 'Back');
  await openTab(page, 'Today');

  await secondTakeButton.hover();
  expect(await secondTakeButton.boundingBox()).toEqual(expectedBox);
});
