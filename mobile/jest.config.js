const ES_MODULE_PACKAGES = [
  '@mapbox',
  '@turf',
  'p-limit',
  'p-retry',
  'is-network-error',
  'yocto-queue',
  'flatbush',
  'flatqueue',
  'pbf',
  'uuid',
  'fflate',
  '@exodus',
  'htmlparser2',
  'domelementtype',
  'domhandler',
  'domutils',
  'dom-serializer',
  'entities',
];

// These libraries need none of Expo's Babel plugins, and Sucrase compiles them several times faster.
const LIBRARY_FILE_PATTERN = `/node_modules/(react-native-|${ES_MODULE_PACKAGES.join('|')}).*\\.[jt]sx?$`;

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [allowlist, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    // Vitest runs the *.test.ts files, which import nothing native.
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: {
      [LIBRARY_FILE_PATTERN]: ['@sucrase/jest-plugin', { jsxRuntime: 'automatic' }],
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      allowlist.replace('(?!(', `(?!(@rnmapbox|${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/testing/jest-setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000, maxWorkers: 2 };
