import { screen } from '@testing-library/react-native';

import { createIngredient } from '@/lib/recipe';

import { buildRecipe } from '../support/builders';
import { launchOnTool } from '../support/launchers';
import { fillFields, pressButton, selectRadio } from '../support/user';

describe('Unit converter', () => {
  beforeEach(() => launchOnTool('Unit converter'));

  test('without a weight, it says what to enter', () => {
    expect(screen.getByText('Enter a weight to see it in every unit')).toBeVisible();
  });

  test('it shows every unit at once', async () => {
    await fillFields({ Weight: '1000' });
    for (const text of ['1,000.0 g', '1 kg', '35.27 oz', '2.205 lb', '2 lb 3.27 oz']) {
      expect(screen.getAllByText(text)[0]).toBeVisible();
    }
  });

  test('it takes pounds and ounces', async () => {
    await selectRadio('lb + oz');
    await fillFields({ Pounds: '1', Ounces: '4' });
    expect(screen.getAllByText('567.0 g')[0]).toBeVisible();
  });

  test('a change of unit validates the weight again', async () => {
    await fillFields({ Weight: '500' });
    await selectRadio('kg');
    expect(screen.getByText('Enter 100 kg or less.')).toBeVisible();
    expect(screen.queryByText('500.0 g')).toBeNull();
  });
});

describe('Density converter', () => {
  const oil = { ...createIngredient('Olive oil', 50_000), gramsPerMilliliter: 0.91 };
  beforeEach(() => launchOnTool('Density converter', [buildRecipe({ ingredients: [oil] })]));

  test('there is no result until the user gives a density', async () => {
    await fillFields({ Volume: '1' });
    expect(screen.getByText('Enter the density of your ingredient')).toBeVisible();
  });

  test('1 US cup at 0.53 g/ml is 125.4 g', async () => {
    await fillFields({ Volume: '1', Density: '0.53' });
    expect(screen.getByText('125.4 g')).toBeVisible();
    expect(screen.getByText('Weight, US measures')).toBeVisible();
  });

  test('1 Australian tbsp at 1 g/ml is 20.0 g', async () => {
    await fillFields({ Volume: '1', Density: '1' });
    await selectRadio('tbsp');
    await selectRadio('Australian');
    expect(screen.getByText('20.0 g')).toBeVisible();
  });

  test.each(['1', '1 1/4', '1¾', '1.2'])(
    'the 1/2 key turns %s cups into 354.9 ml',
    async (text) => {
      await fillFields({ Volume: text, Density: '1' });
      await pressButton('1/2');
      expect(screen.getByText('354.9 ml at 1 g/ml')).toBeVisible();
    },
  );

  test('it converts grams to a volume', async () => {
    await selectRadio('To volume');
    await selectRadio('Metric');
    await fillFields({ Weight: '300', Density: '0.8' });
    expect(screen.getByText('1.5 cups')).toBeVisible();
  });

  test('a density saved on an ingredient can be picked', async () => {
    await pressButton('Use a saved density');
    await pressButton('Olive oil');
    expect(screen.getByLabelText('Density')).toHaveDisplayValue('0.91');
  });

  test('an invalid density says what to change', async () => {
    await fillFields({ Volume: '1', Density: '530' });
    expect(screen.getByText('Enter 25 g/ml or less.')).toBeVisible();
  });
});

test.each([
  ['Units', '236.59 ml'],
  ['Pans', '117.0 in²'],
  ["Baker's %", '68.0%'],
])('Reference, under %s, shows %s', async (topic, expectedText) => {
  await launchOnTool('Reference');
  await selectRadio(topic);
  expect(screen.getByText(expectedText)).toBeVisible();
});
