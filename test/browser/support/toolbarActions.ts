import { expect, type Page } from '@playwright/test';

import { getButton } from './appActions';

/** Clicks the toolbar's button `name`, which is disabled until its action has finished. */
const runToolbarAction = async (page: Page, name: string) => {
  const button = getButton(page.getByRole('complementary', { name: 'Preview toolbar' }), name);
  await button.click();
  await expect(button).toBeEnabled();
};

export const loadSampleData = (page: Page): Promise<void> =>
  runToolbarAction(page, 'Load sample data');

export const advanceClock = (
  page: Page,
  step: '+10 min' | '+1 hour' | 'To next notification',
): Promise<void> => runToolbarAction(page, step);

/** Shortens a 30-second measurement to 3 seconds. */
export const speedUpCamera = (page: Page): Promise<void> =>
  page.getByRole('slider', { name: 'Camera speed' }).fill('10');

/** Sets the clock to a local time such as "2027-03-01T08:00", with the app in the background. */
export const setClock = async (page: Page, dateTime: string): Promise<void> => {
  const field = page.getByLabel('Clock date and time');
  await field.fill(dateTime);
  await field.press('Enter');
};
