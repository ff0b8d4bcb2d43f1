import { fireEvent, screen } from '@testing-library/react-native';

import { prepareWrite, WRITE_ACTIONS } from './writeActions';
import { buildRecipe } from '../support/builders';
import { flushUpdates } from '../support/device';
import { launchOnHistory, launchOnMixSheet, launchOnTool } from '../support/launchers';
import {
  doubleTapButton,
  enterRunSize,
  getControl,
  openTab,
  pressButton,
  selectRadio,
} from '../support/user';

describe('a double tap acts once', () => {
  test.each([
    ['create a recipe', { recipeCount: 1, pathname: '/recipes' }],
    ['duplicate a recipe', { recipeCount: 2, pathname: '/recipe' }],
    ['save a scaled recipe', { recipeCount: 2, entryCount: 1 }],
    ['save a cost entry', { entryCount: 1 }],
    ['delete a recipe', { recipeCount: 0, pathname: '/recipes' }],
    ['create a run', { runCount: 1, pathname: '/runs/sheet' }],
    ['load the example run', { runCount: 1, pathname: '/runs/sheet' }],
    ['repeat a run', { runCount: 2, pathname: '/runs/sheet' }],
    ['delete a run', { runCount: 0, pathname: '/runs' }],
  ] as const)('%s', async (actionName, expected) => {
    const { store, getPathname } = await prepareWrite(WRITE_ACTIONS[actionName]);
    await doubleTapButton(WRITE_ACTIONS[actionName].writeStep);
    expect({
      recipeCount: store.recipes.countRecipes(),
      runCount: store.runs.countRuns(),
      entryCount: store.history.countEntries(),
      pathname: getPathname(),
    }).toMatchObject(expected);
  });
});

describe('a second tap at the same point', () => {
  let clockMs = 0;

  async function tapAfter(delayMs: number, role: string, name: string | RegExp) {
    clockMs += delayMs;
    fireEvent.press(getControl(role, name), {
      nativeEvent: { pageX: 200, pageY: 600, timestamp: clockMs },
    });
    await flushUpdates();
  }

  test.each([
    [200, 2],
    [600, 0],
  ])('on a confirmation button after %d ms leaves %d recipes', async (delayMs, expectedCount) => {
    const { store } = await launchOnHistory();
    await openTab('Settings');
    await tapAfter(1000, 'button', 'Clear all data');
    await tapAfter(delayMs, 'button', 'Clear everything');
    expect(store.recipes.countRecipes()).toBe(expectedCount);
  });

  test('does not tick an ingredient of the mix that has just opened', async () => {
    await launchOnMixSheet();
    await tapAfter(1000, 'button', 'Next mix');
    await tapAfter(200, 'checkbox', /^Salt/);
    expect(screen.getByText('0/16 added')).toBeVisible();
  });

  test('does not delete the history entry that has moved up', async () => {
    const { store } = await launchOnHistory();
    await tapAfter(1000, 'button', 'Delete entry Dinner rolls');
    await tapAfter(200, 'button', 'Delete entry Dinner rolls × 2');
    expect(store.history.countEntries()).toBe(1);
  });
});

describe('when a recipe is deleted while another tab shows it', () => {
  async function deleteRecipeAndReturn(tabName: string) {
    await openTab('Recipes');
    for (const buttonName of [/^Dinner rolls, /, 'Edit', 'Delete recipe', 'Delete']) {
      await pressButton(buttonName);
    }
    await openTab(tabName);
  }

  test('its detail screen says that it was deleted', async () => {
    await launchOnHistory();
    await pressButton('Dinner rolls');
    await deleteRecipeAndReturn('History');
    expect(screen.getByRole('heading', { name: 'Recipe deleted' })).toBeVisible();
  });

  test('run setup drops the formula and keeps the typed sizes', async () => {
    await launchOnTool('Mix Sheets', [buildRecipe()]);
    await pressButton('Start from a recipe');
    await selectRadio('Dinner rolls');
    await enterRunSize('60', '80', '1500');
    await deleteRecipeAndReturn('Tools');
    expect(getControl('button', 'Create')).toBeDisabled();
    expect(screen.getByLabelText('Portions')).toHaveDisplayValue('60');
  });
});
