const APPLICATION_ID = 'au.saltbush.app';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Share links open the app only when the server's origin is HTTPS and serves its association files under /.well-known/.
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : null;

const TRIP_FILE_TYPES = [
  {
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    identifier: 'com.topografix.gpx',
    parentIdentifier: 'public.xml',
  },
  {
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    identifier: 'com.google.earth.kml',
    parentIdentifier: 'public.xml',
  },
  {
    extension: 'kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    identifier: 'com.google.earth.kmz',
    parentIdentifier: 'public.data',
  },
  {
    extension: 'geojson',
    mimeType: 'application/geo+json',
    identifier: 'public.geojson',
    parentIdentifier: 'public.json',
  },
];
// Android's mail and message apps label a GPX file with one of these, behind a URI with no extension.
const GENERIC_MIME_TYPES = ['application/gpx', 'application/octet-stream', 'application/xml', 'text/xml'];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Saltbush',
  slug: 'saltbush',
  description: 'An offline map for four-wheel-drive touring in Australia',
  version: '1.1.1',
  scheme: 'saltbush',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS then copies an opened file to Documents/Inbox, where reading it needs no security scope.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: TRIP_FILE_TYPES.map(({ extension, identifier }) => ({
        CFBundleTypeName: `${extension.toUpperCase()} file`,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [identifier],
      })),
      UTImportedTypeDeclarations: TRIP_FILE_TYPES.map(
        ({ extension, mimeType, identifier, parentIdentifier }) => ({
          UTTypeIdentifier: identifier,
          UTTypeConformsTo: [parentIdentifier],
          UTTypeTagSpecification: {
            'public.filename-extension': [extension],
            'public.mime-type': [mimeType],
          },
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#AD5A33' },
    permissions: [
      // expo-task-manager schedules persisted jobs, which crash without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // From Android 13, the recording's notification is hidden without it.
      'android.permission.POST_NOTIFICATIONS',
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [...TRIP_FILE_TYPES.map(({ mimeType }) => mimeType), ...GENERIC_MIME_TYPES].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
      ...(linkHost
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
        : []),
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-AU', themeColor: '#AD5A33' },
  // The production server serves the browser build under /app/; `npm run build` sets this.
  experiments: { baseUrl: process.env.WEB_BASE_PATH ?? '' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-font',
    '@rnmapbox/maps',
    // An app built with the iOS 27 SDK does not launch without the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    '@saltbush/mobile/plugins/with-backup-rules',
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
        // Never shown, but App Store Connect rejects a build that links CoreMotion without it.
        motionUsagePermission:
          'Saltbush records trips with GPS alone, and works without access to your motion activity.',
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
