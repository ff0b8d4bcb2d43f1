import { screen } from '@testing-library/react-native';

import { prepareWrite, WRITE_ACTIONS } from './writeActions';
import { buildRecipe } from '../support/builders';
import { launchOnHistory, launchOnTool } from '../support/launchers';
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

  test('the second tap does not delete the history entry that moved up', async () => {
    const { store } = await launchOnHistory();
    await pressButton('Delete entry Dinner rolls');
    await pressButton('Delete entry Dinner rolls × 2');
    expect(store.history.countEntries()).toBe(1);
  });
});

describe('when a recipe is deleted while another tab shows it', () => {
  async function deleteRecipeAndReturn(tabName: string) {
    await openTab('Recipes');
    for (const buttonName of [/^Dinner rolls, /, 'Edit', 'Delete recipe', 'Delete'])
      await pressButton(buttonName);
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
