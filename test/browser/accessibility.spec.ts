import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { visitOverlays } from './support/visitOverlays';
import { visitScreens } from './support/visitScreens';

// React Navigation leaves inactive tabs focusable in a browser. A phone detaches them.
const INACTIVE_TAB_SELECTOR = '[aria-hidden="true"]:has(button)';

const listSeriousViolations = async (page: Page, selector: string) => {
  // Legacy mode skips the extra page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .include(selector)
    .exclude(INACTIVE_TAB_SELECTOR)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
};

// Text that is fading in has less than its final contrast.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('no screen has a serious accessibility violation', async ({ page }) => {
      for await (const screenName of visitScreens(page)) {
        expect.soft(await listSeriousViolations(page, '#root'), screenName).toEqual([]);
      }
    });

    test('no sheet or dialog has a serious accessibility violation', async ({ page }) => {
      for await (const title of visitOverlays(page)) {
        expect.soft(await listSeriousViolations(page, '[role="dialog"]'), title).toEqual([]);
      }
    });
  });
}
