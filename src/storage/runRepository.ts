import { getCurrentTimestamp } from '@/lib/dates';
import type { Run, RunDraft } from '@/lib/run';
import { calculateRunPlan } from '@/lib/runPlan';
import { StorageError } from '@/lib/storageError';
import { normalizeName } from '@/lib/text';

import type { Connection } from './connection';
import { insertRun, selectRuns } from './runRows';

type DeviceState = {
  /** The run whose Mix sheet is in front, which the next launch reopens. */
  openRunId: string | null;
  /** The capacity of the last run that the user set up. */
  lastCapacityMilligrams: number | null;
};

/** Methods that create a run return its id. */
export type RunRepository = {
  countRuns: () => number;
  countActiveRuns: () => number;
  /** Up to `limit` runs, most recently changed first. */
  listRuns: (limit: number) => Run[];
  getRun: (runId: string) => Run | null;
  getLatestActiveRun: () => Run | null;
  getDeviceState: () => DeviceState;
  createRun: (draft: RunDraft) => string;
  /** Returns the id of the existing example, or creates it from `draft`. */
  loadExampleRun: (draft: RunDraft) => string;
  /** Creates a run with the same snapshot and no progress. */
  repeatRun: (runId: string, options: { replacesOriginal: boolean }) => string;
  renameRun: (runId: string, name: string) => void;
  deleteRun: (runId: string) => void;
  setOpenRunId: (runId: string | null) => void;
};

const NEWEST_FIRST = 'ORDER BY updated_at DESC, rowid DESC';

export function createRunRepository(
  connection: Connection,
  generateId: () => string,
): RunRepository {
  const { runTransaction, runStatement, selectRows } = connection;

  function getRun(runId: string): Run | null {
    return selectRuns(connection, 'WHERE id = ?', runId)[0] ?? null;
  }

  function requireRun(runId: string): Run {
    const run = getRun(runId);
    if (!run) throw new StorageError('recordNotFound', `No run has id ${runId}.`);
    return run;
  }

  /** Selects the ids first, so that ticks are counted only for the runs that are returned. */
  function selectLatestRuns(condition: string, limit: number): Run[] {
    const idQuery = `SELECT id FROM mix_runs WHERE ${condition} ${NEWEST_FIRST} LIMIT ?`;
    return selectRuns(connection, `WHERE id IN (${idQuery}) ${NEWEST_FIRST}`, limit);
  }

  function insertDraft(draft: RunDraft, isExample: boolean): string {
    if (draft.ingredients.length === 0) {
      throw new StorageError('invalidRecord', 'draft.ingredients is empty.');
    }
    const plan = calculateRunPlan(draft);
    if (!plan.ok) throw new StorageError('invalidRecord', `Invalid run plan: ${plan.error.code}.`);
    const id = generateId();
    const createdAt = getCurrentTimestamp();
    insertRun(connection, {
      ...draft,
      ...plan.value,
      id,
      isExample,
      currentMixIndex: 0,
      createdAt,
      updatedAt: createdAt,
    });
    return id;
  }

  function deleteRunRows(runId: string): void {
    runStatement('DELETE FROM mix_runs WHERE id = ?', runId);
  }

  return {
    getRun,
    countRuns: () => connection.countRows('mix_runs'),
    countActiveRuns: () => selectRows("SELECT id FROM mix_runs WHERE state = 'active'").length,
    listRuns: (limit) => selectLatestRuns('true', limit),
    getLatestActiveRun: () => selectLatestRuns("state = 'active'", 1)[0] ?? null,

    getDeviceState: () =>
      selectRows<DeviceState>(
        `SELECT open_run_id AS openRunId, last_capacity_milligrams AS lastCapacityMilligrams
         FROM device_state`,
      )[0] ?? { openRunId: null, lastCapacityMilligrams: null },

    createRun: (draft) =>
      runTransaction(() => {
        runStatement(
          'UPDATE device_state SET last_capacity_milligrams = ?',
          draft.capacityMilligrams,
        );
        return insertDraft(draft, false);
      }),

    loadExampleRun: (draft) =>
      runTransaction(() => selectLatestRuns('is_example', 1)[0]?.id ?? insertDraft(draft, true)),

    repeatRun: (runId, { replacesOriginal }) =>
      runTransaction(() => {
        const original = requireRun(runId);
        if (replacesOriginal) deleteRunRows(runId);
        return insertDraft(original, original.isExample);
      }),

    renameRun: (runId, name) =>
      runTransaction(() => {
        if (requireRun(runId).isExample) {
          throw new StorageError('invalidRecord', `Example run ${runId} cannot be renamed.`);
        }
        runStatement(
          'UPDATE mix_runs SET name = ?, updated_at = ? WHERE id = ?',
          normalizeName(name),
          getCurrentTimestamp(),
          runId,
        );
      }),

    deleteRun: (runId) => runTransaction(() => deleteRunRows(runId)),

    setOpenRunId: (runId) =>
      runTransaction(() => {
        runStatement(
          'UPDATE device_state SET open_run_id = (SELECT id FROM mix_runs WHERE id = ?)',
          runId,
        );
      }),
  };
}
