import { expect, type Page } from '@playwright/test';

import { clickButton, getButton, openTab } from './appActions';
import { loadSampleData } from './toolbarActions';

/** Yields `title` once its sheet or dialog is open, and then closes it with `closeLabel`. */
async function* visitOverlay(page: Page, title: string, closeLabel: string) {
  const overlay = page.getByRole('dialog', { name: title });
  // A trial click waits until the overlay has stopped moving.
  await getButton(overlay, closeLabel).click({ trial: true });
  yield title;
  await clickButton(overlay, closeLabel);
  await expect(overlay).toHaveCount(0);
}

/** Opens the main sheets and dialogs from a fresh install, and yields the title of each. */
export async function* visitOverlays(page: Page): AsyncGenerator<string> {
  await loadSampleData(page);
  await clickButton(page, 'Settings');
  await clickButton(page, /^Snooze length/);
  yield* visitOverlay(page, 'Snooze length', 'Close');
  await clickButton(page, /^Delete all data/);
  yield* visitOverlay(page, 'Delete all data?', 'Cancel');
  await clickButton(page, 'Back');

  await clickButton(page, /^Metformin 500 mg, 8:00 AM/);
  yield* visitOverlay(page, 'Metformin 500 mg', 'Log an extra dose');
  yield* visitOverlay(page, 'Is this your next dose of Metformin 500 mg?', 'Cancel');

  await openTab(page, 'Medications');
  await clickButton(page, 'More for Paracetamol 500 mg');
  yield* visitOverlay(page, 'Paracetamol 500 mg', 'Refill');
  yield* visitOverlay(page, 'Refill Paracetamol', 'Cancel');
  await clickButton(page, 'More for Paracetamol 500 mg');
  await clickButton(page, 'Log an extra dose');
  await page.getByRole('textbox', { name: 'Amount' }).fill('9');
  yield* visitOverlay(page, 'Log a dose of Paracetamol', 'Save');
  yield* visitOverlay(page, 'Over your daily limit', 'Cancel');

  await openTab(page, 'Journal');
  await page.getByRole('radio', { name: 'Readings' }).click();
  await getButton(page, /BPM/).first().click();
  yield* visitOverlay(page, 'Pulse reading', 'Close');
  await clickButton(page, 'Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Headache');
  await clickButton(page, /^Medication \(optional\)/);
  yield* visitOverlay(page, 'Link a medication', 'Close');
  await clickButton(page, 'Back');
  yield* visitOverlay(page, 'Discard your changes?', 'Discard');
}
