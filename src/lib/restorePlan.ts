import { MAX_RUN_COUNT } from './limits';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import type { UserData, UserDataIndex } from './userData';

export type RestorePlan = {
  /** The records to insert, and the settings to keep afterwards. */
  additions: UserData;
  restoresSettings: boolean;
  /** The missing runs left out of `additions`: all of them when they would pass the run limit. */
  omittedRunCount: number;
};

function areDefaultSettings(settings: Settings): boolean {
  const keys = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];
  return keys.every((key) => settings[key] === DEFAULT_SETTINGS[key]);
}

function selectMissingRecords<Item extends { id: string }>(
  records: readonly Item[],
  storedIds: ReadonlySet<string>,
): Item[] {
  return records.filter((record) => !storedIds.has(record.id));
}

/** A restore only adds: a record whose id is already stored is left as it is. */
export function planRestore(backup: UserData, stored: UserDataIndex): RestorePlan {
  const missingRuns = selectMissingRecords(backup.runs, stored.runIds);
  const exceedsRunLimit = stored.runIds.size + missingRuns.length > MAX_RUN_COUNT;
  const restoresSettings =
    areDefaultSettings(stored.settings) && !areDefaultSettings(backup.settings);
  return {
    additions: {
      settings: restoresSettings ? backup.settings : stored.settings,
      recipes: selectMissingRecords(backup.recipes, stored.recipeIds),
      runs: exceedsRunLimit ? [] : missingRuns,
      historyEntries: selectMissingRecords(backup.historyEntries, stored.historyEntryIds),
    },
    restoresSettings,
    omittedRunCount: exceedsRunLimit ? missingRuns.length : 0,
  };
}
