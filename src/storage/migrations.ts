// MIGRATIONS[n] upgrades a database from `user_version` n to n + 1. A released migration is never
// edited, so its limits are literals and not the constants of lib/limits.ts.

const CREATE_TABLES = `
CREATE TABLE recipes (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  search_key TEXT NOT NULL,
  is_example INTEGER NOT NULL CHECK (is_example IN (0, 1)),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  notes TEXT NOT NULL CHECK (length(notes) <= 2000)
) STRICT;
CREATE INDEX recipes_by_updated_at ON recipes (updated_at);

CREATE TABLE ingredients (
  recipe_id TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 29),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  milligrams INTEGER NOT NULL CHECK (milligrams BETWEEN 1 AND 100000000),
  is_flour INTEGER NOT NULL CHECK (is_flour IN (0, 1)),
  cost_per_kilogram REAL CHECK (cost_per_kilogram BETWEEN 0 AND 100000000),
  grams_per_milliliter REAL CHECK (grams_per_milliliter > 0 AND grams_per_milliliter <= 25),
  PRIMARY KEY (recipe_id, position)
) STRICT, WITHOUT ROWID;

-- Recipe ids here and in mix_runs are not foreign keys: the row outlives the recipe, and its link
-- resolves again when a backup restores that recipe.
CREATE TABLE history_entries (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('scale', 'yield', 'pan', 'cost')),
  source_recipe_id TEXT,
  result_recipe_id TEXT,
  params_json TEXT NOT NULL CHECK (json_valid(params_json)),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX history_entries_by_created_at ON history_entries (created_at);

CREATE TABLE mix_runs (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  state TEXT NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'complete')),
  portion_count INTEGER NOT NULL CHECK (portion_count BETWEEN 1 AND 100000),
  portion_milligrams INTEGER NOT NULL CHECK (portion_milligrams >= 1),
  capacity_milligrams INTEGER NOT NULL CHECK (capacity_milligrams BETWEEN 1 AND 100000000),
  total_milligrams INTEGER NOT NULL AS (portion_count * portion_milligrams)
    CHECK (total_milligrams <= 100000000),
  mix_count INTEGER NOT NULL CHECK (mix_count BETWEEN 1 AND 50),
  current_mix_index INTEGER NOT NULL CHECK (current_mix_index BETWEEN 0 AND mix_count - 1),
  is_example INTEGER NOT NULL CHECK (is_example IN (0, 1)),
  source_recipe_id TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE run_ingredients (
  run_id TEXT NOT NULL REFERENCES mix_runs (id) ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 29),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  formula_milligrams INTEGER NOT NULL CHECK (formula_milligrams BETWEEN 1 AND 100000000),
  target_milligrams INTEGER NOT NULL CHECK (target_milligrams > 0 AND target_milligrams % 100 = 0),
  PRIMARY KEY (run_id, position)
) STRICT, WITHOUT ROWID;

-- An item without a row is unticked and has no actual weight.
CREATE TABLE mix_progress (
  run_id TEXT NOT NULL,
  mix_index INTEGER NOT NULL CHECK (mix_index BETWEEN 0 AND 49),
  position INTEGER NOT NULL,
  added_at TEXT,
  actual_milligrams INTEGER CHECK (actual_milligrams BETWEEN 0 AND 100000000),
  PRIMARY KEY (run_id, mix_index, position),
  FOREIGN KEY (run_id, position) REFERENCES run_ingredients (run_id, position) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE mix_notes (
  run_id TEXT NOT NULL REFERENCES mix_runs (id) ON DELETE CASCADE,
  mix_index INTEGER NOT NULL CHECK (mix_index BETWEEN 0 AND 49),
  text TEXT NOT NULL CHECK (length(text) <= 2000),
  PRIMARY KEY (run_id, mix_index)
) STRICT;

-- Empty until the user changes a setting.
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  display_unit TEXT NOT NULL CHECK (display_unit IN ('g', 'oz')),
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  has_large_controls INTEGER NOT NULL CHECK (has_large_controls IN (0, 1)),
  has_haptics INTEGER NOT NULL CHECK (has_haptics IN (0, 1))
) STRICT;

-- One row of state that belongs to this device and is left out of backups.
CREATE TABLE device_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  open_run_id TEXT REFERENCES mix_runs (id) ON DELETE SET NULL,
  last_capacity_milligrams INTEGER
) STRICT;
INSERT INTO device_state (id) VALUES (1);
`;

export const MIGRATIONS: readonly string[] = [CREATE_TABLES];
