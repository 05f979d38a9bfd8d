import { expect, type Locator, type Page } from '@playwright/test';

import {
  clickButton,
  completeOnboarding,
  dismissToast,
  enterMedication,
  getButton,
  openTab,
} from './support/appActions';
import { test } from './support/fixtures';
import { loadSampleData, speedUpCamera } from './support/toolbarActions';

const SMALL_PHONE = { width: 320, height: 640 };

/** The delay lets the second click land on whatever the first one has rendered. */
const doubleClick = (button: Locator) => button.dblclick({ delay: 40 });

const getSelectedTab = (page: Page) => page.getByRole('tab', { selected: true });

const expectStock = async (page: Page, name: string, expectedText: string) => {
  await openTab(page, 'Medications');
  await expect(getButton(page, new RegExp(`^${name} .* left`))).toContainText(expectedText);
};

test('a dose card keeps its position and size when taken on a small phone', async ({ page }) => {
  await loadSampleData(page);
  await page.setViewportSize(SMALL_PHONE);
  await page.reload();
  const card = getButton(page, /^Bisoprolol 2.5 mg, 8:00 AM/).locator('..');
  const takeButton = getButton(card, /^Take/);
  await takeButton.hover();
  const expectedBox = await card.boundingBox();

  await takeButton.click();

  await dismissToast(page, 'Bisoprolol 2.5 mg taken');
  await expect(card).toContainText('Taken at');
  expect(await card.boundingBox()).toEqual(expectedBox);
});

test('a double click on Take records one dose', async ({ page }) => {
  await loadSampleData(page);

  await doubleClick(getButton(page, 'Take Metformin 500 mg, 8:00 AM'));

  await expect(getButton(page, /, Taken at/)).toHaveCount(1);
  await expectStock(page, 'Metformin', '45 tablets left');
});

test('a double click on Take now records one dose', async ({ page }) => {
  await loadSampleData(page);
  await clickButton(page, 'As needed');

  await doubleClick(getButton(page, 'Take now, Paracetamol 500 mg'));

  await dismissToast(page, 'Paracetamol 500 mg taken');
  await expectStock(page, 'Paracetamol', '22 tablets left');
});

test('a double click on Save adds one medication', async ({ page }) => {
  await completeOnboarding(page);
  await enterMedication(page, 'Lisinopril');

  await doubleClick(getButton(page, 'Save'));

  await dismissToast(page, 'Lisinopril saved');
  await openTab(page, 'Medications');
  await expect(getButton(page, 'More for Lisinopril')).toHaveCount(1);
});

test('a double click on Save in Result does not select the tab beneath it', async ({ page }) => {
  await completeOnboarding(page);
  await speedUpCamera(page);
  await clickButton(page, 'Measure your pulse');
  await clickButton(page, 'Start');

  await doubleClick(getButton(page, 'Save'));

  await expect(getSelectedTab(page)).toHaveText('Today');
});

test('a double click on Add another schedule has the result of one click', async ({ page }) => {
  const readEditorAfter = async (click: (button: Locator) => Promise<void>) => {
    await enterMedication(page, 'Prednisone');
    await click(getButton(page, 'Add another schedule'));
    await getButton(page, 'Save').click({ trial: true });
    // The line is debounced, and the new schedule has no amount yet.
    await expect(page.getByText('Next dose: not known yet')).toBeVisible();
    const editorText = await page.locator('#root').innerText();
    await page.reload();
    return editorText.slice(editorText.indexOf('Schedule 1'));
  };
  await completeOnboarding(page);
  const expectedText = await readEditorAfter(button => button.click());

  expect(expectedText).toContain('Schedule 2');
  expect(await readEditorAfter(doubleClick)).toBe(expectedText);
});
