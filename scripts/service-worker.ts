import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 50_000_000;

/** Writes a service worker that precaches every file of the export in `webDirectory`. */
export async function generateServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    // The default ignores node_modules, and Expo exports fonts and SQLite under assets/node_modules.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    // Files with a content hash in their name can come from the HTTP cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: path.join(webDirectory, 'service-worker.js'),
    navigateFallback: 'index.html',
    // Without skipWaiting a new release takes over at the next launch, so an open tab keeps its own files.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The service worker would be incomplete:\n${warnings.join('\n')}`);
}
