import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/state/store';

/** Opens the Mix sheet that was in front when the app last ran, or else the recipe list. */
export function LaunchRedirect(): ReactNode {
  const store = useStore();
  const [runId] = useState(() => store.runs.getDeviceState().openRunId);
  if (runId === null) return <Redirect href="/recipes" />;
  return <Redirect withAnchor href={{ pathname: '/runs/sheet', params: { runId } }} />;
}
