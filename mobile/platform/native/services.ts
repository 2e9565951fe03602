import { BackHandler, Share } from 'react-native';
import type { Services } from '../../lib/services/services';
import { createCommonServices } from '../common/services';
import { openSqliteConnection } from '../common/sqlite';
import { createChunkStorage } from './chunk-storage';
import { createDeviceStatus } from './device-status';
import { createFileTransfer } from './file-transfer';
import { createImageryPacks } from './imagery-packs';
import { createLocationProvider } from './location-provider';
import { MapboxRenderer } from './MapboxRenderer';
import { createPhotoStorage } from './photo-storage';
import { PhotoViewer } from './PhotoViewer';
import { createTokenStorage } from './token-storage';

export function createNativeServices(apiUrl = process.env.EXPO_PUBLIC_API_URL): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the backend origin when the app is built');
  return {
    ...createCommonServices(),
    apiUrl: new URL(apiUrl).origin,
    async openDatabase() {
      const connection = await openSqliteConnection();
      await connection.executeScript('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL');
      return connection;
    },
    deviceStatus: createDeviceStatus(),
    tokenStorage: createTokenStorage(),
    shareText: async (message) =>
      (await Share.share({ message })).action === Share.sharedAction ? 'shared' : 'cancelled',
    interceptBack(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    fileTransfer: createFileTransfer(),
    locationProvider: createLocationProvider(),
    MapRenderer: MapboxRenderer,
    chunkStorage: createChunkStorage(),
    imageryPacks: createImageryPacks(),
    photoStorage: createPhotoStorage(),
    PhotoViewer,
  };
}
