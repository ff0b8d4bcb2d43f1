import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Dimensions, PixelRatio } from 'react-native';

import type { Services } from '@/state/services';

import { deleteDatabase, openDatabase } from './database';
import { playTickHaptic } from './haptics';
import { keepScreenAwake } from './keepAwake';
import { NativePager } from './NativePager';
import { pickFile, shareJsonFile, shareText } from './sharing';

export const DEVICE_SERVICES: Services = {
  appVersion: Constants.expoConfig?.version ?? '',
  locale: new Intl.NumberFormat().resolvedOptions().locale,
  getFontScale: () => PixelRatio.getFontScale(),
  subscribeToFontScale: (listener) => {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
  generateId: randomUUID,
  openDatabase,
  deleteDatabase,
  shareText,
  shareJsonFile,
  pickFile,
  playTickHaptic,
  keepScreenAwake,
  Pager: NativePager,
};
