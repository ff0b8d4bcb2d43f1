import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useStore } from '@/state/store';
import { useWrite } from '@/state/useWrite';

/**
 * Stores which Mix sheet is in front, for LaunchRedirect. It follows the route and not the sheet's
 * unmount, because Android also unmounts the app when the user swipes it away.
 */
export function OpenRunRecorder(): ReactNode {
  const { runs } = useStore();
  const runWrite = useWrite();
  const pathname = usePathname();
  const { runId } = useGlobalSearchParams<{ runId?: string }>();

  useEffect(() => {
    const isLaunching = pathname === '/';
    const openRunId = pathname === '/runs/sheet' ? (runId ?? null) : null;
    if (isLaunching || openRunId === runs.getDeviceState().openRunId) return;
    runWrite(() => runs.setOpenRunId(openRunId));
  }, [pathname, runId, runs, runWrite]);

  return null;
}
