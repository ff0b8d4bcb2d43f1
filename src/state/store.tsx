import { useIsFocused } from 'expo-router';
import {
  createContext,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { shareStructure } from '@/lib/structuralSharing';
import { openStore, type Store } from '@/storage/store';

import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

const StoreContext = createContext<Store | null>(null);

/** Opens the database. A failure is thrown to the root error boundary. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const { openDatabase, generateId } = useServices();
  const [store] = useState(() => openStore(openDatabase, generateId));
  return <StoreContext value={store}>{children}</StoreContext>;
}

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Runs `query`, and runs it again after each commit. `query` must be referentially stable.
 * Unchanged parts of the result keep their identity, so `memo` skips them. An unfocused screen
 * updates when it regains focus, so a tick queries only the Mix sheet.
 */
export function useStoreQuery<Value>(query: (store: Store) => Value): Value {
  const store = useStore();
  const isFocused = useIsFocused();
  const commitCount = useSyncExternalStore(
    isFocused ? store.subscribeToCommits : skipSubscription,
    store.getCommitCount,
  );
  const [result, setResult] = useState(() => ({ query, commitCount, value: query(store) }));

  const isStale = result.query !== query || (isFocused && result.commitCount !== commitCount);
  if (!isStale) return result.value;
  const value = shareStructure(result.value, query(store));
  setResult({ query, commitCount, value });
  return value;
}
