import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import type { PropsWithChildren } from 'react';

import { NativePager } from '@/platform/NativePager';
import { ServicesContext, type Services } from '@/state/services';

import { createFakeDatabase } from './fakeDatabase';

/** Lets navigation, form validation and deferred renders finish. */
export async function flushUpdates(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A phone with an empty database, or with the one in `fileBytes`. */
export function createDevice({
  locale = 'en-US',
  fileBytes,
}: { locale?: string; fileBytes?: Uint8Array } = {}) {
  let database = createFakeDatabase(fileBytes);
  let wakeLockCount = 0;
  const services = {
    appVersion: '1.0.0',
    locale,
    getFontScale: jest.fn(() => 1),
    subscribeToFontScale: () => () => undefined,
    generateId: randomUUID,
    openDatabase: () => database.connection,
    deleteDatabase: jest.fn(() => {
      database = createFakeDatabase();
    }),
    shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
    shareJsonFile: jest.fn<Promise<void>, [string, string]>().mockResolvedValue(),
    pickFile: jest.fn<ReturnType<Services['pickFile']>, []>().mockResolvedValue(null),
    playTickHaptic: jest.fn(),
    keepScreenAwake: () => {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
    Pager: NativePager,
  } satisfies Services;

  function ServicesProvider({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  let app: ReturnType<typeof renderRouter> | undefined;

  return {
    database,
    services,
    /** A second store on the same database, for arranging data before launch and for assertions. */
    get store() {
      return database.openStore();
    },
    isScreenKeptAwake: () => wakeLockCount > 0,
    getPathname: () => app?.getPathname(),
    /** Mounts the real routes. A second call discards the first app, as a force-quit does. */
    launchApp: async (initialUrl = '/') => {
      app?.unmount();
      app = renderRouter('./app', { initialUrl, wrapper: ServicesProvider });
      await flushUpdates();
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
