// Renders the app icons and the splash image in assets/ from the two SVG files beside them.

import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { LIGHT_COLORS } from '@/theme';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/chromium';

const IMAGE_SIZE = 1024;

// Android crops an adaptive icon to a circle of 61% of its width, so that artwork is smaller.
const IMAGES = [
  { name: 'icon', source: 'bowl', widthPercent: 78, css: `background: ${LIGHT_COLORS.accent}` },
  { name: 'adaptive-icon', source: 'bowl', widthPercent: 52, css: '' },
  { name: 'monochrome-icon', source: 'bowl-monochrome', widthPercent: 48, css: '' },
  {
    name: 'splash',
    source: 'bowl',
    widthPercent: 70,
    css: `background: ${LIGHT_COLORS.accent}; border-radius: 50%`,
  },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, source, widthPercent, css } of IMAGES) {
    await page.setContent(`
      <style>svg { width: ${widthPercent}% }</style>
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${css}">
        ${readFileSync(`assets/${source}.svg`, 'utf8')}
      </div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
