import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { visitScreens } from './support/visitScreens';

test('no screen makes a request to another origin while the lookup is off', async ({
  baseURL,
  context,
  page,
}) => {
  const requestedOrigins = new Set<string>();
  await context.route('**', route => {
    const { origin } = new URL(route.request().url());
    requestedOrigins.add(origin);
    return origin === baseURL ? route.continue() : route.abort();
  });
  // The reload puts the launch under the route too.
  await page.reload();

  const screenNames = new Set<string>();
  for await (const screenName of visitScreens(page)) {
    screenNames.add(screenName);
  }

  expect(screenNames.size).toBe(11);
  expect([...requestedOrigins]).toEqual([baseURL]);
});
