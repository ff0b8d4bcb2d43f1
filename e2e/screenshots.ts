// Captures every scenario in every variant into screenshots/<variant>/<scenario>.png.

import { test, type Page } from '@playwright/test';

import { SCENARIOS } from './scenarios/allScenarios';
import { openScenario, waitForAnimations } from './scenarios/scenario';

const SMALL_PHONE = {
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
  keyboardHeight: 260,
};
const REGULAR_PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  keyboardHeight: 335,
};
const LARGE_PHONE = {
  width: 430,
  height: 932,
  insets: { top: 59, bottom: 34 },
  keyboardHeight: 345,
};

const VARIANTS = [
  { suffix: '', query: '', phones: [REGULAR_PHONE, LARGE_PHONE, SMALL_PHONE] },
  { suffix: '-large-controls', query: 'controls=large', phones: [REGULAR_PHONE, SMALL_PHONE] },
  { suffix: '-font-200', query: 'fontScale=2', phones: [REGULAR_PHONE] },
];

async function emulatePhone(page: Page, { width, height, insets }: typeof SMALL_PHONE) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await waitForAnimations(page);
}

/**
 * Runs in the page. It shows how much space a keyboard leaves; the scrolling is not the app's own.
 * The keyboard covers the bottom of a tab screen, while sheets and the editor move above it.
 */
function drawKeyboardArea(keyboardHeight: number) {
  const field = document.activeElement as HTMLElement;
  const hasTabBar = [...document.querySelectorAll('[role=tablist]')].some((bar) =>
    bar.checkVisibility(),
  );
  const isCovered = hasTabBar && !field.closest('[role=dialog]');
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = `
    body::after { content: ''; position: fixed; inset: auto 0 0; height: ${keyboardHeight}px; background: #898c99 }
    #root { height: calc(100% - ${isCovered ? 0 : keyboardHeight}px + ${isCovered ? '0px' : 'env(safe-area-inset-bottom)'}) }`;
  const targetBottom = innerHeight - keyboardHeight - (isCovered ? 30 : 110);
  field.parentElement
    ?.closest('[tabindex="0"]')
    ?.scrollBy(0, field.getBoundingClientRect().bottom - targetBottom);
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  for (const { suffix, query, phones } of VARIANTS) {
    test(`${scenarioName}${suffix}`, async ({ page }) => {
      await emulatePhone(page, REGULAR_PHONE);
      await openScenario(page, scenario, query);
      for (const phone of phones) {
        await emulatePhone(page, phone);
        if (scenarioName.endsWith('-keyboard')) {
          await page.evaluate(drawKeyboardArea, phone.keyboardHeight);
        }
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitForAnimations(page);
          await page.screenshot({
            path: `screenshots/${colorScheme}-${phone.width}${suffix}/${scenarioName}.png`,
          });
        }
      }
    });
  }
}
