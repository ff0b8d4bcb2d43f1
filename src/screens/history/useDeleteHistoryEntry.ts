import { useCallback, useRef } from 'react';

import type { HistoryEntry } from '@/lib/history';
import { useSetSnackbar } from '@/state/snackbar';
import { useWrite } from '@/state/useWrite';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that deletes an entry and offers Undo. */
export function useDeleteHistoryEntry(): (entry: HistoryEntry) => void {
  const runWrite = useWrite();
  const setSnackbar = useSetSnackbar();
  const lastDeleteTimeRef = useRef(-Infinity);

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

      // The second tap of a double tap lands on the entry that has moved up.
      if (performance.now() - lastDeleteTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
      if (!runWrite((store) => store.history.deleteEntry(entry.id)).ok) return;
      lastDeleteTimeRef.current = performance.now();
      setSnackbar({ text: 'Entry deleted', action: { label: 'Undo', onPress: restoreEntry } });
    },
    [runWrite, setSnackbar],
  );
}
