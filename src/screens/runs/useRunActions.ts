import { router, useNavigation } from 'expo-router';

import { MAX_RUN_COUNT } from '@/lib/limits';
import type { Run } from '@/lib/run';
import { formatRunShareText } from '@/lib/runShareText';
import { useRunCount } from '@/state/queries';
import { useFormatter } from '@/state/settings';
import { useSetSnackbar } from '@/state/snackbar';
import { useStore } from '@/state/store';
import { useShareText } from '@/state/useShareText';
import { useSingleWrite, useWrite } from '@/state/useWrite';

export type RunSheetName = 'menu' | 'totals' | 'rename' | 'confirmReplace' | 'confirmDelete';

export type RunActions = {
  shareRun: () => void;
  /** Creates a fresh run, or asks to replace this one at the run limit. */
  repeatRun: () => void;
  replaceRun: () => void;
  renameRun: (name: string) => void;
  deleteRun: () => void;
};

export function useRunActions(
  run: Run,
  setOpenSheet: (sheetName: RunSheetName | null) => void,
): RunActions {
  const { runs, mixes } = useStore();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const runCount = useRunCount();
  const shareText = useShareText();
  const setSnackbar = useSetSnackbar();
  const runWrite = useWrite();
  const runSingleWrite = useSingleWrite();

  function startFreshRun(replacesOriginal: boolean): void {
    const result = runSingleWrite(() => runs.repeatRun(run.id, { replacesOriginal }));
    if (!result.ok) return;
    setSnackbar({ text: 'Fresh run started' });
    router.setParams({ runId: result.value });
  }

  return {
    shareRun: () => {
      setOpenSheet(null);
      void shareText(() => formatRunShareText(run, mixes.listMixes(run), formatter));
    },
    repeatRun: () => {
      if (runCount >= MAX_RUN_COUNT) setOpenSheet('confirmReplace');
      else startFreshRun(false);
    },
    replaceRun: () => startFreshRun(true),
    renameRun: (name) => {
      if (runWrite(() => runs.renameRun(run.id, name)).ok) setOpenSheet(null);
    },
    deleteRun: () => {
      if (runSingleWrite(() => runs.deleteRun(run.id)).ok) navigation.goBack();
    },
  };
}
