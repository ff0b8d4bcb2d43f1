import { getCurrentTimestamp } from '@/lib/dates';
import type { Mix, MixItemKey, MixKey, RunRecord } from '@/lib/run';
import { StorageError } from '@/lib/storageError';
import { normalizeNote } from '@/lib/text';

import type { Connection } from './connection';
import { RUN_STATE_EXPRESSION, selectMixes, type MixRange } from './mixRows';
import type { SqlValue } from './sqlDatabase';

/** The progress within a run. Each write changes at most one child row and the run row. */
export type MixRepository = {
  /** The mixes in the inclusive `range`, by default all of them. */
  listMixes: (run: RunRecord, range?: MixRange) => Mix[];
  setCurrentMix: (key: MixKey) => void;
  setItemAdded: (key: MixItemKey, isAdded: boolean) => void;
  setActualWeight: (key: MixItemKey, actualMilligrams: number | null) => void;
  setMixNote: (key: MixKey, text: string) => void;
};

export function createMixRepository(connection: Connection): MixRepository {
  const { runTransaction, runStatement } = connection;

  /** Applies `assignments` to the run row, and throws when the run or the mix does not exist. */
  function updateRunRow({ runId, mixIndex }: MixKey, assignments: string, value: SqlValue): void {
    const sql = `UPDATE mix_runs SET ${assignments} WHERE id = ? AND ? < mix_count`;
    if (runStatement(sql, value, runId, mixIndex) === 0) {
      throw new StorageError('recordNotFound', `Run ${runId} has no mix at index ${mixIndex}.`);
    }
  }

  function upsertProgress(
    key: MixItemKey,
    columnName: 'added_at' | 'actual_milligrams',
    value: SqlValue,
  ): void {
    runStatement(
      `INSERT INTO mix_progress (run_id, mix_index, position, ${columnName}) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET ${columnName} = excluded.${columnName}`,
      key.runId,
      key.mixIndex,
      key.ingredientIndex,
      value,
    );
  }

  return {
    listMixes: (run, range) => selectMixes(connection, run, range),

    setCurrentMix: (key) =>
      runTransaction(() => updateRunRow(key, 'current_mix_index = ?', key.mixIndex)),

    setItemAdded: (key, isAdded) =>
      runTransaction(() => {
        const timestamp = getCurrentTimestamp();
        upsertProgress(key, 'added_at', isAdded ? timestamp : null);
        updateRunRow(key, `updated_at = ?, state = ${RUN_STATE_EXPRESSION}`, timestamp);
      }),

    setActualWeight: (key, actualMilligrams) =>
      runTransaction(() => {
        upsertProgress(key, 'actual_milligrams', actualMilligrams);
        updateRunRow(key, 'updated_at = ?', getCurrentTimestamp());
      }),

    setMixNote: (key, text) =>
      runTransaction(() => {
        runStatement(
          `INSERT INTO mix_notes (run_id, mix_index, text) VALUES (?, ?, ?)
           ON CONFLICT DO UPDATE SET text = excluded.text`,
          key.runId,
          key.mixIndex,
          normalizeNote(text),
        );
        updateRunRow(key, 'updated_at = ?', getCurrentTimestamp());
      }),
  };
}
