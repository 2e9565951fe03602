import 'react-native-gesture-handler/jestSetup';
import { Linking } from 'react-native';
import { eraseDevice } from './device-directory';

process.env.EXPO_PUBLIC_API_URL = 'https://api.saltbush.test';
process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digest: (algorithm, bytes) => jest.requireActual('node:crypto').webcrypto.subtle.digest(algorithm, bytes),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The library assumes that TextDecoder is native when Node's Buffer, which phones lack, is defined.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
jest.mock('expo-sqlite', () => jest.requireActual('./expo-sqlite'));
jest.mock('expo-file-system', () => jest.requireActual('./expo-file-system'));

// React Native's own mock returns undefined instead of a promise.
beforeEach(() => void Linking.getInitialURL.mockResolvedValue(null));
afterAll(eraseDevice);
