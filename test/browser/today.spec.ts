import { expect, type Page } from '@playwright/test';

import { clickButton, getButton, openTab } from './support/appActions';
import { test } from './support/fixtures';
import { loadSampleData, setClock } from './support/toolbarActions';

/** The body is the phone's screen. The system's notification banner would cover the header. */
const SMALL_SCREEN_CSS = 'body { width: 360px; height: 640px } .banner { display: none }';
const FULLY_VISIBLE = { ratio: 1 };

/** The sample patient's first due dose at each full hour of a Monday on which one is due. */
const DUE_DOSE_BY_HOUR: Record<number, string> = {
  8: 'Bisoprolol 2.5 mg, 8:00 AM',
  9: 'Furosemide 40 mg, 8:00 AM',
  13: 'Furosemide 40 mg, 12:30 PM',
  14: 'Furosemide 40 mg, 12:30 PM',
  18: 'Vitamin D3 25 μg, 6:00 PM',
  19: 'Vitamin D3 25 μg, 6:00 PM',
  20: 'Metformin 500 mg, 8:00 PM',
  21: 'Metformin 500 mg, 8:00 PM',
  22: 'Latanoprost, 10:00 PM',
  23: 'Latanoprost, 10:00 PM',
};

const expectVisibleAnswer = async (page: Page, hour: number) => {
  const dose = DUE_DOSE_BY_HOUR[hour];
  await expect(page.getByRole('heading', { name: /^Due now/ })).toHaveCount(dose ? 1 : 0);
  await expect(getButton(page, /^\d+ missed yesterday/)).toBeInViewport(FULLY_VISIBLE);
  if (dose) {
    await expect(getButton(page, new RegExp(`^${dose}, Due now`))).toBeInViewport(FULLY_VISIBLE);
    await expect(getButton(page, `Take ${dose}`)).toBeInViewport(FULLY_VISIBLE);
  }
};

test.use({ startTime: '2027-02-28T21:30-05:00' });

test.beforeEach(async ({ page }) => {
  await page.addStyleTag({ content: SMALL_SCREEN_CSS });
  await loadSampleData(page);
});

test('a miss and the first due dose are visible at every hour on a small screen', async ({
  page,
}) => {
  for (let hour = 0; hour < 24; hour++) {
    await test.step(`hour ${hour}`, async () => {
      await setClock(page, `2027-03-01T${String(hour).padStart(2, '0')}:00`);
      await expectVisibleAnswer(page, hour);
      // With one dose taken and the others missed, the most lines precede a due dose.
      if (hour === 8) {
        await clickButton(page, `Take ${DUE_DOSE_BY_HOUR[hour]}`);
        await expect(getButton(page, /, Taken at 8:00 AM/)).toBeVisible();
      }
    });
  }
});

test('they are visible again after scrolling down and visiting the editor', async ({ page }) => {
  await setClock(page, '2027-03-01T18:00');
  await clickButton(page, 'As needed');
  await expect(getButton(page, 'Take now, Nitroglycerin 400 mcg')).toBeInViewport(FULLY_VISIBLE);

  await openTab(page, 'Medications');
  await clickButton(page, 'Add medication');
  await clickButton(page, 'Back');
  await openTab(page, 'Today');

  await expectVisibleAnswer(page, 18);
});

test('a Take moves no other button, and its group collapses once it is finished', async ({
  page,
}) => {
  await setClock(page, '2027-03-01T18:00');
  const secondTakeButton = getButton(page, 'Take Warfarin 5 mg, 6:00 PM');
  await expectVisibleAnswer(page, 18);
  const expectedBox = await secondTakeButton.boundingBox();

  await clickButton(page, `Take ${DUE_DOSE_BY_HOUR[18]}`);

  await expect(getButton(page, /, Taken at 6:00 PM/)).toBeVisible();
  expect(await secondTakeButton.boundingBox()).toEqual(expectedBox);
  await secondTakeButton.click();
  await expect(getButton(page, 'Earlier today · 2 taken')).toBeVisible();
});
