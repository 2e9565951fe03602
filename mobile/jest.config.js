const ES_MODULE_PACKAGES = [
  '@rnmapbox',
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
];

// Jest has no UI runtime to send worklets to, and compiling them takes a third of a first run.
const BABEL_PRESET = ['babel-preset-expo', { worklets: false, reanimated: false }];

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
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: [BABEL_PRESET], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      allowlist.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/testing/jest-setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000, maxWorkers: 2 };
