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
