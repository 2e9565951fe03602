import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import which from 'which';

// The headless shells come first: they build no browser window for each context.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chrome-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function getLaunchOptions(extraArguments = []) {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--enable-unsafe-swiftshader', ...extraArguments],
  };
}

export const DEVICE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  // Headless Chromium draws each animation frame of the map in software.
  reducedMotion: 'reduce',
  locale: 'en-AU',
  timezoneId: 'Australia/Adelaide',
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  // Hawker, in the sample map's detailed area.
  geolocation: { latitude: -31.8886, longitude: 138.4206, accuracy: 5 },
};

/** `mapData` is 'seed' or 'real'. */
export function createPlaywrightConfig({ mapData, deviceScaleFactor = 1, browserArguments, ...overrides }) {
  return defineConfig({
    globalSetup: fileURLToPath(new URL('global-setup.ts', import.meta.url)),
    outputDir: fileURLToPath(new URL('../../test-results/artifacts', import.meta.url)),
    metadata: { mapData },
    testMatch: '*.spec.ts',
    timeout: 180_000,
    expect: { timeout: 30_000 },
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    use: {
      ...DEVICE_OPTIONS,
      deviceScaleFactor,
      contextOptions: { reducedMotion: DEVICE_OPTIONS.reducedMotion },
      launchOptions: getLaunchOptions(browserArguments),
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
    },
    ...overrides,
  });
}
