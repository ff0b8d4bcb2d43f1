import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { UserSettingsProvider } from '@/state/settings';
import { StoreProvider } from '@/state/store';
import { ScreenStack } from '@/ui/ScreenStack';

import { AppFrame } from './AppFrame';

export function RootLayout(): ReactNode {
  return (
    <StoreProvider>
      <UserSettingsProvider>
        <AppFrame>
          <ScreenStack>
            <Stack.Screen name="index" />
            <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
          </ScreenStack>
        </AppFrame>
      </UserSettingsProvider>
    </StoreProvider>
  );
}
