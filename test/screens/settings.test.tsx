import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import {
  launchEmptyApp,
  launchOnHistory,
  launchOnMixSheet,
  launchOnRecipe,
} from '../support/launchers';
import {
  fillFields,
  getControl,
  openTab,
  pressButton,
  pressControl,
  selectRadio,
} from '../support/user';

async function selectOunces(returnTabName: string) {
  await openTab('Settings');
  await selectRadio('Ounces');
  await openTab(returnTabName);
}

async function clearAllData() {
  await openTab('Settings');
  await pressButton('Clear all data');
  await pressButton('Clear everything');
}

describe('with ounces as the display unit', () => {
  test('a recipe leads with ounces and keeps the grams', async () => {
    await launchOnRecipe();
    await selectOunces('Recipes');
    expect(screen.getByText('59.26 oz (1,680 g)')).toBeVisible();
    expect(screen.getByText('22.93 oz')).toBeVisible();
  });

  test('History leads with ounces', async () => {
    await launchOnHistory();
    await selectOunces('History');
    expect(screen.getByText(/^Scaled 59.26 oz \(1,680 g\)/)).toBeVisible();
  });

  test('the Mix sheet still leads with grams', async () => {
    await launchOnMixSheet();
    await selectOunces('Tools');
    expect(getControl('checkbox', 'Water, 464.3 g')).toHaveTextContent('Water464.3 g16.38 oz');
  });
});

test.each([
  ['Dark', 'light-content'],
  ['Light', 'dark-content'],
])('the %s appearance sets the status bar to %s', async (appearance, expectedStyle) => {
  await launchEmptyApp();
  await openTab('Settings');
  await selectRadio(appearance);
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
});

test('large controls still apply after a restart', async () => {
  const device = await launchEmptyApp();
  await openTab('Settings');
  await pressControl('switch', 'Large controls');
  await device.launchApp();
  expect(getControl('tab', 'Recipes')).toHaveStyle({ minHeight: 52 });
});

test('About has the disclaimer, the version and the privacy statement', async () => {
  await launchEmptyApp();
  await openTab('Settings');
  await pressButton('About');
  for (const text of [/unbaked weights only/, /Version 1.0.0/, /collects nothing/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

describe('Clear all data', () => {
  test('keeps everything after Cancel', async () => {
    const { store } = await launchOnRecipe();
    await openTab('Settings');
    await pressButton('Clear all data');
    await pressButton('Cancel');
    expect(store.recipes.countRecipes()).toBe(1);
  });

  test('resets the settings', async () => {
    await launchEmptyApp();
    await selectOunces('Recipes');
    await clearAllData();
    await openTab('Settings');
    expect(getControl('radio', 'Grams')).toBeChecked();
  });

  test('resets a tab that shows a Mix sheet', async () => {
    await launchOnMixSheet();
    await clearAllData();
    await openTab('Tools');
    expect(screen.getByText('No run in progress')).toBeVisible();
  });

  test('resets a tab that holds a changed form', async () => {
    await launchOnRecipe({}, 'Start mix run');
    await fillFields({ Portions: '60' });
    await clearAllData();
    expect(screen.getByText('No recipes yet')).toBeVisible();
  });
});
