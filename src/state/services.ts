// Everything that the app needs from the device. Each entry point supplies its own implementation.

import { createContext, type ComponentType, type ReactNode } from 'react';

import type { SqlDatabase } from '@/storage/sqlDatabase';

import { useRequiredContext } from './useRequiredContext';

/** The pager is controlled: it returns to `pageIndex` when `onPageChange` does not change it. */
export type PagerProps = {
  pageCount: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
};

export type PickedFile = { byteCount: number; readText: () => Promise<string> };

export type Services = {
  appVersion: string;
  /** A BCP 47 tag, used for numbers and times. */
  locale: string;
  getFontScale: () => number;
  subscribeToFontScale: (listener: () => void) => () => void;
  generateId: () => string;
  /** Returns the same connection until `deleteDatabase` is called. */
  openDatabase: () => SqlDatabase;
  deleteDatabase: () => void;
  /** Both share methods resolve when the user cancels and reject when the share sheet fails. */
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  playTickHaptic: () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  Pager: ComponentType<PagerProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
