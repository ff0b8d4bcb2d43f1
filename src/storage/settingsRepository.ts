import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';

import type { Connection } from './connection';

type SettingsRow = Pick<Settings, 'displayUnit' | 'appearance'> & {
  hasLargeControls: number;
  hasHaptics: number;
};

export type SettingsRepository = {
  getSettings: () => Settings;
  updateSettings: (changes: Partial<Settings>) => void;
};

export function selectSettings(connection: Connection): Settings {
  const [row] = connection.selectRows<SettingsRow>(
    `SELECT display_unit AS displayUnit, appearance, has_large_controls AS hasLargeControls,
       has_haptics AS hasHaptics FROM settings`,
  );
  if (!row) return DEFAULT_SETTINGS;
  return { ...row, hasLargeControls: row.hasLargeControls === 1, hasHaptics: row.hasHaptics === 1 };
}

/** The caller owns the transaction. */
export function replaceSettings(connection: Connection, settings: Settings): void {
  connection.runStatement(
    `REPLACE INTO settings (id, display_unit, appearance, has_large_controls, has_haptics)
     VALUES (1, ?, ?, ?, ?)`,
    settings.displayUnit,
    settings.appearance,
    Number(settings.hasLargeControls),
    Number(settings.hasHaptics),
  );
}

export function createSettingsRepository(connection: Connection): SettingsRepository {
  return {
    getSettings: () => selectSettings(connection),
    updateSettings: (changes) =>
      connection.runTransaction(() =>
        replaceSettings(connection, { ...selectSettings(connection), ...changes }),
      ),
  };
}
