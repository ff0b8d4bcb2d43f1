import { fillField, openTool, pressControl } from '../actions';
import type { Scenario } from './scenario';

const PICK_ROLLS = [pressControl(/^Recipe,/), pressControl('Dinner rolls', 'radio')];
const PICK_LONGEST = [pressControl(/^Recipe,/), pressControl(/^Saturday market/, 'radio')];
const PICK_PANS = [
  ...openTool('Pan tools'),
  pressControl('Recipe pan sizes'),
  pressControl('8 in round'),
  pressControl('Your pan sizes'),
  pressControl('9 × 13 in'),
];
const OPEN_PERCENTAGES = openTool("Baker's % calculator");

export const TOOL_SCENARIOS: Record<string, Scenario> = {
  'tools-empty': ['empty', pressControl('Tools', 'tab')],
  'tools-typical': ['typical', pressControl('Tools', 'tab')],
  'tools-limits': ['limits', pressControl('Tools', 'tab')],
  'units-empty': ['empty', ...openTool('Unit converter')],
  'units-typical': [
    'empty',
    ...openTool('Unit converter'),
    pressControl('lb + oz', 'radio'),
    fillField('Pounds', '1'),
    fillField('Ounces', '4'),
  ],
  'units-limits': ['empty', ...openTool('Unit converter'), fillField('Weight', '100000')],
  'units-invalid': ['empty', ...openTool('Unit converter'), fillField('Weight', '100001')],
  'density-empty': ['empty', ...openTool('Density converter')],
  'density-typical': [
    'empty',
    ...openTool('Density converter'),
    fillField('Density', '0.53'),
    fillField('Volume', '1'),
    pressControl('1/2'),
  ],
  'density-invalid-keyboard': [
    'empty',
    ...openTool('Density converter'),
    fillField('Volume', '1'),
    fillField('Density', '530'),
  ],
  'density-saved': [
    'typical',
    ...openTool('Density converter'),
    pressControl('Use a saved density'),
  ],
  'density-none-saved': [
    'empty',
    ...openTool('Density converter'),
    pressControl('Use a saved density'),
  ],
  'yield-no-recipes': ['empty', ...openTool('Yield planner')],
  'yield-empty': ['typical', ...openTool('Yield planner')],
  'yield-typical': [
    'typical',
    ...openTool('Yield planner'),
    ...PICK_ROLLS,
    fillField('Portions', '48'),
    fillField('Unbaked weight each', '90'),
  ],
  'yield-invalid': [
    'typical',
    ...openTool('Yield planner'),
    ...PICK_ROLLS,
    fillField('Portions', '2000'),
    fillField('Unbaked weight each', '60'),
  ],
  'percentages-empty': ['empty', ...OPEN_PERCENTAGES],
  'percentages-recipe': [
    'typical',
    ...OPEN_PERCENTAGES,
    pressControl(/^Formula/),
    pressControl('Country sourdough', 'radio'),
  ],
  'percentages-to-grams': [
    'empty',
    ...OPEN_PERCENTAGES,
    pressControl('% to grams', 'radio'),
    fillField('Flour weight', '800'),
    fillField('Ingredient 2 name', 'Water'),
    fillField('Ingredient 2 percent', '68'),
  ],
  'pans-empty': ['empty', ...openTool('Pan tools')],
  'pans-sizes': ['empty', ...openTool('Pan tools'), pressControl('Your pan sizes')],
  'pans-typical': ['typical', ...PICK_PANS],
  'pans-invalid': ['typical', ...PICK_PANS, fillField('Recipe pan diameter', '800')],
  'pans-recipe': [
    'typical',
    ...PICK_PANS,
    pressControl('Scale a recipe'),
    pressControl('Dinner rolls', 'radio'),
  ],
  'cost-empty': ['typical', ...openTool('Cost calculator')],
  'cost-typical': [
    'typical',
    ...openTool('Cost calculator'),
    ...PICK_ROLLS,
    fillField('Portions', '21'),
  ],
  'cost-not-priced': [
    'empty',
    ...openTool('Cost calculator'),
    pressControl('Load labeled example'),
  ],
  'cost-limits': [
    'limits',
    ...openTool('Cost calculator'),
    ...PICK_LONGEST,
    fillField('Portions', '3'),
  ],
  'cost-price-keyboard': [
    'typical',
    ...openTool('Cost calculator'),
    ...PICK_ROLLS,
    pressControl(/^Yeast costs/),
    pressControl('By the pack', 'radio'),
    fillField('Pack price', '41'),
    fillField('Pack weight', '700'),
  ],
  'reference-units': ['empty', ...openTool('Reference')],
  'reference-pans': ['empty', ...openTool('Reference'), pressControl('Pans', 'radio')],
  'reference-primer': ['empty', ...openTool('Reference'), pressControl("Baker's %", 'radio')],
};
