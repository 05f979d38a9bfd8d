import { expect } from '@playwright/test';

import {
  addMedication,
  clickButton,
  completeOnboarding,
  enterMedication,
  getButton,
  getField,
  selectScheduleKind,
} from './support/appActions';
import { test } from './support/fixtures';

/** A 390 × 844 phone, less its status bar and home indicator. */
test.use({ viewport: { width: 390, height: 844 - 47 - 34 } });

test.beforeEach(({ page }) => completeOnboarding(page));

test('the name, strength, amount and time fit one screen', async ({ page }) => {
  await enterMedication(page, 'Lisinopril');

  for (const name of ['Name', 'Strength', 'Amount per dose']) {
    await expect(getField(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(getButton(page, 'Change 8:00 AM')).toBeInViewport({ ratio: 1 });
});

test('a taper of four steps fits one screen', async ({ page }) => {
  await enterMedication(page, 'Prednisone');
  await selectScheduleKind(page, 'Taper in steps');

  for (const number of [2, 3, 4]) {
    await clickButton(page, 'Add a step');
    await getField(page, `Step ${number}: amount per dose`).fill('1');
  }
  await getButton(page, /^How often/).evaluate(element => element.scrollIntoView());

  await expect(getField(page, 'Step 1: days')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Step 4: days')).toBeInViewport({ ratio: 1 });
});

test('two tablets from Monday takes five taps from Medications', async ({ page }) => {
  await addMedication(page, 'Lisinopril');

  await clickButton(page, 'More for Lisinopril');
  await clickButton(page, /^Change the dose/);
  await page.getByRole('radio', { name: 'Mon, Mar 8' }).click();
  await getField(page, 'Amount per dose').fill('2');
  await clickButton(page, 'Save');

  await expect(page.getByText(/From Mon, Mar 8: 2 tablets/).last()).toBeVisible();
});
