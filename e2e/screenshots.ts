// Captures every scene in every variant into screenshots/<variant>/<scene>.png.

import { test, type Page } from '@playwright/test';

import { SCENES } from './scenes/allScenes';
import { openScene, waitForAnimations } from './scenes/scene';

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

/** The preview has no keyboard, so a scene named `…-keyboard` gets only the space above one. */
async function emulatePhone(page: Page, phone: typeof SMALL_PHONE, hasKeyboard: boolean) {
  const session = await page.context().newCDPSession(page);
  const insets = { ...phone.insets, bottom: hasKeyboard ? 0 : phone.insets.bottom };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width: phone.width, height: phone.height });
  await waitForAnimations(page);
  if (!hasKeyboard) return;
  await page.addStyleTag({ content: `#root { height: calc(100% - ${phone.keyboardHeight}px) }` });
  await page.evaluate(() => document.activeElement?.scrollIntoView({ block: 'center' }));
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  for (const { suffix, query, phones } of VARIANTS) {
    test(`${sceneName}${suffix}`, async ({ page }) => {
      await emulatePhone(page, REGULAR_PHONE, false);
      await openScene(page, scene, query);
      for (const phone of phones) {
        await emulatePhone(page, phone, sceneName.endsWith('-keyboard'));
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitForAnimations(page);
          await page.screenshot({
            path: `screenshots/${colorScheme}-${phone.width}${suffix}/${sceneName}.png`,
          });
        }
      }
    });
  }
}
