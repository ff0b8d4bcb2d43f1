import { expect, test, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import {
  chooseBackupFile,
  fillField,
  findControl,
  launchPreview,
  openTool,
  pressControl,
  runSteps,
} from './actions';

const RESUME_RUN = [pressControl('Tools', 'tab'), pressControl(/^Resume/)];

let problems: string[];

test.beforeEach(({ page, baseURL }) => {
  problems = [];
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  page.on('request', (request) => {
    if (new URL(request.url()).origin !== baseURL) problems.push(`Request to ${request.url()}`);
  });
});

test.afterEach(() => expect(problems).toEqual([]));

/** Counts clicks and presses of the return key, which stands for the keyboard's Next. */
async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('click', () => (state.tapCount += 1), true);
    addEventListener('keydown', (event) => (state.tapCount += Number(event.key === 'Enter')), true);
    return state;
  });
  return async () => (await counter.jsonValue()).tapCount;
}

async function typeIntoFocusedField(page: Page, expectedName: string, text: string) {
  await expect(findControl(page, expectedName, 'textbox')).toBeFocused();
  await page.keyboard.type(text);
}

async function typeDinnerRolls(page: Page) {
  await findControl(page, 'New recipe').click();
  await typeIntoFocusedField(page, 'Recipe name', 'Dinner rolls');
  const rows = Object.entries({ Flour: '1000', Water: '650', Salt: '20', Yeast: '10' });
  for (const [index, [name, grams]] of rows.entries()) {
    await page.keyboard.press('Enter');
    await typeIntoFocusedField(page, `Ingredient ${index + 1} name`, name);
    await page.keyboard.press('Enter');
    await typeIntoFocusedField(page, `Ingredient ${index + 1} grams`, grams);
  }
  await runSteps(page, [pressControl('Ingredient 1 is flour', 'checkbox'), pressControl('Save')]);
}

test('create, run, tick, reload, resume and share', async ({ page }) => {
  await launchPreview(page);
  await typeDinnerRolls(page);
  await runSteps(page, [
    pressControl(/^Dinner rolls/),
    pressControl('Start mix run'),
    fillField('Portions', '60'),
    fillField('Unbaked weight each', '80'),
    fillField('Mix capacity', '1500'),
    pressControl('Create'),
    pressControl('Next mix'),
    pressControl('Flour, 714.3 g', 'checkbox'),
    fillField('Flour actual grams', '715.0'),
    fillField('Notes for mix 2', 'New sack'),
  ]);
  await page.evaluate(() => window.previewStorage.pendingSave);

  // The root URL, as on a phone, so that the route comes from storage and not from the address.
  await launchPreview(page);
  await expect(findControl(page, 'Mix 2 of 4', 'heading')).toBeVisible();
  await expect(findControl(page, 'Flour, 714.3 g', 'checkbox')).toBeChecked();

  await runSteps(page, [pressControl('Run menu'), pressControl('Share full sheet')]);
  await expect(findControl(page, 'Share sheet', 'dialog')).toContainText(
    /Mix 2 of 4\s\[x\] Flour: 714.3 g, actual 715.0 g[^]*Notes: New sack/,
  );
});

test('a four-ingredient formula is saved in at most 11 taps', async ({ page }) => {
  await launchPreview(page);
  const getTapCount = await startTapCounter(page);
  await typeDinnerRolls(page);
  await expect(findControl(page, /^Dinner rolls, 1,680 g/)).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(11);
});

test('a pasted four-line list is saved in at most 8 taps', async ({ page }) => {
  const pasteGestureTapCount = 2;
  await launchPreview(page);
  const getTapCount = await startTapCounter(page);
  await findControl(page, 'New recipe').click();
  await typeIntoFocusedField(page, 'Recipe name', 'Dinner rolls');
  await findControl(page, 'Paste a list').click();
  await expect(findControl(page, 'Ingredient list', 'textbox')).toBeFocused();
  await page.keyboard.insertText('1 kg flour\n650 g water\n20 g salt\n10 g yeast');
  await runSteps(page, [
    pressControl('Add 4 ingredients'),
    pressControl('Ingredient 1 is flour', 'checkbox'),
    pressControl('Save'),
  ]);
  await expect(findControl(page, /^Dinner rolls, 1,680 g/)).toBeVisible();
  expect((await getTapCount()) + pasteGestureTapCount).toBeLessThanOrEqual(8);
});

test('a horizontal swipe opens the next mix', async ({ page }) => {
  await launchPreview(page, 'data=typical');
  await runSteps(page, RESUME_RUN);
  await findControl(page, /^Salt/, 'checkbox').hover();
  await page.mouse.wheel(300, 0);
  await expect(findControl(page, 'Mix 3 of 4', 'heading')).toBeVisible();
});

test('a double tap on a run opens it without changing a tick', async ({ page }) => {
  await launchPreview(page, 'data=typical');
  await runSteps(page, openTool('Mix Sheets'));
  await findControl(page, 'Brioche').dblclick();
  await expect(findControl(page, 'Mix 3, 6 of 6 added', 'tab')).toBeVisible();
});

test('on a short window, a long error keeps the focused field in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchPreview(page, 'data=limits');
  await runSteps(page, [pressControl(/^Saturday market/)]);
  await page.getByText('Seed blend 28').waitFor();
  await runSteps(page, [pressControl('Scale'), fillField('Target unbaked weight', '5')]);
  await expect(page.getByText('Too small to weigh')).toBeVisible();
  await expect(findControl(page, 'Target unbaked weight', 'textbox')).toBeInViewport();
});

test('a long mix reopens at its first unticked ingredient', async ({ page }) => {
  await launchPreview(page, 'data=limits');
  const tickSteps = [
    'Water',
    ...Array.from({ length: 8 }, (_, index) => `Seed blend ${index + 1}`),
  ].map((name) => pressControl(new RegExp(`^${name},`), 'checkbox'));
  await runSteps(page, [...RESUME_RUN, ...tickSteps]);
  await page.evaluate(() => window.previewStorage.pendingSave);
  await launchPreview(page);
  await expect(findControl(page, /^Seed blend 9,/, 'checkbox')).toBeInViewport({ ratio: 1 });
});

test('scrolling the recipe list loads more recipes', async ({ page }) => {
  await launchPreview(page, 'data=large');
  await findControl(page, /^Brioche 3,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(findControl(page, /^Dinner rolls 61,/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('export, clear and restore brings a run back', async ({ page }) => {
  await launchPreview(page, 'data=typical');
  const download = page.waitForEvent('download');
  await runSteps(page, [pressControl('Settings', 'tab'), pressControl('Export backup')]);
  const backupText = readFileSync(await (await download).path(), 'utf8');

  await runSteps(page, [pressControl('Clear all data'), pressControl('Clear everything')]);
  await expect(findControl(page, 'No recipes yet', 'heading')).toBeVisible();

  await runSteps(page, [
    pressControl('Settings', 'tab'),
    chooseBackupFile(backupText),
    pressControl('Restore'),
    ...RESUME_RUN,
  ]);
  await expect(findControl(page, 'Water, 464.3 g', 'checkbox')).toBeChecked();
});
