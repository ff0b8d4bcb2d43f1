import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { createFailure, createSuccess, type Result } from '@/lib/result';
import { StorageError } from '@/lib/storageError';
import type { Store } from '@/storage/store';

import { useSetSnackbar } from './snackbar';
import { useStore } from './store';

export const RUN_LIMIT_MESSAGE = 'Delete a saved run first';

type RunWrite = <Value>(write: (store: Store) => Value) => Result<Value, unknown>;

function describeWriteError(error: unknown): string {
  const code = error instanceof StorageError ? error.code : null;
  if (code === 'runLimitExceeded') return RUN_LIMIT_MESSAGE;
  if (code === 'recordNotFound') return 'That has been deleted, so nothing was saved.';
  return "Couldn't save, so nothing changed. Check your free space and try again.";
}

/** Returns a function that runs one store write and reports a failure in the snackbar. */
export function useWrite(): RunWrite {
  const store = useStore();
  const setSnackbar = useSetSnackbar();
  const hasFailedRef = useRef(false);

  return useCallback(
    (write) => {
      try {
        const value = write(store);
        if (hasFailedRef.current) setSnackbar(null);
        hasFailedRef.current = false;
        return createSuccess(value);
      } catch (error) {
        hasFailedRef.current = true;
        setSnackbar({ text: describeWriteError(error), isError: true });
        return createFailure(error);
      }
    },
    [store, setSnackbar],
  );
}

/**
 * `useWrite` for an action that leaves the screen. After a success it ignores calls until the
 * screen regains focus, so a double tap during the transition writes once.
 */
export function useSingleWrite(): RunWrite {
  const runWrite = useWrite();
  const hasWrittenRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasWrittenRef.current = false;
    }, []),
  );

  return (write) => {
    if (hasWrittenRef.current) return createFailure('duplicateWrite');
    const result = runWrite(write);
    hasWrittenRef.current = result.ok;
    return result;
  };
}
