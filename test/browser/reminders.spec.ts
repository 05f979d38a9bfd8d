import { expect, type Page } from '@playwright/test';

import {
  addMedication,
  clickButton,
  completeOnboarding,
  getButton,
  openTab,
} from './support/appActions';
import { test } from './support/fixtures';
import { advanceClock } from './support/toolbarActions';

const getDeliveredNotifications = (page: Page) =>
  page.getByRole('region', { name: 'Delivered notifications' }).getByRole('article');

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  await addMedication(page, 'Lisinopril');
  await openTab(page, 'Today');
});

test('a reminder arrives, and arrives again after a snooze', async ({ page }) => {
  const notifications = getDeliveredNotifications(page);
  await advanceClock(page, 'To next notification');
  await expect(notifications).toContainText(['1 medication due at 8:00 AM']);

  await clickButton(notifications, 'Snooze');
  await expect(getButton(page, /^Lisinopril, 8:00 AM, Snoozed to/)).toBeVisible();
  await expect(notifications).toHaveCount(0);

  await advanceClock(page, '+10 min');
  await expect(notifications).toContainText(['1 medication due at 8:00 AM']);
});

test('no reminder follows a dose that is taken early', async ({ page }) => {
  const nextNotification = page
    .getByRole('region', { name: 'Scheduled notifications' })
    .getByRole('listitem')
    .first();
  await expect(nextNotification).toContainText('1 Mar 2027, 8:00 AM');

  await clickButton(page, 'Take Lisinopril, 8:00 AM');
  await expect(nextNotification).toContainText('2 Mar 2027, 8:00 AM');

  await advanceClock(page, '+1 hour');
  await expect(getDeliveredNotifications(page)).toHaveCount(0);
});

for (const [platform, expectedCount] of [
  ['Android', 1],
  ['iOS', 2],
] as const) {
  test(`a reminder and its repeat leave ${expectedCount} on a locked ${platform} phone`, async ({
    page,
  }) => {
    const reload = page.waitForEvent('load');
    await page.getByRole('combobox', { name: 'Platform' }).selectOption({ label: platform });
    await reload;
    await expect(getButton(page, 'Take Lisinopril, 8:00 AM')).toBeVisible();
    await page.getByRole('checkbox', { name: 'App in foreground' }).uncheck();

    await advanceClock(page, 'To next notification');
    await advanceClock(page, 'To next notification');

    await expect(getDeliveredNotifications(page)).toHaveCount(expectedCount);
    await expect(getDeliveredNotifications(page).last()).toContainText('Repeat');
  });
}
