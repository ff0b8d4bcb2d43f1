import { useIsFocused } from 'expo-router';
import {
  createContext,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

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
 * An unfocused screen updates when it regains focus, so a tick queries only the Mix sheet.
 */
export function useStoreQuery<Value>(query: (store: Store) => Value): Value {
  const store = useStore();
  const subscribe = useIsFocused() ? store.subscribeToCommits : skipSubscription;
  const commitCount = useSyncExternalStore(subscribe, store.getCommitCount);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- commitCount invalidates the result
  return useMemo(() => query(store), [query, store, commitCount]);
}
