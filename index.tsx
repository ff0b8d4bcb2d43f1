import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppRoot } from '@/AppRoot';
import { DEVICE_SERVICES } from '@/platform/deviceServices';

function PhoneApp(): ReactNode {
  return <AppRoot services={DEVICE_SERVICES} />;
}

void preventAutoHideAsync();
registerRootComponent(PhoneApp);
