import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext, type Services } from '@/state/services';

const ROUTE_CONTEXT = require.context('../app');

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={ROUTE_CONTEXT} />
    </ServicesContext>
  );
}
