// The browser preview's entry point. It hands the app a stand-in for each device service.

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/state/services';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import appConfig from '../app.json';
import { downloadJsonFile, pickFile, showSharedText } from './browserSharing';
import { loadPreviewDatabase } from './previewDatabase';
import { readPreviewOptions } from './previewOptions';
import { PreviewPager } from './PreviewPager';

function doNothing(): void {}

async function startPreview(): Promise<void> {
  const options = readPreviewOptions();
  const services: Services = {
    ...(await loadPreviewDatabase(options)),
    appVersion: appConfig.expo.version,
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    getFontScale: () => options.fontScale,
    subscribeToFontScale: () => doNothing,
    generateId: randomUUID,
    shareText: showSharedText,
    shareJsonFile: downloadJsonFile,
    pickFile,
    playTickHaptic: doNothing,
    keepScreenAwake: () => doNothing,
    Pager: PreviewPager,
  };
  registerRootComponent(() => <AppRoot services={services} />);
}

void startPreview();
