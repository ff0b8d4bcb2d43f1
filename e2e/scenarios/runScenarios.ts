import { failWrites, fillField, openTool, pressControl, scrollToControl } from '../actions';
import type { Scenario } from './scenario';

const OPEN_RUNS = openTool('Mix Sheets');
const RESUME_RUN = [pressControl('Tools', 'tab'), pressControl(/^Resume/)];
const OPEN_MENU = [...RESUME_RUN, pressControl('Run menu')];

function setUpRun(
  recipeName: RegExp,
  portionCount: string,
  portionGrams: string,
  capacity: string,
) {
  return [
    pressControl(recipeName),
    pressControl('Start mix run'),
    fillField('Portions', portionCount),
    fillField('Unbaked weight each', portionGrams),
    fillField('Mix capacity', capacity),
  ];
}

export const RUN_SCENARIOS: Record<string, Scenario> = {
  'runs-empty': ['empty', ...OPEN_RUNS],
  'runs-typical': ['typical', ...OPEN_RUNS],
  'runs-limits': ['limits', ...OPEN_RUNS, pressControl('New run')],
  'setup-empty': ['typical', ...OPEN_RUNS, pressControl('New run')],
  'setup-picker': ['typical', ...OPEN_RUNS, pressControl('New run'), pressControl(/^Formula/)],
  'setup-no-recipes': ['empty', ...OPEN_RUNS, pressControl('Start from a recipe')],
  'setup-manual': [
    'empty',
    ...OPEN_RUNS,
    pressControl('Enter formula'),
    scrollToControl('Add ingredient'),
  ],
  'setup-typical': ['typical', ...setUpRun(/^Dinner rolls/, '60', '80', '1500')],
  'setup-keyboard': ['typical', ...setUpRun(/^Dinner rolls/, '60', '80', '1500')],
  'setup-too-many-mixes': ['typical', ...setUpRun(/^Dinner rolls/, '60', '80', '90')],
  'setup-invalid': ['typical', ...setUpRun(/^Dinner rolls/, '2.5', '-80', '1.500')],
  'setup-limits': [
    'limits',
    ...OPEN_MENU,
    pressControl('Delete'),
    pressControl('Delete run'),
    pressControl('Recipes', 'tab'),
    ...setUpRun(/^Saturday market/, '1000', '100', '2000'),
  ],
  'sheet-typical': ['typical', ...RESUME_RUN, fillField('Bread flour actual grams', '715.0')],
  'sheet-ounces': ['typical&unit=oz', ...RESUME_RUN],
  'sheet-keyboard': ['typical', ...RESUME_RUN, fillField('Yeast actual grams', '7.2')],
  'sheet-invalid': ['typical', ...RESUME_RUN, fillField('Bread flour actual grams', '715000')],
  'sheet-write-failed': [
    'typical',
    ...RESUME_RUN,
    failWrites(),
    fillField('Bread flour actual grams', '715'),
  ],
  'sheet-mix-finished': [
    'typical',
    ...RESUME_RUN,
    pressControl(/^Salt/, 'checkbox'),
    pressControl(/^Yeast/, 'checkbox'),
  ],
  'sheet-complete': ['typical', ...OPEN_RUNS, pressControl(/^Brioche/), scrollToControl('Repeat')],
  'sheet-limits': ['limits', ...RESUME_RUN],
  'sheet-heaviest': ['limits', ...OPEN_RUNS, pressControl(/^Heaviest/)],
  'sheet-menu': ['typical', ...OPEN_MENU],
  'sheet-totals': ['typical', ...OPEN_MENU, pressControl('Run totals')],
  'sheet-replace': ['limits', ...OPEN_MENU, pressControl('Repeat as fresh run')],
};
