// Maps the ticks, actual weights and notes of a run to and from their tables.
// The caller owns the transaction.

import type { Mix, MixItem, RunRecord, RunWithMixes } from '@/lib/run';
import { normalizeNote } from '@/lib/text';

import type { Connection } from './connection';

export type MixRange = { firstIndex: number; lastIndex: number };

type ProgressTuple = [position: number, addedAt: string | null, actualMilligrams: number | null];
type MixRow = { progressJson: string; note: string | null };

const EMPTY_ITEM: MixItem = { addedAt: null, actualMilligrams: null };

/** An SQL expression for `mix_runs.state`: complete exactly when every item is ticked. */
export const RUN_STATE_EXPRESSION = `iif(
  (SELECT count(added_at) FROM mix_progress WHERE run_id = mix_runs.id)
    = mix_count * (SELECT count(*) FROM run_ingredients WHERE run_id = mix_runs.id),
  'complete', 'active')`;

const SELECT_MIXES = `
  SELECT
    (SELECT json_group_array(json_array(position, added_at, actual_milligrams))
      FROM mix_progress WHERE run_id = ?1 AND mix_index = mix.value) AS progressJson,
    (SELECT text FROM mix_notes WHERE run_id = ?1 AND mix_index = mix.value) AS note
  FROM json_each(?2) AS mix ORDER BY mix.value`;

/** Reads an inclusive range of mixes, by default all of them, with one query. */
export function selectMixes(
  connection: Connection,
  run: RunRecord,
  { firstIndex, lastIndex }: MixRange = { firstIndex: 0, lastIndex: run.mixCount - 1 },
): Mix[] {
  const mixCount = lastIndex - firstIndex + 1;
  const mixIndexes = Array.from({ length: mixCount }, (_, offset) => firstIndex + offset);
  return connection
    .selectRows<MixRow>(SELECT_MIXES, run.id, JSON.stringify(mixIndexes))
    .map(({ progressJson, note }) => {
      const items = run.ingredients.map(() => EMPTY_ITEM);
      const progressTuples = JSON.parse(progressJson) as ProgressTuple[];
      for (const [position, addedAt, actualMilligrams] of progressTuples) {
        items[position] = { addedAt, actualMilligrams };
      }
      return { items, note: note ?? '' };
    });
}

/** Inserts the progress and notes of a run that `insertRun` has just written. */
export function insertMixes(connection: Connection, run: RunWithMixes): void {
  const progressRows = run.mixes.flatMap((mix, mixIndex) =>
    mix.items.map((item, position) => ({
      run_id: run.id,
      mix_index: mixIndex,
      position,
      added_at: item.addedAt,
      actual_milligrams: item.actualMilligrams,
    })),
  );
  const noteRows = run.mixes.map((mix, mixIndex) => ({
    run_id: run.id,
    mix_index: mixIndex,
    text: normalizeNote(mix.note),
  }));
  connection.insertRows(
    'mix_progress',
    progressRows.filter((row) => row.added_at !== null || row.actual_milligrams !== null),
  );
  connection.insertRows(
    'mix_notes',
    noteRows.filter((row) => row.text !== ''),
  );
  connection.runStatement(
    `UPDATE mix_runs SET state = ${RUN_STATE_EXPRESSION} WHERE id = ?`,
    run.id,
  );
}
