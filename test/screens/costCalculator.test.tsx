import { screen } from '@testing-library/react-native';

import { buildIngredients } from '../support/builders';
import { launchOnRecipe, launchOnTool } from '../support/launchers';
import { fillFields, getControl, openTab, pressButton, selectRadio } from '../support/user';

function launchOnCost() {
  return launchOnRecipe({ ingredients: buildIngredients({ Butter: 160, Vanilla: 12.5 }) }, 'Cost');
}

async function enterButterPrice(price: string) {
  await pressButton('Add price for Butter');
  await fillFields({ 'Price per kg': price });
  await pressButton('Save price');
}

test('without recipes, it shows the empty state', async () => {
  await launchOnTool('Cost calculator');
  expect(screen.getByText('No recipes yet')).toBeVisible();
});

test('a recipe without prices is "not priced" and cannot be saved', async () => {
  await launchOnCost();
  expect(screen.getByText(/This recipe is not priced/)).toBeVisible();
  expect(getControl('button', 'Save to History')).toBeDisabled();
});

test('a partial total says how many ingredients it leaves out', async () => {
  await launchOnCost();
  await enterButterPrice('9.50');
  expect(screen.getByText('Leaves out 1 not priced')).toBeVisible();
});

test('it shows the cost per portion', async () => {
  await launchOnCost();
  await enterButterPrice('9.50');
  await fillFields({ Portions: '20' });
  expect(screen.getByText('0.076')).toBeVisible();
});

test('a pack price and a pack weight give the ingredient cost', async () => {
  await launchOnCost();
  await pressButton('Add price for Vanilla');
  await selectRadio('By the pack');
  await fillFields({ 'Pack price': '41.00', 'Pack weight': '700' });
  await pressButton('Save price');
  expect(getControl('button', /^Vanilla costs 0.73/)).toBeVisible();
});

test('blank pack fields do not block a price per kg', async () => {
  await launchOnCost();
  await pressButton('Add price for Butter');
  await selectRadio('By the pack');
  await selectRadio('Per kg');
  await fillFields({ 'Price per kg': '9.50' });
  await pressButton('Save price');
  expect(getControl('button', /^Butter costs 1.52/)).toBeVisible();
});

test('an invalid price keeps the sheet open with a message', async () => {
  await launchOnCost();
  await enterButterPrice('-2');
  expect(screen.getByText('Leave out the plus or minus sign.')).toBeVisible();
});

test('Save to History records the figures', async () => {
  await launchOnCost();
  await enterButterPrice('9.50');
  await fillFields({ Portions: '20' });
  await pressButton('Save to History');
  await openTab('History');
  expect(screen.getByText('Cost 1.52 for 20 portions, 1 not priced')).toBeVisible();
});
