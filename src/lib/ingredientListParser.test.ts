import * as fc from 'fast-check';

import { parseIngredientList } from './ingredientListParser';
import { formatRecipeShareText } from './recipeShareText';
import { localeArbitrary, PROPERTY_SEED, recipeArbitrary } from '../../test/support/arbitraries';
import { unwrapResult } from '../../test/support/builders';

function parseList(text: string, locale = 'en-US') {
  return unwrapResult(parseIngredientList(text, locale));
}

function parseRows(text: string, locale?: string) {
  return parseList(text, locale).ingredients.map(({ name, milligrams }) => [
    name,
    milligrams && milligrams / 1000,
  ]);
}

test.each([
  ['* 450g bread flour', 'bread flour', 450],
  ['2. Rye flour: 1,000 g (100%)', 'Rye flour', 1000],
  ['– 1,5 kg Dinkelmehl Type 630,', 'Dinkelmehl Type 630', 1500],
  ['2 1/4 cups (270g) pastry flour', 'pastry flour', 270],
  ['225g/8oz butter', 'butter', 225],
  ['8 oz (225 g) butter, softened', 'butter, softened', 225],
  ['Lard 2 lb 2 oz', 'Lard', 963.88],
  ['2½ lbs. raisins', 'raisins', 1133.98],
  ['Raisins 1 1/2 pounds', 'Raisins', 680.39],
  ['½ kg sugar', 'sugar', 500],
  ['.5 kg sugar', 'sugar', 500],
  ['18 gr di sale', 'di sale', 18],
  ['18 grammes de sel', 'de sel', 18],
  ['Соль 18 г', 'Соль', 18],
  ['500 Grams of flour', 'flour', 500],
  ['300 g water (24-26 °C)', 'water (24-26 °C)', 300],
  ['Fresh yeast (or 4 g dry) 12 g', 'Fresh yeast (or 4 g dry)', 12],
  ['240 g (2 cups) flour', 'flour', 240],
  ['3 eggs (about 150 g)', '3 eggs', 150],
  ['100 g 70% chocolate', '70% chocolate', 100],
  ['Water 680 g 68%', 'Water', 680],
  ['Flour T65 800 g', 'Flour T65', 800],
  ['Flour type 55 - 500 g', 'Flour type 55', 500],
  ['Flour T65,800 g', 'Flour T65', 800],
  ['1/2 cup (8 Tbsp; 113g) butter, softened', 'butter, softened', 113],
  ['1 cup plus 2 tablespoons (255g) water', 'water', 255],
  ['3 and 1/4 cups (406g) flour', 'flour', 406],
  ['1 cup sugar - 200g', 'sugar', 200],
  ['7g sachet yeast', 'sachet yeast', 7],
  ['1 (.25 ounce) package yeast', '1 package yeast', 7.09],
  ['Water 350g @ 26C', 'Water @ 26C', 350],
  ['350 g water at 26 C', 'water at 26 C', 350],
  ['10 g yeast (or 1 tsp dry)', 'yeast (or 1 tsp dry)', 10],
  ['500 gramos de harina', 'de harina', 500],
  ['*500g* flour', 'flour', 500],
  ['✔️ 500 g flour', 'flour', 500],
  ['1️⃣ 500 g flour', 'flour', 500],
  ['1 kg 70% chocolate', '70% chocolate', 1000],
  ['Tipo 1 500 g', 'Tipo 1', 500],
  ['Flour 00 500 g', 'Flour 00', 500],
  ['500 g 00 flour', '00 flour', 500],
  ['Farine 1 000 g', 'Farine', 1000],
  ['Farine : 1 500 g', 'Farine', 1500],
  ['1\u202f500 g farine', 'farine', 1500],
  ['Flour,500 g', 'Flour', 500],
  ['Flour ........ 500g', 'Flour', 500],
  ['- [ ] **Salt**: 20 g', 'Salt', 20],
  ['•\t20 g salt', 'salt', 20],
  ['500 g flour; sifted', 'flour sifted', 500],
  ['強力粉 ２５０g', '強力粉', 250],
])('the prose line %j is %j at %d g', (line, name, grams) => {
  expect(parseRows(line)).toEqual([[name, grams]]);
});

test.each([
  ['Sugar;12,5;g', 'Sugar', 12.5],
  ['Flour\t1.5\tkg', 'Flour', 1500],
  ['Ingredient\tWeight (kg)\nFlour\t1.5', 'Flour', 1500],
  ['| Flour T65 | 800 g | 100 |', 'Flour T65', 800],
  ['500\tg\tFlour', 'Flour', 500],
  ['500 g\tFlour', 'Flour', 500],
  ['Butter\t1 cup\t8 oz\t227 g', 'Butter', 227],
  ["Ingredient\tBaker's %\tGrams\nWater\t68\t680", 'Water', 680],
  ['\tkg\nFlour\t1.5', 'Flour', 1500],
  ['Product\tkg\nFlour\t1.5', 'Flour', 1500],
  ['Weight (kg)\nFlour\t1.5', 'Flour', 1500],
  ['Name;Unit;Amount\nFlour;kg;1,5', 'Flour', 1500],
  ['Ingredient\tWeight (kg)\nSalt\t20 g', 'Salt', 20],
  ['Ingredient,Weight (g)\n"Butter, soft","1,200"', 'Butter, soft', 1200],
  ['Ingredient\tAmount\tUnit\tPrice per kg\nFlour\t500\tg\t1.20', 'Flour', 500],
  ['Ingredient\tCost/kg\tWeight (kg)\nFlour\t1.20\t5', 'Flour', 5000],
  ['Ingredient\tPack size (g)\tUsed (g)\nFlour\t1500\t500', 'Flour', 500],
  ['Ingredient\tQty\tProtein (g)\nFlour\t500 g\t60', 'Flour', 500],
  ['Ingredient\tQty\tUnit\tWeight (g)\nFlour\t2\tcups\t240', 'Flour', 240],
  ['Ingredient\toz\tg\nButter\t8\t227', 'Butter', 227],
  ['Ingredient\tg\nSalt\t16.666667', 'Salt', 16.67],
  ['```\nIngredient\tWeight（kg）\nRye\u00a0flour\t1\n```', 'Rye flour', 1000],
  ['Flour,500,g', 'Flour', 500],
])('the table %j is %j at %d g, with a stated unit', (text, name, grams) => {
  expect(parseList(text).ingredients).toEqual([
    { name, milligrams: Math.round(grams * 1000), isUnitAssumed: false },
  ]);
});

test('a cell without any unit is read as grams and marked', () => {
  expect(parseList('Water\t680\t68%').ingredients).toEqual([
    { name: 'Water', milligrams: 680_000, isUnitAssumed: true },
  ]);
});

test.each([
  '3 eggs',
  '200 ml milk',
  '4 fl oz cream',
  '1 tsp salt',
  'Flour type 550',
  'Flour 500',
  'Salt to taste',
  '40-60 g honey',
  '40 – 60 g honey',
  'Honey 40 to 60 g',
  'Honey 40 - 60 g',
  '40 g - 60 g honey',
  '1.500 g flour',
  'Water 1 650 g',
  '2 x 400 g tomatoes',
  '2 (400 g) cans',
  '3 eggs (50 g each)',
  '1 14 oz can',
  '200 g + 2 tbsp flour',
  '1 tsp yeast (or 10 g fresh)',
  '100 g butter and 1 lb lard',
  '500 g flour, 300 g water',
  '100 g butter, 100 g sugar',
  '101 kg flour',
  '0 g salt',
  '1 397g can milk',
  '2 cans (14 oz) milk',
  '1/2 (14 oz) can milk',
  'two 8 oz blocks cheese',
  'half a 7g sachet yeast',
  '2 Pck. Vanillezucker à 8 g',
  '1 & 1/2 lb flour',
  'Farine 1 kg 250',
  'Flour 2 lb 4',
  'Flour 1, 5 kg',
  'Flour ,500g',
  'Water 350 ± 10 g',
  'Water 350 +/- 10g',
  'Honey 40\u201160 g',
  'Honey 40 / 60 g',
  'Salz 10 oder 12 g',
  '500g flour, 1 tsp salt',
  '500 g flour 300 ml water',
  '1kg flour, 2 lb butter',
  'Butter for a 2 lb loaf tin',
  '10/12 g salt',
  '1e3 g flour',
])('%j stays whole and gets no weight', (line) => {
  expect(parseRows(line)).toEqual([[line, null]]);
});

test.each([
  ['Milk\t200\tml', 'Milk 200 ml'],
  ['3\teggs', '3 eggs'],
  ['Flour\t1 lb\t8 oz', 'Flour 1 lb 8 oz'],
  ['Ingredient\tkg\tg\nFlour\t1\t500', 'Flour 1 500'],
  ['Ingredient\tLevain (g)\tDough (g)\nFlour\t100\t900', 'Flour 100 900'],
  ['Ingredient\tCost per kg\nButter\t9.50', 'Butter 9.50'],
  ['Garlic\t3\tcloves', 'Garlic 3 cloves'],
  ['Honey\t40-60\tg', 'Honey 40-60 g'],
  ['Water\t68\t680', 'Water 68 680'],
  ['Ingredient\tAmount (ml)\nMilk\t200', 'Milk 200'],
  ['Ingredient\t%\nWater\t68', 'Water 68'],
  ['Ingredient\tlb\toz\nFlour\t2\t4', 'Flour 2 4'],
  ['Ingredient,Weight (g)\nSalt,12,5', 'Salt 12 5'],
])('the table %j gets no weight', (text, name) => {
  expect(parseRows(text)).toEqual([[name, null]]);
});

test.each([
  'For the dough:',
  '## Filling',
  '## Levain (200 g)',
  'For the 900 g tin:',
  'Ingredient\tWeight',
  '|---|---|',
  'Total 1,680 g',
  '| **Total** | 1680 g |',
  'Makes 2 loaves of 900 g',
  '**Soaker**',
  'Dough weight: 1680 g',
  'For the levain (200g)',
])('%j is skipped and listed', (line) => {
  expect(parseList(line)).toMatchObject({
    ingredients: [],
    skippedLines: [line.replace('\t', ' ')],
  });
});

test('a row with a unit but no number is an ingredient and not a header', () => {
  expect(parseRows('Salt\tTBD\tkg\nWater\t680')).toEqual([
    ['Salt TBD kg', null],
    ['Water', 680],
  ]);
});

test('a price column is not read as the weight', () => {
  expect(parseRows('Ingredient\tWeight\tCost per kg\nButter\t100\t9.50')).toEqual([
    ['Butter', 100],
  ]);
});

test('a thousands mark follows the locale', () => {
  expect(parseRows('1.500 g Mehl', 'de-DE')).toEqual([['Mehl', 1500]]);
});

test.each(['\n', '\r\n', '\r', '\u2028', '\n \n'])('lines may end with %j', (lineEnding) => {
  expect(parseRows(`\ufeff500 g flour${lineEnding}10 g salt${lineEnding}`)).toEqual([
    ['flour', 500],
    ['salt', 10],
  ]);
});

test('parsing stops at Notes:', () => {
  expect(parseList('500 g flour\nNotes:\n20 g more water in winter')).toMatchObject({
    ingredients: [{ name: 'flour' }],
    notes: '20 g more water in winter',
  });
});

test('a name over 60 characters is kept whole', () => {
  expect(parseRows(`10 g ${'x'.repeat(61)}`)).toEqual([['x'.repeat(61), 10]]);
});

test('31 ingredients are refused with their count', () => {
  expect(parseIngredientList('5 g salt\n'.repeat(31), 'en-US')).toMatchObject({
    error: { code: 'tooManyIngredients', ingredientCount: 31 },
  });
});

test.each([
  [20_000, true],
  [20_001, false],
])('for text of %d characters, ok is %s', (length, expected) => {
  expect(parseIngredientList('1'.repeat(length), 'en-US').ok).toBe(expected);
});

test('a shared recipe pastes back to the same title, names, weights and notes in any locale', () => {
  fc.assert(
    fc.property(recipeArbitrary, localeArbitrary, (recipe, locale) => {
      expect(parseList(formatRecipeShareText(recipe), locale)).toEqual({
        title: recipe.name,
        ingredients: recipe.ingredients.map(({ name, milligrams }) => ({
          name,
          milligrams,
          isUnitAssumed: false,
        })),
        skippedLines: [],
        notes: recipe.notes,
      });
    }),
    { seed: PROPERTY_SEED, numRuns: 300 },
  );
});

test('no text makes the parser throw', () => {
  const token = fc.constantFrom(
    ...'0 1 500 1/0 ½ , . - g kg lb oz ml % ( ) " | ; : Weight Ingredient Recipe: flour'.split(' '),
    ' ',
    '\t',
    '\n',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: token, maxLength: 60, size: 'max' }),
  );
  fc.assert(
    fc.property(text, localeArbitrary, (input, locale) => {
      expect(() => parseIngredientList(input, locale)).not.toThrow();
    }),
    { seed: PROPERTY_SEED, numRuns: 4000 },
  );
});
