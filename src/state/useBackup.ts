import { useRef, useState } from 'react';

import { getBackupSizeError, parseBackup, serializeBackup } from '@/lib/backupFile';
import { formatCalendarDate, getCurrentTimestamp } from '@/lib/dates';
import { planRestore, type RestorePlan } from '@/lib/restorePlan';
import { createFailure } from '@/lib/result';
import type { UserData } from '@/lib/userData';

import { useServices } from './services';
import { useSetSnackbar } from './snackbar';
import { useStore } from './store';
import { useWrite } from './useWrite';

type BackupStep =
  | { status: 'idle' }
  | { status: 'busy'; label: string }
  | { status: 'failed'; title: string; message: string }
  | { status: 'reviewing'; backup: UserData; plan: RestorePlan };

export type BackupController = {
  step: BackupStep;
  exportBackup: () => void;
  /** Opens the file picker and validates the file. A valid file leads to `reviewing`. */
  chooseBackup: () => void;
  applyBackup: () => void;
  dismissStep: () => void;
};

const IDLE_STEP: BackupStep = { status: 'idle' };
const EXPORT_FAILURE_TITLE = "Couldn't export";
const RESTORE_FAILURE_TITLE = 'Nothing was restored';

export function useBackup(): BackupController {
  const { shareJsonFile, pickFile } = useServices();
  const { userData } = useStore();
  const runWrite = useWrite();
  const setSnackbar = useSetSnackbar();
  const [step, setStep] = useState(IDLE_STEP);
  const isTaskRunningRef = useRef(false);

  /** Resolves after the indicator has been drawn, because the work that follows blocks rendering. */
  function showBusyIndicator(label: string): Promise<void> {
    setStep({ status: 'busy', label });
    return new Promise((resolve) =>
      requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
    );
  }

  /** Runs one task at a time, then moves to the step that it returns. */
  function runTask(task: () => Promise<BackupStep>, title: string, message: string): void {
    if (isTaskRunningRef.current) return;
    isTaskRunningRef.current = true;
    task()
      .then(setStep, () => setStep({ status: 'failed', title, message }))
      .finally(() => {
        isTaskRunningRef.current = false;
      });
  }

  async function shareBackupFile(): Promise<BackupStep> {
    await showBusyIndicator('Preparing your backup');
    const exportedAt = getCurrentTimestamp();
    const text = serializeBackup(userData.readUserData(), exportedAt);
    if (!text.ok) {
      return { status: 'failed', title: EXPORT_FAILURE_TITLE, message: text.error.message };
    }
    await shareJsonFile(`evenbatch-backup-${formatCalendarDate(exportedAt)}.json`, text.value);
    return IDLE_STEP;
  }

  async function readBackupFile(): Promise<BackupStep> {
    const file = await pickFile();
    if (!file) return IDLE_STEP;
    await showBusyIndicator('Checking the backup');
    const sizeError = getBackupSizeError(file.byteCount);
    const backup = sizeError ? createFailure(sizeError) : parseBackup(await file.readText());
    if (!backup.ok) {
      return { status: 'failed', title: RESTORE_FAILURE_TITLE, message: backup.error.message };
    }
    return {
      status: 'reviewing',
      backup: backup.value,
      plan: planRestore(backup.value, userData.readUserDataIndex()),
    };
  }

  async function insertMissingRecords(): Promise<BackupStep> {
    if (step.status !== 'reviewing') return step;
    await showBusyIndicator('Restoring');
    if (!runWrite(() => userData.insertUserData(step.plan.additions)).ok) return step;
    setSnackbar({ text: 'Backup restored' });
    return IDLE_STEP;
  }

  return {
    step,
    exportBackup: () =>
      runTask(
        shareBackupFile,
        EXPORT_FAILURE_TITLE,
        'The file could not be shared. Check your free space and try again.',
      ),
    chooseBackup: () =>
      runTask(
        readBackupFile,
        RESTORE_FAILURE_TITLE,
        'That file could not be opened. Save it to this phone and try again.',
      ),
    applyBackup: () => runTask(insertMissingRecords, RESTORE_FAILURE_TITLE, 'Try again.'),
    dismissStep: () => setStep(IDLE_STEP),
  };
}
