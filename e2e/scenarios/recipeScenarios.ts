import { failWrites, fillField, pressControl, scrollToControl } from '../actions';
import type { Scenario } from './scenario';

const OPEN_ROLLS = pressControl(/^Dinner rolls/);
const OPEN_LONGEST = pressControl(/^Saturday market/);
const EDIT_ROLLS = [OPEN_ROLLS, pressControl('Edit')];
const SCALE_ROLLS = [OPEN_ROLLS, pressControl('Scale')];
const OPEN_PASTE = [pressControl('New recipe'), pressControl('Paste a list')];
const PASTED_LIST = 'For the dough:\n* 450g bread flour\nWater\t300\n3 eggs\nSalt 9 g';

export const RECIPE_SCENARIOS: Record<string, Scenario> = {
  'recipes-empty': ['empty'],
  'recipes-typical': ['typical'],
  'recipes-limits': ['limits'],
  'recipes-no-match': ['typical', fillField('Search recipes', 'panettone', 'searchbox')],
  'recipe-typical': ['typical', OPEN_ROLLS],
  'recipe-example': ['empty', pressControl('Load labeled example')],
  'recipe-ounces': ['typical&unit=oz', OPEN_ROLLS],
  'recipe-limits': ['limits', OPEN_LONGEST],
  'recipe-heaviest': ['limits', pressControl(/^Heaviest/)],
  'recipe-deleted': [
    'typical',
    pressControl('History', 'tab'),
    ...EDIT_ROLLS,
    pressControl('Delete recipe'),
    pressControl('Delete'),
  ],
  'editor-empty': ['empty', pressControl('New recipe')],
  'editor-typical': ['typical', ...EDIT_ROLLS],
  'editor-expanded': ['typical', ...EDIT_ROLLS, pressControl('Ingredient 1 cost, density, order')],
  'editor-keyboard': ['typical', ...EDIT_ROLLS, fillField('Ingredient 4 grams', '12')],
  'editor-invalid': [
    'empty',
    pressControl('New recipe'),
    fillField('Ingredient 1 grams', '1.500'),
    pressControl('Save'),
  ],
  'editor-limits': [
    'limits',
    OPEN_LONGEST,
    pressControl('Edit'),
    scrollToControl('Ingredient 30 name', 'textbox'),
    pressControl('Add ingredient'),
  ],
  'editor-write-failed': ['typical', ...EDIT_ROLLS, failWrites(), pressControl('Save')],
  'editor-discard': [
    'typical',
    ...EDIT_ROLLS,
    fillField('Recipe name', 'Rolls'),
    pressControl('Close'),
  ],
  'paste-empty': ['empty', ...OPEN_PASTE],
  'paste-typical': ['empty', ...OPEN_PASTE, fillField('Ingredient list', PASTED_LIST)],
  'paste-keyboard': ['empty', ...OPEN_PASTE, fillField('Ingredient list', PASTED_LIST)],
  'paste-invalid': ['empty', ...OPEN_PASTE, fillField('Ingredient list', '5 g salt\n'.repeat(31))],
  'scale-empty': ['typical', ...SCALE_ROLLS],
  'scale-multiplier': [
    'typical',
    ...SCALE_ROLLS,
    pressControl('Multiply', 'radio'),
    pressControl('× 2'),
  ],
  'scale-on-hand': [
    'typical',
    ...SCALE_ROLLS,
    pressControl('On hand', 'radio'),
    fillField('Weight on hand', '800'),
  ],
  'scale-invalid': [
    'limits',
    OPEN_LONGEST,
    pressControl('Scale'),
    fillField('Target unbaked weight', '5'),
  ],
  'scale-limits': [
    'limits',
    OPEN_LONGEST,
    pressControl('Scale'),
    fillField('Target unbaked weight', '100000'),
  ],
  'scale-save-keyboard': [
    'typical',
    ...SCALE_ROLLS,
    fillField('Target unbaked weight', '4200'),
    pressControl('Save as new recipe'),
  ],
  'recipe-actions': ['typical', OPEN_ROLLS, scrollToControl('Duplicate')],
};
