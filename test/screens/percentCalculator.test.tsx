import { screen } from '@testing-library/react-native';

import { buildRecipe } from '../support/builders';
import { launchOnTool } from '../support/launchers';
import {
  enterFormula,
  fillFields,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../support/user';

beforeEach(() => launchOnTool("Baker's % calculator", [buildRecipe()]));

async function enterPercentFormula() {
  await selectRadio('% to grams');
  await fillFields({
    'Flour weight': '800',
    'Ingredient 2 name': 'Water',
    'Ingredient 2 percent': '60',
  });
}

test('without weights, it says what to enter', () => {
  expect(screen.getByText('Enter a weight for each ingredient')).toBeVisible();
});

test('typed weights give percentages', async () => {
  await enterFormula({ Flour: '1000', Salt: '17.5' });
  expect(screen.getByText('1.75%')).toBeVisible();
});

test('a recipe gives percentages', async () => {
  await pressButton(/^Formula/);
  await selectRadio('Dinner rolls');
  expect(screen.getByText('168.0 %')).toBeVisible();
});

test('percentages with a flour weight give grams', async () => {
  await enterPercentFormula();
  expect(screen.getByText('480.0 g')).toBeVisible();
});

test('percentages with a total weight give grams', async () => {
  await enterPercentFormula();
  await selectRadio('The total');
  expect(screen.getByText('300.0 g')).toBeVisible();
});

test('flours that do not add up to 100% are refused', async () => {
  await enterPercentFormula();
  await toggleCheckbox('Ingredient 2 is flour');
  expect(screen.getByText('The rows marked as flour come to 160%.')).toBeVisible();
});

test('the calculated grams can be saved as a recipe', async () => {
  await enterPercentFormula();
  await pressButton('Save as new recipe');
  await fillFields({ 'Recipe name': 'Flatbread' });
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Flatbread' })).toBeVisible();
  expect(screen.getByText('480.0 g')).toBeVisible();
});

test('a change of direction keeps what was typed', async () => {
  await enterFormula({ Flour: '1000', Salt: '17.5' });
  await selectRadio('% to grams');
  await selectRadio('Grams to %');
  expect(screen.getByLabelText('Ingredient 2 grams')).toHaveDisplayValue('17.5');
});
