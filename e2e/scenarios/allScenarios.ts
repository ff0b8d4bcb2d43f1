import { serializeBackup } from '@/lib/backupFile';
import { getValueOrNull } from '@/lib/result';

import { RECIPE_SCENARIOS } from './recipeScenarios';
import { RUN_SCENARIOS } from './runScenarios';
import type { Scenario } from './scenario';
import { TOOL_SCENARIOS } from './toolScenarios';
import { createSampleData } from '../../dev/sampleData';
import { chooseBackupFile, pressControl, scrollToControl } from '../actions';

const OPEN_HISTORY = pressControl('History', 'tab');
const OPEN_SETTINGS = pressControl('Settings', 'tab');
const BACKUP_TEXT = getValueOrNull(serializeBackup(createSampleData('typical'), '')) ?? '';

export const SCENARIOS: Record<string, Scenario> = {
  ...RECIPE_SCENARIOS,
  ...RUN_SCENARIOS,
  ...TOOL_SCENARIOS,
  'history-empty': ['empty', OPEN_HISTORY],
  'history-typical': ['typical', OPEN_HISTORY],
  'history-limits': ['limits', OPEN_HISTORY],
  'history-undo': ['typical', OPEN_HISTORY, pressControl(/^Delete entry/)],
  'settings-typical': ['typical', OPEN_SETTINGS],
  'settings-clear': ['typical', OPEN_SETTINGS, pressControl('Clear all data')],
  'settings-about': ['empty', OPEN_SETTINGS, pressControl('About')],
  'restore-review': [
    'small',
    OPEN_SETTINGS,
    chooseBackupFile(BACKUP_TEXT),
    scrollToControl('Restore'),
  ],
  'restore-run-limit': [
    'limits',
    OPEN_SETTINGS,
    chooseBackupFile(BACKUP_TEXT.replaceAll('"b0', '"d0')),
    scrollToControl('Restore without runs'),
  ],
  'restore-invalid': [
    'empty',
    OPEN_SETTINGS,
    chooseBackupFile(BACKUP_TEXT.slice(0, 500)),
    scrollToControl('OK'),
  ],
  'database-damaged': ['damaged'],
  'database-newer': ['newerSchema'],
};
