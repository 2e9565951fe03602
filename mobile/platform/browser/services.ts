import type { Unsubscribe } from '../../lib/services/device-status';
import type { Services } from '../../lib/services/services';
import { watchForeground } from '../common/foreground';
import { createCommonServices } from '../common/services';
import { createBackInterceptor } from './back-button';
import { createChunkStorage } from './chunk-storage';
import { openBrowserDatabase } from './database';
import { addExifReader } from './exif';
import { createFileTransfer } from './file-transfer';
import { createLocationProvider } from './location-provider';
import { MapLibreRenderer } from './MapLibreRenderer';
import { pagePrinter } from './page-printer';
import { createPhotoStorage } from './photo-storage';
import { PhotoViewer } from './PhotoViewer';
import { shareText } from './share-text';

const TOKEN_KEY = 'saltbush-session-token';

function watchNetwork(listener: (hasNetwork: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  for (const type of ['online', 'offline'])
    window.addEventListener(type, reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

export function createBrowserServices(apiUrl = window.location.origin): Services {
  const commonServices = createCommonServices();
  return {
    ...commonServices,
    apiUrl,
    openDatabase: openBrowserDatabase,
    deviceStatus: { watchNetwork, watchForeground },
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    shareText,
    interceptBack: createBackInterceptor(),
    fileTransfer: createFileTransfer(),
    locationProvider: createLocationProvider(),
    MapRenderer: MapLibreRenderer,
    chunkStorage: createChunkStorage(),
    imageryPacks: null,
    pagePrinter,
    photoSource: addExifReader(commonServices.photoSource),
    photoStorage: createPhotoStorage(),
    PhotoViewer,
  };
}
