const APPLICATION_ID = 'au.saltbush.app';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Share links open the app only when the server's origin is HTTPS and vouches for it under /.well-known/.
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : null;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Saltbush',
  slug: 'saltbush',
  description: 'An offline map for four-wheel-drive touring in Australia',
  version: '1.0.1',
  scheme: 'saltbush',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#AD5A33' },
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/app/shared/', '/app/pois/'].map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-AU', themeColor: '#AD5A33' },
  // The production server serves the browser build under /app/; `npm run build` sets this.
  experiments: { baseUrl: process.env.WEB_BASE_PATH ?? '' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-font',
    '@rnmapbox/maps',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F7F8F6',
        dark: { backgroundColor: '#0C0E0D' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Saltbush shows where you are on the map and records your trips.',
        locationAlwaysAndWhenInUsePermission: 'Saltbush keeps recording your trip while the screen is off.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Saltbush adds the photos you choose to your trips and to places.',
        cameraPermission: 'Saltbush takes photos for your trips and for places.',
        microphonePermission: false,
      },
    ],
  ],
};
