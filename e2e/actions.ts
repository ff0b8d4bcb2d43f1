// User actions on the preview, addressed by role and accessible name.

import type { Locator, Page } from '@playwright/test';

import { createNamePattern } from '../test/support/namePattern';

export type Step = (page: Page) => Promise<unknown>;
type Role = Parameters<Page['getByRole']>[0];

export function findControl(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name: createNamePattern(name) }).first();
}

/** The app drops a second tap on the same point within this time, so a step waits as a person does. */
const DOUBLE_TAP_TIMEOUT_MS = 500;
const previousTapPoints = new WeakMap<Page, { x: number; y: number }>();

/** Moves the pointer over `control` and returns its center. */
export async function hoverControl(control: Locator) {
  await control.hover();
  const box = (await control.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const previousPoint = previousTapPoints.get(control.page());
  if (previousPoint && Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y) < 40) {
    await control.page().waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  }
  previousTapPoints.set(control.page(), point);
  return point;
}

export function pressControl(name: string | RegExp, role: Role = 'button'): Step {
  return async (page) => {
    const control = findControl(page, name, role);
    await hoverControl(control);
    await control.click();
  };
}

export function fillField(name: string, text: string, role: Role = 'textbox'): Step {
  return (page) => findControl(page, name, role).fill(text);
}

export function failWrites(): Step {
  return (page) => page.evaluate(() => (window.previewStorage.failsWrites = true));
}

export function scrollToControl(name: string | RegExp, role: Role = 'button'): Step {
  return (page) => findControl(page, name, role).scrollIntoViewIfNeeded();
}

export function chooseBackupFile(text: string): Step {
  return async (page) => {
    const fileChooser = page.waitForEvent('filechooser');
    await findControl(page, 'Restore backup').click();
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  };
}

export function openTool(name: string): Step[] {
  return [pressControl('Tools', 'tab'), pressControl(name)];
}

export async function runSteps(page: Page, steps: readonly Step[]) {
  for (const step of steps) await step(page);
}

/** `query` holds the options of dev/previewOptions.ts. */
export async function launchPreview(page: Page, query = '') {
  await page.goto(`/?${query}`);
  await page.getByRole('heading').first().waitFor();
}
