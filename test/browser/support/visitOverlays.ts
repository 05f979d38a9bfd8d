import { expect, type Page } from '@playwright/test';

import { clickButton, dismissToast, getButton, getField, openTab } from './appActions';
import { loadSampleData } from './toolbarActions';

/** Yields `title` once its sheet or dialog is open, and then closes it with `closeLabel`. */
async function* visitOverlay(page: Page, title: string, closeLabel: string | RegExp) {
  const overlay = page.getByRole('dialog', { name: title, exact: true });
  // A trial click waits until the overlay has stopped moving.
  await getButton(overlay, closeLabel).click({ trial: true });
  yield title;
  await clickButton(overlay, closeLabel);
  await expect(overlay).toHaveCount(0);
}

async function* visitSettingsOverlays(page: Page) {
  await clickButton(page, 'Settings');
  await clickButton(page, /^Snooze length/);
  yield* visitOverlay(page, 'Snooze length', 'Close');
  await clickButton(page, /^Delete all data/);
  yield* visitOverlay(page, 'Delete all data?', 'Cancel');
  await clickButton(page, 'Back');
}

async function* visitDoseOverlays(page: Page) {
  await clickButton(page, /^Metformin 500 mg, 8:00 AM/);
  yield* visitOverlay(page, 'Metformin 500 mg', 'Log an extra dose');
  yield* visitOverlay(page, 'Is this your next dose of Metformin 500 mg?', 'Cancel');

  await clickButton(page, 'As needed');
  await clickButton(page, /^Log a dose of Paracetamol/);
  await getField(page, 'Amount').fill('9');
  yield* visitOverlay(page, 'Log a dose of Paracetamol 500 mg', 'Save');
  yield* visitOverlay(page, 'Over your daily limit', 'Take anyway');
  await dismissToast(page, 'Paracetamol 500 mg taken despite a warning');
}

async function* visitMedicationOverlays(page: Page) {
  await openTab(page, 'Medications');
  await clickButton(page, 'Share medication list');
  yield* visitOverlay(page, 'Medication list', 'Close');

  await clickButton(page, 'More for Bisoprolol 2.5 mg');
  yield* visitOverlay(page, 'Bisoprolol 2.5 mg', /^Refill/);
  yield* visitOverlay(page, 'Refill Bisoprolol 2.5 mg', 'Cancel');
  await clickButton(page, 'More for Bisoprolol 2.5 mg');
  await clickButton(page, 'Pause');
  await page.getByRole('radio', { name: '5 days' }).click();
  yield* visitOverlay(page, 'Pause Bisoprolol 2.5 mg', 'Close');
}

async function* visitEditorOverlays(page: Page) {
  await clickButton(page, /^Bisoprolol 2.5 mg/);
  await getField(page, 'Strength').fill('5 mg');
  await clickButton(page, /^How often/);
  yield* visitOverlay(page, 'How often', 'Close');
  await clickButton(page, /^Safe limits/);
  await getField(page, 'Minimum gap').fill('30');
  await clickButton(page, 'Save');
  yield* visitOverlay(page, 'Check Bisoprolol 5 mg before saving', 'Save anyway');
  yield* visitOverlay(page, 'New prescription or correction?', 'New prescription');
  await dismissToast(page, 'Bisoprolol 5 mg saved');
}

async function* visitJournalOverlays(page: Page) {
  await openTab(page, 'Journal');
  await clickButton(page, 'Filter by medication');
  yield* visitOverlay(page, 'Filter by medication', 'Close');
  await page.getByRole('radio', { name: 'Readings' }).click();
  await getButton(page, /BPM/).first().click();
  yield* visitOverlay(page, 'Pulse reading', 'Close');
  await clickButton(page, 'Add note');
  await getField(page, 'Note').fill('Headache');
  await clickButton(page, /^Medication \(optional\)/);
  yield* visitOverlay(page, 'Link a medication', 'Close');
  await clickButton(page, 'Back');
  yield* visitOverlay(page, 'Discard your changes?', 'Discard');
}

/** Opens the main sheets and dialogs from a fresh install, and yields the title of each. */
export async function* visitOverlays(page: Page): AsyncGenerator<string> {
  await loadSampleData(page);
  yield* visitSettingsOverlays(page);
  yield* visitDoseOverlays(page);
  yield* visitMedicationOverlays(page);
  yield* visitEditorOverlays(page);
  yield* visitJournalOverlays(page);
}
