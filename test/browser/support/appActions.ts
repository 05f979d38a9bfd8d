import { expect, type Download, type Locator, type Page } from '@playwright/test';

export const getButton = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

export const getField = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

export const getHeading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true });

export const clickButton = (scope: Page | Locator, name: string | RegExp): Promise<void> =>
  getButton(scope, name).click();

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

/** Waits for the toast with `message` and closes it, because it covers the top of the screen. */
export const dismissToast = async (page: Page, message: string): Promise<void> => {
  const toast = page.getByRole('status').filter({ hasText: message });
  await clickButton(toast, 'Dismiss');
  await expect(toast).toHaveCount(0);
};

export const completeOnboarding = async (page: Page): Promise<void> => {
  await clickButton(page, 'I understand and accept');
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1958');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Allow reminders');
};

/** Opens the editor and enters `name`. The default schedule is daily at 8:00 AM. */
export const enterMedication = async (page: Page, name: string): Promise<void> => {
  await openTab(page, 'Medications');
  await clickButton(page, 'Add medication');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
};

export const selectScheduleKind = async (page: Page, label: string): Promise<void> => {
  await clickButton(page, /^How often/);
  await page.getByRole('radio', { name: label }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

export const addMedication = async (page: Page, name: string): Promise<void> => {
  await enterMedication(page, name);
  await clickButton(page, 'Save');
  await dismissToast(page, `${name} saved`);
};

export const downloadFile = async (page: Page, buttonName: string | RegExp): Promise<Download> => {
  const download = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return download;
};

export const pickBackup = async (page: Page, path: string): Promise<void> => {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, /^Restore/);
  await (await fileChooser).setFiles(path);
};

/** Restores the backup file at `path`, starting on Today and ending in Settings. */
export const restoreBackup = async (page: Page, path: string): Promise<void> => {
  await clickButton(page, 'Settings');
  await pickBackup(page, path);
  await clickButton(page, 'Replace my data');
  await dismissToast(page, 'Your backup was restored.');
};
