import { useCallback } from 'react';

import type { HistoryEntry } from '@/lib/history';
import { useSetSnackbar } from '@/state/snackbar';
import { useWrite } from '@/state/useWrite';

/** Returns a function that deletes an entry and offers Undo. */
export function useDeleteHistoryEntry(): (entry: HistoryEntry) => void {
  const runWrite = useWrite();
  const setSnackbar = useSetSnackbar();

  return useCallback(
    (entry) => {
      function restoreEntry(): void {
        if (runWrite((store) => store.history.restoreEntry(entry)).ok) return;
        setSnackbar({
          text: "Couldn't bring the entry back.",
          isError: true,
          action: { label: 'Try again', onPress: restoreEntry },
        });
      }

      if (!runWrite((store) => store.history.deleteEntry(entry.id)).ok) return;
      setSnackbar({ text: 'Entry deleted', action: { label: 'Undo', onPress: restoreEntry } });
    },
    [runWrite, setSnackbar],
  );
}
