import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { createFormatter, type Formatter } from '@/lib/formatter';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import type { Store } from '@/storage/store';

import { useServices } from './services';
import { useStoreQuery } from './store';

const UserSettingsContext = createContext<Settings>(DEFAULT_SETTINGS);

function querySettings(store: Store): Settings {
  return store.settings.getSettings();
}

export function UserSettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { displayUnit, appearance, hasLargeControls, hasHaptics } = useStoreQuery(querySettings);
  // Memoized by value, so that an unrelated commit does not render every consumer again.
  const settings = useMemo(
    () => ({ displayUnit, appearance, hasLargeControls, hasHaptics }),
    [displayUnit, appearance, hasLargeControls, hasHaptics],
  );
  return <UserSettingsContext value={settings}>{children}</UserSettingsContext>;
}

export function useUserSettings(): Settings {
  return use(UserSettingsContext);
}

export function useFormatter(): Formatter {
  const { locale } = useServices();
  const { displayUnit } = useUserSettings();
  return useMemo(() => createFormatter(locale, displayUnit), [locale, displayUnit]);
}
