import { expect, type Page } from '@playwright/test';

import { launchPreview, runSteps, type Step } from '../actions';

/** One state of one screen: a data set of dev/sampleData.ts, then the steps from launch. */
export type Scenario = [dataSetName: string, ...steps: Step[]];

export async function waitForAnimations(page: Page) {
  await page.evaluate(async () => {
    // Resize and media events arrive with the next frame, and React renders after them.
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, 100));
    await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
  });
}

export async function openScenario(page: Page, [dataSetName, ...steps]: Scenario, query = '') {
  await launchPreview(page, `data=${dataSetName}&${query}`);
  await runSteps(page, steps);
  await waitForAnimations(page);
  await expect(page.getByText('Something went wrong')).toBeHidden();
}
