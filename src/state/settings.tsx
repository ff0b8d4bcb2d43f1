import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { createFormatter, type Formatter } from '@/lib/formatter';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import type { Store } from '@/storage/store';

import { useServices } from './services';
import { useStoreQuery } from './store';
import { useRequiredContext } from './useRequiredContext';

const UserSettingsContext = createContext<Settings>(DEFAULT_SETTINGS);
const FormatterContext = createContext<Formatter | null>(null);

function querySettings(store: Store): Settings {
  return store.settings.getSettings();
}

export function UserSettingsProvider({ children }: PropsWithChildren): ReactNode {
  const settings = useStoreQuery(querySettings);
  const { locale } = useServices();
  const formatter = useMemo(
    () => createFormatter(locale, settings.displayUnit),
    [locale, settings.displayUnit],
  );
  return (
    <UserSettingsContext value={settings}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </UserSettingsContext>
  );
}

export function useUserSettings(): Settings {
  return use(UserSettingsContext);
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
