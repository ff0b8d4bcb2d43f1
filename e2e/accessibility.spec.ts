import { expect, test, type Page } from '@playwright/test';
import axeCore from 'axe-core';

import { findClippedText, findSmallTouchAreas } from './layoutDefects';
import { SCENARIOS } from './scenarios/allScenarios';
import { openScenario, waitForAnimations } from './scenarios/scenario';

declare const axe: typeof axeCore;

async function findAxeViolations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await waitForAnimations(page);
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

async function findClippedTextAt(page: Page, width: number) {
  await page.setViewportSize({ width, height: 844 });
  await waitForAnimations(page);
  return page.evaluate(findClippedText);
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName} has no accessibility defect`, async ({ page }) => {
    await openScenario(page, scenario);
    await page.addScriptTag({ content: axeCore.source });
    expect([
      ...(await findAxeViolations(page, 'light')),
      ...(await findAxeViolations(page, 'dark')),
      ...(await findClippedTextAt(page, 390)),
      ...(await findClippedTextAt(page, 320)),
      ...(await page.evaluate(findSmallTouchAreas)),
    ]).toEqual([]);
  });

  test(`${scenarioName} clips no text at a font scale of 200%`, async ({ page }) => {
    await openScenario(page, scenario, 'fontScale=2');
    expect(await findClippedTextAt(page, 390)).toEqual([]);
  });

  test(`${scenarioName} clips no text with large controls at 320 pt`, async ({ page }) => {
    await openScenario(page, scenario, 'controls=large');
    expect(await findClippedTextAt(page, 320)).toEqual([]);
  });
}
