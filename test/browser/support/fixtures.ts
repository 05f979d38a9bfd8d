import { expect, test as baseTest } from '@playwright/test';

import type { PreviewSettings } from '../../../dev/previewSettings';

type Fixtures = {
  /** The ISO 8601 instant from which the preview's clock runs. */
  startTime: string;
};

/** Opens the preview as a fresh install, and fails a test that logs or throws an error. */
export const test = baseTest.extend<Fixtures>({
  startTime: ['2027-03-01T07:30-05:00', { option: true }],

  storageState: async ({ baseURL, startTime }, use) => {
    const settings: Partial<PreviewSettings> = {
      clockOffsetMs: Date.parse(startTime) - Date.now(),
    };
    const localStorage = [{ name: 'previewSettings', value: JSON.stringify(settings) }];
    await use({ cookies: [], origins: [{ origin: String(baseURL), localStorage }] });
  },

  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await page.goto('/');
    await use(page);
    expect(errors, 'console errors').toEqual([]);
  },
});
