// Maps runs and their snapshots to and from their tables. The caller owns the transaction.

import { MAX_RUN_COUNT } from '@/lib/limits';
import type { Run, RunIngredient, RunRecord } from '@/lib/run';
import { StorageError } from '@/lib/storageError';
import { normalizeName } from '@/lib/text';

import type { Connection } from './connection';
import type { SqlValue } from './sqlDatabase';

type RunRow = Omit<Run, 'isExample' | 'ingredients' | 'addedCounts'> & {
  isExample: number;
  ingredientsJson: string;
  addedCountsJson: string;
};

const SELECT_RUNS = `
  SELECT id, name, state, portion_count AS portionCount, portion_milligrams AS portionMilligrams,
    capacity_milligrams AS capacityMilligrams, total_milligrams AS totalMilligrams,
    mix_count AS mixCount, current_mix_index AS currentMixIndex, is_example AS isExample,
    source_recipe_id AS sourceRecipeId, created_at AS createdAt, updated_at AS updatedAt,
    (SELECT json_group_array(json_object(
        'name', name, 'milligrams', formula_milligrams, 'targetMilligrams', target_milligrams
      ) ORDER BY position)
      FROM run_ingredients WHERE run_id = mix_runs.id) AS ingredientsJson,
    (SELECT json_group_object(CAST(mix_index AS TEXT), added_count)
      FROM (SELECT mix_index, count(added_at) AS added_count FROM mix_progress
        WHERE run_id = mix_runs.id GROUP BY mix_index)) AS addedCountsJson
  FROM mix_runs`;

/** Reads runs with snapshots and tick counts in one query. `clauses` follows `FROM mix_runs`. */
export function selectRuns(
  connection: Connection,
  clauses: string,
  ...parameters: SqlValue[]
): Run[] {
  return connection
    .selectRows<RunRow>(`${SELECT_RUNS} ${clauses}`, ...parameters)
    .map(({ ingredientsJson, addedCountsJson, ...row }) => {
      const countsByMix = JSON.parse(addedCountsJson) as Record<number, number>;
      return {
        ...row,
        isExample: row.isExample === 1,
        ingredients: JSON.parse(ingredientsJson) as RunIngredient[],
        addedCounts: Array.from({ length: row.mixCount }, (_, index) => countsByMix[index] ?? 0),
      };
    });
}

/** Every new run passes through here, so this is where the run limit is enforced. */
export function insertRun(connection: Connection, run: RunRecord): void {
  const runCount = connection.countRows('mix_runs');
  if (runCount >= MAX_RUN_COUNT) {
    throw new StorageError('runLimitExceeded', `runCount ${runCount} has reached MAX_RUN_COUNT.`);
  }
  connection.insertRows('mix_runs', [
    {
      id: run.id,
      name: normalizeName(run.name),
      portion_count: run.portionCount,
      portion_milligrams: run.portionMilligrams,
      capacity_milligrams: run.capacityMilligrams,
      mix_count: run.mixCount,
      current_mix_index: run.currentMixIndex,
      is_example: run.isExample,
      source_recipe_id: run.sourceRecipeId,
      created_at: run.createdAt,
      updated_at: run.updatedAt,
    },
  ]);
  connection.insertRows(
    'run_ingredients',
    run.ingredients.map((ingredient, position) => ({
      run_id: run.id,
      position,
      name: normalizeName(ingredient.name),
      formula_milligrams: ingredient.milligrams,
      target_milligrams: ingredient.targetMilligrams,
    })),
  );
}
